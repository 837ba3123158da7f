import type { AlarmSound } from '../../lib/alarms/sounds';
import { swingRadiusM, type Ground } from '../../lib/anchor/ground';
import { groundOf, type AnchorEvent, type AnchorSession } from '../../lib/anchor/session';
import { adjustWatch, beginWatch, lostAt } from '../../lib/anchor/watch';
import { endAlarms, setAlarm } from '../alarms/alarms';
import { putEvents, putSession } from '../db/anchor';
import { write, type Sql } from '../db/connection';
import { putState } from '../db/runningState';
import { refreshFixSupply } from '../fixes/supply';
import { newId } from '../newId';
import { changeSettings, settings } from '../settings';
import { alarmsOf, anchorState, NOT_ANCHORED, REMINDER_MS, WATCH_STATE_NAME } from './state';

const WATCH_ALARMS = ['drag', 'sector', 'creep', 'gpsLost', 'cannotSave', 'battery'] as const;

/** The numbers as the skipper gave them; `soundedAt` as in `AnchorSession`. */
export type Plan = Ground & { soundedAt: number | null };

const save = async (session: AnchorSession, more?: (sql: Sql) => Promise<unknown>) => {
  if (session.practice) return;
  await write('anchor', async (sql) => {
    await putSession(sql, session);
    await more?.(sql);
  });
};

const planned = (plan: Plan) => ({
  ...groundOf(plan),
  soundedAt: plan.soundedAt,
  radiusM: swingRadiusM(plan),
});

function newSession(plan: Plan, now: number, more: Partial<AnchorSession> = {}): AnchorSession {
  const { alarmSound } = settings.getState();
  const blank = { armedAt: null, endedAt: null, furthestM: 0, note: '', previousId: null, practice: false };
  return { ...blank, ...planned(plan), id: newId(), droppedAt: now, state: 'setting', alarmSound, ...more };
}

const ended = (session: AnchorSession): AnchorSession => ({
  ...session,
  state: 'ended',
  endedAt: Date.now(),
});

/** Marks the drop, or moves a mark, before the numbers are settled. It reminds until it is armed or raised. */
export async function markAnchor(plan: Plan) {
  const { session: marked, watch } = anchorState.getState();
  if (watch) return;
  const session = marked ? { ...marked, ...planned(plan) } : newSession(plan, Date.now());
  await save(session);
  anchorState.setState({ session });
  if (!marked) await setAlarm(alarmsOf(session).unarmed, Date.now() + REMINDER_MS);
  await refreshFixSupply();
}

/** Begins the watch, on the marked session if there is one. A practice watch may begin in the past. */
export async function armWatch(plan: Plan, practiceSinceT?: number) {
  const { session: marked, watch: running } = anchorState.getState();
  if (running) return;
  const armedAt = practiceSinceT ?? Date.now();
  const base = marked ?? newSession(plan, armedAt, { practice: practiceSinceT !== undefined });
  const session: AnchorSession = { ...base, ...planned(plan), state: 'watching', armedAt };
  const watch = beginWatch(armedAt);
  await save(session, (sql) => putState(sql, WATCH_STATE_NAME, watch));
  anchorState.setState({ session, watch });
  // The dead-man comes before location, so that a start which delivers nothing still rings.
  await setAlarm(alarmsOf(session).gpsLost, lostAt(beginWatch(Date.now())));
  await endAlarms('unarmed');
  await refreshFixSupply();
  const { rodeM, depthM, bowHeightM, lengthM, marginM } = plan;
  if (!session.practice)
    await changeSettings({ lastTackle: { rodeM, depthM, bowHeightM, lengthM, marginM } });
}

/** Changes a running watch without pausing it; the trail is kept and the change recorded. */
export async function adjustAnchor(plan: Plan) {
  const { session: before, watch: watchBefore, events } = anchorState.getState();
  if (!before || !watchBefore) return;
  const session = { ...before, ...planned(plan) };
  const watch = adjustWatch(before, session, watchBefore);
  const event: AnchorEvent = {
    kind: 'adjust',
    t: Date.now(),
    before: groundOf(before),
    after: groundOf(session),
  };
  anchorState.setState({ session, watch, events: [...events, event] });
  await save(session, async (sql) => {
    await putState(sql, WATCH_STATE_NAME, watch);
    await putEvents(sql, session.id, [event]);
  });
}

export async function chooseAlarmSound(alarmSound: AlarmSound) {
  const { session } = anchorState.getState();
  if (session) anchorState.setState({ session: { ...session, alarmSound } });
  await Promise.all([session && save({ ...session, alarmSound }), changeSettings({ alarmSound })]);
}

/** Ends this stay and opens the next with the same numbers, unarmed. Its mark stays put until the new drop. */
export async function reAnchor() {
  const { session: old, fix, usableFix } = anchorState.getState();
  if (!old) return;
  const session = newSession({ ...old, sector: null }, Date.now(), {
    previousId: old.id,
    practice: old.practice,
  });
  anchorState.setState({ ...NOT_ANCHORED, session, fix, usableFix });
  await setAlarm(alarmsOf(session).unarmed, Date.now() + REMINDER_MS);
  await endAlarms(...WATCH_ALARMS);
  await save(session, (sql) => putSession(sql, ended(old)));
}

/** Ends the watch, or cancels a mark. Afterwards nothing rings and nothing is pending. */
export async function raiseAnchor() {
  const { session } = anchorState.getState();
  if (!session) return;
  anchorState.setState(NOT_ANCHORED);
  await Promise.all([endAlarms(...WATCH_ALARMS, 'unarmed'), refreshFixSupply(), save(ended(session))]);
}
