import type { Port, PortListing } from '../../lib/tides/port';
import { read, write } from './connection';
import { getState, putState } from './runningState';

/** How far the bundled ports have been copied in. */
type PortsStored = { edition: string; count: number; whole: boolean };

const PROGRESS = 'ports';

export const readPortsStored = () => read((sql) => getState<PortsStored>(sql, PROGRESS));

/** Saves the ports with the progress that they make. The first of an edition replace the last edition. */
export const addPorts = (ports: Port[], progress: PortsStored) =>
  write('tides', async (sql) => {
    if (progress.count === ports.length) await sql.runAsync('DELETE FROM ports', []);
    const rows = ports.map((port) => ({ ...port, constituents: JSON.stringify(port.constituents) }));
    const columns = Object.keys(rows[0]!) as (keyof Port)[];
    const places = `(${columns.map(() => '?').join()})`;
    await sql.runAsync(
      `INSERT OR REPLACE INTO ports (${columns.join()}) VALUES ${rows.map(() => places).join()}`,
      rows.flatMap((row) => columns.map((column) => row[column])),
    );
    await putState(sql, PROGRESS, progress);
  });

export const readPortListings = () =>
  read((sql) => sql.getAllAsync<PortListing>('SELECT id, name, country, state, lat, lon FROM ports', []));

export async function readPort(id: string): Promise<Port | null> {
  const row = await read((sql) =>
    sql.getFirstAsync<Omit<Port, 'constituents'> & { constituents: string }>(
      'SELECT * FROM ports WHERE id = ?',
      [id],
    ),
  );
  return row && { ...row, constituents: JSON.parse(row.constituents) as Port['constituents'] };
}
