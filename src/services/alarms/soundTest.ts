import type { Sound } from '../../lib/alarms/sounds';
import { setAlarm } from './alarms';

/** Rings a real alarm by the real routes, until it is answered. */
export const testSound = (sound: Sound, delayMs = 0) =>
  setAlarm({ kind: 'rehearsal', sound }, Date.now() + delayMs);
