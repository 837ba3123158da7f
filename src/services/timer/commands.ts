import { timerAt, type PresetMin } from '../../lib/timer/watchTimer';
import { MINUTE_MS } from '../../lib/units/time';
import { alarmBoard, endAlarms, setAlarm } from '../alarms/alarms';
import { askForNotifications } from '../alarms/survey';
import { notifier } from '../device/notifier';
import { settings } from '../settings';
import { timerDial, turnDial } from './state';

const timerNow = () => timerAt(timerDial.getState(), alarmBoard.getState().timer, Date.now());

/** An answer quiets the alarm for one preset, and that is what restarts the cycle. */
const ringAt = (endsAt: number) =>
  setAlarm(
    {
      kind: 'timer',
      sound: settings.getState().timerSound,
      quietMs: timerDial.getState().presetMin * MINUTE_MS,
    },
    endsAt,
  );

/** Hands a running countdown to the OS again, after its sound or the right to notify has changed. */
export async function rescheduleTimer() {
  const { state, endsAt } = timerNow();
  if (state === 'running' && endsAt) await ringAt(endsAt);
}

/** Starts or resumes. Neither a full disk nor an unanswered prompt can hold it up. */
export async function startTimer() {
  const { endsAt, leftMs } = timerNow();
  if (endsAt) return;
  await ringAt(Date.now() + leftMs);
  if ((await notifier.access()) === 'unasked') void askForNotifications().then(rescheduleTimer);
}

export async function pauseTimer() {
  const { state, leftMs } = timerNow();
  if (state !== 'running') return;
  await turnDial({ pausedLeftMs: leftMs });
  await endAlarms('timer');
}

export async function stopTimer() {
  await endAlarms('timer');
  if (timerDial.getState().pausedLeftMs !== null) await turnDial({ pausedLeftMs: null });
}

/** A running timer starts again at the new length. */
export async function choosePreset(presetMin: PresetMin) {
  if (presetMin === timerDial.getState().presetMin) return;
  await turnDial({ presetMin, pausedLeftMs: null });
  if (timerNow().state === 'running') await ringAt(Date.now() + presetMin * MINUTE_MS);
}
