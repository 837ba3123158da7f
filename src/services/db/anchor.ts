import type { NoGoSector } from '../../lib/anchor/ground';
import type { AnchorEvent, AnchorSession } from '../../lib/anchor/session';
import type { Trail } from '../../lib/trail/trail';
import { put, read, write, type Sql } from './connection';
import { deletePoints } from './points';

type SessionRow = Omit<AnchorSession, 'sector' | 'practice'> & { sector: string };

const sessionOf = (row: SessionRow): AnchorSession => ({
  ...row,
  sector: JSON.parse(row.sector) as NoGoSector | null,
  practice: false,
});

const readSessions = async (where: string, ...values: string[]) =>
  (
    await read((sql) => sql.getAllAsync<SessionRow>(`SELECT * FROM anchorSessions WHERE ${where}`, values))
  ).map(sessionOf);

export const readOpenSession = async () => (await readSessions('endedAt IS NULL'))[0] ?? null;
export const readSession = async (id: string) => (await readSessions('id = ?', id))[0] ?? null;
export const readPastSessions = () =>
  readSessions('endedAt IS NOT NULL AND armedAt IS NOT NULL ORDER BY endedAt DESC');

export const putSession = (sql: Sql, { practice: _, sector, ...session }: AnchorSession) =>
  put(sql, 'anchorSessions', { ...session, sector: JSON.stringify(sector ?? null) });

export async function putEvents(sql: Sql, sessionId: string, events: readonly AnchorEvent[]) {
  for (const event of events)
    await put(sql, 'anchorEvents', { sessionId, t: event.t, json: JSON.stringify(event) });
}

export async function readEvents(sessionId: string): Promise<AnchorEvent[]> {
  const rows = await read((sql) =>
    sql.getAllAsync<{ json: string }>('SELECT json FROM anchorEvents WHERE sessionId = ? ORDER BY t', [
      sessionId,
    ]),
  );
  return rows.map((row) => JSON.parse(row.json) as AnchorEvent);
}

export const writeSessionNote = (id: string, note: string) =>
  write('anchor', (sql) => sql.runAsync('UPDATE anchorSessions SET note = ? WHERE id = ?', [note, id]));

export const deleteSession = (id: string) =>
  write('anchor', async (sql) => {
    await deletePoints(sql, id);
    await sql.runAsync('DELETE FROM anchorSessions WHERE id = ?', [id]);
  });

export async function readThinnedTrail(sessionId: string): Promise<Trail | null> {
  const row = await read((sql) =>
    sql.getFirstAsync<{ json: string }>('SELECT json FROM anchorTrails WHERE sessionId = ?', [sessionId]),
  );
  return row && (JSON.parse(row.json) as Trail);
}

export const writeThinnedTrail = (sessionId: string, trail: Trail) =>
  write('points', (sql) => put(sql, 'anchorTrails', { sessionId, json: JSON.stringify(trail) }));
