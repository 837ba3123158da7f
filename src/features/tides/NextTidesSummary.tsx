import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { writeSpan } from '../../i18n/write';
import type { Port } from '../../lib/tides/port';
import { isTideless, stretchOf } from '../../lib/tides/turns';
import { DAY_MS, MINUTE_MS } from '../../lib/units/time';
import { useUnits } from '../../store/settings';
import { Inline, Stack } from '../../ui/Stack';
import { SummaryCard } from '../../ui/SummaryCard';
import { Text } from '../../ui/Text';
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
      <Text kind="strong">{inLine(port.name, writeZone(zone))}</Text>
      {!next.length && (
        <Text ink="quiet">{t(isTideless(port) ? 'tides.tideless' : 'tides.home.noTurn')}</Text>
      )}
      <Inline align="flex-start">
        {next.map((turn) => (
          <Stack key={turn.t} gap="xs" grow>
            <Text kind="hint">{t(`tides.spoken.${turn.kind}`)}</Text>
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
    <SummaryCard label={t('tides.home.title')} onPress={() => navigation.navigate('Tides')}>
      {port ? <NextTurns port={port} /> : <Text ink="quiet">{t(absence)}</Text>}
    </SummaryCard>
  );
}
