import { isUsable, LOST_MS, type Fix } from '../fix/fix';
import { metresBetween, type LatLon } from '../geo/sphere';
import { KNOT_MS } from '../units/measures';
import { SECOND_MS } from '../units/time';

const JITTER_M = 5;
/** Faster than any boat, with room for two poor fixes 5 s apart. */
const FASTEST_KN = 100;
/** A leap is believed once this many fixes in a row have stayed away. */
const FIXES_TO_BELIEVE = 3;

export type Odometer = {
  distanceM: number;
  /** The last fix that was believed. */
  last: Fix | null;
  /** Where the last counted segment ended. Measuring from here keeps the distance of a slow drift. */
  kept: LatLon | null;
  /** Fixes that may be a spike, held until later ones settle it. */
  doubted: readonly Fix[];
};
export const ZERO_ODOMETER: Odometer = { distanceM: 0, last: null, kept: null, doubted: [] };

/** `believed` are the fixes that have now joined the track, oldest first. */
export type Tally = { odometer: Odometer; believed: readonly Fix[] };

const canReach = (from: Fix, to: Fix, mostMs = Infinity) =>
  metresBetween(from, to) <= (FASTEST_KN * KNOT_MS * Math.min(to.t - from.t, mostMs)) / SECOND_MS;

function believe({ odometer, believed }: Tally, fix: Fix): Tally {
  const from = odometer.kept ?? fix;
  const segmentM = metresBetween(from, fix);
  const counts = segmentM >= JITTER_M;
  const { lat, lon } = counts ? fix : from;
  const distanceM = odometer.distanceM + (counts ? segmentM : 0);
  return {
    odometer: { distanceM, last: fix, kept: { lat, lon }, doubted: [] },
    believed: [...believed, fix],
  };
}

function weigh(tally: Tally, fix: Fix): Tally {
  const { last, doubted } = tally.odometer;
  const [suspect, ...since] = doubted;
  const doubting = (...fixes: Fix[]) => ({ ...tally, odometer: { ...tally.odometer, doubted: fixes } });

  // The first fix may be a cached one from far away, so it waits for a second.
  if (!last) return suspect && canReach(suspect, fix) ? weigh(believe(tally, suspect), fix) : doubting(fix);
  // Capped, since a long outage would put any spike within reach.
  if (!suspect) return canReach(last, fix, LOST_MS) ? believe(tally, fix) : doubting(fix);
  if (metresBetween(last, fix) < metresBetween(suspect, fix)) return weigh(doubting(), fix);
  if (doubted.length + 1 < FIXES_TO_BELIEVE) return doubting(...doubted, fix);
  return [...since, fix].reduce(weigh, believe(tally, suspect));
}

/** Weak fixes, and those out of order, give back the same odometer. */
export function stepOdometer(odometer: Odometer, fix: Fix): Tally {
  const tally = { odometer, believed: [] };
  const latestT = (odometer.doubted.at(-1) ?? odometer.last)?.t ?? -Infinity;
  return isUsable(fix) && fix.t > latestT ? weigh(tally, fix) : tally;
}

/** No more fixes will come, so a doubted one counts if a boat could have got there. */
export const stopOdometer = (odometer: Odometer): Tally =>
  odometer.doubted.reduce<Tally>(
    (tally, fix) => (canReach(tally.odometer.last ?? fix, fix) ? believe(tally, fix) : tally),
    { odometer, believed: [] },
  );
