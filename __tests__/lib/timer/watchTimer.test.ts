import { alarmDueAt } from '../../../src/lib/alarms/board';
import { timerAt } from '../../../src/lib/timer/watchTimer';

const dial = { presetMin: 15, pausedLeftMs: null };
const alarm = alarmDueAt({ kind: 'timer', sound: 'chime', quietMs: 900_000 }, 905_000, 5000);

test.each([
  ['idle', dial, undefined, 0, null, 900_000],
  ['paused', { ...dial, pausedLeftMs: 1234 }, undefined, 0, null, 1234],
  ['running', dial, alarm, 904_999, 905_000, 1],
  ['alarming', dial, alarm, 905_000, 905_000, 0],
  ['alarming', dial, { ...alarm, ringing: true }, 0, 905_000, 0],
  // The pause that it was resumed from no longer counts.
  ['running', { ...dial, pausedLeftMs: 1234 }, alarm, 65_000, 905_000, 840_000],
  // A screen's clock may lag the tap by a second.
  ['running', dial, alarm, 4200, 905_000, 900_000],
])('%#: is %s', (state, setting, standing, now, endsAt, leftMs) => {
  expect(timerAt(setting, standing, now)).toEqual({ presetMin: 15, state, endsAt, leftMs });
});
