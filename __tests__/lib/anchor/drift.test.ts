import fc from 'fast-check';
import { NO_DRIFT, stepDrift } from '../../../src/lib/anchor/drift';
import { anchorOf } from '../../../src/lib/anchor/ground';
import { metresBetween, pointAt } from '../../../src/lib/geo/sphere';
import { GROUND } from '../../support/anchorage';

const after = (distancesM, ground = GROUND, bearingDeg = 90) =>
  distancesM.reduce(
    (drift, m) => stepDrift(ground, drift, pointAt(anchorOf(ground), bearingDeg, m)),
    NO_DRIFT,
  );

test('nothing is amiss at first', () =>
  expect(NO_DRIFT).toEqual({ fixesOutside: 0, fixesInSector: 0, dragging: false, inSector: false }));

test.each([
  [[64.99, 64.99, 64.99], 0, false],
  [[65.01], 1, false],
  [[65.01, 65.01], 2, true],
  [[66, 66, 66], 3, true],
  [[66, 64, 66], 1, false],
  [[66, 66, 64], 0, false],
  [[84.99], 1, false],
  [[85.01], 1, true],
])('with a radius of 65 m, fixes at %j m count %d outside; dragging: %s', (distancesM, count, dragging) =>
  expect(after(distancesM)).toEqual({ ...NO_DRIFT, fixesOutside: count, dragging }),
);

test('a fix exactly on the circle is inside, and one exactly 20 m beyond it is not enough alone', () => {
  const boat = pointAt(anchorOf(GROUND), 90, 100);
  const withRadius = (radiusM) => stepDrift({ ...GROUND, marginM: radiusM - 50 }, NO_DRIFT, boat);
  const distanceM = metresBetween(anchorOf(GROUND), boat);
  expect(withRadius(distanceM).fixesOutside).toBe(0);
  expect(withRadius(distanceM - 20)).toMatchObject({ fixesOutside: 1, dragging: false });
});

test.each([
  [[30], 1, false],
  [[30, 30], 2, true],
  [[30, 30, 30], 3, true],
  [[30, 10, 30], 1, false],
  [[30, 30, 10], 0, false],
])('fixes at %j m count %d in a sector that begins at 20 m; alarm: %s', (distancesM, count, inSector) => {
  const ground = { ...GROUND, sector: { fromDeg: 45, toDeg: 135, fromM: 20 } };
  expect(after(distancesM, ground)).toEqual({ ...NO_DRIFT, fixesInSector: count, inSector });
});

test('the rule is the same anywhere on Earth', () => {
  const property = fc.property(
    fc.double({ min: -89.9, max: 89.9, noNaN: true }),
    fc.oneof(fc.constantFrom(180, -180, 179.9999), fc.double({ min: -180, max: 180, noNaN: true })),
    fc.integer({ min: 0, max: 359 }),
    fc.array(
      fc.integer({ min: 0, max: 110 }).map((m) => m + 0.5),
      { minLength: 2 },
    ),
    (anchorLat, anchorLon, bearingDeg, distancesM) => {
      const [earlierM, lastM] = distancesM.slice(-2);
      const { dragging } = after(distancesM, { ...GROUND, anchorLat, anchorLon }, bearingDeg);
      expect(dragging).toBe((earlierM > 65 && lastM > 65) || lastM > 85);
    },
  );
  fc.assert(property, { seed: 1 });
});
