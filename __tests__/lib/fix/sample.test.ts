import { reportOf } from '../../../src/lib/fix/report';
import { FRESH_SAMPLER, notAfter, sampleFixes } from '../../../src/lib/fix/sample';

const at = (t, accuracyM = 5) => ({ t, lat: 47.5, lon: -2.9, accuracyM, sogKn: null, cogDeg: null });
const sampled = (...reports) => sampleFixes(FRESH_SAMPLER, reports).fixes.map(({ t }) => t);

test('one fix in 5 s, with half a second of slack, oldest first', () =>
  expect(sampled(at(9000), at(4499), at(0), at(4500), at(9000))).toEqual([0, 4500, 9000]));

test('a weak fix never takes a usable one’s turn, and a report with no accuracy is no fix', () =>
  expect(
    sampled(at(0, 31), at(1000, 31), at(2000), at(3000, 31), at(6500, -1), at(7000, 0), at(7500, null)),
  ).toEqual([0, 2000]));

test('a report up to 15 s ahead is taken as of now, and one further ahead is dropped', () =>
  expect(notAfter(1000, [at(0), at(16_000), at(16_001)]).map(({ t }) => t)).toEqual([0, 1000]));

test.each([
  [-1, -1, null, null],
  [0, 0, 0, null],
  [0.25, 90, expect.closeTo(0.486), null],
  [0.26, 0, expect.closeTo(0.505), 0],
  [2, NaN, expect.closeTo(3.888), null],
])('a speed of %d m/s on heading %d', (speed, heading, sogKn, cogDeg) =>
  expect(reportOf(0.4, { latitude: 1, longitude: 2, accuracy: 3, speed, heading })).toEqual({
    t: 0,
    lat: 1,
    lon: 2,
    accuracyM: 3,
    sogKn,
    cogDeg,
  }),
);
