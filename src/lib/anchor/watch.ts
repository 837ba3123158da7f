import { isFix, isUsable, LOST_MS, type Fix, type Report } from '../fix/fix';
import { SECOND_MS } from '../units/time';
import { NO_DRIFT, stepDrift, type Drift } from './drift';
import type { Ground } from './ground';
import { adjustSwing, beginSwing, creepOf, foundIn, stepSwing } from './swing/swing';
import type { Creep, FoundAnchor, Swing } from './swing/swing';

export type { Creep, FoundAnchor };

/** However fixes are held back, this long after the first of them one has been judged or "GPS lost" rings. */
const LONGEST_HOLD_MS = 90 * SECOND_MS;

/** All that the watch remembers between fixes: bounded plain data, saved after each one. */
export type Watch = {
  lastT: number;
  /** When the last usable fix was taken, or the watch began. Fixes held back count for their first 30 s only. */
  usableT: number;
  drift: Drift;
  /** While fixes are held back as a jump: what the drift rule makes of them, should they prove true. */
  withheld: Drift | null;
  /** Set while the trail says that the anchor is moving. */
  creep: Creep | null;
  /** The latest fixes lie where no boat could have got to in the time. */
  looksLikeJump: boolean;
  /** Where the swing puts the anchor, when it can tell. */
  found: FoundAnchor | null;
  /** What the trail has taught; null before the first usable fix. */
  swing: Swing | null;
};

export type Alert = { t: number; kind: 'drag' | 'sector' | 'creep' };
/** `alerts` are those that begin with this step. A report that is no fix returns `watch` itself. */
type Step = { watch: Watch; alerts: Alert[] };
export type WatchOptions = { ignoreJumps: boolean };

export const beginWatch = (t: number): Watch => ({
  lastT: t - 1,
  usableT: t,
  drift: NO_DRIFT,
  withheld: null,
  creep: null,
  looksLikeJump: false,
  found: null,
  swing: null,
});

export const lostAt = (watch: Pick<Watch, 'usableT'>) => watch.usableT + LOST_MS;

/** The `usableT` to keep while this fix of a jump is held back, or null if it must be judged. */
function holdBack(watch: Watch, { t }: Fix, jumpT: number): number | null {
  if (t > jumpT && !watch.withheld) return null;
  const usableT = t + LOST_MS <= jumpT + LONGEST_HOLD_MS ? t : watch.usableT;
  // If the next fix would come too late to stop a needless "GPS lost", this one is judged.
  const nextT = t + (t - watch.lastT);
  return nextT < lostAt({ usableT }) ? usableT : null;
}

export function stepWatch(ground: Ground, watch: Watch, report: Report, options: WatchOptions): Step {
  if (!isFix(report) || report.t <= watch.lastT) return { watch, alerts: [] };
  const { t } = report;
  if (!isUsable(report)) return { watch: { ...watch, lastT: t }, alerts: [] };

  const swing = watch.swing ? stepSwing(ground, watch.swing, report) : beginSwing(ground, report);
  const { jump } = swing.jumps;
  const looksLikeJump = jump !== null && !jump.believed;
  const heldT = options.ignoreJumps && looksLikeJump ? holdBack(watch, report, jump.sinceT) : null;
  const judged = stepDrift(ground, watch.withheld ?? watch.drift, report);
  const drift = heldT === null ? judged : watch.drift;

  const alerts: Alert[] = [];
  if (drift.dragging && !watch.drift.dragging) alerts.push({ t, kind: 'drag' });
  if (drift.inSector && !watch.drift.inSector) alerts.push({ t, kind: 'sector' });
  if (swing.warning.raised?.t === t) alerts.push({ t, kind: 'creep' });

  const creep = creepOf(swing);
  // The find changes only with a lesson, and keeping the same object spares the chart a redraw.
  const sameFind = !creep && swing.lessons === watch.swing?.lessons;
  return {
    watch: {
      lastT: t,
      usableT: heldT ?? t,
      drift,
      withheld: heldT === null ? null : judged,
      creep,
      looksLikeJump,
      found: sameFind ? watch.found : foundIn(swing),
      swing,
    },
    alerts,
  };
}

/** The skipper changed the rode, the margin, the sector or the mark while watching. */
export function adjustWatch(before: Ground, after: Ground, watch: Watch): Watch {
  const swing = watch.swing && adjustSwing(before, after, watch.swing);
  if (swing === watch.swing) return watch;
  return { ...watch, swing, creep: null, found: swing && foundIn(swing) };
}
