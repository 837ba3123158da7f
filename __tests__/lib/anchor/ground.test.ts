import fc from 'fast-check';
import {
  groundOf,
  anchorOf,
  inNoGoSector,
  lyingOffM,
  markAt,
  rodeReachesBottom,
  rodeReachM,
  swingRadiusM,
} from '../../../src/lib/anchor/ground';
import { pointAt } from '../../../src/lib/geo/sphere';
import { GROUND } from '../../support/anchorage';

const metres = (min, max) => fc.double({ min, max, noNaN: true });

test('the anchor is at the mark', () => expect(anchorOf(GROUND)).toEqual({ lat: 47.5, lon: -2.9 }));

test('a position becomes a mark', () =>
  expect(markAt({ lat: 47.5, lon: -2.9 })).toEqual({ anchorLat: 47.5, anchorLon: -2.9 }));

test('amidships she lies half her length beyond the reach of the rode', () =>
  expect(lyingOffM(GROUND)).toBe(45));

describe('the swing radius', () => {
  test('is 39.4 m for 30 m of rode in 5 m, with a bow of 1 m and a boat of 10 m', () => {
    const tackle = { rodeM: 30, depthM: 5, bowHeightM: 1, lengthM: 10, marginM: 0 };
    expect(swingRadiusM(tackle)).toBeCloseTo(39.394, 3);
  });

  test('adds the reach of the rode, the boat and the margin', () => {
    expect(rodeReachM(GROUND)).toBe(40);
    expect(swingRadiusM(GROUND)).toBe(65);
  });

  test('has a reach that makes a right triangle with the rode and the height', () => {
    const property = fc.property(
      metres(0.5, 100),
      metres(0, 5),
      metres(0.01, 300),
      (depthM, bowM, spareM) => {
        const rode = { depthM, bowHeightM: bowM, rodeM: depthM + bowM + spareM };
        expect(rodeReachesBottom(rode)).toBe(true);
        expect(Math.hypot(rodeReachM(rode), depthM + bowM)).toBeCloseTo(rode.rodeM, 6);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  [5, 5, 1, false],
  [6, 5, 1, false],
  [6.01, 5, 1, true],
  [6.3, 5.2, 1.1, false],
  [0.8, 0.1, 0.7, false],
  [1e-6, 0, 0, false],
  [2e-6, 0, 0, true],
])('%d m of rode in %d m under a bow of %d m reaches the bottom: %s', (rodeM, depthM, bowHeightM, reaches) =>
  expect(rodeReachesBottom({ rodeM, depthM, bowHeightM })).toBe(reaches),
);

describe('a no-go sector', () => {
  const holds = (sector, bearingDeg, distanceM = 30) =>
    inNoGoSector({ ...GROUND, sector }, pointAt(anchorOf(GROUND), bearingDeg, distanceM), distanceM);

  test.each([undefined, null])('holds nothing when it is %s', (none) => expect(holds(none, 0)).toBe(false));

  test('runs clockwise between its bearings', () => {
    const east = { fromDeg: 60, toDeg: 120, fromM: 20 };
    expect([59.9, 60.1, 119.9, 120.1, 270].map((deg) => holds(east, deg))).toEqual([
      false,
      true,
      true,
      false,
      false,
    ]);
  });

  test('may span north', () => {
    const sector = { fromDeg: 350, toDeg: 10, fromM: 20 };
    expect([349, 351, 9, 11].map((deg) => holds(sector, deg))).toEqual([false, true, true, false]);
  });

  test('includes its edges', () => {
    expect(holds({ fromDeg: 0, toDeg: 90, fromM: 20 }, 0)).toBe(true);
    const dueNorth = { lat: GROUND.anchorLat + 0.001, lon: GROUND.anchorLon };
    expect(inNoGoSector({ ...GROUND, sector: { fromDeg: 270, toDeg: 0, fromM: 20 } }, dueNorth, 111)).toBe(
      true,
    );
    expect([19.99, 20].map((m) => holds({ fromDeg: 0, toDeg: 90, fromM: 20 }, 45, m))).toEqual([false, true]);
  });
});

test('the ground of a session is its mark, tackle and sector, and nothing else', () => {
  const ground = {
    anchorLat: 1,
    anchorLon: 2,
    rodeM: 30,
    depthM: 5,
    bowHeightM: 1,
    lengthM: 10,
    marginM: 15,
  };
  const sector = { fromDeg: 10, toDeg: 80, fromM: 20 };
  expect(groundOf({ ...ground, note: 'Sand' })).toEqual({ ...ground, sector: null });
  expect(groundOf({ ...ground, sector })).toEqual({ ...ground, sector });
});
