import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import { TimeoutError } from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import { createQueue, within } from '../queue';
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
/** What Android says once the native handle has gone, and both platforms once it is closed. */
const DEAD_HANDLE = /NullPointerException|closed resource|already released/i;

/** Counts the writes to each subject, so that screens know when to read again. */
export const writeCounts = createStore<Partial<Record<Subject, number>>>(() => ({}));

export const countWrite = (subjects: Subject | Subject[]) =>
  writeCounts.setState((counts) =>
    Object.fromEntries([subjects].flat().map((subject) => [subject, (counts[subject] ?? 0) + 1])),
  );

const enqueue = createQueue(Infinity);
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

/** Closing rolls back what a hung job had begun, and keeps it from writing into a later job's transaction. */
function abandonConnection() {
  opening?.then((db) => db.closeAsync()).catch(() => {});
  opening = undefined;
}

async function run<Result>(job: (sql: Sql) => Promise<Result>, mayRetry: boolean): Promise<Result> {
  try {
    return await within(JOB_LIMIT_MS, connection().then(job));
  } catch (error) {
    const dead = DEAD_HANDLE.test(String(error));
    if (dead || error instanceof TimeoutError) abandonConnection();
    if (dead && mayRetry) return run(job, false);
    throw error;
  }
}

/** Everything shares one queue, so keep a job short, and never call `read` or `write` inside one. */
export const read = <Result>(job: (sql: Sql) => Promise<Result>) => enqueue(() => run(job, true));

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
  countWrite(subjects);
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
