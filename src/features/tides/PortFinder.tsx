import { memo, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLivePosition } from '../../hooks/useLivePosition';
import { t } from '../../i18n';
import { writeMiles } from '../../i18n/write';
import { metresBetween, type LatLon } from '../../lib/geo/sphere';
import type { PortListing } from '../../lib/tides/port';
import { indexPorts, nearestFirst, searchPorts } from '../../lib/tides/search';
import { NAUTICAL_MILE_M } from '../../lib/units/measures';
import { Hairline, useCardSurface } from '../../ui/Card';
import { TextField } from '../../ui/form/TextField';
import { Icon } from '../../ui/Icon';
import { NothingYet } from '../../ui/NothingYet';
import { pageColumn } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { PortsPending } from './PortsPending';
import { useFavouritePortId, usePortList } from './usePorts';
import { areaWords, writeArea } from './words';

type Choosing = { onChoose: (id: string) => void };
const LONGEST_QUERY = 80;

function PortRow({ port, at, onChoose }: Choosing & { port: PortListing; at: LatLon | null }) {
  const starred = useFavouritePortId() === port.id;
  const distanceM = at && metresBetween(at, port);
  return (
    <Row
      label={port.name}
      summary={writeArea(port)}
      onPress={() => onChoose(port.id)}
      end={
        <>
          {starred && <Icon name="star" ink="accent" />}
          {distanceM !== null && (
            <Text kind="hint">{writeMiles(distanceM, distanceM < 10 * NAUTICAL_MILE_M ? 1 : 0)}</Text>
          )}
        </>
      }
    />
  );
}

type MatchesProps = Choosing & { ports: PortListing[]; query: string; at: LatLon | null };

const Matches = memo(function Matches({ ports, query, at, onChoose }: MatchesProps) {
  const surface = useCardSurface();
  const index = useMemo(() => indexPorts(ports, areaWords), [ports]);
  const ordered = useMemo(() => (at ? nearestFirst(index, at) : index), [index, at]);
  const matches = useMemo(() => searchPorts(ordered, query), [ordered, query]);
  if (!matches.length)
    return <NothingYet icon="search-off" title={t('tides.find.none')} text={t('tides.find.noneHelp')} />;
  return (
    <FlatList
      // A new search starts at the top.
      key={query}
      data={matches}
      renderItem={({ item }) => <PortRow port={item} at={at} onChoose={onChoose} />}
      ItemSeparatorComponent={Hairline}
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      style={[surface, styles.list]}
    />
  );
});

export function PortFinder({ onChoose }: Choosing) {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const ports = usePortList();
  // The first fix only, so that rows do not move under a finger.
  const { fix } = useLivePosition();
  const [at, setAt] = useState(fix);
  if (fix && !at) setAt(fix);

  return (
    <View style={[pageColumn, styles.page]}>
      <TextField
        label={t('tides.find.label')}
        placeholder={t('tides.find.example')}
        hint={at ? t('tides.find.nearest') : undefined}
        value={typed}
        onChange={setTyped}
        maxLength={LONGEST_QUERY}
        autoCorrect={false}
        returnKeyType="search"
      />
      {ports.found ? (
        <Matches ports={ports.found} query={query} at={at} onChoose={onChoose} />
      ) : (
        <PortsPending {...ports} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, list: { flexGrow: 0 } });
