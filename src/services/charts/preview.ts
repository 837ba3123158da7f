import clamp from 'lodash/clamp';
import uniq from 'lodash/uniq';
import type { LatLon } from '../../lib/geo/sphere';
import { DEEPEST_ZOOM } from '../../lib/tiles/address';
import type { ChartFault } from '../../lib/tiles/fault';
import { tileAt } from '../../lib/tiles/mercator';
import { dataUriOf } from '../../lib/tiles/picture';
import type { PlacedTile } from '../../lib/tiles/placedTiles';
import { fetchTile } from './tileServer';

/** Tried in turn while tiles are empty, since many servers have only some zooms. */
const OTHER_ZOOMS = [12, 8, 4];
/** With no position yet: a tile with both coast and ocean in it. */
const BISCAY = { lat: 45, lon: -5, zoom: 4 };

/** No tiles and no fault means that the server answers, but has nothing there. */
export type Preview = { tiles: PlacedTile[]; fault?: ChartFault };

/** One tile from an address, where the chart looks. Nothing is stored. */
export async function previewAddress(
  url: string,
  view: (LatLon & { zoom: number }) | null,
): Promise<Preview> {
  const { zoom, ...place } = view ?? BISCAY;
  for (const z of uniq([clamp(Math.round(zoom), 0, DEEPEST_ZOOM), ...OTHER_ZOOMS])) {
    const tile = tileAt(place, z);
    const outcome = await fetchTile(url, tile);
    if (outcome?.fault) return { tiles: [], fault: outcome.fault };
    if (outcome?.picture) return { tiles: [{ ...tile, uri: dataUriOf(outcome.picture) }] };
  }
  return { tiles: [] };
}
