import type { LatLon } from '../geo/sphere';
import { SECOND_MS } from '../units/time';

/** A position report. `t` is in milliseconds since 1970, like every time in the app. */
export type Fix = LatLon & { t: number; accuracyM: number; sogKn: number | null; cogDeg: number | null };
/** What a receiver reports, before it is known to be a fix. */
export type Report = Omit<Fix, 'accuracyM'> & { accuracyM: number | null };

export const FIX_INTERVAL_MS = 5 * SECOND_MS;
export const WORST_USABLE_ACCURACY_M = 30;
/** Three missed fixes: past this a position is shown as old, and no anchor is dropped on it. */
export const FRESH_MS = 3 * FIX_INTERVAL_MS;
/** No usable fix for this long is "GPS lost", and a gap in any line that is drawn. */
export const LOST_MS = 60 * SECOND_MS;

/** Receivers say 0°, 0° and an accuracy of 0 or -1 when they do not know. */
export function isFix(report: Report): report is Fix {
  const { t, lat, lon, accuracyM } = report;
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return onEarth && Number.isFinite(t) && accuracyM !== null && accuracyM > 0 && accuracyM < Infinity;
}

export const isUsable = (fix: Pick<Fix, 'accuracyM'>) => fix.accuracyM <= WORST_USABLE_ACCURACY_M;

export const isFresh = (fix: Pick<Fix, 't'>, now: number) => Math.abs(now - fix.t) <= FRESH_MS;
