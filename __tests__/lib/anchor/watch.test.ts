import fc from 'fast-check';
import { NO_DRIFT, stepDrift } from '../../../src/lib/anchor/drift';
import { adjustWatch, beginWatch, lostAt, stepWatch } from '../../../src/lib/anchor/watch';
import { fixAt, follow, GROUND, LYING_M, north, sheering, trail } from '../../support/anchorage';

const OFF = { ignoreJumps: false };
const lying = (fromS, untilS, everyS = 5, more = {}) =>
  trail(fromS, untilS, () => north(LYING_M), everyS, more);
const away = (fromS, untilS, everyS = 5, more = {}) => trail(fromS, untilS, () => north(100), everyS, more);

describe('a new watch', () => {
  test('knows nothing, and is lost after a minute', () => {
    const watch = beginWatch(1000);
    expect(watch).toMatchObject({ drift: NO_DRIFT, creep: null, found: null, looksLikeJump: false });
    expect(lostAt(watch)).toBe(61_000);
    expect(adjustWatch(GROUND, { ...GROUND, rodeM: 60 }, watch)).toBe(watch);
  });

  test('takes a fix from the moment that it began, and none from before', () => {
    const watch = beginWatch(1000);
    expect(stepWatch(GROUND, watch, fixAt(1, north(0)), OFF).watch.lastT).toBe(1000);
    expect(stepWatch(GROUND, watch, fixAt(0.999, north(0)), OFF).watch).toBe(watch);
  });
});

test.each([
  { lat: 91 },
  { lon: NaN },
  { lat: 0, lon: 0 },
  { accuracyM: null },
  { accuracyM: 0 },
  { accuracyM: -1 },
  { t: 10_000 },
  { t: 5000 },
])('a report with %j is no fix', (fault) => {
  const { watch } = follow(lying(0, 15));
  const step = stepWatch(GROUND, watch, fixAt(20, north(500), fault), OFF);
  expect(step.watch).toBe(watch);
  expect(step.alerts).toEqual([]);
});

test('a weak fix neither counts, nor resets the count, nor puts off "GPS lost"', () => {
  const weak = (seconds, northM) => fixAt(seconds, north(northM), { accuracyM: 30.1 });
  const { watches, alerts } = follow([
    fixAt(0, north(70)),
    weak(5, 500),
    weak(10, 0),
    fixAt(15, north(70), { accuracyM: 30 }),
  ]);
  expect(watches[2]).toEqual({ ...watches[0], lastT: 10_000 });
  expect(alerts).toEqual([{ t: 15_000, kind: 'drag' }]);
  expect(lostAt(watches[3])).toBe(75_000);
});

test('an alarm is listed when it begins, and again only after it has ended', () => {
  const fixes = [66, 66, 66, 64, 66, 66].map((m, i) => fixAt(5 * i, north(m)));
  expect(follow(fixes).timesOf('drag')).toEqual([5, 25]);
  const ground = { ...GROUND, marginM: 50, sector: { fromDeg: 350, toDeg: 10, fromM: 65 } };
  expect(follow(fixes, { ground }).alerts).toEqual([5000, 25_000].map((t) => ({ t, kind: 'sector' })));
});

describe('a GPS jump', () => {
  const jump = [...lying(0, 100), ...away(100, 160), ...lying(160, 200)];

  test('rings by default, and is shown for what it is while it lasts', () => {
    const { watches, timesOf } = follow(jump);
    expect(timesOf('drag')).toEqual([100]);
    expect(watches.map((watch) => watch.looksLikeJump)).toEqual(jump.map(({ t }) => t >= 1e5 && t < 1.6e5));
    expect(watches.every((watch) => watch.withheld === null && watch.usableT === watch.lastT)).toBe(true);
  });

  test('rings nothing when jumps are ignored', () => {
    const { alerts, watch } = follow(jump, { ignoreJumps: true });
    expect(alerts).toEqual([]);
    expect(watch).toMatchObject({ withheld: null, usableT: 195_000, drift: NO_DRIFT });
  });

  test('is not a move of under 5 m', () => {
    const flagged = (m) => follow([...lying(0, 100), fixAt(100, north(LYING_M + m))]).watch.looksLikeJump;
    expect([4.9, 5.1].map(flagged)).toEqual([false, true]);
  });

  test('may come in ragged steps and slide back', () => {
    const errorsM = [12, 4, 17, 44, 46, 24, 19, 15, 11, 7, 4, 2, 0];
    const ragged = errorsM.map((m, i) => fixAt(100 + 5 * i, north(LYING_M + m)));
    const { alerts, watch } = follow([...lying(0, 100), ...ragged], { ignoreJumps: true });
    expect(alerts).toEqual([]);
    expect(watch.looksLikeJump).toBe(false);
  });

  test('into the no-go sector is held back too', () => {
    const ground = { ...GROUND, marginM: 100, sector: { fromDeg: 350, toDeg: 10, fromM: 65 } };
    expect(follow(jump, { ground, ignoreJumps: true }).alerts).toEqual([]);
  });

  test('back into the circle does not end an alarm', () => {
    const { watch } = follow([...away(0, 100), ...lying(100, 120)], { ignoreJumps: true });
    expect(watch.drift.dragging).toBe(true);
    expect(watch.withheld).toEqual(NO_DRIFT);
  });

  test('that is already being judged is not held back by turning the switch on', () => {
    const { watch } = follow([...lying(0, 100), fixAt(100, north(70))]);
    expect(follow([fixAt(105, north(70))], { watch, ignoreJumps: true }).timesOf('drag')).toEqual([105]);
  });
});

