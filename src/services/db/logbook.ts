import type { LogEntry } from '../../lib/logbook/entry';
import type { CrewMember, Passage } from '../../lib/logbook/passage';
import { DAY_MS, MINUTE_MS } from '../../lib/units/time';
import { put, read, write, type Sql } from './connection';

type PassageRow = Omit<Passage, 'crew'> & { crew: string };

const NEWEST_FIRST = 'ORDER BY startedAt DESC, rowid DESC';

const withCrew = <Row extends PassageRow>(row: Row) => ({
  ...row,
  crew: JSON.parse(row.crew) as CrewMember[],
});

export const readLogbook = () =>
  read(async (sql) => {
    const rows = await sql.getAllAsync<PassageRow & { entryCount: number }>(
      `SELECT *, (SELECT count(*) FROM logEntries WHERE passageId = passages.id) AS entryCount
       FROM passages ${NEWEST_FIRST}`,
    );
    const loose = await sql.getFirstAsync<{ count: number }>(
      'SELECT count(*) AS count FROM logEntries WHERE passageId IS NULL',
    );
    return { passages: rows.map(withCrew), looseEntryCount: loose?.count ?? 0 };
  });

async function readOnePassage(clause: string, ...values: (string | null)[]): Promise<Passage | null> {
  const row = await read((sql) => sql.getFirstAsync<PassageRow>(`SELECT * FROM passages ${clause}`, values));
  return row && withCrew(row);
}

export const readPassage = (id: string | null) => readOnePassage('WHERE id = ?', id);
export const readLastPassage = () => readOnePassage(NEWEST_FIRST);

const LOCAL_DAY = `(t + utcOffsetMin * ${MINUTE_MS}) / ${DAY_MS}`;
const ALL = 2 ** 31 - 1;

/**
 * Newest first, in whole days: as many as it takes to give more than `least` entries, or else all of them. A null
 * passage gives the entries that belong to none.
 */
export const readEntries = (passageId: string | null, least = ALL) =>
  read((sql) =>
    sql.getAllAsync<LogEntry>(
      `SELECT * FROM logEntries WHERE passageId IS ?1 AND ${LOCAL_DAY} >= ifnull(
         (SELECT ${LOCAL_DAY} FROM logEntries WHERE passageId IS ?1 ORDER BY 1 DESC LIMIT 1 OFFSET ?2), ${LOCAL_DAY})
       ORDER BY t DESC, rowid DESC`,
      [passageId, least],
    ),
  );

export const writePassage = (passage: Passage) =>
  write('logbook', (sql) => put(sql, 'passages', { ...passage, crew: JSON.stringify(passage.crew) }));

export const writeEntry = (entry: LogEntry) => write('logbook', (sql) => put(sql, 'logEntries', entry));

/** Files an entry under the newest open passage, or under none. */
export async function putInOpenPassage(sql: Sql, entry: Omit<LogEntry, 'passageId'>) {
  const open = await sql.getFirstAsync<{ id: string }>(
    `SELECT id FROM passages WHERE status = 'open' ${NEWEST_FIRST}`,
  );
  await put(sql, 'logEntries', { ...entry, passageId: open?.id ?? null });
}

/** Its entries go with it. */
export const deletePassage = (id: string) =>
  write('logbook', (sql) => sql.runAsync('DELETE FROM passages WHERE id = ?', [id]));

export const deleteEntry = (id: string) =>
  write('logbook', (sql) => sql.runAsync('DELETE FROM logEntries WHERE id = ?', [id]));
