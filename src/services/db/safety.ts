import type { ListedItem, SafetyItem } from '../../lib/safety/checklist';
import { put, read, write } from './connection';

/** The skipper's own items, and the standard ones that have been touched. */
export async function readSafetyItems() {
  const rows = await read((sql) => sql.getAllAsync<SafetyItem>('SELECT * FROM safetyItems ORDER BY rowid'));
  // SQLite gives booleans back as 0 and 1.
  return rows.map((row) => ({
    ...row,
    required: !!row.required,
    checked: !!row.checked,
    custom: !!row.custom,
  }));
}

export const writeSafetyItem = ({ least: _, ...item }: SafetyItem & Partial<ListedItem>) =>
  write('safety', (sql) => put(sql, 'safetyItems', item));

export const deleteSafetyItem = (id: string) =>
  write('safety', (sql) => sql.runAsync('DELETE FROM safetyItems WHERE id = ?', [id]));
