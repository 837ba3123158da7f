import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import type { LatLon } from '../geo/sphere';
import { forbidsDownloads } from './address';
import { ChartError, type ChartFault } from './fault';
import type { Layer, TileAddress } from './layers';
import { fromWorld, spanOf, wrapColumn, type Bounds, type TileSpan } from './mercator';
import { fingerprintOf } from './picture';
import type { TileId } from './tileSource';

export const MOST_TILES = 250_000;
/** Left free, so that charts never fill the storage that a watch writes to. */
const RESERVE_BYTES = 100e6;
/** A file takes whole blocks, however small it is. */
export const BLOCK_BYTES = 4096;
/** Rough sizes on disk, for the estimate before a download. */
const USUAL_TILE_BYTES: Record<Layer, number> = { seamarks: 5e3, bathymetry: 16e3, satellite: 25e3 };
/** Fewer pictures than this may well be alike by chance. */
const ALIKE_PICTURES = 4;

/** One layer of an area. An imported one has no `url`. */
export type AreaPart = TileAddress & {
  layer: Layer;
  pictures: number;
  /** The deepest zoom that has a picture, or -1. */
  deepestZoom: number;
  /** Of its pictures while they are all the same; otherwise null. */
  fingerprint: number | null;
};

export type ChartArea = {
  id: string;
  name: string;
  createdAt: number;
  state: 'downloading' | 'stopped' | 'importing' | 'ready';
  parts: readonly AreaPart[];
  /** One for each zoom, shallowest first. */
  spans: readonly TileSpan[];
  tileCount: number;
  /** Tiles are taken in a fixed order, so this is also where a download resumes. */
  doneCount: number;
  bytes: number;
  /** Why it has stopped, or is waiting until `waitUntil`. */
  fault: ChartFault | null;
  waitUntil: number | null;
};

export type AreaPlan = Pick<ChartArea, 'spans' | 'tileCount'> & {
  sources: readonly (TileAddress & { layer: Layer })[];
  estimatedBytes: number;
};

const sizeOf = ({ columns, rows }: TileSpan) => columns * rows;

export function planArea(bounds: Bounds, depth: number, sources: AreaPlan['sources']): AreaPlan {
  const spans = range(depth + 1).map((z) => spanOf(bounds, z));
  const perLayer = sumBy(spans, sizeOf);
  const estimatedBytes = perLayer * sumBy(sources, ({ layer }) => USUAL_TILE_BYTES[layer]);
  return { spans, sources, tileCount: perLayer * sources.length, estimatedBytes };
}

function sizeFault(tileCount: number, neededBytes: number, freeBytes: number): ChartFault | undefined {
  if (tileCount > MOST_TILES) return { kind: 'tooManyTiles', limit: MOST_TILES };
  const usable = Math.max(0, freeBytes - RESERVE_BYTES);
  return neededBytes > usable ? { kind: 'noRoom', neededBytes, freeBytes: usable } : undefined;
}

export function checkSize(tileCount: number, neededBytes: number, freeBytes: number) {
  const fault = sizeFault(tileCount, neededBytes, freeBytes);
  if (fault) throw new ChartError(fault);
}

/** For a job under way, since estimates can be wrong and other apps write too. */
export function checkReserve(freeBytes: number) {
  if (freeBytes <= RESERVE_BYTES) throw new ChartError({ kind: 'nearlyFull' });
}

export function planFault(plan: AreaPlan, freeBytes: number): ChartFault | undefined {
  if (!plan.sources.length) return { kind: 'noAddress' };
  if (plan.sources.some(({ url }) => forbidsDownloads(url))) return { kind: 'forbidden' };
  return sizeFault(plan.tileCount, plan.estimatedBytes, freeBytes);
}

export const newArea = (
  label: Pick<ChartArea, 'id' | 'name' | 'createdAt' | 'state'>,
  { spans, tileCount, sources }: Omit<AreaPlan, 'estimatedBytes'>,
): ChartArea => ({
  ...label,
  spans,
  tileCount,
  parts: sources.map((source) => ({ ...source, pictures: 0, deepestZoom: -1, fingerprint: null })),
  doneCount: 0,
  bytes: 0,
  fault: null,
  waitUntil: null,
});

/** A download's order: shallow zooms first, so that a part of it is already of use. */
export function nthTile({ spans, parts }: ChartArea, index: number): { part: AreaPart; tile: TileId } {
  const part = parts[index % parts.length] as AreaPart;
  let n = Math.floor(index / parts.length);
  for (const span of spans) {
    const { z, x, y, rows } = span;
    if (n < sizeOf(span))
      return { part, tile: { z, x: wrapColumn(x + Math.floor(n / rows), z), y: y + (n % rows) } };
    n -= sizeOf(span);
  }
  throw new RangeError(`No tile ${index} in this area`);
}

function withPicture(part: AreaPart, z: number, picture: Uint8Array): AreaPart {
  const print = part.pictures === 0 || part.fingerprint !== null ? fingerprintOf(picture) : null;
  return {
    ...part,
    pictures: part.pictures + 1,
    deepestZoom: Math.max(part.deepestZoom, z),
    fingerprint: part.pictures === 0 || print === part.fingerprint ? print : null,
  };
}

/** Counts one more tile as stored; `picture` is null for an empty one. */
export const withTile = (
  area: ChartArea,
  layer: Layer,
  z: number,
  picture: Uint8Array | null,
): ChartArea => ({
  ...area,
  doneCount: area.doneCount + 1,
  bytes: area.bytes + Math.ceil((picture?.length ?? 0) / BLOCK_BYTES) * BLOCK_BYTES,
  parts: area.parts.map((part) => (picture && part.layer === layer ? withPicture(part, z, picture) : part)),
});

/** Refusals can arrive as pictures, and a wrong address as nothing but empty tiles. */
export function doubtAbout({ pictures, fingerprint }: AreaPart) {
  if (pictures === 0) return 'allEmpty';
  return pictures >= ALIKE_PICTURES && fingerprint !== null ? 'allAlike' : null;
}

/** Whether a span and a tile of any zoom have ground in common. */
export function overlaps(span: TileSpan, tile: TileId): boolean {
  const scale = 2 ** (span.z - tile.z);
  const [x, y] = [tile.x * scale, tile.y * scale];
  const acrossMeets = wrapColumn(x - span.x, span.z) < span.columns || wrapColumn(span.x - x, span.z) < scale;
  return acrossMeets && y < span.y + span.rows && y + scale > span.y;
}

/** The edge of an area's deepest tiles, in steps short enough that none is drawn the other way round the world. */
export function rimOf(spans: readonly TileSpan[]): LatLon[] {
  const { z, x, y, columns, rows } = spans.at(-1) as TileSpan;
  const along = (row: number) =>
    [0, 1, 2, 3].map((third) => fromWorld({ x: (x + (columns * third) / 3) / 2 ** z, y: row / 2 ** z }));
  const north = along(y);
  return [...north, ...along(y + rows).reverse(), ...north.slice(0, 1)];
}
