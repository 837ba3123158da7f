import fc from 'fast-check';
import { metresBetween, pointAt } from '../../../src/lib/geo/sphere';
import { crumbAt, runsOf } from '../../../src/lib/trail/runs';
import { crumbsOf, cutBackTo, extendTrail, NO_TRAIL } from '../../../src/lib/trail/trail';

const ANCHOR = { lat: 47.5, lon: -2.9 };
const START = Date.UTC(2027, 5, 12);
const fixAt = (s, metres = 30, accuracyM = 5) => ({
  t: START + s * 1000,
  ...pointAt(ANCHOR, s / 100, metres),
  accuracyM,
  sogKn: null,
  cogDeg: null,
});
const every5s = (count, metresAt = () => 30) =>
  Array.from({ length: count }, (_, i) => fixAt(5 * i, metresAt(i)));
const trailOf = (fixes) => extendTrail(NO_TRAIL, fixes, () => ANCHOR);
const oneByOne = (fixes, from = NO_TRAIL) =>
  fixes.reduce((trail, fix) => extendTrail(trail, [fix], () => ANCHOR), from);

test('seven days hold under 1,000 points, the last ten minutes whole, and the furthest fix', () => {
  const fixes = every5s(121_000, (i) => (i === 777 ? 61 : 30 + Math.sin(i)));
  const trail = trailOf(fixes);
  const crumbs = crumbsOf(trail.bands);
  expect(crumbs.length).toBeLessThan(950);
  expect(crumbs.slice(-120).map((crumb) => crumb.t)).toEqual(fixes.slice(-120).map((fix) => fix.t));
  expect(crumbs.find((crumb) => crumb.t === fixes[777].t).distanceM).toBeCloseTo(61);
});

test('built fix by fix it stays as small, and within a minute the older bands are not touched', () => {
  const fixes = every5s(17_281);
  const trail = oneByOne(fixes);
  expect(crumbsOf(trail.bands).length).toBeLessThan(950);
  const next = oneByOne([fixAt(86_405)], trail);
  next.bands.slice(1).forEach((band, i) => expect(band).toBe(trail.bands[i + 1]));
});

test('60 s without a usable fix is joined; any longer is a gap, with no position inside it', () => {
  const { bands } = trailOf([fixAt(0), fixAt(60), fixAt(121), fixAt(126), fixAt(200, 300, 80), fixAt(400)]);
  expect(runsOf(bands[0]).map((run) => run.length)).toEqual([2, 2, 1]);
  expect(crumbAt(bands, START + 20_000).t).toBe(START);
  expect(crumbAt(bands, START + 260_000)).toBeNull();
  expect(crumbAt(bands, START + 900_000)).toBeNull();
  expect(crumbAt(NO_TRAIL.bands, START)).toBeNull();
});

test('a fix at 30 m accuracy is a crumb, a weaker one only a mark, and a repeat nothing', () => {
  const trail = trailOf([fixAt(0, 30, 30), fixAt(5, 30, 30.1)]);
  expect([crumbsOf(trail.bands).length, trail.weak.length]).toEqual([1, 1]);
  expect(extendTrail(trail, [fixAt(5)], () => ANCHOR)).toBe(trail);
});

test('the trail goes on when the clock is put back', () => {
  const earlier = fixAt(12, 35);
  const trail = oneByOne([earlier], cutBackTo(trailOf(every5s(10)), earlier.t));
  expect(crumbsOf(trail.bands).map((crumb) => (crumb.t - START) / 1000)).toEqual([0, 5, 10, 12]);
});

test('whatever the outages, the furthest fix is kept and no line crosses one', () =>
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(5, 5, 5, 30, 61, 900, 20_000), fc.integer({ min: 1, max: 90 })), {
        minLength: 1,
        maxLength: 400,
        size: 'max',
      }),
      (steps) => {
        let s = 0;
        const fixes = steps.map(([afterS, metres]) => fixAt((s += afterS), metres));
        const crumbs = crumbsOf(oneByOne(fixes).bands);
        expect(Math.max(...crumbs.map((crumb) => crumb.distanceM))).toBe(
          Math.max(...fixes.map((fix) => metresBetween(ANCHOR, fix))),
        );
        const resumedTs = fixes.filter((_, i) => steps[i][0] > 60).map((fix) => fix.t);
        const crossing = runsOf(crumbs).filter((run) =>
          resumedTs.some((t) => run[0].t < t && t <= run.at(-1).t),
        );
        expect(crossing).toEqual([]);
      },
    ),
    { seed: 4, numRuns: 60 },
  ));
