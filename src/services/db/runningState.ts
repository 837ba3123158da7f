import { put, type Sql } from './connection';

// Small JSON values that let a service carry on in a new runtime.

export async function getState<State>(sql: Sql, name: string): Promise<State | null> {
  const row = await sql.getFirstAsync<{ json: string }>('SELECT json FROM runningState WHERE name = ?', [
    name,
  ]);
  return row && (JSON.parse(row.json) as State);
}

export const putState = (sql: Sql, name: string, state: unknown) =>
  put(sql, 'runningState', { name, json: JSON.stringify(state) });
