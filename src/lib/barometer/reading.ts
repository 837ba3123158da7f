import round from 'lodash/round';
import { HOUR_MS, MINUTE_MS } from '../units/time';

/** A ship's barometer and the phone's differ by a fixed offset, so the two sources are never compared. */
export const PRESSURE_SOURCES = ['sensor', 'manual'] as const;
export type PressureSource = (typeof PRESSURE_SOURCES)[number];
export type PressureReading = { t: number; hPa: number; source: PressureSource };

export const READING_INTERVAL_MS = 10 * MINUTE_MS;
export const HISTORY_MS = 72 * HOUR_MS;
/** The records at sea level: 870 hPa in Typhoon Tip, and just under 1085 in a Mongolian winter. */
export const SEA_LEVEL_HPA = { least: 870, most: 1085 };

const RECENT_MS = 30 * MINUTE_MS;
/** What phones' sensors are made to measure, mountain lakes included. */
const SENSOR_HPA = { least: 300, most: 1100 };

/** Whether it may still pass for the present pressure. */
export const isRecent = (reading: PressureReading, now: number) => Math.abs(now - reading.t) <= RECENT_MS;

export const isPlausible = (hPa: number, { least, most } = SEA_LEVEL_HPA) => hPa >= least && hPa <= most;

/** Counts ten-minute periods. One reading in each keeps them from drifting, and needs no timer. */
export const periodOf = (t: number) => Math.floor(t / READING_INTERVAL_MS);

/** The median of a burst from the sensor, which a slammed hatch does not move; null if none is a pressure. */
export function steadyHpa(burst: readonly number[]): number | null {
  const sorted = burst.filter((hPa) => isPlausible(hPa, SENSOR_HPA)).sort((a, b) => a - b);
  const median = sorted[Math.floor(sorted.length / 2)];
  return median === undefined ? null : round(median, 2);
}

export const readingsFrom = (source: PressureSource, readings: readonly PressureReading[]) =>
  readings.filter((reading) => reading.source === source);
