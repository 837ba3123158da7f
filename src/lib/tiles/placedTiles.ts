import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import type { LatLon } from '../geo/sphere';
import { fromWorld } from './mercator';
import type { TileId, TileSource } from './tileSource';

export type PlacedTile = TileId & { uri: string };

/** A source over a few tiles at hand: those of a preview, or those bundled with the tests. */
export const sourceOver = (tiles: readonly PlacedTile[]): TileSource => ({
  urlFor: (z, x, y) => tiles.find((tile) => tile.z === z && tile.x === x && tile.y === y)?.uri ?? null,
  templates: [],
  minZoom: Math.min(...tiles.map(({ z }) => z)),
  maxZoom: Math.max(...tiles.map(({ z }) => z)),
});

/** The point nearest the middle of some tiles of one zoom that lies on one of them. */
export function middleOf(tiles: readonly TileId[]): LatLon {
  const mean = { x: meanBy(tiles, 'x'), y: meanBy(tiles, 'y') };
  const nearest = minBy(tiles, ({ x, y }) => Math.hypot(x - mean.x, y - mean.y)) ?? { z: 0, x: 0, y: 0 };
  const along = (axis: 'x' | 'y') =>
    (Math.abs(mean[axis] - nearest[axis]) <= 0.5 ? mean[axis] : nearest[axis]) + 0.5;
  return fromWorld({ x: along('x') / 2 ** nearest.z, y: along('y') / 2 ** nearest.z });
}
