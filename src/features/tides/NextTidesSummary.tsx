import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { writeSpan } from '../../i18n/write';
import type { Port } from '../../lib/tides/port';
import { isTideless, stretchOf } from '../../lib/tides/turns';
import { DAY_MS, MINUTE_MS } from '../../lib/units/time';
import { useUnits } from '../../store/settings';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFavouritePortId, usePort, useShownZone } from './usePorts';
import { writeHeight, writeTime, writeZone } from './words';

function NextTurns({ port }: { port: Port }) {
  const now = useNow(MINUTE_MS);
  const zone = useShownZone(port);
  const unit = useUnits().length;
  const midnight = now - (now % DAY_MS);
  const turns = useMemo(() => stretchOf(port, midnight, midnight + 3 * DAY_MS).turns, [port, midnight]);
  const next = turns.filter((turn) => turn.t >= now).slice(0, 2);
  return (
    <>
      <Text kind="hint">{t('tides.home.at', { port: port.name, zone: writeZone(zone) })}</Text>
      {!next.length && (
        <Text ink="quiet">{t(isTideless(port) ? 'tides.tideless' : 'tides.home.noTurn')}</Text>
      )}
      <Inline align="flex-start">
        {next.map((turn) => (
          <Stack key={turn.t} gap="xs" grow>
            <Text kind="label">{t(`tides.spoken.${turn.kind}`)}</Text>
            <Text kind="readout">{writeTime(zone, turn.t)}</Text>
            <Text kind="strong">{writeHeight(turn.heightM, unit)}</Text>
            <Text kind="hint">
              {t('tides.home.within', { span: writeSpan(turn.t - now + (now % MINUTE_MS)) })}
            </Text>
          </Stack>
        ))}
      </Inline>
    </>
  );
}

export function NextTidesSummary() {
  const navigation = useNavigation();
  const { found: port, failure } = usePort(useFavouritePortId());
  const absence = failure ? 'tides.cannotLoad' : port === null ? 'tides.home.none' : 'tides.loading';
  return (
    <Touchable onPress={() => navigation.navigate('Tides')}>
      <Stack gap="sm">
        <Inline style={{ justifyContent: 'space-between' }}>
          <Text kind="label">{t('tides.home.title')}</Text>
          <Icon name="chevron-right" ink="quiet" />
        </Inline>
        {port ? <NextTurns port={port} /> : <Text ink="quiet">{t(absence)}</Text>}
      </Stack>
    </Touchable>
  );
}
