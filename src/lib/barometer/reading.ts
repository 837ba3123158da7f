import { MINUTE_MS } from '../units/time';

/** A ship's barometer and the phone's differ by a fixed offset, so the two sources are never compared. */
export type PressureSource = 'sensor' | 'manual';
export type PressureReading = { t: number; hPa: number; source: PressureSource };

const RECENT_MS = 30 * MINUTE_MS;

/** Whether it may still pass for the present pressure. */
export const isRecent = (reading: PressureReading, now: number) => Math.abs(now - reading.t) <= RECENT_MS;
