import type { SQLiteDatabase } from 'expo-sqlite';
import { ANCHOR_TABLES } from './schema/anchor';
import { BAROMETER_TABLES } from './schema/barometer';
import { CHARTS_TABLES } from './schema/charts';
import { COMMON_TABLES } from './schema/common';
import { LOGBOOK_TABLES } from './schema/logbook';
import { TIDES_TABLES } from './schema/tides';
import { UPKEEP_TABLES } from './schema/upkeep';

/** Migration n brings a database to `user_version` n. Once one is released it never changes: add the next. */
const MIGRATIONS = [
  [
    COMMON_TABLES,
    ANCHOR_TABLES,
    LOGBOOK_TABLES,
    BAROMETER_TABLES,
    TIDES_TABLES,
    CHARTS_TABLES,
    UPKEEP_TABLES,
  ].join(''),
];

export class NewerDatabaseError extends Error {}

export async function migrate(db: SQLiteDatabase) {
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`);
  for (const [i, migration] of MIGRATIONS.entries()) {
    if (i >= version) await db.execAsync(`BEGIN; ${migration}; PRAGMA user_version = ${i + 1}; COMMIT`);
  }
}
