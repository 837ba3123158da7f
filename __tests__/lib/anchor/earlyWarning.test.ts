import { anchorOf } from '../../../src/lib/anchor/ground';
import { replayNight } from '../../../src/lib/anchor/night';
import { adjustWatch, beginWatch, stepWatch } from '../../../src/lib/anchor/watch';
import { plus, toward } from '../../../src/lib/geo/plane';
import { metresBetween, offsetBy, wrapSigned } from '../../../src/lib/geo/sphere';
import { simulateNight } from '../../../src/lib/simulator/nights';
import { progress } from '../../../src/lib/simulator/weather';
import { follow, GROUND, LYING_M, north, sheering, trail } from '../../support/anchorage';

const HOUR_S = 3600;
const SW = 225;
const lyingSW = (seconds, beyondM = 0) => sheering(seconds, LYING_M + beyondM, SW);
/** A watch that has seen her sheer for an hour. */
const settled = follow(trail(0, HOUR_S, lyingSW)).watch;
/** What follows that hour; `placeAt` takes the seconds since. */
const then = (forS, placeAt, { everyS = 5, more = {}, ...options } = {}) =>
  follow(
    trail(HOUR_S, HOUR_S + forS, (seconds) => placeAt(seconds - HOUR_S), everyS, more),
    { watch: settled, ...options },
  );
const dragging =
  (speedMs, mostM = Infinity) =>
  (seconds) =>
    lyingSW(seconds, Math.min(mostM, speedMs * seconds));
const draggedM = (run, kind, speedMs) => (run.timesOf(kind)[0] - HOUR_S) * speedMs;

describe('a drag', () => {
  test.each([0.005, 0.02, 0.1, 0.5])('at %d m/s is warned of well before the circle rings', (speedMs) => {
    const run = then(30 / speedMs, dragging(speedMs));
    expect(draggedM(run, 'creep', speedMs)).toBeGreaterThan(6);
    expect(draggedM(run, 'creep', speedMs)).toBeLessThan(16);
    expect(draggedM(run, 'drag', speedMs)).toBeGreaterThan(20);
  });

  test('is told in metres, direction and time, kept up to date, and no anchor is offered meanwhile', () => {
    const { watch, watches } = then(300, dragging(0.05));
    expect(watch.creep.beyondM).toBeCloseTo(14, -0.7);
    expect(watch.creep.beyondM).toBeGreaterThan(watches.at(-10).creep.beyondM);
    expect(Math.abs(wrapSigned(watch.creep.towardDeg - SW))).toBeLessThan(15);
    expect(watch.creep.sinceT / 1000 - HOUR_S).toBeCloseTo(60, -2);
    expect(watches.every(({ creep, found }) => (creep === null) !== (found === null))).toBe(true);
  });

  test('is warned of once, and again only when she goes further', () => {
    expect(then(1800, dragging(0.1, 13)).timesOf('creep')).toHaveLength(1);
    const further = (seconds) =>
      lyingSW(seconds, 13 * progress(seconds, 0, 130) + 9 * progress(seconds, 900, 90));
    const [, againS, thirdS] = then(1800, further).timesOf('creep');
    expect(againS - HOUR_S).toBeGreaterThan(900);
    expect(thirdS).toBeUndefined();
  });

  test('is not learned away; after an hour at rest the new place of the anchor is offered', () => {
    const { watches, watch, timesOf } = then(1.6 * HOUR_S, (seconds) =>
      plus(lyingSW(seconds), toward(SW, 13 * progress(seconds, 0, 130))),
    );
    expect(watches[700].creep.beyondM).toBeGreaterThan(10);
    expect(timesOf('creep')).toHaveLength(1);
    expect(watch.creep).toBeNull();
    expect(metresBetween(watch.found, offsetBy(anchorOf(GROUND), toward(SW, 13)))).toBeLessThan(3);
  });

  test('is no longer shown once she is back in her swing', () => {
    const outAndBack = (seconds) =>
      lyingSW(seconds, 13 * (progress(seconds, 0, 130) - progress(seconds, 200, 130)));
    const { watch, timesOf } = then(600, outAndBack);
    expect(timesOf('creep')).toHaveLength(1);
    expect(watch.creep).toBeNull();
  });

  test('is warned of with fixes 30 s apart', () =>
    expect(draggedM(then(600, dragging(0.05), { everyS: 30 }), 'creep', 0.05)).toBeLessThan(16));

  test('is warned of by a receiver that says she is not moving', () => {
    const stuck = { sogKn: 0 };
    const { watch } = follow(trail(0, HOUR_S, () => north(LYING_M), 5, stuck));
    const run = then(600, (seconds) => north(LYING_M + 0.05 * seconds), { watch, more: stuck });
    expect(draggedM(run, 'creep', 0.05)).toBeLessThan(20);
  });

  test('of an anchor that never set is warned of too, though no sooner than the circle', () => {
    const { timesOf } = follow(trail(0, 900, dragging(0.03)));
    expect(0.03 * timesOf('creep')[0]).toBeLessThan(25);
  });
});

