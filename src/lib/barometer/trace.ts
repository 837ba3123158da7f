import { cutAtGaps } from '../units/gaps';
import { HOUR_MS } from '../units/time';
import {
  PRESSURE_SOURCES,
  READING_INTERVAL_MS,
  readingsFrom,
  type PressureReading,
  type PressureSource,
} from './reading';
import { REACH_MS } from './tendency';

export const WINDOWS_H = [6, 12, 24, 48, 72] as const;
export type WindowH = (typeof WINDOWS_H)[number];

/** The sensor may miss one reading. Readings by hand are joined if they are close enough to be compared. */
const GAP_MS: Record<PressureSource, number> = { sensor: 2.5 * READING_INTERVAL_MS, manual: REACH_MS };

/** Less would draw a quiet day's ripple as a gale. */
const LEAST_SPAN_HPA = 6;
const MARGIN_SHARE = 0.1;

export const readingsWithin = (readings: readonly PressureReading[], windowH: WindowH, now: number) =>
  readings.filter(({ t }) => t >= now - windowH * HOUR_MS);

/** The readings in unbroken runs, each from one source: a gap is never drawn as a line. */
export const tracesOf = (readings: readonly PressureReading[]) =>
  PRESSURE_SOURCES.flatMap((source) => cutAtGaps(readingsFrom(source, readings), GAP_MS[source]));

/** The pressures that a graph of these readings should span. */
export function spanHpa(readings: readonly PressureReading[]): [number, number] {
  const values = readings.map(({ hPa }) => hPa);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const half = Math.max(LEAST_SPAN_HPA, (most - least) * (1 + 2 * MARGIN_SHARE)) / 2;
  return [(least + most) / 2 - half, (least + most) / 2 + half];
}
