import compact from 'lodash/compact';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { writeDate } from '../../i18n/writeDate';
import type { Day } from '../../lib/calendar/day';
import type { Port } from '../../lib/tides/port';
import type { Span, TableRow } from '../../lib/tides/table';
import { isTideless } from '../../lib/tides/turns';
import { wallTime } from '../../lib/tides/zone';
import { DAY_MS, HOUR_MS } from '../../lib/units/time';
import { changeSettings } from '../../services/settings';
import { useUnits } from '../../store/settings';
import { FIXED_ROW_FONT_SCALE, SPACE } from '../../theme/sizes';
import { RowCard } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { SwitchRow } from '../../ui/Row';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { UTC, writeHeight, writeOffset, writeTime, writeZone } from './words';

type Props = { port: Port; day: Day; span: Span; zone: string; rows: TableRow[] };

/** Tide, time, height, coefficient, almanac. */
const WIDTHS = [4, 6, 7, 6, 8];

function Cells({ cells, kind }: { cells: string[]; kind: 'strong' | 'hint' }) {
  return (
    <Inline gap="xs">
      {cells.map((cell, i) => (
        <Text
          key={i}
          kind={kind}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}
          style={[styles.cell, { flex: WIDTHS[i], textAlign: i < 2 ? 'left' : 'right' }]}
        >
          {cell}
        </Text>
      ))}
    </Inline>
  );
}

type LineProps = { row: TableRow; day: Day; zone: string; columns: number; withOffset: boolean };

function TurnLine({ row, day, zone, columns, withOffset }: LineProps) {
  const { kind, stand, coefficient, almanacCoefficient } = row;
  const shown = wallTime(zone, row.t);
  const height = writeHeight(row.heightM, useUnits().length);
  const notes = compact([
    shown.day !== day && writeDate(shown.day),
    withOffset && writeOffset(zone, row.t),
    stand && t('tides.stand', { from: writeTime(zone, stand.from), to: writeTime(zone, stand.to) }),
  ]);
  const spoken = compact([
    `${t(`tides.spoken.${kind}`)} ${shown.clock}`,
    height,
    coefficient && `${t('tides.coefficient')} ${coefficient}`,
    almanacCoefficient && `${t('tides.almanac')} ${almanacCoefficient}`,
    ...notes,
  ]);
  const cells = [
    t(`tides.${kind}`),
    shown.clock,
    height,
    `${coefficient ?? ''}`,
    `${almanacCoefficient ?? ''}`,
  ];
  return (
    <Stack accessible role="group" aria-label={spoken.join(', ')} gap="xs" style={styles.line}>
      <Cells kind="strong" cells={cells.slice(0, columns)} />
      {notes.length > 0 && <Text kind="hint">{inLine(...notes)}</Text>}
    </Stack>
  );
}

/** The day is the port's own in either zone, so the toggle moves the same tides by the offset. */
export const TurnsCard = memo(function TurnsCard({ port, day, span, zone, rows }: Props) {
  const clocksChange = zone !== UTC && span.to - span.from !== DAY_MS;
  const badge =
    zone === UTC || clocksChange
      ? writeZone(zone)
      : t('tides.localOffset', { offset: writeOffset(zone, span.from) });
  const heads = (['tide', 'time', 'height', 'coefficientShort', 'almanac'] as const)
    .slice(0, port.afterBrestMin === null ? -1 : undefined)
    .map((head) => t(`tides.${head}`));
  return (
    <RowCard>
      <Stack gap="sm" style={styles.line}>
        <Inline wrap style={styles.title}>
          <Text kind="strong" role="heading">
            {t('tides.table')}
          </Text>
          <Chip icon="schedule" label={badge} />
        </Inline>
        {clocksChange && (
          <Text kind="hint">{t('tides.clocksChange', { hours: (span.to - span.from) / HOUR_MS })}</Text>
        )}
        {rows.length ? (
          <Cells kind="hint" cells={heads} />
        ) : (
          <Text ink="quiet">{t(isTideless(port) ? 'tides.tideless' : 'tides.noTurn')}</Text>
        )}
      </Stack>
      {rows.map((row) => (
        <TurnLine
          key={row.t}
          row={row}
          day={day}
          zone={zone}
          columns={heads.length}
          withOffset={clocksChange}
        />
      ))}
      <SwitchRow
        label={t('tides.utcSwitch')}
        value={zone === UTC}
        onChange={(tidesInUtc) => changeSettings({ tidesInUtc })}
      />
    </RowCard>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  title: { justifyContent: 'space-between' },
  cell: { fontVariant: ['tabular-nums'] },
});
