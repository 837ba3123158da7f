import clamp from 'lodash/clamp';
import { EARTH_RADIUS_M, RAD, wrapSigned, type LatLon } from '../geo/sphere';
import type { TileId } from './tileSource';

export const TILE_DP = 256;

/** On the unit square: x east from 180° W, y south from the northern limit. Beyond it, x repeats the world. */
export type WorldPoint = { x: number; y: number };
/** `east` is less than `west` when the area spans 180°. */
export type Bounds = { north: number; south: number; west: number; east: number };
/** A block of tiles. Its columns wrap at 180°. */
export type TileSpan = TileId & { columns: number; rows: number };

/** Latitudes past the square's limit fall outside 0 to 1; only the pole itself is out of reach. */
export function toWorld({ lat, lon }: LatLon): WorldPoint {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(clamp(lat, -89.99, 89.99) * RAD)) / (2 * Math.PI),
  };
}

export function fromWorld({ x, y }: WorldPoint): LatLon {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RAD, lon: wrapSigned(x * 360 - 180) };
}

export const metresPerDp = (lat: number, zoom: number) =>
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RAD)) / (TILE_DP * 2 ** zoom);

export const wrapColumn = (x: number, z: number) => ((x % 2 ** z) + 2 ** z) % 2 ** z;

export function tileAt(point: LatLon, z: number): TileId {
  const { x, y } = toWorld(point);
  return { z, x: wrapColumn(Math.floor(x * 2 ** z), z), y: clamp(Math.floor(y * 2 ** z), 0, 2 ** z - 1) };
}

/** The tile at the lesser zoom `z` that holds this one. */
export function parentTile(tile: TileId, z: number): TileId {
  const share = 2 ** (tile.z - z);
  return { z, x: Math.floor(tile.x / share), y: Math.floor(tile.y / share) };
}

// Keeps an edge that lies on a tile's border, give or take rounding, from taking in the next tile.
const HAIR_TILES = 1e-6;

/** The tiles that cover an area, counted without listing them. */
export function spanOf({ north, south, west, east }: Bounds, z: number): TileSpan {
  const side = 2 ** z;
  const from = toWorld({ lat: north, lon: west });
  const to = toWorld({ lat: south, lon: east < west ? east + 360 : east });
  const first = (edge: number) => Math.floor(edge * side + HAIR_TILES);
  const end = (edge: number) => Math.ceil(edge * side - HAIR_TILES);
  const y = clamp(first(from.y), 0, side - 1);
  return {
    z,
    x: wrapColumn(first(from.x), z),
    y,
    columns: clamp(end(to.x) - first(from.x), 1, side),
    rows: clamp(end(to.y) - y, 1, side - y),
  };
}
