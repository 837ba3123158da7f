import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import type { Day } from '../../lib/calendar/day';
import type { Port } from '../../lib/tides/port';
import { tideTable } from '../../lib/tides/table';
import { spanOfDay, wallTime } from '../../lib/tides/zone';
import { MINUTE_MS } from '../../lib/units/time';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CurveCard } from './CurveCard';
import { DayStepper } from './DayStepper';
import { TideReadouts } from './TideReadouts';
import { TurnsCard } from './TurnsCard';
import { useFavouritePortId, useShownZone } from './usePorts';

/** With no chosen day, it is today at the port. */
type Props = { port: Port; chosenDay: Day | null; onDay: (day: Day | null) => void };

export function PortTides({ port, chosenDay, onDay }: Props) {
  const now = useNow(MINUTE_MS);
  const zone = useShownZone(port);
  const noFavourite = useFavouritePortId() === null;
  const today = wallTime(port.tz, now).day;
  const day = chosenDay ?? today;
  const span = useMemo(() => spanOfDay(port.tz, day), [port, day]);
  const table = useMemo(() => tideTable(port, span), [port, span]);
  return (
    <>
      <TideReadouts port={port} rows={table.rows} now={now} />
      <DayStepper day={day} today={today} onChange={onDay} />
      <TurnsCard port={port} day={day} span={span} zone={zone} rows={table.rows} />
      <CurveCard table={table} span={span} zone={zone} now={now} />
      <Stack gap="sm">
        <Text>{t(`tides.datum.${port.datum}`)}</Text>
        <Text kind="hint">{t('tides.caveat')}</Text>
        {noFavourite && <Text kind="hint">{t('tides.starHelp')}</Text>}
        <Text kind="hint">{port.credit}</Text>
      </Stack>
    </>
  );
}
