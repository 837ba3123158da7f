import { anchorOf } from '../../lib/anchor/ground';
import type { AnchorEvent, AnchorSession } from '../../lib/anchor/session';
import { lostAt, stepWatch, type Watch } from '../../lib/anchor/watch';
import { isFresh, isUsable, type Fix } from '../../lib/fix/fix';
import { metresBetween } from '../../lib/geo/sphere';
import { postponeAlarm, reportCondition, setAlarm } from '../alarms/alarms';
import { putEvents, putSession, readEvents, readOpenSession } from '../db/anchor';
import { read, write, type Sql } from '../db/connection';
import { putPoint } from '../db/points';
import { getState, putState } from '../db/runningState';
import type { Duty, FixSource } from '../duty';
import { settings } from '../settings';
import { alarmsOf, anchorState, WATCH_STATE_NAME } from './state';

async function restore() {
  const session = await readOpenSession();
  if (!session) return;
  const watch =
    session.state === 'setting' ? null : await read((sql) => getState<Watch>(sql, WATCH_STATE_NAME));
  anchorState.setState({ session, watch, events: await readEvents(session.id) });
}

const fixState = (fix: Fix) => ({ fix, ...(isUsable(fix) && { usableFix: fix }) });

async function judge(before: AnchorSession, watchBefore: Watch, fix: Fix) {
  const { earlyWarning, ignoreJumps } = settings.getState();
  const { watch, alerts } = stepWatch(before, watchBefore, fix, { ignoreJumps });
  if (watch === watchBefore) return;
  const judged = watch.usableT === fix.t;
  const events: AnchorEvent[] = alerts.flatMap(({ t, kind }) =>
    kind === 'gps-lost' || (kind === 'creep' && !earlyWarning) ? [] : { t, kind },
  );
  if (judged && fix.t > lostAt(watchBefore))
    events.unshift({ kind: 'gap', t: watchBefore.usableT, untilT: fix.t });
  const session: AnchorSession = {
    ...before,
    state: watch.drift.dragging || watch.drift.inSector ? 'alarming' : 'watching',
    furthestM: Math.max(before.furthestM, judged ? metresBetween(anchorOf(before), fix) : 0),
  };
  anchorState.setState((state) => ({
    session,
    watch,
    ...fixState(fix),
    events: events.length ? [...state.events, ...events] : state.events,
  }));

  const alarms = alarmsOf(session);
  const ringing = Promise.all([
    reportCondition(alarms.drag, watch.drift.dragging),
    reportCondition(alarms.sector, watch.drift.inSector),
    events.some((event) => event.kind === 'creep') && reportCondition(alarms.creep, true),
  ]);
  const save = async (sql: Sql) => {
    await putSession(sql, session);
    await putState(sql, WATCH_STATE_NAME, watch);
    await putPoint(sql, 'anchor', session.id, fix);
    await putEvents(sql, session.id, events);
  };
  const provesHealth = judged && isFresh(fix, Date.now());
  try {
    if (session.practice) await (provesHealth && setAlarm(alarms.gpsLost, lostAt(watch)));
    else await (provesHealth ? postponeAlarm(alarms.gpsLost, lostAt(watch), save) : write('points', save));
  } finally {
    await ringing;
  }
}

async function onFix(fix: Fix, source: FixSource) {
  const { session, watch } = anchorState.getState();
  if (!session || session.practice !== (source === 'practice')) return;
  if (watch) return judge(session, watch, fix);
  anchorState.setState(fixState(fix));
  if (!session.practice) await write('points', (sql) => putPoint(sql, 'anchor', session.id, fix));
}

export const anchorDuty = {
  restore,
  wantsFixes: () => anchorState.getState().session?.practice === false,
  onFix,
} satisfies Duty;
