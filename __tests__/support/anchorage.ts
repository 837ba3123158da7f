// Scripted boats for the tests of the anchor rules. Places are metres from the mark, and times are seconds.
import { anchorOf } from '../../src/lib/anchor/ground';
import { beginWatch, stepWatch } from '../../src/lib/anchor/watch';
import { toward } from '../../src/lib/geo/plane';
import { offsetBy } from '../../src/lib/geo/sphere';

/** Her rode reaches 40 m, and her circle has a radius of 65 m. */
export const GROUND = {
  anchorLat: 47.5,
  anchorLon: -2.9,
  rodeM: 41,
  depthM: 8,
  bowHeightM: 1,
  lengthM: 10,
  marginM: 15,
};
/** Where a phone amidships lies with the rode taut. */
export const LYING_M = 45;

export const north = (northM) => ({ eastM: 0, northM });

export const fixAt = (seconds, place, more = {}) => ({
  t: seconds * 1000,
  ...offsetBy(anchorOf(GROUND), place),
  accuracyM: 4,
  sogKn: null,
  cogDeg: null,
  ...more,
});

/** Fixes from `fromS` up to but not including `untilS`. */
export const trail = (fromS, untilS, placeAt, everyS = 5, more = {}) =>
  Array.from({ length: Math.ceil((untilS - fromS) / everyS) }, (_, i) => fromS + i * everyS).map((seconds) =>
    fixAt(seconds, placeAt(seconds), more),
  );

/** Sheering 12° each side of a bearing, every three minutes. */
export const sheering = (seconds, rangeM = LYING_M, bearingDeg = 0) =>
  toward(bearingDeg + 12 * Math.sin((2 * Math.PI * seconds) / 180), rangeM);

export function follow(fixes, { ground = GROUND, watch = beginWatch(0), ignoreJumps = false } = {}) {
  const [watches, alerts] = [[watch], []];
  for (const fix of fixes) {
    const step = stepWatch(ground, watches.at(-1), fix, { ignoreJumps });
    watches.push(step.watch);
    alerts.push(...step.alerts);
  }
  const timesOf = (kind) => alerts.filter((alert) => alert.kind === kind).map(({ t }) => t / 1000);
  return { watch: watches.at(-1), watches: watches.slice(1), alerts, timesOf };
}