describe('no warning comes from', () => {
  const quiet = (run) => expect(run.timesOf('creep')).toEqual([]);

  test('a wind shift', () =>
    quiet(then(1800, (seconds) => sheering(seconds, LYING_M, SW + 170 * progress(seconds, 0, 600)))));

  test('the turn of the tide, which carries her over the anchor', () =>
    quiet(then(HOUR_S, (seconds) => toward(SW, LYING_M * (1 - 2 * progress(seconds, 0, 1800))))));

  test('chain straightening in a squall after a calm', () => {
    const { watch } = follow(trail(0, HOUR_S, () => toward(SW, LYING_M - 8)));
    quiet(then(1800, (seconds) => lyingSW(seconds, 8 * progress(seconds, 0, 120) - 8), { watch }));
  });

  test.each([60, 600, 2400])('falling back on the rode over %d s after letting go', (spanS) =>
    quiet(follow(trail(0, HOUR_S, (seconds) => sheering(seconds, LYING_M * progress(seconds, 0, spanS))))),
  );

  test('carrying the phone aft', () =>
    quiet(then(900, (seconds) => lyingSW(seconds, 5 * progress(seconds, 60, 10)))));

  test.each([5, 30])('a jump of a minute, in fixes %d s apart', (everyS) =>
    quiet(then(600, (seconds) => lyingSW(seconds, seconds >= 120 && seconds < 180 ? 18 : 0), { everyS })),
  );

  test('an error that builds slowly while her speed says that she lies still', () => {
    const still = { sogKn: 0.1 };
    const { watch } = follow(trail(0, HOUR_S, () => north(LYING_M), 5, still));
    const errorM = (seconds) => 18 * (progress(seconds, 60, 30) - progress(seconds, 130, 30));
    quiet(then(600, (seconds) => north(LYING_M + errorM(seconds)), { watch, more: still }));
  });

  test('a false speed', () => quiet(then(120, () => lyingSW(0), { more: { sogKn: 4, cogDeg: SW } })));
});

describe('the anchor', () => {
  test('is found from her swing when the mark is 14 m out', () => {
    const anchor = toward(45, 14);
    const { found } = follow(
      trail(0, HOUR_S, (seconds) => plus(anchor, sheering(seconds, LYING_M, 100))),
    ).watch;
    expect(metresBetween(found, offsetBy(anchorOf(GROUND), anchor))).toBeLessThan(3);
    expect(found.withinM).toBeLessThanOrEqual(7);
  });

  test('is not found while she lies still, however long', () => {
    const wandering = (seconds) => plus(north(LYING_M), toward(seconds, 2 * Math.sin(seconds / 77)));
    expect(follow(trail(0, 4 * HOUR_S, wandering, 30)).watches.some(({ found }) => found)).toBe(false);
  });
});

