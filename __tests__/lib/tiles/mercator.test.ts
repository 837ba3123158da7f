import fc from 'fast-check';
import { metresBetween } from '../../../src/lib/geo/sphere';
import { fromWorld, metresPerDp, parentTile, spanOf, tileAt, toWorld } from '../../../src/lib/tiles/mercator';
import { boundsOfTile, tilesOf } from '../../support/charts/grid';

const anywhere = fc.record({
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lon: fc.double({ min: -180, max: 179.999, noNaN: true }),
});

test('a position survives projection to a tenth of a millimetre', () => {
  fc.assert(
    fc.property(anywhere, (at) => metresBetween(at, fromWorld(toWorld(at))) < 1e-4),
    { seed: 1 },
  );
});

test('Greenwich observatory is on the tile that the slippy map formula gives', () => {
  expect(tileAt({ lat: 51.4779, lon: -0.0015 }, 10)).toEqual({ z: 10, x: 511, y: 340 });
});

test('a 40 m radius at 48° N is 200 dp across at zoom 18', () => {
  expect(80 / metresPerDp(48, 18)).toBeCloseTo(200, -0.5);
});

test('a tile’s own bounds are covered by that tile alone, and by four a level closer', () => {
  fc.assert(
    fc.property(anywhere, fc.integer({ min: 1, max: 20 }), (at, z) => {
      const tile = tileAt(at, z);
      expect(tilesOf(spanOf(boundsOfTile(tile), z))).toEqual([tile]);
      expect(tilesOf(spanOf(boundsOfTile(tile), z + 1)).map((child) => parentTile(child, z))).toEqual(
        Array(4).fill(tile),
      );
    }),
    { seed: 2 },
  );
});

test('an area across 180° takes the columns on both sides, not the rest of the world', () => {
  const fiji = { north: -16.5, south: -17, west: 179, east: -179 };
  expect(tilesOf(spanOf(fiji, 5)).map(({ x }) => x)).toEqual([31, 0]);
});

test('the poles fall on the first and last rows', () => {
  expect(spanOf({ north: 90, south: -90, west: -180, east: 180 }, 3)).toEqual({
    z: 3,
    x: 0,
    y: 0,
    columns: 8,
    rows: 8,
  });
});
