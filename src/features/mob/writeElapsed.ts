import { HOUR_MS } from '../../lib/units/time';

/** 04:07, and 1:04:07 after an hour. */
export function writeElapsed(elapsedMs: number) {
  const ms = Math.max(0, elapsedMs);
  const withinHour = new Date(ms).toISOString().slice(14, 19);
  return ms < HOUR_MS ? withinHour : `${Math.floor(ms / HOUR_MS)}:${withinHour}`;
}
