import memoize from 'lodash/memoize';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { fingerprintOf } from '../../lib/tiles/picture';
import type { TileId } from '../../lib/tiles/tileSource';
import { SECOND_MS } from '../../lib/units/time';
import { eraseOldViewedTile, readViewedTile, writeViewedTile } from '../db/charts';
import { files } from '../device/files';
import { pathIn } from './tileFiles';
import { fetchTile } from './tileServer';

// Tiles that were looked at while online. They spare the server, and are no promise of a chart offline.

const MOST_VIEWED_TILES = 4000;
/** Longer than this, and the chart goes on with what is stored. */
const PATIENCE_MS = 2 * SECOND_MS;
/** By then the chart has probably moved on. */
const WANTED_FOR_MS = 15 * SECOND_MS;
const REST_AFTER_FAULT_MS = 30 * SECOND_MS;

/** A screenful of tiles puts only one job at a time into the queue that the anchor watch uses. */
const singly = pLimit(1);
const fetching = new Map<string, Promise<boolean>>();

/** A folder for each address, so that a new address never shows the old one's tiles. */
const sourceAt = memoize((url: string) => ({
  folder: `charts/viewed/${fingerprintOf(new TextEncoder().encode(url)) >>> 0}`,
  restUntil: 0,
}));

async function refresh(url: string, tile: TileId, path: string) {
  const source = sourceAt(url);
  const giveUpAt = Date.now() + WANTED_FOR_MS;
  const outcome = await fetchTile(url, tile, {
    stillWants: () => Date.now() < giveUpAt && Date.now() >= source.restUntil,
    onSetback: () => (source.restUntil = Date.now() + REST_AFTER_FAULT_MS),
  });
  if (!outcome || outcome.fault) return false;
  const { picture, freshUntil } = outcome;
  await (picture ? files.write(path, picture) : files.remove(path));
  await singly(() => writeViewedTile({ path, freshUntil, blank: picture ? 0 : 1 }));
  const old = await singly(() => eraseOldViewedTile(MOST_VIEWED_TILES));
  if (old) await files.remove(old.path);
  return true;
}

async function lookUp(path: string) {
  const viewed = await singly(() => readViewedTile(path));
  const uri = viewed && (viewed.blank ? '' : await files.uriOf(path));
  return { uri, fresh: uri !== null && Date.now() < (viewed?.freshUntil ?? 0) };
}

const pathOf = (url: string, tile: TileId) => pathIn(sourceAt(url).folder, tile);

/** However old, and without the network. */
export const viewedTile = async (url: string, tile: TileId) => (await lookUp(pathOf(url, tile))).uri;

/** From the server, unless a fresh copy is at hand. `onLate` is called if it comes after this has answered. */
export async function liveTile(url: string, tile: TileId, onLate: () => void) {
  const path = pathOf(url, tile);
  const known = await lookUp(path);
  if (known.fresh) return known.uri;
  const arrival =
    fetching.get(path) ??
    refresh(url, tile, path)
      .catch(() => false)
      .finally(() => fetching.delete(path));
  fetching.set(path, arrival);
  const arrived = await pTimeout(arrival, { milliseconds: PATIENCE_MS, message: false });
  if (arrived) return viewedTile(url, tile);
  // An old copy is on the chart meanwhile; drawing again for it would ask a no-cache server without end.
  if (known.uri === null) void arrival.then((came) => came && onLate());
  return known.uri;
}
