import fc from 'fast-check';
import { metresBetween, pointAt } from '../../src/lib/geo/sphere';
import { toWorld } from '../../src/lib/tiles/mercator';
import { cellsIn, findPicture } from '../../src/map/cells';
import { roundDistance } from '../../src/map/distances';
import { catchUp, clearingOf, viewpointFor, wholeWorld } from '../../src/map/framing';
import { chartInksOf } from '../../src/map/inks';
import { circleOutline, wedgeOutline } from '../../src/map/outlines';
import { gripUnder } from '../../src/map/plot/fingers';
import { areaPath, linePath } from '../../src/map/plot/paths';
import { rimLabels } from '../../src/map/plot/rimLabels';
import { ringsOf } from '../../src/map/rings';
import {
  boundsOf,
  carried,
  metresPerDpOf,
  MIDDLE,
  perDpAt,
  spotAt,
  spotOf,
  worldAt,
  zoomOf,
} from '../../src/map/viewpoint';

const SIZE = { width: 360, height: 400 };
const CLEARING = clearingOf(SIZE, { top: 36, bottom: 24, controls: true });
const BAY = { lat: 47.5, lon: -2.9 };
const PLACES = [
  ['Brittany', BAY],
  ['180°, in Fiji', { lat: -16.8, lon: 179.9999 }],
  ['Svalbard', { lat: 80.4, lon: 16 }],
  ['the pack ice, past the last tile', { lat: 87, lon: -120 }],
];

