import { scaleTime } from 'd3-scale';
import { format } from 'date-fns/format';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { writeClock, writeNumber, writePressure } from '../../i18n/write';
import { writeReading } from '../../i18n/writeWeather';
import type { PressureReading } from '../../lib/barometer/reading';
import { readingsWithin, spanHpa, tracesOf, WINDOWS_H, type WindowH } from '../../lib/barometer/trace';
import { inUnit } from '../../lib/units/measures';
import { HOUR_MS } from '../../lib/units/time';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { Graph, roundTicks } from '../../ui/graph/Graph';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { usePressure } from './usePressure';

const HEIGHT_DP = 170;

/** On round local hours; a midnight is labelled with its day. */
const clockTicks = (fromT: number, toT: number) =>
  scaleTime([fromT, toT], [0, 1])
    .ticks(4)
    .map((time) => ({
      at: time.getTime(),
      label: time.getHours() ? writeClock(time) : format(time, t('barometer.graph.day')),
    }));

function Trace({ readings, windowH }: { readings: PressureReading[]; windowH: WindowH }) {
  const { now, unit } = usePressure();
  const [touchedT, setTouchedT] = useState<number | null>(null);
  const drawn = useMemo(() => {
    const shown = readingsWithin(readings, windowH, now);
    const runs = tracesOf(shown);
    const pointOf = ({ t: x, hPa }: PressureReading) => [x, inUnit(hPa, unit)] as const;
    const [least, most] = spanHpa(shown);
    return {
      shown,
      y: [inUnit(least, unit), inUnit(most, unit)] as const,
      curves: [{ runs: runs.map((run) => run.map(pointOf)), ink: 'accent' as const }],
      marks: runs
        .flatMap((run) => run.filter(({ source }) => source === 'manual' || run.length === 1))
        .map(pointOf)
        .map(([x, y]) => ({ x, y, ink: 'accent' as const })),
    };
  }, [readings, windowH, now, unit]);

  const { shown, ...plot } = drawn;
  if (!shown.length) {
    return (
      <View style={{ height: HEIGHT_DP, justifyContent: 'center' }}>
        <Text ink="quiet" centred>
          {t('barometer.graph.empty', { h: windowH })}
        </Text>
      </View>
    );
  }
  const fromT = now - windowH * HOUR_MS;
  const touched = touchedT === null ? undefined : minBy(shown, (reading) => Math.abs(reading.t - touchedT));
  const caption = touched
    ? writeReading(touched, unit)
    : t('barometer.graph.range', {
        low: writePressure(minBy(shown, 'hPa')?.hPa, unit),
        high: writePressure(maxBy(shown, 'hPa')?.hPa, unit),
      });
  return (
    <Stack gap="sm">
      <Text kind="hint">{caption}</Text>
      <Graph
        label={t('barometer.graph.label', { h: windowH })}
        heightDp={HEIGHT_DP}
        x={[fromT, now]}
        xTicks={clockTicks(fromT, now)}
        yTicks={roundTicks(plot.y, 4, (value) => writeNumber(value, unit === 'hPa' ? 0 : 2))}
        scrub={{ at: touchedT, reading: caption, onScrub: setTouchedT }}
        {...plot}
        marks={
          touched ? [...plot.marks, { x: touched.t, y: inUnit(touched.hPa, unit), ink: 'text' }] : plot.marks
        }
      />
    </Stack>
  );
}

export function PressureGraph({ readings }: { readings: PressureReading[] }) {
  const [windowH, setWindowH] = useState<WindowH>(12);
  return (
    <Stack gap="sm">
      <Card>
        <Trace key={windowH} readings={readings} windowH={windowH} />
      </Card>
      <Choice
        label={t('barometer.graph.window')}
        hideLabel
        options={WINDOWS_H}
        nameOf={(h) => t('barometer.graph.hours', { h })}
        value={windowH}
        onChange={setWindowH}
      />
    </Stack>
  );
}
