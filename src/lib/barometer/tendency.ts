import minBy from 'lodash/minBy';
import { HOUR_MS, MINUTE_MS } from '../units/time';
import type { PressureReading } from './reading';

export const TENDENCY_MS = 3 * HOUR_MS;
/** How far from 3 h old a reading may be, and still stand for then. */
export const NEAR_MS = 30 * MINUTE_MS;
/** The furthest back that a reading is ever compared with. */
export const REACH_MS = TENDENCY_MS + NEAR_MS;

/** To 0.1 hPa, the same up as down. In floating point, 1024.1 − 1021.1 is just under 3. */
export const inTenths = (hPa: number) => (Math.sign(hPa) * Math.round(Math.abs(hPa) * 10 + 1e-6)) / 10 + 0;

/** The reading of the same source that lies nearest to 3 h before, if any is within half an hour of that. */
function threeHoursBefore(reading: PressureReading, readings: readonly PressureReading[]) {
  const offMs = ({ t }: PressureReading) => Math.abs(reading.t - TENDENCY_MS - t);
  return minBy(
    readings.filter((other) => other.source === reading.source && offMs(other) <= NEAR_MS),
    offMs,
  );
}

/** Null when there is not enough data, which is never the same as steady. */
export function changeIn3h(reading: PressureReading, readings: readonly PressureReading[]): number | null {
  const before = threeHoursBefore(reading, readings);
  return before ? inTenths(reading.hPa - before.hPa) : null;
}

/** The Met Office's marine terms, each up to and including its change in 3 h. */
const PACES = [
  { mostHpa: 1.5, pace: 'Slowly' },
  { mostHpa: 3.5, pace: '' },
  { mostHpa: 6, pace: 'Quickly' },
] as const;

export function tendencyOf(changeHpa: number) {
  if (changeHpa === 0) return 'steady';
  const pace = PACES.find(({ mostHpa }) => Math.abs(changeHpa) <= mostHpa)?.pace ?? 'VeryRapidly';
  return `${changeHpa > 0 ? 'rising' : 'falling'}${pace}` as const;
}

export type Tendency = ReturnType<typeof tendencyOf>;
