import type { AnchorSession } from '../../lib/anchor/session';
import { beginWatch, type Watch } from '../../lib/anchor/watch';
import { LOST_MS } from '../../lib/fix/fix';
import { HOUR_MS } from '../../lib/units/time';
import { alarmStands, endAlarms, setAlarm } from '../alarms/alarms';
import { readEvents, readOpenSession } from '../db/anchor';
import { read } from '../db/connection';
import { getState } from '../db/runningState';
import { gps } from '../device/gps';
import { notifier } from '../device/notifier';
import { presence } from '../device/presence';
import { within } from '../queue';
import { getSpare, putSpare } from '../spareState';
import { FIXES_STATE_NAME, RAISED_STATE_NAME, saveWatch, type Raised } from './saving';
import {
  alarmsOf,
  anchorState,
  hasLapsed,
  REMINDER_MS,
  WATCH_ALARMS,
  WATCH_STATE_NAME,
  type AnchorState,
} from './state';

/** Longer than a night: the boat may well have left. */
const LONG_DEAD_MS = 12 * HOUR_MS;
const ASKING_LIMIT_MS = 3000;

type StoredFixes = Pick<AnchorState, 'fix' | 'usableFix' | 'watchedT'>;

/** A phone that was running the watch still has its task or its dead-man; one restored from a backup has neither. */
const unknownToPhone = async () =>
  (await gps.taskForgotten()) && !(await notifier.pending()).some(({ alarm }) => alarm.kind === 'gpsLost');

/** Only with a screen to ask on. With none, watching on is the safer mistake. */
const shouldLapse = async (watchedT: number) =>
  presence.getState().drawing &&
  (Date.now() - watchedT > LONG_DEAD_MS ||
    (await within(ASKING_LIMIT_MS, unknownToPhone()).catch(() => false)));

/** Gives false if the skipper raised this anchor while the database could not be told. */
async function isStillDown(session: AnchorSession) {
  const raised = (await getSpare<Raised[]>(RAISED_STATE_NAME))?.find(({ id, t }) =>
    id === null ? session.droppedAt <= t : id === session.id,
  );
  if (raised) await saveWatch({ ...session, state: 'ended', endedAt: raised.t });
  return !raised;
}

async function restoreSession(stored: AnchorSession) {
  const [storedWatch, fixes, events] = await Promise.all([
    read((sql) => getState<Watch>(sql, WATCH_STATE_NAME)),
    read((sql) => getState<StoredFixes>(sql, FIXES_STATE_NAME)),
    readEvents(stored.id),
  ]);
  if (stored.state === 'setting') return anchorState.setState({ ...fixes, session: stored, events });
  const watch = storedWatch ?? beginWatch(Date.now());
  const watchedT = fixes?.watchedT ?? watch.usableT;
  const lapses = await shouldLapse(watchedT);
  const session: AnchorSession = lapses ? { ...stored, state: 'setting' } : stored;
  anchorState.setState({ ...fixes, session, watch: lapses ? null : watch, watchedT, events });
  if (lapses) void saveWatch(session);
}

/** A kill or a failed write can leave the alarms a step apart from the session. */
function mendAlarms() {
  const { session, watch } = anchorState.getState();
  const marked = session && !watch && !hasLapsed(session);
  return Promise.all([
    !watch && endAlarms(...WATCH_ALARMS),
    !marked && endAlarms('unarmed'),
    session && watch && !alarmStands('gpsLost') && setAlarm(alarmsOf(session).gpsLost, Date.now() + LOST_MS),
    marked && !alarmStands('unarmed') && setAlarm(alarmsOf(session).unarmed, Date.now() + REMINDER_MS),
  ]);
}

export async function restoreAnchor() {
  const stored = await readOpenSession();
  if (stored && (await isStillDown(stored))) await restoreSession(stored);
  // Left standing, a record with no id could end a later watch if the clock were put back.
  if (!stored && (await getSpare(RAISED_STATE_NAME))) await putSpare(RAISED_STATE_NAME, null);
  await mendAlarms();
}