describe('with jumps ignored', () => {
  test.each([
    [5, 205],
    [20, 180],
    [30, 180],
  ])('a jump that stays, in fixes %d s apart, rings at %d s and before "GPS lost"', (everyS, ringsS) => {
    const slow = { sogKn: 0.2 };
    const fixes = [...lying(0, 120, everyS, slow), ...away(120, 300, everyS, slow)];
    const { watches, timesOf } = follow(fixes, { ignoreJumps: true });
    expect(timesOf('drag')).toEqual([ringsS]);
    fixes.slice(1).forEach((fix, i) => expect(fix.t).toBeLessThan(lostAt(watches[i])));
    expect(watches.at(-1).looksLikeJump).toBe(false);
  });

  test('the fixes held back count once they prove true', () => {
    const justOutside = trail(100, 200, () => north(70));
    expect(follow([...lying(0, 100), ...justOutside], { ignoreJumps: true }).timesOf('drag')).toEqual([185]);
  });

  test('"GPS lost" is due no later than 90 s after the jump began', () => {
    const { watches } = follow([...lying(0, 100), ...away(100, 185)], { ignoreJumps: true });
    const dueS = watches.slice(20).map((watch) => lostAt(watch) / 1000);
    expect(dueS).toEqual([160, 165, 170, 175, 180, 185, ...Array(11).fill(190)]);
  });

  test('fixes that never settle are all judged after 90 s', () => {
    const wild = trail(100, 400, (seconds) => north(seconds % 10 ? 100 : 140));
    const { watches, timesOf } = follow([...lying(0, 100), ...wild], { ignoreJumps: true });
    expect(timesOf('drag')).toEqual([185]);
    expect(watches.slice(37).some((watch) => watch.withheld)).toBe(false);
  });

  test('a real departure, at any speed and in any direction, rings within 15 s of the plain rule', () => {
    const property = fc.property(
      fc.double({ min: 0.3, max: 15, noNaN: true }),
      fc.integer({ min: 0, max: 359 }),
      fc.constantFrom(1, 5, 10, 30),
      fc.boolean(),
      (speedMs, cogDeg, everyS, hasSpeed) => {
        const course = (cogDeg * Math.PI) / 180;
        const leaving = (seconds) => ({
          eastM: speedMs * (seconds - 60) * Math.sin(course),
          northM: speedMs * (seconds - 60) * Math.cos(course) + LYING_M,
        });
        const way = hasSpeed ? { sogKn: speedMs / 0.5144, cogDeg } : {};
        const fixes = [...lying(0, 60, everyS), ...trail(60, 120 + 120 / speedMs, leaving, everyS, way)];
        const [[plainS], [ignoringS]] = [false, true].map((on) =>
          follow(fixes, { ignoreJumps: on }).timesOf('drag'),
        );
        expect(ignoringS - plainS).toBeLessThanOrEqual(15);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 150 });
  });
});

test('whatever the fixes, the drift rule is exact and the state is small, plain and never changed in place', () => {
  const freeze = (value) => {
    if (value && typeof value === 'object') Object.values(Object.freeze(value)).forEach(freeze);
    return value;
  };
  const report = fc.record({
    afterS: fc.constantFrom(0.001, 1, 5, 5, 30, 400, 90_000),
    eastM: fc.constantFrom(0, 0, 3, 64, 70, -200, 9e6),
    accuracyM: fc.constantFrom(1e-9, 4, 30),
    sogKn: fc.constantFrom(null, 0, 1, -1, 1e200, NaN),
    cogDeg: fc.constantFrom(null, 0, 200, -1, Infinity),
  });
  const property = fc.property(fc.array(report, { size: 'medium' }), (reports) => {
    let [seconds, watch, drift] = [0, beginWatch(0), NO_DRIFT];
    for (const { afterS, eastM, ...more } of reports) {
      const fix = fixAt((seconds += afterS), { eastM, northM: 0 }, more);
      watch = stepWatch(freeze({ ...GROUND }), freeze(watch), freeze(fix), OFF).watch;
      drift = stepDrift(GROUND, drift, fix);
      expect(watch.drift).toEqual(drift);
    }
    const json = JSON.stringify(watch, (_, value) => {
      if (typeof value === 'number') expect(Number.isFinite(value)).toBe(true);
      return value;
    });
    expect(json.length).toBeLessThan(10_000);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('the found anchor is one object until there is something new to say', () => {
  const { watches } = follow(trail(0, 3600, sheering));
  const finds = new Set(watches.slice(-60).map((watch) => watch.found));
  expect(finds.size).toBe(10 + Number(watches.at(-60).found === watches.at(-61).found));
  expect(finds.has(null)).toBe(false);
});
