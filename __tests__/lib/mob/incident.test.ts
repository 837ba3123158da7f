import fc from 'fast-check';
import { incidentInHand, markTiming, withFix } from '../../../src/lib/mob/incident';
import { wayBack } from '../../../src/lib/mob/wayBack';

const fixAt = (seconds, accuracyM = 5) => ({ t: seconds * 1000, lat: 48, lon: -5, accuracyM });
const markAfter = (mark, ...fixes) => fixes.reduce(withFix, { t: 0, mark }).mark;

test('a fresh, usable mark never moves', () => {
  const later = fc.array(fc.tuple(fc.nat(600), fc.integer({ min: 1, max: 500 })));
  fc.assert(
    fc.property(fc.nat(15), fc.integer({ min: 1, max: 30 }), later, (age, accuracyM, fixes) => {
      const mark = fixAt(-age, accuracyM);
      return markAfter(mark, ...fixes.map((fix) => fixAt(...fix))) === mark;
    }),
    { seed: 11 },
  );
});

test.each([
  ['none takes the first fix and keeps it', null, [fixAt(40, 30), fixAt(45, 2)], fixAt(40, 30)],
  ['an old one gives way to a fix nearer the tap', fixAt(-16), [fixAt(3), fixAt(8)], fixAt(3)],
  ['an old one stays when the next fix is later still', fixAt(-16), [fixAt(60)], fixAt(-16)],
  ['an old one is not given up for a wild one', fixAt(-20), [fixAt(1, 800)], fixAt(-20)],
  ['a weak one gives way to a good one', fixAt(0, 31), [fixAt(5)], fixAt(5)],
  [
    'a weak one stays once the boat has sailed further than its error',
    fixAt(0, 60),
    [fixAt(30)],
    fixAt(0, 60),
  ],
])('as a mark, %s', (_, mark, fixes, expected) => expect(markAfter(mark, ...fixes)).toEqual(expected));

test('a mark is labelled by when it was taken', () => {
  const timings = [-15.001, -15, 0, 0.001].map((seconds) => markTiming(fixAt(seconds), 0));
  expect(timings).toEqual(['before', 'atTap', 'atTap', 'after']);
});

test('the first incident of a search goes on, but not one left open from another day', () => {
  const [forgotten, first, second] = [0, 30, 31].map((hours) => ({ t: hours * 3_600_000 }));
  expect(incidentInHand([second, forgotten, first])).toBe(first);
  expect(incidentInHand([forgotten])).toBe(forgotten);
  expect(incidentInHand([])).toBeNull();
});

test('the way back crosses 180° the short way, and has no bearing alongside', () => {
  const [boat, mark] = [179.9995, -179.9995].map((lon) => ({ lat: 0, lon }));
  expect(wayBack(boat, mark)).toEqual({
    distanceM: expect.closeTo(111.19, 1),
    bearingDeg: expect.closeTo(90),
  });
  expect(wayBack(mark, mark)).toEqual({ distanceM: 0, bearingDeg: null });
});
