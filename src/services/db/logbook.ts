import type { LogEntry } from '../../lib/logbook/entry';
import { put, type Sql } from './connection';

/** Files an entry under the newest open passage, or under none. */
export async function putInOpenPassage(sql: Sql, entry: Omit<LogEntry, 'passageId'>) {
  const open = await sql.getFirstAsync<{ id: string }>(
    "SELECT id FROM passages WHERE status = 'open' ORDER BY startedAt DESC, rowid DESC",
  );
  await put(sql, 'logEntries', { ...entry, passageId: open?.id ?? null });
}
