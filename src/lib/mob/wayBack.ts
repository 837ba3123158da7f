import type { Fix } from '../fix/fix';
import { bearingTo, metresBetween } from '../geo/sphere';

/** Closer than this, a bearing is only GPS wander. */
const ALONGSIDE_M = 3;

type WayBack = { distanceM: number; bearingDeg: number | null };

export function wayBack(boat: Fix, mark: Fix): WayBack {
  const distanceM = metresBetween(boat, mark);
  return { distanceM, bearingDeg: distanceM < ALONGSIDE_M ? null : bearingTo(boat, mark) };
}
