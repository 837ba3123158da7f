import type { Receipt } from '../../lib/maintenance/receipt';
import {
  lastDone,
  meterAfter,
  meterCameFrom,
  type EngineMeter,
  type MaintenanceTask,
  type ServiceRecord,
  type TaskTerms,
  type Work,
} from '../../lib/maintenance/task';
import { put, read, write, type Sql } from './connection';
import { getState, putState } from './runningState';

/** The last reading typed into Engine hours, kept in case a record that displaced it is corrected. */
const BY_HAND = 'meterByHand';

const meterIn = (sql: Sql) => sql.getFirstAsync<EngineMeter>('SELECT hours, updatedAt FROM engineMeter');
const putMeter = (sql: Sql, meter: EngineMeter) => put(sql, 'engineMeter', { ...meter, id: 'engine' });

/** All that is needed to say what is due. It reads no service record, however many there are. */
export const readSchedule = () =>
  read(async (sql) => ({
    tasks: await sql.getAllAsync<MaintenanceTask>(
      'SELECT * FROM maintenanceTasks ORDER BY title COLLATE NOCASE',
    ),
    meter: await meterIn(sql),
  }));

/** Newest first. */
export async function readServiceRecords(taskId: string): Promise<ServiceRecord[]> {
  const rows = await read((sql) =>
    sql.getAllAsync<Omit<ServiceRecord, 'attachments'> & { attachments: string }>(
      'SELECT * FROM serviceRecords WHERE taskId = ? ORDER BY doneOn DESC, rowid DESC',
      [taskId],
    ),
  );
  return rows.map((row) => ({ ...row, attachments: JSON.parse(row.attachments) as Receipt[] }));
}

async function refreshLastDone(sql: Sql, taskId: string) {
  const terms = await sql.getFirstAsync<TaskTerms>('SELECT * FROM maintenanceTasks WHERE id = ?', [taskId]);
  const work = await sql.getAllAsync<Work>(
    'SELECT doneOn, engineHours FROM serviceRecords WHERE taskId = ?',
    [taskId],
  );
  if (terms) await put(sql, 'maintenanceTasks', { ...terms, ...lastDone(terms, work) });
}

export const writeMeter = (hours: number) =>
  write('maintenance', async (sql) => {
    const meter = { hours, updatedAt: Date.now() };
    await putMeter(sql, meter);
    await putState(sql, BY_HAND, meter);
  });

async function meterAfresh(sql: Sql) {
  const records = await sql.getAllAsync<Work>(
    'SELECT doneOn, engineHours FROM serviceRecords ORDER BY doneOn',
  );
  return records.reduce(meterAfter, await getState<EngineMeter>(sql, BY_HAND));
}

export const writeTask = (terms: TaskTerms) =>
  write('maintenance', async (sql) => {
    await put(sql, 'maintenanceTasks', terms);
    await refreshLastDone(sql, terms.id);
  });

export const writeServiceRecord = (record: ServiceRecord) =>
  write('maintenance', async (sql) => {
    const before = await sql.getFirstAsync<Work>(
      'SELECT doneOn, engineHours FROM serviceRecords WHERE id = ?',
      [record.id],
    );
    await put(sql, 'serviceRecords', { ...record, attachments: JSON.stringify(record.attachments) });
    await refreshLastDone(sql, record.taskId);
    const standing = await meterIn(sql);
    const meter =
      before && meterCameFrom(standing, before) ? await meterAfresh(sql) : meterAfter(standing, record);
    await (meter ? putMeter(sql, meter) : sql.runAsync('DELETE FROM engineMeter'));
  });

export const deleteRecordRow = ({ id, taskId }: ServiceRecord) =>
  write('maintenance', async (sql) => {
    await sql.runAsync('DELETE FROM serviceRecords WHERE id = ?', [id]);
    await refreshLastDone(sql, taskId);
  });

export const deleteTaskRows = (id: string) =>
  write('maintenance', (sql) => sql.runAsync('DELETE FROM maintenanceTasks WHERE id = ?', [id]));
