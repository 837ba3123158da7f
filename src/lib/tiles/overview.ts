import { decode } from '@googlemaps/polyline-codec';
import { polygon } from 'lineclip';
import { parentTile, TILE_DP } from './mercator';
import type { TileId } from './tileSource';

/** Tiles cut at `cutZoom`, row by row, each its rings in dp at `maxZoom`. See scripts/build-overview.mjs. */
type Level = { cutZoom: number; maxZoom: number; tiles: readonly string[] };
export type OverviewData = Record<'sea' | 'slope' | 'deep', readonly Level[]>;
type Point = [number, number];

/** Shapes run this far past a tile's edge, so that no seam shows. */
const MARGIN_DP = 1;
const [NEAR, FAR] = [-2 * MARGIN_DP, TILE_DP + 2 * MARGIN_DP];
/** Anticlockwise, against the sea's rings: together they enclose the land. */
const SQUARE = `M${NEAR} ${NEAR}V${FAR}H${FAR}V${NEAR}Z`;

const pathOf = (ring: Point[]) =>
  `M${ring.map(([x, y]) => `${Math.round(x * 4) / 4} ${Math.round(y * 4) / 4}`).join(' ')}Z`;

/** Null past the data's deepest zoom. */
function outlineIn(levels: readonly Level[], tile: TileId): string | null {
  const level = levels.find(({ maxZoom }) => tile.z <= maxZoom);
  if (!level) return null;
  const cut = parentTile(tile, level.cutZoom);
  const tilesPerCut = 2 ** (tile.z - cut.z);
  const scale = 2 ** (level.maxZoom - tile.z);
  const [left, top] = [(tile.x % tilesPerCut) * TILE_DP, (tile.y % tilesPerCut) * TILE_DP];
  const rings = level.tiles[cut.y * 2 ** cut.z + cut.x]?.split(' ').filter(Boolean) ?? [];
  return rings
    .map((ring) => decode(ring, 0).map(([x, y]): Point => [x / scale - left, y / scale - top]))
    .map((ring) => polygon(ring, [-MARGIN_DP, -MARGIN_DP, TILE_DP + MARGIN_DP, TILE_DP + MARGIN_DP]))
    .filter((ring) => ring.length >= 3)
    .map(pathOf)
    .join('');
}

/** SVG paths for one tile, bottom first. Without depth bands, all the sea has the one middling colour. */
export function overviewShapes(data: OverviewData, tile: TileId, withDepths: boolean) {
  const slope = withDepths ? outlineIn(data.slope, tile) : null;
  const water =
    slope === null
      ? [{ fill: 'slope' as const, path: SQUARE }]
      : [
          { fill: 'shelf' as const, path: SQUARE },
          { fill: 'slope' as const, path: slope },
          { fill: 'deep' as const, path: outlineIn(data.deep, tile) ?? '' },
        ];
  const land = { fill: 'land' as const, path: SQUARE + (outlineIn(data.sea, tile) ?? '') };
  return [...water, land].filter(({ path }) => path);
}
