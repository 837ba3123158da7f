import { createStore } from 'zustand/vanilla';
import {
  ALARM_KINDS,
  alarmDueAt,
  alarmsOn,
  answered,
  asOf,
  withCondition,
  type Alarm,
  type AlarmKind,
  type AlarmSpec,
  type Board,
} from '../../lib/alarms/board';
import { read, write, type Sql } from '../db/connection';
import { getState, putState } from '../db/runningState';
import { renewNoise, renewNotifications } from './routes';

const STATE_NAME = 'alarms';

export const alarmBoard = createStore<Board>(() => ({}));

let wakeUp: ReturnType<typeof setTimeout> | undefined;

const putBoard = (sql: Sql, board: Board) =>
  putState(
    sql,
    STATE_NAME,
    alarmsOn(board).filter((alarm) => !alarm.practice),
  );

export async function restoreAlarms() {
  const alarms = (await read((sql) => getState<Alarm[]>(sql, STATE_NAME))) ?? [];
  alarmBoard.setState(Object.fromEntries(alarms.map((alarm) => [alarm.kind, alarm])));
}

/** Only a convenience for a live app: timers freeze in the background, so the OS holds every deadline too. */
function wakeForNextDue() {
  clearTimeout(wakeUp);
  const dueTimes = alarmsOn(alarmBoard.getState()).flatMap((alarm) => (alarm.ringing ? [] : alarm.dueT));
  if (dueTimes.length) wakeUp = setTimeout(() => void soundDueAlarms(), Math.min(...dueTimes) - Date.now());
}

async function change(
  kind: AlarmKind,
  next: (alarm: Alarm | undefined, now: number) => Alarm | undefined,
  saved = false,
) {
  const before = alarmBoard.getState()[kind];
  const after = next(before, Date.now());
  if (after === before) return;
  alarmBoard.setState({ [kind]: after });
  const board = alarmBoard.getState();
  wakeForNextDue();
  // Ringing never waits for storage; if the write fails, the OS still holds the notifications.
  await Promise.allSettled([
    renewNotifications(before, after),
    renewNoise(board),
    !saved && !(after ?? before)?.practice && write('alarms', (sql) => putBoard(sql, board)),
  ]);
}

/** Rings at `dueT`, whether or not the app is alive then. Replaces the alarm of the same kind. */
export const setAlarm = (spec: AlarmSpec, dueT: number) =>
  change(spec.kind, (_, now) => alarmDueAt(spec, dueT, now));

/** As `setAlarm`, but only once `proof` has been saved, in the same transaction. Rejects if it cannot be. */
export async function postponeAlarm(spec: AlarmSpec, dueT: number, proof: (sql: Sql) => Promise<void>) {
  const alarm = alarmDueAt(spec, dueT, Date.now());
  await write('points', async (sql) => {
    await proof(sql);
    await putBoard(sql, { ...alarmBoard.getState(), [spec.kind]: alarm });
  });
  await change(spec.kind, (standing) => standing && alarm, true);
}

/** Says whether an alarm's condition holds; it rings at once unless it has been silenced. */
export const reportCondition = (spec: AlarmSpec, holds: boolean) =>
  change(spec.kind, (alarm, now) => withCondition(alarm, spec, holds, now));

export const answerAlarm = (kind: AlarmKind) => change(kind, answered);

export const endAlarms = async (...kinds: AlarmKind[]) =>
  void (await Promise.all(kinds.map((kind) => change(kind, () => undefined))));

/** Rings whatever has fallen due, and revives a loop that the system has stopped. */
export async function soundDueAlarms() {
  await Promise.all(ALARM_KINDS.map((kind) => change(kind, asOf)));
  wakeForNextDue();
  await renewNoise(alarmBoard.getState());
}
