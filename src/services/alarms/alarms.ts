import { createStore } from 'zustand/vanilla';
import { t } from '../../i18n';
import {
  ALARM_KINDS,
  alarmDueAt,
  alarmsOn,
  answered,
  asOf,
  LATCHING,
  needsVolume,
  ringingOn,
  withClockBack,
  withCondition,
  type Alarm,
  type AlarmKind,
  type AlarmSpec,
  type Board,
} from '../../lib/alarms/board';
import { FIX_INTERVAL_MS } from '../../lib/fix/fix';
import { SECOND_MS } from '../../lib/units/time';
import { read, write, type Sql } from '../db/connection';
import { getStates, putState } from '../db/runningState';
import { raiseLoopVolume, raiseVolume, restoreLoopVolume, restoreVolume } from './loudness';
import {
  pendingAlarms,
  renewNoise,
  renewNotifications,
  sendNotice,
  unposted,
  withdrawOrphans,
} from './routes';

const STATE_PREFIX = 'alarm.';
/** Smaller steps are only the clock being kept right. */
const CLOCK_STEP_MS = SECOND_MS;

export const alarmBoard = createStore<Board>(() => ({}));

let wakeUp: ReturnType<typeof setTimeout> | undefined;
let lastSeenT = 0;

const putAlarm = (sql: Sql, kind: AlarmKind, alarm: Alarm | undefined) =>
  putState(sql, STATE_PREFIX + kind, alarm ?? null);

/** Only a convenience for a live app: timers freeze in the background, so the OS holds every deadline too. */
function wakeSoon() {
  clearTimeout(wakeUp);
  const alarms = alarmsOn(alarmBoard.getState());
  const waitsMs = alarms.map((alarm) => (alarm.ringing ? Infinity : alarm.dueT - Date.now()));
  if (alarms.length || unposted.size)
    wakeUp = setTimeout(() => void soundDueAlarms(), Math.min(FIX_INTERVAL_MS, ...waitsMs));
}

/** A kind that this runtime has changed, or ended, is newer than any copy of it. */
function adopt(alarms: Alarm[]) {
  const copies = Object.fromEntries(alarms.map((alarm) => [alarm.kind, alarm]));
  alarmBoard.setState((board) => ({ ...copies, ...board }));
  lastSeenT ||= Math.max(0, ...alarms.map((alarm) => alarm.setT));
}

export const restoreAlarms = async () => adopt(await read((sql) => getStates<Alarm>(sql, STATE_PREFIX)));

/** For when storage cannot be read: each request that the OS holds carries its alarm, which can then be answered. */
export const adoptPendingAlarms = async () => adopt(await pendingAlarms());

function restoreVolumes() {
  const board = alarmBoard.getState();
  return Promise.all([
    !alarmsOn(board).some(needsVolume) && restoreVolume(),
    !ringingOn(board).length && restoreLoopVolume(),
  ]);
}

type Change = (alarm: Alarm | undefined, now: number) => Alarm | undefined;

async function change(kind: AlarmKind, next: Change, { saved = false, repost = false } = {}) {
  const before = alarmBoard.getState()[kind];
  const after = next(before, Date.now());
  if (after === before && !repost) return;
  const loudestBefore = ringingOn(alarmBoard.getState())[0]?.sound;
  alarmBoard.setState({ [kind]: after });
  const board = alarmBoard.getState();
  wakeSoon();
  const begins = after?.ringing ? !before?.ringing : !before;
  const ringsOn = before?.ringing && after?.ringing && before.sound === after.sound;
  // Android never plays a notification that was posted while the volume was at zero.
  const raised = begins && needsVolume(after) ? raiseVolume() : undefined;
  // It also plays only the newest notification's sound, so all that ring take the sound of the most urgent.
  const ringing = ringingOn(board);
  const sound = ringing[0]?.sound;
  const retuned = sound === loudestBefore ? [] : ringing.filter((alarm) => alarm.kind !== kind);
  // Ringing never waits for storage; if the write fails, the OS still holds the notifications.
  await Promise.allSettled([
    (repost || !ringsOn) && renewNotifications(kind, before, after, { ready: raised, sound }),
    ...retuned.map((alarm) => renewNotifications(alarm.kind, alarm, alarm, { ready: raised, sound })),
    begins && after?.ringing && raiseLoopVolume(),
    renewNoise(board),
    restoreVolumes(),
    !saved && !(after ?? before)?.practice && write('alarms', (sql) => putAlarm(sql, kind, after)),
  ]);
  wakeSoon();
}