describe('when the skipper', () => {
  const adjusted = (change, watch = settled) => {
    const ground = { ...GROUND, ...change };
    return { ground, watch: adjustWatch(GROUND, ground, watch) };
  };
  const markAt = (place) => {
    const { lat, lon } = offsetBy(anchorOf(GROUND), place);
    return { anchorLat: lat, anchorLon: lon };
  };

  test('changes the margin or the sector, nothing is forgotten', () =>
    expect(adjusted({ marginM: 30, sector: { fromDeg: 0, toDeg: 9, fromM: 9 } }).watch).toBe(settled));

  test('takes the found anchor for the mark, nothing is forgotten', () =>
    expect(adjusted({ anchorLat: settled.found.lat, anchorLon: settled.found.lon }).watch).toBe(settled));

  test.each([0, 90])('moves the mark elsewhere (%d°), it is all learned again', (bearingDeg) =>
    expect(adjusted(markAt(toward(bearingDeg, 20))).watch).toEqual({ ...settled, swing: null, found: null }),
  );

  test.each([0, 1500])('lets out chain and she falls back %d s later, only a drag warns', (delayS) => {
    const veered = adjusted({ rodeM: 61 });
    expect(veered.watch.found).not.toBeNull();
    const place = (seconds) =>
      lyingSW(seconds, 20 * progress(seconds, delayS, 120) + 0.1 * Math.max(0, seconds - 3000));
    expect(then(3300, place, veered).timesOf('creep')[0] - HOUR_S - 3000).toBeCloseTo(120, -2);
  });

  test('types a shorter rode and then hauls in, only a drag warns', () => {
    const place = (seconds) =>
      lyingSW(seconds, -15 * progress(seconds, 240, 120) + 0.1 * Math.max(0, seconds - 1800));
    expect(then(2100, place, adjusted({ rodeM: 26 })).timesOf('creep')[0] - HOUR_S - 1800).toBeCloseTo(
      110,
      -2,
    );
  });

  test('lets out chain first and types it afterwards, the warning ends', () => {
    const warned = then(300, dragging(0.2, 20)).watch;
    expect(warned.creep).not.toBeNull();
    const { ground, watch } = adjusted({ rodeM: 61 }, warned);
    expect(watch.creep).toBeNull();
    const later = trail(HOUR_S + 300, 2 * HOUR_S, (seconds) => lyingSW(seconds, 20));
    expect(follow(later, { ground, watch }).timesOf('creep')).toEqual([]);
  });
});

describe('on simulated nights', () => {
  const nightS = 2.5 * HOUR_S;

  test.each([1, 2, 3, 4])('night %d is quiet until a slow drag, which is warned of within 25 m', (seed) => {
    const { night, truth } = simulateNight(seed, { drags: true, dragMs: 0.05, nightS });
    const { alerts } = replayNight(night, { ignoreJumps: false });
    const warningS = alerts.find(({ kind }) => kind === 'creep').t;
    expect(warningS).toBeGreaterThan(truth.dragS);
    expect(truth.draggedM[warningS / 5]).toBeLessThan(25);
  });

  test('a watch restarted from storage before every fix gives the same alerts', () => {
    const { night } = simulateNight(7, { drags: true, nightS });
    const fixes = night.fixes.map((fix) => ({ ...fix, t: fix.t * 1000 }));
    let stored = JSON.stringify(beginWatch(0));
    const alerts = fixes.flatMap((fix) => {
      const step = stepWatch(night.setup, JSON.parse(stored), fix, { ignoreJumps: true });
      stored = JSON.stringify(step.watch);
      return step.alerts;
    });
    expect(alerts.length).toBeGreaterThan(1);
    expect(alerts).toEqual(follow(fixes, { ground: night.setup, ignoreJumps: true }).alerts);
    expect(stored.length).toBeLessThan(10_000);
  });
});
