import type { AlarmSound } from '../../lib/alarms/sounds';
import { groundOf, swingRadiusM, tackleOf, type Ground } from '../../lib/anchor/ground';
import type { AnchorEvent, AnchorSession } from '../../lib/anchor/session';
import { adjustWatch, beginWatch } from '../../lib/anchor/watch';
import { LOST_MS } from '../../lib/fix/fix';
import type { Settings } from '../../lib/settings/settings';
import { endAlarms, retuneAlarm, setAlarm } from '../alarms/alarms';
import { readySound } from '../alarms/routes';
import { gps } from '../device/gps';
import { refreshFixSupply } from '../fixes/supply';
import { newId } from '../newId';
import { within } from '../queue';
import { storageState } from '../restore';
import { changeSettings, settings } from '../settings';
import { putSpare } from '../spareState';
import { RAISED_STATE_NAME, saveWatch, type Raised } from './saving';
import { alarmsOf, anchorState, gapUntil, hasLapsed, NOT_ANCHORED, REMINDER_MS, WATCH_ALARMS } from './state';

// Each command takes effect in memory before it waits for anything, and none fails because storage does.

const SETTINGS_LIMIT_MS = 2000;

/** The numbers as the skipper gave them; `soundedAt` as in `AnchorSession`. */
export type Plan = Ground & { soundedAt: number | null };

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

/** Ends the current stay in storage. A lapsed watch ended when it last watched. */
function saveEnd(session: AnchorSession) {
  const state = anchorState.getState();
  const endedAt = (hasLapsed(session) && state.watchedT) || Date.now();
  return saveWatch({ ...session, state: 'ended', endedAt }, { events: gapUntil(state, endedAt) });
}

const remember = (change: Partial<Settings>) => within(SETTINGS_LIMIT_MS, changeSettings(change));

const remind = (session: AnchorSession) => setAlarm(alarmsOf(session).unarmed, Date.now() + REMINDER_MS);

/** Marks the drop, or moves a mark, before the numbers are settled. It reminds until it is armed or raised. */
export async function markAnchor(plan: Plan) {
  const { session: standing, watch } = anchorState.getState();
  if (watch) return;
  // A new drop is a new stay, and must not move the mark of a watch that has lapsed.
  const lapsed = standing && hasLapsed(standing) && saveEnd(standing);
  if (lapsed) anchorState.setState(NOT_ANCHORED);
  const marked = lapsed ? null : standing;
  const session = marked ? { ...marked, ...planned(plan) } : newSession(plan, Date.now());
  anchorState.setState({ session });
  await Promise.all([lapsed, !marked && remind(session), saveWatch(session), refreshFixSupply()]);
}

/** Begins the watch, on the marked session if there is one. A practice watch may begin in the past. */
export async function armWatch(plan: Plan, practiceSinceT?: number) {
  const state = anchorState.getState();
  const practice = practiceSinceT !== undefined;
  if (state.watch || (practice && state.session?.practice === false)) return;
  const sinceT = practiceSinceT ?? Date.now();
  const base = state.session ?? newSession(plan, sinceT, { practice });
  const session: AnchorSession = {
    ...base,
    ...planned(plan),
    state: 'watching',
    armedAt: base.armedAt ?? sinceT,
  };
  const gap = gapUntil(state, sinceT);
  anchorState.setState({
    session,
    watch: beginWatch(sinceT),
    watchedT: sinceT,
    events: [...state.events, ...gap],
  });
  await Promise.allSettled([
    // The dead-man comes before location, so that a start which delivers nothing still rings.
    setAlarm(alarmsOf(session).gpsLost, Date.now() + LOST_MS).then(refreshFixSupply),
    endAlarms('unarmed'),
    readySound(session.alarmSound),
    saveWatch(session, { events: gap }),
    !session.practice && remember({ lastTackle: tackleOf(plan) }),
  ]);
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
  await saveWatch(session, { events: [event] });
}

export async function chooseAlarmSound(alarmSound: AlarmSound) {
  const before = anchorState.getState().session;
  const session = before && { ...before, alarmSound };
  anchorState.setState({ session });
  const alarms = session ? [alarmsOf(session).drag, alarmsOf(session).sector] : [];
  await Promise.allSettled([
    ...alarms.map(retuneAlarm),
    session && saveWatch(session),
    remember({ alarmSound }),
  ]);
}

/** Ends this stay and opens the next with the same numbers, unarmed. Its mark stays put until the new drop. */
export async function reAnchor() {
  const { session: old, fix, usableFix, unsaved } = anchorState.getState();
  if (!old) return;
  const session = newSession({ ...old, sector: null }, Date.now(), {
    previousId: old.id,
    practice: old.practice,
  });
  const saved = saveEnd(old);
  anchorState.setState({ ...NOT_ANCHORED, session, fix, usableFix, unsaved });
  await Promise.all([remind(session), endAlarms(...WATCH_ALARMS), saved, refreshFixSupply()]);
}

/** Ends the watch, or cancels a mark, even when storage cannot be opened. Afterwards nothing rings or is pending. */
export async function raiseAnchor() {
  const { session } = anchorState.getState();
  const unread = !session && !storageState.getState().restored;
  const saved = session && saveEnd(session);
  anchorState.setState(NOT_ANCHORED);
  await Promise.allSettled([
    endAlarms(...WATCH_ALARMS, 'unarmed'),
    unread ? gps.stopTask() : refreshFixSupply(),
    unread ? putSpare(RAISED_STATE_NAME, [{ id: null, t: Date.now() }] satisfies Raised[]) : saved,
  ]);
}
