import type { Fix } from '../../fix/fix';
import { offsetFrom, type LatLon, type Offset } from '../../geo/sphere';
import { KNOT_MS } from '../../units/measures';
import { SECOND_MS } from '../../units/time';

/** A usable fix on the flat sheet of the anchorage. */
export type Sighting = {
  t: number;
  at: Offset;
  accuracyM: number;
  speedMs: number | null;
  courseDeg: number | null;
};

/** A boat sheers from side to side in a minute or so, and fixes further apart than this no longer trace it. */
export const LONGEST_TRACED_S = 11;

/** Ten times the speed of any yacht; a receiver that says more is saying nothing. */
const MOST_SPEED_KN = 200;

export function sightingOf(origin: LatLon, fix: Fix): Sighting {
  const { t, accuracyM, sogKn, cogDeg } = fix;
  return {
    t,
    at: offsetFrom(origin, fix),
    accuracyM,
    speedMs: sogKn !== null && sogKn >= 0 && sogKn < MOST_SPEED_KN ? sogKn * KNOT_MS : null,
    courseDeg: cogDeg !== null && cogDeg >= 0 && cogDeg <= 360 ? cogDeg : null,
  };
}

export const secondsBetween = (earlier: { t: number }, later: { t: number }) =>
  (later.t - earlier.t) / SECOND_MS;
