import fc from 'fast-check';
import { metresBetween, pointAt } from '../../../src/lib/geo/sphere';
import { MOST_LINE_POINTS, MOST_RUNS, runsAfter } from '../../../src/lib/tracks/line';
import { endRecording, newRecording, recordFix } from '../../../src/lib/tracks/recording';

const START = { lat: 47.5, lon: -2.9 };
const fixAt = (seconds, place, accuracyM = 5) => ({
  ...place,
  t: seconds * 1000,
  accuracyM,
  sogKn: null,
  cogDeg: null,
});
const east = (metres, from = START) => pointAt(from, 90, metres);
const sailing = (count, stepM = 15, from = START) =>
  Array.from({ length: count }, (_, i) => fixAt(5 * i, east(stepM * i, from)));

const running = (fixes) =>
  fixes.reduce((before, fix) => recordFix(before, fix)?.recording ?? before, newRecording('id', 'Name', 0));
function recorded(fixes) {
  const { track, line } = endRecording(running(fixes), 0).recording;
  return { metres: track.distanceNm * 1852, runs: line.runs };
}

test('a minute of latitude is a mile on the 6,371 km sphere', () => {
  const fixes = Array.from({ length: 101 }, (_, i) => fixAt(5 * i, { lat: 47 + i / 6000, lon: -3 }));
  expect(recorded(fixes).metres).toBeCloseTo(1853.25, 1);
});

test.each([
  [4.99, 0],
  [5.01, 50.1],
])('hopping to and fro by %f m ten times measures %f m', (hopM, metres) => {
  const fixes = Array.from({ length: 11 }, (_, i) => fixAt(5 * i, east((i % 2) * hopM)));
  expect(recorded(fixes).metres).toBeCloseTo(metres, 2);
});

test('a drift too slow for any one segment to count is still measured', () => {
  expect(recorded(sailing(301, 2)).metres).toBeCloseTo(600, 1);
});

test('weak, repeated and late fixes change nothing', () => {
  const before = running(sailing(5));
  expect(recordFix(before, fixAt(25, east(100), 30.1))).toBeNull();
  expect(recordFix(before, fixAt(20, east(100)))).toBeNull();
  expect(recordFix(before, fixAt(25, east(100), 30)).believed).toHaveLength(1);
});

test('one or two fixes 300 km off add no distance, wherever in the track they come', () => {
  const fixes = sailing(40);
  fc.assert(
    fc.property(fc.nat(39), fc.integer({ min: 1, max: 2 }), fc.nat(359), (at, count, bearing) => {
      // Two that agree, with nothing believed before them, are a start like any other.
      const wild = at < 2 ? 1 : count;
      const spiked = fixes.map((fix, i) =>
        i >= at && i < at + wild ? { ...fix, ...pointAt(fix, bearing, 300e3) } : fix,
      );
      const { metres, runs } = recorded(spiked);
      expect(metres).toBeGreaterThan(37 * 15 - 1);
      expect(metres).toBeLessThan(39 * 15 + 1);
      expect(runs.flat().every((point) => metresBetween(START, point) < 600)).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([1, 3])('a gap of %i h is drawn as a gap, and a spike right after it adds nothing', (hours) => {
  const later = sailing(10, 15, east(9000)).map((fix) => ({ ...fix, t: fix.t + hours * 3600e3 }));
  const spike = fixAt(hours * 3600 - 5, pointAt(START, 0, 300e3));
  const { metres, runs } = recorded([...sailing(10), spike, ...later]);
  expect(metres).toBeCloseTo(9135, 0);
  expect(runs).toHaveLength(2);
  expect(metresBetween(runs[0].at(-1), runs[1][0])).toBeCloseTo(8865, 0);
});

test('a track across 180° is measured and thinned the short way', () => {
  const { metres, runs } = recorded(sailing(50, 15, { lat: -17, lon: 179.997 }));
  expect(metres).toBeCloseTo(735, 1);
  expect(runs.map((run) => run.map(({ lon }) => Math.sign(lon)))).toEqual([[1, -1]]);
});

test('the last minutes are drawn on from the end of the stored line', () => {
  const { line, tail } = running(sailing(70));
  const [run, ...others] = runsAfter(line, tail);
  expect(others).toEqual([]);
  expect(run[0]).toMatchObject(line.runs[0].at(-1));
  expect(run).toHaveLength(11);
});

test('the line of a long, winding and broken track stays within its budget, and keeps its ends', () => {
  const fixes = Array.from({ length: 12_000 }, (_, i) =>
    fixAt(5 * i + 100 * Math.floor(i / 50), pointAt(east(10 * i), 0, (i % 2) * (i % 41))),
  );
  const { runs } = recorded(fixes);
  expect(runs).toHaveLength(MOST_RUNS);
  expect(runs.flat().length).toBeLessThanOrEqual(MOST_LINE_POINTS);
  expect(metresBetween(runs[0][0], fixes[0])).toBeLessThan(0.2);
  expect(metresBetween(runs.at(-1).at(-1), fixes.at(-1))).toBeLessThan(0.2);
});
