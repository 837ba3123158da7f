import { isFresh, isUsable, type Fix } from '../fix/fix';
import { lostAt, type Watch } from './watch';

export type WatchStatus =
  'dragging' | 'inSector' | 'gpsLost' | 'gpsWeak' | 'waiting' | 'creep' | 'outside' | 'holding';

type Evidence = {
  watch: Watch;
  /** The last fix, weak or not. */
  fix: Fix | null;
  /** The background task has delivered, so the watch will go on when the phone locks. */
  proven: boolean;
  earlyWarning: boolean;
};

/** "Holding" has to be earned: a fresh, usable fix inside the circle, from a task that is known to run. */
export function statusOf({ watch, fix, proven, earlyWarning }: Evidence, now: number): WatchStatus {
  if (watch.drift.dragging) return 'dragging';
  if (watch.drift.inSector) return 'inSector';
  if (now >= lostAt(watch)) return 'gpsLost';
  if (!fix || !isFresh(fix, now)) return 'waiting';
  if (!isUsable(fix)) return 'gpsWeak';
  if (watch.creep && earlyWarning) return 'creep';
  if (watch.drift.fixesOutside > 0) return 'outside';
  return proven ? 'holding' : 'waiting';
}
