import { anchorOf } from '../../lib/anchor/ground';
import type { AnchorEvent, AnchorSession } from '../../lib/anchor/session';
import { beginWatch, lostAt, stepWatch, type Watch } from '../../lib/anchor/watch';
import { isFresh, isUsable, type Fix } from '../../lib/fix/fix';
import { sampleFixes } from '../../lib/fix/sample';
import { metresBetween } from '../../lib/geo/sphere';
import { alarmStands, reportCondition, setAlarm } from '../alarms/alarms';
import type { Duty, FixSource } from '../duty';
import { settings } from '../settings';
import { restoreAnchor } from './restoring';
import { saveArrears, saveWatch } from './saving';
import { alarmsOf, anchorState, gapUntil, hasLapsed } from './state';

const fixState = (fix: Fix) => ({ fix, ...(isUsable(fix) && { usableFix: fix }) });

/** One fix outside is enough once an alarm has been answered, or when the next runtime may not remember it. */
async function reportDrift() {
  const { session, watch, unsaved } = anchorState.getState();
  if (!session || !watch) return;
  const { dragging, inSector, fixesOutside, fixesInSector } = watch.drift;
  const { drag, sector } = alarmsOf(session);
  await Promise.all([
    reportCondition(drag, dragging || (fixesOutside > 0 && (unsaved || alarmStands('drag')))),
    reportCondition(sector, inSector || (fixesInSector > 0 && (unsaved || alarmStands('sector')))),
  ]);
}

/** If what the watch has learnt from the trail cannot be used, it is forgotten: the drift rule must go on. */
function step(session: AnchorSession, watch: Watch, fix: Fix) {
  const options = settings.getState();
  try {
    return stepWatch(session, watch, fix, options);
  } catch {
    return stepWatch(session, { ...watch, swing: null }, fix, options);
  }
}

async function judge(before: AnchorSession, watchBefore: Watch, fix: Fix) {
  const state = anchorState.getState();
  const { earlyWarning } = settings.getState();
  const { watch, alerts } = step(before, watchBefore, fix);
  if (watch === watchBefore) return;
  const judged = watch.usableT === fix.t;
  // A late fix feeds the trail and the drift rule, but nobody was watching when it was taken.
  const healthy = judged && (before.practice || isFresh(fix, Date.now()));
  const events: AnchorEvent[] = [
    ...(healthy ? gapUntil(state, fix.t) : []),
    ...alerts.flatMap(({ t, kind }) =>
      kind === 'creep' && !earlyWarning
        ? []
        : { t, kind, ...(kind !== 'creep' && watch.looksLikeJump && { jump: true }) },
    ),
  ];
  const session: AnchorSession = {
    ...before,
    state: watch.drift.dragging || watch.drift.inSector ? 'alarming' : 'watching',
    furthestM: Math.max(
      before.furthestM,
      judged && !watch.withheld ? metresBetween(anchorOf(before), fix) : 0,
    ),
  };
  anchorState.setState({
    session,
    watch,
    ...fixState(fix),
    ...(healthy && { watchedT: fix.t }),
    ...(events.length > 0 && { events: [...state.events, ...events] }),
  });

  const alarms = alarmsOf(session);
  // With nothing saved, the dead-man is only postponed for a skipper who has answered "Cannot save".
  const fromMemory = session.practice
    ? isFresh(fix, Date.now())
    : state.unsaved && !alarmStands('cannotSave');
  await Promise.all([
    reportDrift(),
    events.some((event) => event.kind === 'creep') && reportCondition(alarms.creep, true),
    healthy && fromMemory && setAlarm(alarms.gpsLost, lostAt(watch)),
    saveWatch(session, { events, fix, healthy }),
  ]);
  if (anchorState.getState().unsaved) await reportDrift();
}

/** Times ahead of the clock would make every fix look old. The watch forgets all but its count of fixes outside. */
function followClockBack(fix: Fix) {
  const { watch, fix: last } = anchorState.getState();
  if (Math.max(watch?.lastT ?? 0, last?.t ?? 0) <= Date.now()) return;
  const restarted = watch && { watch: { ...beginWatch(fix.t), drift: watch.drift }, watchedT: fix.t };
  anchorState.setState({ fix: null, usableFix: null, ...restarted });
}

/** A new runtime has a new sampler, and must not count one moment twice. */
function isSurplus(fix: Fix) {
  const { fix: last, usableFix } = anchorState.getState();
  return !sampleFixes({ lastT: last?.t ?? -Infinity, usableT: usableFix?.t ?? -Infinity }, [fix]).fixes
    .length;
}

function wantsFixes() {
  const { session } = anchorState.getState();
  return session?.practice === false && !hasLapsed(session);
}

async function onFix(fix: Fix, source: FixSource) {
  const { session } = anchorState.getState();
  if (!session || hasLapsed(session) || session.practice !== (source === 'practice')) return;
  followClockBack(fix);
  if (!session.practice && isSurplus(fix)) return;
  const { watch } = anchorState.getState();
  if (watch) return judge(session, watch, fix);
  anchorState.setState(fixState(fix));
  await saveWatch(session, { fix });
}

export const anchorDuty = {
  vital: true,
  restore: restoreAnchor,
  wantsFixes,
  onFix,
  onReturn: saveArrears,
} satisfies Duty;
