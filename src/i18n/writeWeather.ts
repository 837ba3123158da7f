import { format } from 'date-fns/format';
import type { PressureReading } from '../lib/barometer/reading';
import type { Fall } from '../lib/barometer/storm';
import { tendencyOf } from '../lib/barometer/tendency';
import { inUnit, type PressureUnit } from '../lib/units/measures';
import { t } from '.';
import { writeClock, writeNumber, writePressure } from './write';

/** With no unit after it. */
export const writeBarePressure = (hPa: number | null | undefined, unit: PressureUnit) =>
  writeNumber(hPa && inUnit(hPa, unit), unit === 'hPa' ? 1 : 2);

export function writeChange(changeHpa: number | null, unit: PressureUnit) {
  const size = writeBarePressure(changeHpa && Math.abs(changeHpa), unit);
  return changeHpa && Number(size) ? `${changeHpa > 0 ? '+' : '−'}${size}` : size;
}

export const writeTendency = (changeHpa: number | null) =>
  t(`barometer.tendency.${changeHpa === null ? 'unknown' : tendencyOf(changeHpa)}`);

export function writeFall({ dropHpa, fromT, toT, sudden }: Fall, unit: PressureUnit) {
  const values = { drop: writePressure(dropHpa, unit), from: writeClock(fromT), to: writeClock(toT) };
  return t(sudden ? 'barometer.storm.sudden' : 'barometer.storm.fell', values);
}

export const writeReading = (reading: PressureReading, unit: PressureUnit) =>
  t('barometer.graph.reading', {
    pressure: writePressure(reading.hPa, unit),
    time: format(reading.t, t('barometer.graph.dayAndClock')),
  });
