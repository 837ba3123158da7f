import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { put, type Sql } from './connection';

// Small JSON values that let a service carry on in a new runtime. One that cannot be parsed counts as missing.

function parsed<State>(json: string) {
  const state = attempt(() => JSON.parse(json) as State | null);
  return isError(state) ? null : state;
}

export async function getState<State>(sql: Sql, name: string): Promise<State | null> {
  const row = await sql.getFirstAsync<{ json: string }>('SELECT json FROM runningState WHERE name = ?', [
    name,
  ]);
  return row && parsed<State>(row.json);
}

/** The values whose names begin with `prefix`. */
export async function getStates<State>(sql: Sql, prefix: string): Promise<State[]> {
  const rows = await sql.getAllAsync<{ json: string }>('SELECT json FROM runningState WHERE name GLOB ?', [
    `${prefix}*`,
  ]);
  return rows.flatMap((row) => parsed<State>(row.json) ?? []);
}

export const putState = (sql: Sql, name: string, state: unknown) =>
  put(sql, 'runningState', { name, json: JSON.stringify(state) });