const changeEach = async (kinds: readonly AlarmKind[], ...how: [Change, { repost: boolean }?]) =>
  void (await Promise.all(kinds.map((kind) => change(kind, ...how))));

/** Gives the OS these alarms again, counting each wait from now. */
const repost = (kinds: readonly AlarmKind[]) =>
  changeEach(kinds, (alarm, now) => asOf(alarm && { ...alarm, setT: now }, now), { repost: true });

/** Every entry calls this first, so that no deadline is compared with a clock that has since been put back. */
function followClock() {
  const backMs = lastSeenT - Date.now();
  lastSeenT = Date.now();
  if (backMs > CLOCK_STEP_MS) void changeEach(ALARM_KINDS, (alarm, now) => withClockBack(alarm, backMs, now));
}

function command(kind: AlarmKind, next: Change, saved?: boolean) {
  followClock();
  return change(kind, next, { saved });
}

/** Rings at `dueT`, whether or not the app is alive then. Replaces the alarm of the same kind. */
export const setAlarm = (spec: AlarmSpec, dueT: number) =>
  command(spec.kind, (_, now) => alarmDueAt(spec, dueT, now));

/** As `setAlarm`, but only once `proof` has been saved, in the same transaction. Rejects if it cannot be. */
export async function postponeAlarm(spec: AlarmSpec, dueT: number, proof: (sql: Sql) => Promise<void>) {
  const alarm = await write('points', async (sql) => {
    await proof(sql);
    const postponed = alarmBoard.getState()[spec.kind] && alarmDueAt(spec, dueT, Date.now());
    await putAlarm(sql, spec.kind, postponed);
    return postponed;
  });
  await command(spec.kind, (standing) => standing && (alarm ?? standing), true);
}

/** Says whether an alarm's condition holds; it rings at once unless it has been silenced. */
export const reportCondition = (spec: AlarmSpec, holds: boolean) =>
  command(spec.kind, (alarm, now) => withCondition(alarm, spec, holds, now));

/** Ringing, silenced or waiting. */
export const alarmStands = (kind: AlarmKind) => !!asOf(alarmBoard.getState()[kind], Date.now());

/** Changes the sound of an alarm that rings or is silenced. */
export const retuneAlarm = ({ kind, sound }: AlarmSpec) =>
  command(kind, (alarm, now) => asOf(alarm && { ...alarm, sound, setT: now }, now));

export const answerAlarm = (kind: AlarmKind) =>
  command(kind, (alarm, now) => answered(asOf(alarm, now), now));

/** A notification left over from an earlier ring answers nothing. */
export async function answerFromNotification({ kind, dueT }: Alarm) {
  if (alarmBoard.getState()[kind]?.dueT === dueT) await answerAlarm(kind);
}

export const endAlarms = (...kinds: AlarmKind[]) => changeEach(kinds, () => undefined);

/** Rings whatever has fallen due, revives a loop that the system has stopped, and tries a failed route again. */
export async function soundDueAlarms() {
  followClock();
  const retried = repost([...unposted]);
  await Promise.all([retried, changeEach(ALARM_KINDS, asOf), renewNoise(alarmBoard.getState())]);
  wakeSoon();
}

/** The last runtime may have died between saving that an alarm rings and telling the OS. */
export async function repostLostAlarms() {
  const ringing = ringingOn(alarmBoard.getState()).map((alarm) => alarm.kind);
  if (!ringing.length) return;
  const held = (await pendingAlarms()).filter((alarm) => alarm.ringing).map((alarm) => alarm.kind);
  await repost(ringing.filter((kind) => !held.includes(kind)));
}

/** After a force stop Android still lists requests that it will never ring, so all are made again. */
export async function reconcileAlarms() {
  followClock();
  // During a watch, a drag that only the OS knows of is one that could not be saved, and it still awaits an answer.
  if (alarmStands('gpsLost')) adopt((await pendingAlarms()).filter(({ kind }) => LATCHING.includes(kind)));
  await repost(alarmsOn(alarmBoard.getState()).map((alarm) => alarm.kind));
  const orphans = await withdrawOrphans(alarmBoard.getState);
  if (orphans.some((alarm) => alarm.kind === 'gpsLost') && !alarmBoard.getState().gpsLost)
    await sendNotice('forgotten', {
      title: t('alarms.forgotten.title'),
      body: t('alarms.forgotten.body'),
      sound: 'chime',
    });
  await restoreVolumes();
}
