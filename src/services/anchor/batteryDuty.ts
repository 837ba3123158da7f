import { t } from '../../i18n';
import { batteryStage, batteryWarning } from '../../lib/alarms/battery';
import { FIX_INTERVAL_MS, type Fix } from '../../lib/fix/fix';
import { MINUTE_MS } from '../../lib/units/time';
import { endAlarms, setAlarm } from '../alarms/alarms';
import { raiseVolume } from '../alarms/loudness';
import { sendNotice } from '../alarms/routes';
import { battery } from '../device/battery';
import type { Duty } from '../duty';
import { getSpare, putSpare } from '../spareState';
import { anchorState, isRealWatch } from './state';

const STATE_NAME = 'battery';

/** How far the skipper has been warned during this stay. */
type Told = { sessionId: string; stage: number };
let told: Told | null = null;

async function checkBattery() {
  const charge = isRealWatch(anchorState.getState()) && (await battery.charge());
  // Read again, since the anchor may have been raised meanwhile.
  const { session, watch } = anchorState.getState();
  if (!charge || !session || !watch) return;
  const warning = batteryWarning(told?.sessionId === session.id ? told.stage : 0, charge);
  if (!warning) return;
  told = { sessionId: session.id, stage: batteryStage(charge) };
  const title = t('alarms.batteryNotice', { percent: charge.percent });
  if (warning === 'notice')
    await sendNotice('battery', { title, body: t('alarms.battery.body'), sound: 'chime' });
  else if (warning === 'alarm') await setAlarm({ kind: 'battery', sound: 'chime' }, Date.now());
  else await endAlarms('battery');
  await putSpare(STATE_NAME, told);
}

/** The dead-man rings at whatever volume the app left. Going by the clock works in a new runtime too. */
async function checkVolume({ t: fixT }: Fix) {
  const minuteEnds = fixT % MINUTE_MS >= MINUTE_MS - 2 * FIX_INTERVAL_MS;
  if (minuteEnds && isRealWatch(anchorState.getState())) await raiseVolume();
}

/** Asks at each fix, since Android tells a locked app nothing about its battery. */
export const batteryDuty: Duty = {
  restore: async () => void (told = await getSpare<Told>(STATE_NAME)),
  onFix: async (fix) => void (await Promise.all([checkBattery(), checkVolume(fix)])),
  onReturn: checkBattery,
};
