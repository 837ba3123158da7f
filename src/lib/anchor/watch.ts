import { isFix, isUsable, LOST_MS, type Report } from '../fix/fix';
import type { LatLon } from '../geo/sphere';
import { NO_DRIFT, stepDrift, type Drift } from './drift';
import type { Ground } from './ground';

/** The early warning's evidence: "11 m beyond her swing, moving SW for 4 min". */
export type Creep = { beyondM: number; towardDeg: number; sinceT: number };
export type FoundAnchor = LatLon & { withinM: number };

/** All that the watch remembers between fixes: bounded plain data, saved after each one. */
export type Watch = {
  lastT: number;
  /** When the last usable fix was taken, or the watch began. */
  usableT: number;
  drift: Drift;
  /** Set while the trail says that the anchor is moving. */
  creep: Creep | null;
  /** The latest fixes lie where no boat could have got to in the time. */
  looksLikeJump: boolean;
  /** Where the swing puts the anchor, when it can tell. */
  found: FoundAnchor | null;
};

export type Alert = { t: number; kind: 'drag' | 'sector' | 'creep' | 'gps-lost' };
/** `alerts` are those that begin with this step. A report that is no fix returns `watch` itself. */
export type Step = { watch: Watch; alerts: Alert[] };
export type WatchOptions = { ignoreJumps: boolean };

export const beginWatch = (t: number): Watch => ({
  lastT: t - 1,
  usableT: t,
  drift: NO_DRIFT,
  creep: null,
  looksLikeJump: false,
  found: null,
});

export const lostAt = (watch: Watch) => watch.usableT + LOST_MS;

export function stepWatch(ground: Ground, watch: Watch, report: Report, _options: WatchOptions): Step {
  if (!isFix(report) || report.t <= watch.lastT) return { watch, alerts: [] };
  const { t } = report;
  if (!isUsable(report)) return { watch: { ...watch, lastT: t }, alerts: [] };

  const drift = stepDrift(ground, watch.drift, report);
  const alerts: Alert[] = [];
  if (drift.dragging && !watch.drift.dragging) alerts.push({ t, kind: 'drag' });
  if (drift.inSector && !watch.drift.inSector) alerts.push({ t, kind: 'sector' });
  return { watch: { ...watch, lastT: t, usableT: t, drift }, alerts };
}

/** The skipper changed the rode, the margin, the sector or the mark while watching. */
export function adjustWatch(_before: Ground, _after: Ground, watch: Watch): Watch {
  return watch;
}
