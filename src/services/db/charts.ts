import type { ChartArea } from '../../lib/tiles/area';
import type { Layer, TileAddress } from '../../lib/tiles/layers';
import { put, read, write } from './connection';

export type Addresses = Partial<Record<Layer, TileAddress>>;
type ViewedTile = { path: string; freshUntil: number; blank: 0 | 1 };

export async function readAddresses(): Promise<Addresses> {
  const rows = await read((sql) =>
    sql.getAllAsync<TileAddress & { layer: Layer }>('SELECT * FROM tileAddresses'),
  );
  return Object.fromEntries(rows.map(({ layer, ...address }) => [layer, address]));
}

export const writeAddress = (layer: Layer, address: TileAddress | undefined) =>
  write('charts', (sql) =>
    address
      ? put(sql, 'tileAddresses', { layer, ...address })
      : sql.runAsync('DELETE FROM tileAddresses WHERE layer = ?', [layer]),
  );

export async function readAreas(): Promise<ChartArea[]> {
  const rows = await read((sql) =>
    sql.getAllAsync<{ json: string }>('SELECT json FROM chartAreas ORDER BY createdAt DESC'),
  );
  return rows.map((row) => JSON.parse(row.json) as ChartArea);
}

export const writeArea = (area: ChartArea) =>
  write('charts', (sql) =>
    put(sql, 'chartAreas', { id: area.id, createdAt: area.createdAt, json: JSON.stringify(area) }),
  );

export const eraseArea = (id: string) =>
  write('charts', (sql) => sql.runAsync('DELETE FROM chartAreas WHERE id = ?', [id]));

export const readViewedTile = (path: string) =>
  read((sql) => sql.getFirstAsync<ViewedTile>('SELECT * FROM viewedTiles WHERE path = ?', [path]));

/** Replacing gives the row a new `rowid`, which so tells the order in which tiles were fetched. */
export const writeViewedTile = ({ path, freshUntil, blank }: ViewedTile) =>
  read((sql) => sql.runAsync('REPLACE INTO viewedTiles VALUES (?, ?, ?)', [path, freshUntil, blank]));

/** Forgets one tile from before the newest `keep`, and gives its path. */
export const eraseOldViewedTile = (keep: number) =>
  read((sql) =>
    sql.getFirstAsync<{ path: string }>(
      `DELETE FROM viewedTiles WHERE rowid = (SELECT rowid FROM viewedTiles ORDER BY rowid DESC LIMIT 1 OFFSET ?)
       RETURNING path`,
      [keep],
    ),
  );
