import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import { createStore } from 'zustand/vanilla';
import { createQueue } from '../queue';
import { migrate } from './migrations';

export type Sql = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;
export type Subject =
  | 'alarms'
  | 'anchor'
  | 'barometer'
  | 'boat'
  | 'charts'
  | 'logbook'
  | 'maintenance'
  | 'mob'
  | 'points'
  | 'safety'
  | 'tides'
  | 'timer'
  | 'tracks';

const FILE = 'boat-captain.db';
/** Android closes a background job after 15 s. */
const JOB_LIMIT_MS = 10_000;

/** Counts the writes to each subject, so that screens know when to read again. */
export const writeCounts = createStore<Partial<Record<Subject, number>>>(() => ({}));

const enqueue = createQueue(JOB_LIMIT_MS);
let opening: Promise<SQLiteDatabase> | undefined;

async function open() {
  // A shared handle dies when any other wrapper of it is collected.
  const db = await openDatabaseAsync(FILE, { useNewConnection: true });
  try {
    await db.execAsync('PRAGMA busy_timeout = 3000; PRAGMA foreign_keys = ON');
    await migrate(db);
    await db.execAsync('PRAGMA journal_mode = WAL');
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

const connection = () =>
  (opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  }));

/** Everything shares one queue, so keep a job short, and never call `read` or `write` inside one. */
export const read = <Result>(job: (sql: Sql) => Promise<Result>) =>
  enqueue(async () => job(await connection()));

/** One transaction. */
export async function write<Result>(
  subjects: Subject | Subject[],
  job: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  const result = await read(async (sql) => {
    await sql.execAsync('BEGIN');
    try {
      const done = await job(sql);
      await sql.execAsync('COMMIT');
      return done;
    } catch (error) {
      // A full disk has rolled back already, and its error is the one to report.
      await sql.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  });
  writeCounts.setState((counts) =>
    Object.fromEntries([subjects].flat().map((subject) => [subject, (counts[subject] ?? 0) + 1])),
  );
  return result;
}

/** Inserts a row, or updates the one with the same key. Table and column names come from code, never from users. */
export function put(sql: Sql, table: string, row: Record<string, SQLiteBindValue>) {
  const columns = Object.keys(row);
  const updates = columns.map((column) => `${column} = excluded.${column}`);
  return sql.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()}) ON CONFLICT DO UPDATE SET ${updates.join()}`,
    Object.values(row),
  );
}
