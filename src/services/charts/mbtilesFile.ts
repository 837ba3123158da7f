import sumBy from 'lodash/sumBy';
import { BLOCK_BYTES, checkSize, MOST_TILES } from '../../lib/tiles/area';
import { ChartError, faultOf } from '../../lib/tiles/fault';
import {
  isOnGrid,
  pictureOf,
  plainWords,
  previewZoom,
  type FileColumn,
  type FileTile,
} from '../../lib/tiles/mbtiles';
import { dataUriOf } from '../../lib/tiles/picture';
import { chartFile, type ChartFileSql } from '../device/chartFile';
import { files } from '../device/files';
import type { Picked } from '../device/picker';

const SAMPLE_TILES = 16;
const WORDS_CHARS = 120;

export type TileRow = FileTile & { data: unknown };
/** `tiles` may be a view, and may have no index: so it is only ever read straight through. */
export const ALL_TILES = `SELECT zoom_level z, tile_column x, tile_row "row", ${chartFile.blob.select('tile_data')} data FROM tiles`;
export const pictureIn = ({ data }: TileRow) => pictureOf(chartFile.blob.read(data));

/** A raster chart file that is open and fit to import. */
export type Mbtiles = {
  sql: ChartFileSql;
  name: string;
  credit: string;
  columns: readonly FileColumn[];
  tileCount: number;
  neededBytes: number;
  /** A few tiles of one zoom, for the preview. */
  samples: readonly (FileTile & { uri: string })[];
};

/** SQLite reads the header at the first query, and says what is wrong only in words. */
export function fileFaultOf(error: unknown) {
  const fault = faultOf(error);
  if (fault.kind !== 'storage') return fault;
  if (/not a database|no such (table|column)/i.test(fault.cause)) return { kind: 'notMbtiles' } as const;
  return /malformed|corrupt/i.test(fault.cause) ? ({ kind: 'damaged' } as const) : fault;
}

async function readMetadata(sql: ChartFileSql) {
  const rows = await sql
    .getAllAsync<{ name: string; value: unknown }>(
      "SELECT name, value FROM metadata WHERE name IN ('name', 'attribution') LIMIT 10",
    )
    .catch(() => []);
  return (name: string) => plainWords(rows.find((row) => row.name === name)?.value, WORDS_CHARS);
}

async function inspect(sql: ChartFileSql, fileName: string): Promise<Mbtiles> {
  await sql.execAsync('PRAGMA query_only = ON; PRAGMA trusted_schema = OFF');
  const [counted] = await sql.getAllAsync<{ tileCount: number }>(
    `SELECT count(*) tileCount FROM (SELECT 1 FROM tiles LIMIT ${MOST_TILES + 1})`,
  );
  const tileCount = counted?.tileCount ?? 0;
  checkSize(tileCount, 0, 0);
  const columns = await sql.getAllAsync<FileColumn & { bytes: number }>(
    `SELECT z, x, min("row") firstRow, max("row") lastRow, count(*) tiles, total(bytes) bytes FROM
     (SELECT zoom_level z, tile_column x, tile_row "row", length(tile_data) bytes FROM tiles LIMIT -1) GROUP BY z, x`,
  );
  if (
    !columns.every(({ z, x, firstRow, lastRow }) =>
      [firstRow, lastRow].every((row) => isOnGrid({ z, x, row })),
    )
  )
    throw new ChartError({ kind: 'damaged' });
  if (sumBy(columns, 'bytes') === 0) throw new ChartError({ kind: 'noTiles' });

  const rows = await sql.getAllAsync<TileRow>(
    `${ALL_TILES} WHERE zoom_level = ${previewZoom(columns)} AND length(tile_data) > 0 LIMIT ${SAMPLE_TILES}`,
  );
  const samples = rows.map((tile) => ({
    z: tile.z,
    x: tile.x,
    row: tile.row,
    uri: dataUriOf(pictureIn(tile) as Uint8Array),
  }));
  const neededBytes = sumBy(columns, 'bytes') + (tileCount * BLOCK_BYTES) / 2;
  checkSize(tileCount, neededBytes, await files.freeBytes());

  const metadata = await readMetadata(sql);
  const name = metadata('name') || plainWords(fileName.replace(/\.mbtiles$/i, ''), WORDS_CHARS);
  return { sql, name, credit: metadata('attribution'), columns, tileCount, neededBytes, samples };
}

export async function closeMbtiles(sql: ChartFileSql | undefined) {
  await sql?.closeAsync().catch(() => {});
  // What cannot be deleted now goes at the next launch.
  await chartFile.discard().catch(() => {});
}

/** Throws a `ChartError` that names what is wrong with the file, and then leaves no copy of it. */
export async function openMbtiles(picked: Picked): Promise<Mbtiles> {
  let sql: ChartFileSql | undefined;
  try {
    sql = await chartFile.open(picked);
    return await inspect(sql, picked.name);
  } catch (error) {
    await closeMbtiles(sql);
    throw new ChartError(fileFaultOf(error));
  }
}
