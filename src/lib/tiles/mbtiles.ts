import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import unescape from 'lodash/unescape';
import { flipRow } from './address';
import { ChartError } from './fault';
import { wrapColumn, type TileSpan } from './mercator';
import { contentOf, isPicture } from './picture';
import type { TileId } from './tileSource';

const DEEPEST_ZOOM = 24;
/** With fewer, a preview cannot show whether the rows are in order. */
const PREVIEW_TILES = 4;

/** A row of `tiles`, as the file numbers it. */
export type FileTile = { z: number; x: number; row: number };
/** The rows that one column of one zoom holds. */
export type FileColumn = { z: number; x: number; firstRow: number; lastRow: number; tiles: number };

export const isOnGrid = ({ z, x, row }: FileTile) =>
  [z, x, row].every(Number.isInteger) && z >= 0 && z <= DEEPEST_ZOOM && row >= 0 && row < 2 ** z;

/**
 * The standard counts rows from the south, and so do files whose `scheme` says otherwise: only the skipper can say
 * that one does not. Columns past 180° are wrapped.
 */
export const placeOf = ({ z, x, row }: FileTile, rowsFromNorth: boolean): TileId => ({
  z,
  x: wrapColumn(x, z),
  y: rowsFromNorth ? row : flipRow(z, row),
});

function spanOfZoom(columns: FileColumn[], rowsFromNorth: boolean): TileSpan {
  const { z, firstRow } = minBy(columns, 'firstRow') as FileColumn;
  const { lastRow } = maxBy(columns, 'lastRow') as FileColumn;
  const xs = columns.map(({ x }) => wrapColumn(x, z)).sort((a, b) => a - b);
  // The chart starts after the widest stretch with no tiles, which need not be the one across 180°.
  const starts = xs.map((x, i) => ({ x, step: x - (xs[i - 1] ?? (xs.at(-1) as number) - 2 ** z) }));
  const { x, step } = maxBy(starts, 'step') as (typeof starts)[number];
  const y = rowsFromNorth ? firstRow : flipRow(z, lastRow);
  return { z, x, y, columns: 2 ** z - step + 1, rows: lastRow - firstRow + 1 };
}

/** From the tiles themselves, since metadata is often missing or wrong. Shallowest first. */
export const spansOfColumns = (columns: readonly FileColumn[], rowsFromNorth: boolean): TileSpan[] =>
  Object.values(groupBy(columns, 'z')).map((ofZoom) => spanOfZoom(ofZoom, rowsFromNorth));

/** The shallowest zoom with enough tiles to judge by, or else the deepest. */
export function previewZoom(columns: readonly FileColumn[]) {
  const zooms = Object.values(groupBy(columns, 'z'));
  return (zooms.find((ofZoom) => sumBy(ofZoom, 'tiles') >= PREVIEW_TILES) ?? zooms.at(-1))?.[0]?.z ?? 0;
}

/** A row's `tile_data`: null if it is empty. Throws for anything else that is not a whole picture. */
export function pictureOf(data: unknown): Uint8Array | null {
  const content = !data ? 'nothing' : ArrayBuffer.isView(data) ? contentOf(data as Uint8Array) : 'unknown';
  if (content === 'nothing') return null;
  if (isPicture(content)) return data as Uint8Array;
  throw new ChartError({ kind: content === 'vector' ? 'vectorFile' : 'damaged' });
}

/** A metadata value as one line of plain text: attributions are HTML. */
export const plainWords = (value: unknown, limit: number) =>
  unescape((typeof value === 'string' ? value : '').slice(0, 20 * limit).replace(/<[^<>]*>/g, ''))
    .replaceAll('&copy;', '©')
    .replace(/(\s|&nbsp;)+/g, ' ')
    .trim()
    .slice(0, limit);

const SQLITE_MAGIC = 'SQLite format 3\0';
const HEADER_BYTES = 100;

/** Throws unless these bytes are an SQLite file with every page that its header counts. */
export function checkWhole(file: Uint8Array) {
  if (
    file.length < HEADER_BYTES ||
    String.fromCharCode(...file.subarray(0, SQLITE_MAGIC.length)) !== SQLITE_MAGIC
  )
    throw new ChartError({ kind: 'notMbtiles' });
  const header = new DataView(file.buffer, file.byteOffset);
  // A page size of 1 stands for 65,536.
  const pageBytes = header.getUint16(16) === 1 ? 65_536 : header.getUint16(16);
  if (file.length < pageBytes * header.getUint32(28)) throw new ChartError({ kind: 'damaged' });
}
