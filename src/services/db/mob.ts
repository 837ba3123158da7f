import type { Fix } from '../../lib/fix/fix';
import { readingsOf } from '../../lib/logbook/entry';
import type { Incident } from '../../lib/mob/incident';
import { put, read, type Sql } from './connection';

type Row = Omit<Incident, 'mark'> & Omit<Fix, 't'> & { fixT: number | null };

export async function readOpenIncidents(): Promise<Incident[]> {
  const rows = await read((sql) => sql.getAllAsync<Row>('SELECT * FROM mobEvents WHERE endedAt IS NULL'));
  return rows.map(({ fixT, lat, lon, accuracyM, cogDeg, sogKn, ...incident }) => ({
    ...incident,
    mark: fixT === null ? null : { t: fixT, lat, lon, accuracyM, cogDeg, sogKn },
  }));
}

export const putIncident = (sql: Sql, { mark, ...incident }: Incident) =>
  put(sql, 'mobEvents', { ...incident, ...readingsOf(mark), fixT: mark?.t ?? null });
