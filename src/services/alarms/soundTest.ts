import type { Sound } from '../../lib/alarms/sounds';
import { SECOND_MS } from '../../lib/units/time';
import type { Duty } from '../duty';
import { refreshFixSupply } from '../fixes/supply';
import { alarmBoard, setAlarm } from './alarms';

export const REHEARSAL_DELAY_MS = 10 * SECOND_MS;

/** Rings a real alarm by the real routes, until it is answered. */
export const testSound = (sound: Sound, delayMs = 0) =>
  setAlarm({ kind: 'rehearsal', sound }, Date.now() + delayMs);

alarmBoard.subscribe((now, before) => !now.rehearsal !== !before.rehearsal && void refreshFixSupply());

/** Location is what keeps the app awake in a locked phone, so a true rehearsal has it running. */
export const rehearsalDuty: Duty = {
  restore: async () => {},
  wantsFixes: () => !!alarmBoard.getState().rehearsal,
};
