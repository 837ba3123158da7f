import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { parentTile, wrapColumn } from '../lib/tiles/mercator';
import type { TileId, TileSource } from '../lib/tiles/tileSource';
import { zoomOf, type Size, type Viewpoint } from './viewpoint';

/** A tile's place on the chart. `column` runs on past 180°, where `x` starts again. */
export type Cell = TileId & { column: number; key: string };
/** What a layer has for a cell: its own tile or a parent to enlarge. `url` is '' where it is known to be blank. */
export type Picture = { url: string; tile: TileId };

/** Past this, a cell would be less than one pixel of its parent. */
const MOST_LEVELS_ENLARGED = 8;

export const levelOf = (view: Viewpoint) => Math.max(0, Math.round(zoomOf(view)));

export function cellsIn(view: Viewpoint, { width, height }: Size): Cell[] {
  const z = levelOf(view);
  const across = (middle: number, dp: number) =>
    range(
      Math.floor((middle - (dp / 2) * view.perDp) * 2 ** z),
      Math.ceil((middle + (dp / 2) * view.perDp) * 2 ** z),
    );
  return across(view.y, height)
    .filter((y) => y === clamp(y, 0, 2 ** z - 1))
    .flatMap((y) =>
      across(view.x, width).map((column) => ({
        z,
        x: wrapColumn(column, z),
        y,
        column,
        key: `${z}/${column}/${y}`,
      })),
    );
}

export async function findPicture(source: TileSource, { z, x, y }: TileId): Promise<Picture | null> {
  const wanted = { z, x, y };
  const farthest = Math.max(source.minZoom, z - MOST_LEVELS_ENLARGED);
  for (let level = Math.min(z, source.maxZoom); level >= farthest; level -= 1) {
    const tile = parentTile(wanted, level);
    const url = await source.urlFor(tile.z, tile.x, tile.y, level < z ? wanted : undefined);
    if (url !== null) return { url, tile };
  }
  return null;
}
