import { isRecent } from '../../lib/barometer/reading';
import { pressureOutlook } from './state';

/** The present pressure, or null when the last reading is too old to pass for it. */
export function recentPressureHpa(now: number): number | null {
  const { latest } = pressureOutlook.getState();
  return latest && isRecent(latest, now) ? latest.hPa : null;
}
