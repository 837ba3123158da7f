import difference from 'lodash/difference';
import type { AnchorEvent, AnchorSession } from '../../lib/anchor/session';
import { FIX_INTERVAL_MS, LOST_MS, type Fix } from '../../lib/fix/fix';
import { HOUR_MS, MINUTE_MS } from '../../lib/units/time';
import { postponeAlarm, reportCondition } from '../alarms/alarms';
import { putEvents, putSession } from '../db/anchor';
import { countWrite, write, type Sql } from '../db/connection';
import { putPoint } from '../db/points';
import { putState } from '../db/runningState';
import { thinPoints } from '../db/thinning';
import { within } from '../queue';
import { putSpare } from '../spareState';
import { alarmsOf, anchorState, isRealWatch, WATCH_STATE_NAME } from './state';

// The watch runs from memory and storage follows it. Each save writes the state as it then stands, with all that
// earlier saves failed to write, so a slow or failed one can neither delay an alarm nor bring back the past.

export const FIXES_STATE_NAME = 'anchorFixes';
export const RAISED_STATE_NAME = 'raised';
/** An anchor that was raised while the database could not be told. A null id is whichever was down at `t`. */
export type Raised = { id: string | null; t: number };

/** Long enough for one hung write and its retry, and well short of the dead-man's minute. */
const SAVE_LIMIT_MS = 25_000;
const MOST_POINTS_OWED = HOUR_MS / FIX_INTERVAL_MS;
/** The alarm screen shows this much of the trail. */
const NEVER_THINNED_MS = 10 * MINUTE_MS;

type Entry = { sessionId: string } & ({ ended: AnchorSession } | { event: AnchorEvent } | { fix: Fix });

let owed: Entry[] = [];
/** When a fix last proved the watch healthy, until a save takes that up. */
let provedT: number | undefined;
let warned = false;
let last = Promise.resolve();
let next: Promise<void> | undefined;

function keepPoints(count: number) {
  owed = difference(owed, owed.filter((entry) => 'fix' in entry).slice(0, -count));
}

async function putAll(sql: Sql, entries: Entry[]) {
  const { session, watch, fix, usableFix, watchedT } = anchorState.getState();
  for (const entry of entries) if ('ended' in entry) await putSession(sql, entry.ended);
  if (session?.practice === false) {
    await putSession(sql, session);
    await putState(sql, WATCH_STATE_NAME, watch);
    await putState(sql, FIXES_STATE_NAME, { fix, usableFix, watchedT });
  }
  for (const entry of entries) {
    if ('event' in entry) await putEvents(sql, entry.sessionId, [entry.event]);
    if ('fix' in entry) await putPoint(sql, 'anchor', entry.sessionId, entry.fix);
  }
}

async function writeOwed(healthyT: number | undefined) {
  const { session } = anchorState.getState();
  let written: Entry[] = [];
  const job = (sql: Sql) => putAll(sql, (written = [...owed]));
  if (session && healthyT)
    await postponeAlarm(alarmsOf(session).gpsLost, Math.min(healthyT, Date.now()) + LOST_MS, job);
  else await write('points', job);
  owed = difference(owed, written);
  if (written.some((entry) => !('fix' in entry))) countWrite('anchor');
}

async function writeAgain(error: unknown, healthyT: number | undefined) {
  const { session, unsaved } = anchorState.getState();
  const full = /is full/i.test(String(error));
  if (full) keepPoints(1);
  if (unsaved) throw error;
  if (session && full) await thinPoints(session.id, Date.now() - NEVER_THINNED_MS);
  await writeOwed(healthyT);
}

/** Rings once for each spell of failure. */
async function markUnsaved(failing: boolean) {
  const state = anchorState.getState();
  if (state.session && state.unsaved !== failing) anchorState.setState({ unsaved: failing });
  const ringsNow = failing && isRealWatch(state);
  if (ringsNow && warned) return;
  warned = ringsNow;
  if (state.session) await reportCondition(alarmsOf(state.session).cannotSave, ringsNow);
}

async function flush() {
  const healthyT = provedT;
  next = provedT = undefined;
  await writeOwed(healthyT)
    .catch((error: unknown) => writeAgain(error, healthyT))
    .then(
      () => markUnsaved(false),
      () => markUnsaved(true),
    );
}

type News = { events?: readonly AnchorEvent[]; fix?: Fix; healthy?: boolean };

/** Saves the watch, then postpones the dead-man if it is `healthy`. It never rejects: a failure sets `unsaved`. */
export async function saveWatch(session: AnchorSession, { events = [], fix, healthy }: News = {}) {
  if (session.practice) return;
  const sessionId = session.id;
  if (session.state === 'ended') owed.push({ sessionId, ended: session });
  owed.push(...events.map((event) => ({ sessionId, event })));
  if (fix) owed.push({ sessionId, fix });
  if (healthy) provedT = fix?.t;
  keepPoints(MOST_POINTS_OWED);
  const raised = owed.flatMap((entry): Raised[] =>
    'ended' in entry ? [{ id: entry.sessionId, t: entry.ended.endedAt ?? Date.now() }] : [],
  );
  await Promise.all([session.state === 'ended' && putSpare(RAISED_STATE_NAME, raised), saveOwed()]);
}

const saveOwed = () =>
  within(SAVE_LIMIT_MS, (next ??= last = last.then(flush))).catch(() => markUnsaved(true));

/** After "Raise anchor" no fix comes to try a failed save again. */
export const saveArrears = async () => void (owed.length && (await saveOwed()));
