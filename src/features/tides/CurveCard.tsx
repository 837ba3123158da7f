import range from 'lodash/range';
import { useMemo, useState } from 'react';
import { t } from '../../i18n';
import { heightOnCurveM } from '../../lib/tides/reading';
import type { Span, TideTable } from '../../lib/tides/table';
import { inUnit, type LengthUnit } from '../../lib/units/measures';
import { HOUR_MS, MINUTE_MS } from '../../lib/units/time';
import { useUnits } from '../../store/settings';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Graph, roundTicks, type Curve, type GraphMark } from '../../ui/graph/Graph';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { writeHeight, writeTime, writeZone } from './words';

const HEIGHT_DP = 180;
/** A few centimetres of tide should not look like Saint-Malo's. */
const LEAST_AXIS_M = 0.5;
const LABELLED_HOURS = ['00:00', '06:00', '12:00', '18:00'];

function plotOf({ curve, rows }: TideTable, { from, to }: Span, zone: string, unit: LengthUnit) {
  const heightsM = curve.map(({ heightM }) => heightM);
  const floorM = Math.min(0, ...heightsM);
  const topM = Math.max(floorM + LEAST_AXIS_M, ...heightsM);
  const y = [inUnit(floorM, unit), inUnit(topM + (topM - floorM) / 20, unit)] as const;
  const points = curve.map((level) => [level.t, inUnit(level.heightM, unit)] as const);
  return {
    x: [from, to] as const,
    y,
    xTicks: range(from, to + 1, HOUR_MS)
      .map((at) => ({ at, label: writeTime(zone, at) }))
      .filter(({ label }) => LABELLED_HOURS.includes(label)),
    yTicks: roundTicks(y, 4, (value) => t('common.measure', { value, unit: t(`common.unit.${unit}`) })),
    curves: [{ runs: [points], ink: 'accent', filled: true }] satisfies Curve[],
    marks: rows.map((row): GraphMark => ({ x: row.t, y: inUnit(row.heightM, unit), ink: 'accent' })),
  };
}

type Props = { table: TideTable; span: Span; zone: string; now: number };

/** Dragging draws only this card again, and reads from the curve that it was given. */
export function CurveCard({ table, span, zone, now }: Props) {
  const unit = useUnits().length;
  const plot = useMemo(() => plotOf(table, span, zone, unit), [table, span, zone, unit]);
  const [dragged, setDragged] = useState<number | null>(null);
  const inDay = (at: number | null) => (at !== null && at >= span.from && at <= span.to ? at : null);
  const at = inDay(dragged) ?? inDay(now);
  const reading =
    at === null
      ? t('tides.curve')
      : t('tides.reading', {
          height: writeHeight(heightOnCurveM(table.curve, at), unit),
          time: writeTime(zone, at),
        });
  const nowRule: GraphMark[] = inDay(now) === null ? [] : [{ x: now, ink: 'quiet', dashed: true }];
  return (
    <Card>
      <Inline>
        <Text kind="strong" style={{ flex: 1, fontVariant: ['tabular-nums'] }}>
          {reading}
        </Text>
        <Chip icon="schedule" label={writeZone(zone)} />
      </Inline>
      <Graph
        {...plot}
        label={t('tides.curve')}
        heightDp={HEIGHT_DP}
        marks={[...plot.marks, ...nowRule]}
        scrub={{ at, reading, onScrub: (x) => setDragged(Math.round(x / MINUTE_MS) * MINUTE_MS) }}
      />
      <Text kind="hint">{t('tides.curveHelp')}</Text>
    </Card>
  );
}
