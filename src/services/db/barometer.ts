import { HISTORY_MS, type PressureReading } from '../../lib/barometer/reading';
import { put, read, type Sql } from './connection';

/** Replaces one from the same source at the same time. */
export const putReading = (sql: Sql, reading: PressureReading) => put(sql, 'pressureReadings', reading);

export const removeReading = (sql: Sql, { t, source }: PressureReading) =>
  sql.runAsync('DELETE FROM pressureReadings WHERE t = ? AND source = ?', [t, source]);

/** The last 72 h, oldest first. Any from the future were taken before the clock was put back. */
export const getHistory = (sql: Sql, now: number) =>
  sql.getAllAsync<PressureReading>(
    'SELECT t, source, hPa FROM pressureReadings WHERE t BETWEEN ? AND ? ORDER BY t',
    [now - HISTORY_MS, now],
  );

export const loadPressureHistory = () => read((sql) => getHistory(sql, Date.now()));
