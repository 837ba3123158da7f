import { wrapSigned, type LatLon } from '../lib/geo/sphere';
import { fromWorld, metresPerDp, TILE_DP, toWorld, type WorldPoint } from '../lib/tiles/mercator';
import type { Bounds, Camera } from './scene';

// Functions marked 'worklet' also run on the UI thread, where they can call only each other.

export type Size = { width: number; height: number };
/** Right of and below the middle of the chart, in dp. */
export type Spot = { x: number; y: number };
/**
 * The world point in the middle of the chart, and how much of the world's width one dp covers. Moving all three in a
 * straight line zooms about a point that stays put, which a camera's latitude, longitude and zoom would not.
 */
export type Viewpoint = WorldPoint & { perDp: number };

const MAX_ZOOM = 22;
/** The middle of the view may go this far past the tiles' square, to 89° of latitude. */
const PAST_THE_SQUARE = 0.26;

export function perDpAt(zoom: number) {
  'worklet';
  return 1 / (TILE_DP * 2 ** zoom);
}

export function zoomOf({ perDp }: Viewpoint) {
  'worklet';
  return -Math.log2(perDp * TILE_DP);
}

/** Between the closest zoom and the whole world across the chart. */
export function allowedPerDp(perDp: number, size: Size) {
  'worklet';
  return Math.min(Math.max(perDp, perDpAt(MAX_ZOOM)), 1 / size.width);
}

export function worldAt(view: Viewpoint, spot: Spot): WorldPoint {
  'worklet';
  return { x: view.x + spot.x * view.perDp, y: view.y + spot.y * view.perDp };
}

/** The short way round, so 180° is no border. */
export function spotOf(view: Viewpoint, point: WorldPoint): Spot {
  'worklet';
  const east = point.x - view.x;
  return { x: (east - Math.round(east)) / view.perDp, y: (point.y - view.y) / view.perDp };
}

/** Takes what lies under `from` to `to`, enlarged by `factor`: every pan and zoom is this. */
export function carried(view: Viewpoint, from: Spot, to: Spot, factor: number, size: Size): Viewpoint {
  'worklet';
  const held = worldAt(view, from);
  const perDp = allowedPerDp(view.perDp / factor, size);
  const y = Math.min(Math.max(held.y - to.y * perDp, -PAST_THE_SQUARE), 1 + PAST_THE_SQUARE);
  return { x: held.x - to.x * perDp, y, perDp };
}

/** How to move and scale what was drawn for one viewpoint so that it is right from another. */
export function shiftBetween(drawn: Viewpoint, seen: Viewpoint) {
  'worklet';
  const [x, y] = [(drawn.x - seen.x) / seen.perDp, (drawn.y - seen.y) / seen.perDp];
  return { x, y, scale: drawn.perDp / seen.perDp };
}

export function fartherThan(a: Viewpoint, b: Viewpoint, limit: { dp: number; zooms: number }) {
  'worklet';
  const { x, y, scale } = shiftBetween(a, b);
  return Math.max(Math.abs(x), Math.abs(y)) > limit.dp || Math.abs(Math.log2(scale)) > limit.zooms;
}

export const MIDDLE: Spot = { x: 0, y: 0 };

export const spotAt = (view: Viewpoint, at: LatLon) => spotOf(view, toWorld(at));
export const cameraOf = (view: Viewpoint): Camera => ({ ...fromWorld(view), zoom: zoomOf(view) });
export const metresPerDpOf = (view: Viewpoint, at = fromWorld(view)) => metresPerDp(at.lat, zoomOf(view));

export function boundsOf(view: Viewpoint, { width, height }: Size): Bounds {
  const { lon } = fromWorld(view);
  const halfDeg = (width / 2) * view.perDp * 360;
  const latAt = (y: number) => fromWorld(worldAt(view, { x: 0, y })).lat;
  const [west, east] = halfDeg > 179.9 ? [-180, 180] : [wrapSigned(lon - halfDeg), wrapSigned(lon + halfDeg)];
  return { north: latAt(-height / 2), south: latAt(height / 2), west, east };
}

const worldLines = new WeakMap<readonly LatLon[], WorldPoint[]>();

/** A line on the world's square, unbroken at 180°. It is worked out once for each array. */
export function worldLine(points: readonly LatLon[]): WorldPoint[] {
  const known = worldLines.get(points);
  if (known) return known;
  const line = points.map(toWorld);
  line.forEach((point, i) => (point.x -= Math.round(point.x - (line[i - 1] ?? point).x)));
  worldLines.set(points, line);
  return line;
}

export function extentOf(line: readonly WorldPoint[]) {
  const box = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { x, y } of line) {
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y);
  }
  return {
    middle: { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 },
    width: box.right - box.left,
    height: box.bottom - box.top,
  };
}
