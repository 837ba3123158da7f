import fc from 'fast-check';
import { statSync } from 'node:fs';
import overview from '../../../assets/overview/tiles.json';
import {
  checkSize,
  MOST_TILES,
  newArea,
  nthTile,
  overlaps,
  planArea,
  planFault,
} from '../../../src/lib/tiles/area';
import { parentTile, tileAt, toWorld } from '../../../src/lib/tiles/mercator';
import { tilesOf } from '../../support/charts/grid';
import { overviewShapes } from '../../../src/lib/tiles/overview';

const SOURCES = ['seamarks', 'satellite'].map((layer) => ({
  layer,
  url: `https://${layer}.example/`,
  credit: '',
}));
const anyBounds = fc
  .tuple(
    fc.integer({ min: -70, max: 60 }),
    fc.oneof(fc.integer({ min: -180, max: 179 }), fc.constant(175)),
    fc.integer({ min: 1, max: 12 }),
  )
  .map(([south, west, size]) => ({
    south,
    north: south + size,
    west,
    east: ((west + size + 180) % 360) - 180,
  }));
const keyOf = ({ z, x, y }) => `${z}/${x}/${y}`;

test('a download takes each tile of each layer exactly once, across 180° too', () => {
  fc.assert(
    fc.property(anyBounds, (bounds) => {
      const area = newArea({}, planArea(bounds, 7, SOURCES));
      const taken = Array.from({ length: area.tileCount }, (_, i) => nthTile(area, i));
      const wanted = SOURCES.flatMap(({ layer }) =>
        area.spans.flatMap(tilesOf).map((tile) => layer + keyOf(tile)),
      );
      expect(taken.map(({ part, tile }) => part.layer + keyOf(tile)).sort()).toEqual(wanted.sort());
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a span overlaps the parents and children of its tiles, and no others', () => {
  fc.assert(
    fc.property(
      anyBounds,
      fc.nat(6),
      fc.integer({ min: -15, max: 25 }),
      fc.integer({ min: -15, max: 25 }),
      (bounds, z, north, east) => {
        const span = planArea(bounds, 4, SOURCES).spans[4];
        const tile = tileAt({ lat: bounds.south + north, lon: bounds.west + east }, z);
        const shared = (each) => keyOf(parentTile(each, Math.min(z, 4)));
        expect(overlaps(span, tile)).toBe(tilesOf(span).map(shared).includes(shared(tile)));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('the limits: 250,000 tiles, and 100 MB left free', () => {
  expect(() => checkSize(MOST_TILES, 5e6, 105e6)).not.toThrow();
  expect(() => checkSize(MOST_TILES + 1, 0, 1e12)).toThrow('tooManyTiles');
  expect(() => checkSize(1, 5e6 + 1, 105e6)).toThrow('noRoom');
  const world = planArea({ north: 85, south: -85, west: -180, east: 180 }, 18, SOURCES);
  expect(planFault(world, 1e12)).toEqual({ kind: 'tooManyTiles', limit: 250_000 });
});

describe('the bundled overview', () => {
  /** By the nonzero rule, as SVG fills. Its one square, drawn with V and H, winds once round the whole tile. */
  function covers(path, [px, py]) {
    const turns = path
      .split('M')
      .slice(1)
      .map((ring) => {
        if (ring.includes('V')) return -1;
        const numbers = ring.slice(0, -1).split(' ').map(Number);
        let winding = 0;
        for (let i = 0; i < numbers.length; i += 2) {
          const [ax, ay, bx, by] = [0, 1, 2, 3].map((k) => numbers[(i + k) % numbers.length]);
          if (ay <= py !== by <= py && px < ax + ((py - ay) * (bx - ax)) / (by - ay))
            winding += Math.sign(by - ay);
        }
        return winding;
      });
    return turns.reduce((a, b) => a + b) !== 0;
  }
  function fillAt(lat, lon, z, withDepths = true) {
    const [tile, world] = [tileAt({ lat, lon }, z), toWorld({ lat, lon })];
    const point = ['x', 'y'].map((axis) => (world[axis] * 2 ** z - tile[axis]) * 256);
    return overviewShapes(overview, tile, withDepths).findLast(({ path }) => covers(path, point)).fill;
  }

  test('is at most 2 MB', () => expect(statSync('assets/overview/tiles.json').size).toBeLessThanOrEqual(2e6));

  test.each([
    ['Madrid', 40.4, -3.7, 0, 'land'],
    ['Madrid', 40.4, -3.7, 9, 'land'],
    ['the North Sea', 55, 3, 4, 'shelf'],
    ['the Rockall Plateau', 57.5, -17, 5, 'slope'],
    ['Biscay', 45.5, -6, 5, 'deep'],
    ['Belle-Île', 47.33, -3.18, 9, 'land'],
    ['the Solent', 50.775, -1.23, 9, 'slope'],
    ['Viti Levu', -17.8, 178, 7, 'land'],
  ])('has %s (%f, %f) at zoom %i as %s', (_, lat, lon, z, fill) => expect(fillAt(lat, lon, z)).toBe(fill));

  test('has no depth bands past zoom 5, or with bathymetry off', () => {
    expect([fillAt(45.5, -6, 6), fillAt(45.5, -6, 5, false)]).toEqual(['slope', 'slope']);
  });
});
