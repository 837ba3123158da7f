import { isUsable, LOST_MS, type Fix } from '../fix/fix';
import { metresBetween, type LatLon } from '../geo/sphere';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../units/time';

/** `run` goes up by one after each outage. `distanceM` is from the anchor as it was marked at the time. */
export type Crumb = LatLon & { t: number; run: number; distanceM: number };

/**
 * The boat's swing at a size that does not depend on the length of the watch. `bands` run from the newest to the
 * oldest, each in time order. The older ones change once a minute at most, so that most fixes redraw only the first.
 */
export type Trail = { bands: readonly (readonly Crumb[])[]; weak: readonly Fix[]; lastT: number };

/**
 * Each band keeps the furthest crumb in each of its slots, and the oldest doubles its slots as the watch goes on.
 * With the weak marks, they hold under 1,000 points.
 */
export const BANDS = [
  { ageMs: 10 * MINUTE_MS, slotMs: SECOND_MS },
  { ageMs: HOUR_MS, slotMs: 15 * SECOND_MS },
  { ageMs: 6 * HOUR_MS, slotMs: MINUTE_MS },
  { ageMs: Infinity, slotMs: 2 * MINUTE_MS },
] as const;
const MOST_OLDEST_SLOTS = 250;
const MOST_WEAK_MARKS = 40;

export const NO_TRAIL: Trail = { bands: BANDS.map(() => []), weak: [], lastT: -1 };

const slotOf = (t: number, slotMs: number) => Math.floor(t / slotMs);

function furthestPerSlot(crumbs: readonly Crumb[], slotMs: number) {
  const kept: Crumb[] = [];
  for (const crumb of crumbs) {
    const last = kept.at(-1);
    if (!last || slotOf(last.t, slotMs) !== slotOf(crumb.t, slotMs)) kept.push(crumb);
    else if (crumb.distanceM > last.distanceM) kept[kept.length - 1] = crumb;
  }
  return kept;
}

function withinBudget(crumbs: readonly Crumb[], slotMs: number): Crumb[] {
  const kept = furthestPerSlot(crumbs, slotMs);
  return kept.length > MOST_OLDEST_SLOTS ? withinBudget(kept, 2 * slotMs) : kept;
}

/** Hands what has grown too old for each band down to the next. */
function aged(bands: Trail['bands'], now: number) {
  const minuteT = slotOf(now, MINUTE_MS) * MINUTE_MS;
  let handedDown: readonly Crumb[] = [];
  return BANDS.map(({ ageMs, slotMs }, i) => {
    const band = bands[i] ?? [];
    const all = handedDown.length
      ? (ageMs < Infinity ? furthestPerSlot : withinBudget)([...band, ...handedDown], slotMs)
      : band;
    handedDown = all.filter((crumb) => crumb.t < minuteT - ageMs);
    return handedDown.length ? all.slice(handedDown.length) : all;
  });
}

/** `fixes` are in time order; any that the trail has already passed are left out. */
export function extendTrail(trail: Trail, fixes: readonly Fix[], anchorAt: (t: number) => LatLon): Trail {
  const added = fixes.filter((fix) => fix.t > trail.lastT);
  const lastT = added.at(-1)?.t;
  if (lastT === undefined) return trail;

  const [newest = [], ...older] = trail.bands;
  const crumbs = [...newest];
  let last = trail.bands.find((band) => band.length)?.at(-1);
  for (const fix of added.filter(isUsable)) {
    const run = last ? last.run + Number(fix.t - last.t > LOST_MS) : 0;
    last = { t: fix.t, lat: fix.lat, lon: fix.lon, run, distanceM: metresBetween(anchorAt(fix.t), fix) };
    crumbs.push(last);
  }
  const weak = added.filter((fix) => !isUsable(fix));
  const sameMinute = slotOf(lastT, MINUTE_MS) === slotOf(trail.lastT, MINUTE_MS);
  return {
    bands: sameMinute ? [crumbs, ...older] : aged([crumbs, ...older], lastT),
    weak: weak.length ? [...trail.weak, ...weak].slice(-MOST_WEAK_MARKS) : trail.weak,
    lastT,
  };
}

/** After the clock is put back, what is stamped later than `t` would keep every new fix off the trail. */
export const cutBackTo = (trail: Trail, t: number): Trail =>
  t >= trail.lastT
    ? trail
    : {
        bands: trail.bands.map((band) => band.filter((crumb) => crumb.t < t)),
        weak: trail.weak.filter((fix) => fix.t < t),
        lastT: t - 1,
      };

/** Oldest first. */
export const crumbsOf = (bands: Trail['bands']) => [...bands].reverse().flat();