const viewOf = (at, zoom) => ({ ...toWorld(at), perDp: perDpAt(zoom) });
const around = (at, paddingM = 50) => ({ key: 'watch', points: [at], paddingM });
const fit = (framing) => viewpointFor(framing, SIZE, CLEARING);
const cornersOf = (path) => [...path.matchAll(/[ML](\S+) ([^MLZ]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));

describe.each(PLACES)('in %s', (_, anchor) => {
  const view = fit(around(anchor));
  const rim = cornersOf(areaPath(circleOutline(anchor, 50, metresPerDpOf(view)), view, SIZE));

  test('a framed circle is round, fills the chart and is clear of the controls', () => {
    const middle = spotAt(view, anchor);
    for (const { x, y } of rim) expect(Math.hypot(x - middle.x, y - middle.y)).toBeCloseTo(140, 0);
    expect(Math.max(...rim.map(({ x }) => x))).toBeLessThan(SIZE.width / 2 - 56);
  });

  test('two points 5 cm apart keep their distance at zoom 22', () => {
    const close = viewOf(anchor, 22);
    const [a, b] = cornersOf(linePath([anchor, pointAt(anchor, 90, 0.05)], close, SIZE));
    expect(b.x - a.x).toBeCloseTo(0.05 / metresPerDpOf(close), 0);
  });
});

describe('the view', () => {
  test('whatever is under the fingers stays under them, at any zoom', () => {
    const spot = fc.record({
      x: fc.integer({ min: -180, max: 180 }),
      y: fc.integer({ min: -200, max: 200 }),
    });
    const factor = fc.double({ min: 0.25, max: 4, noNaN: true });
    fc.assert(
      fc.property(fc.integer({ min: 4, max: 22 }), spot, spot, factor, (zoom, from, to, times) => {
        const view = viewOf(BAY, zoom);
        const { x, y } = spotOf(carried(view, from, to, times, SIZE), worldAt(view, from));
        return Math.hypot(x - to.x, y - to.y) < 0.001;
      }),
      { seed: 1 },
    );
  });

  test('zoom runs from the whole world to 22', () => {
    const zoomed = (factor) => carried(viewOf(BAY, 10), MIDDLE, MIDDLE, factor, SIZE);
    expect(zoomOf(zoomed(1e9))).toBe(22);
    expect(boundsOf(zoomed(1e-9), SIZE)).toMatchObject({ west: -180, east: 180 });
  });

  test('a passage across 180° is framed and drawn the short way', () => {
    const points = [
      { lat: -17, lon: 179.5 },
      { lat: -17, lon: -179.5 },
    ];
    const view = fit({ key: 'track', points });
    const { west, east } = boundsOf(view, SIZE);
    expect([Math.floor(west), Math.ceil(east)]).toEqual([179, -179]);
    const [from, to] = cornersOf(linePath(points, view, SIZE));
    expect(to.x - from.x).toBeCloseTo(280, 0);
  });

  test('a framing with no points shows the world', () => {
    expect(fit({ key: 'none', points: [] })).toEqual(wholeWorld(SIZE));
  });
});

describe('following', () => {
  const view = fit(around(BAY));
  const follow = (framing, from = view, clearing = CLEARING) => catchUp(from, framing, SIZE, clearing);

  test('GPS wander does not move the view', () => {
    for (const bearing of [0, 90, 180, 270]) expect(follow(around(pointAt(BAY, bearing, 3)))).toBeNull();
  });

  test('a chip that appears does not move the view', () => {
    expect(follow(around(BAY), view, clearingOf(SIZE, { top: 100, bottom: 24, controls: true }))).toBeNull();
  });

  test('content that reaches the edge, or shrinks a lot, is framed again', () => {
    const dragged = around(pointAt(BAY, 270, 10));
    expect(follow(dragged)).toEqual(fit(dragged));
    expect(follow(around(BAY, 40))).toBeNull();
    expect(follow(around(BAY, 25))).toEqual(fit(around(BAY, 25)));
  });

  test('a followed boat is centred again only once she has wandered, at the skipper’s zoom', () => {
    const zoomedIn = viewOf(BAY, 16);
    const sailed = (dp) => ({
      key: 'boat',
      follow: pointAt(BAY, 90, dp * metresPerDpOf(zoomedIn)),
      zoom: 14,
    });
    expect(follow(sailed(50), zoomedIn)).toBeNull();
    expect(follow(sailed(60), zoomedIn)).toEqual(viewOf(sailed(60).follow, 16));
  });
});

describe('shapes', () => {
  const view = viewOf(BAY, 18.5);

  test('a track of 100 NM is cut to the sheet at zoom 22', () => {
    const track = [pointAt(BAY, 180, 92_600), pointAt(BAY, 0, 92_600)];
    expect(linePath(track, viewOf(BAY, 22), SIZE)).toBe('M0 212L0 -212');
  });

  test('a line of one point is a dot, and of none is nothing', () => {
    expect(linePath([BAY], view, SIZE)).toBe('M0 0L0.1 0');
    expect(linePath([], view, SIZE)).toBe('');
  });

  test('a wedge runs clockwise through north', () => {
    const outline = wedgeOutline({ centre: BAY, fromDeg: 340, toDeg: 20, fromM: 20, toM: 50 }, 0.3);
    expect(outline.every(({ lat }) => lat > BAY.lat)).toBe(true);
    expect(new Set(outline.map((at) => Math.round(metresBetween(BAY, at))))).toEqual(new Set([20, 50]));
  });

  test('a grip is 48 dp across, and the nearer of two is taken', () => {
    const gripAt = (id, x) => ({ id, ...worldAt(view, { x, y: 0 }) });
    const grips = [gripAt('anchor', 0), gripAt('handle', 30)];
    const under = (x) => gripUnder({ x, y: 0 }, grips, view)?.id;
    expect([-25, -23, 14, 16].map(under)).toEqual([undefined, 'anchor', 'anchor', 'handle']);
  });

  test('night has no green or blue', () => {
    for (const ink of Object.values(chartInksOf('night')))
      expect(ink).toMatch(/^(#..0000|rgba\([\d.]+, 0, 0, 1\))$/);
  });
});

describe('distances', () => {
  test.each([
    [0.7, 'm', '0.5 m'],
    [49, 'm', '20 m'],
    [50, 'm', '50 m'],
    [49, 'ft', '100 ft'],
    [925, 'm', '500 m'],
    [926, 'ft', '0.5 NM'],
    [40_000, 'm', '20 NM'],
  ])('%s m rounds down, in %s, to %s', (metres, unit, written) => {
    expect(roundDistance(metres, unit).write(1).replace(/\s/, ' ')).toBe(written);
  });

  const ringsAt = (view, circles = []) => ringsOf(BAY, circles, view, SIZE, 'm');
  const radiiAt = (...given) => ringsAt(...given).map(({ radiusM }) => radiusM);

  test('range rings follow the zoom, and give way to the swing circle', () => {
    expect(radiiAt(viewOf(BAY, 18.5))).toEqual([20, 40, 60]);
    expect(radiiAt(viewOf(BAY, 20))).toEqual([10, 20]);
    expect(radiiAt(viewOf(BAY, 18.5), [{ centre: BAY, radiusM: 39.4 }])).toEqual([20, 60]);
  });

  test('far from the anchor, only the rings that cross the chart are made', () => {
    expect(radiiAt(viewOf(pointAt(BAY, 0, 5000), 20))).toEqual([4980, 4990, 5000, 5010, 5020]);
  });

  test('ring labels keep off the trail', () => {
    const view = fit(around(BAY));
    const sideOf = (lines) =>
      rimLabels({ circles: [], rings: ringsAt(view), lines }, view, CLEARING).rings.map(({ at }) =>
        at.lon > BAY.lon ? 'east' : 'west',
      );
    expect(new Set(sideOf([]))).toEqual(new Set(['east']));
    expect(new Set(sideOf([{ points: [pointAt(BAY, 45, 40)] }]))).toEqual(new Set(['west']));
  });

  test('a circle too big for the chart is labelled on the part in sight', () => {
    const view = viewOf(pointAt(BAY, 30, 300), 19);
    const { circles } = rimLabels(
      { circles: [{ centre: BAY, radiusM: 300, label: '300 m' }], rings: [] },
      view,
      CLEARING,
    );
    expect(Math.hypot(circles[0].spot.x, circles[0].spot.y)).toBeLessThan(40);
  });
});

describe('tiles', () => {
  const storedTo = (level, maxZoom = 22) => ({
    minZoom: 0,
    maxZoom,
    urlFor: jest.fn((z, x, y) => (z <= level ? `${z}/${x}/${y}` : null)),
  });
  const wanted = { z: 18, x: 1030, y: 2050 };

  test('columns wrap at 180°', () => {
    const cells = cellsIn(viewOf({ lat: 10, lon: 180 }, 4), { width: 200, height: 10 });
    expect(cells.map(({ x, column }) => [x, column])).toEqual([
      [15, 15],
      [0, 16],
    ]);
  });

  test('the closest stored parent stands in, and the source is told for which tile', async () => {
    const source = storedTo(15, 16);
    expect(await findPicture(source, wanted)).toEqual({ url: '15/128/256', tile: { z: 15, x: 128, y: 256 } });
    expect(source.urlFor.mock.calls).toEqual([
      [16, 257, 512, wanted],
      [15, 128, 256, wanted],
    ]);
  });

  test('a parent is enlarged eight levels and no more', async () => {
    expect(await findPicture(storedTo(10), wanted)).not.toBeNull();
    expect(await findPicture(storedTo(9), wanted)).toBeNull();
  });

  test('a tile known to be blank is not replaced by its parent', async () => {
    expect(
      await findPicture({ minZoom: 0, maxZoom: 22, urlFor: (z) => (z === 18 ? '' : 'parent') }, wanted),
    ).toEqual({ url: '', tile: wanted });
  });
});
