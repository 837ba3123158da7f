import { t } from '../../i18n';
import { writeFall } from '../../i18n/writeWeather';
import { NO_OUTLOOK, reviewReadings, type Outlook } from '../../lib/barometer/outlook';
import type { PressureReading } from '../../lib/barometer/reading';
import { sendNotice } from '../alarms/routes';
import { getHistory, putReading, removeReading } from '../db/barometer';
import { read, write, type Sql } from '../db/connection';
import { getState, putState } from '../db/runningState';
import { settings } from '../settings';
import { pressureOutlook } from './state';

const STATE_NAME = 'barometer';

const getOutlook = async (sql: Sql) => (await getState<Outlook>(sql, STATE_NAME)) ?? NO_OUTLOOK;

export const restoreOutlook = async () => pressureOutlook.setState(await read(getOutlook));

/** Judges the readings afresh, in the same transaction as any `change` to them, and warns of a new fall. */
export async function reviewPressure(change?: (sql: Sql) => Promise<unknown>) {
  const { stormDropHpa, units } = settings.getState();
  const { outlook, announce } = await write('barometer', async (sql) => {
    await change?.(sql);
    const now = Date.now();
    const review = reviewReadings(await getOutlook(sql), await getHistory(sql, now), stormDropHpa, now);
    await putState(sql, STATE_NAME, review.outlook);
    return review;
  });
  pressureOutlook.setState(outlook);
  if (!announce) return;
  await sendNotice('storm', {
    title: t('barometer.storm.title'),
    body: writeFall(announce, units.pressure),
    sound: 'chime',
  });
}

export const saveReading = (reading: PressureReading) => reviewPressure((sql) => putReading(sql, reading));

export const deleteReading = (reading: PressureReading) =>
  reviewPressure((sql) => removeReading(sql, reading));
