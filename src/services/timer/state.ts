import { createStore } from 'zustand/vanilla';
import { FRESH_DIAL, type TimerDial } from '../../lib/timer/watchTimer';
import { read, write } from '../db/connection';
import { getState, putState } from '../db/runningState';

const STATE_NAME = 'timer';

export const timerDial = createStore<TimerDial>(() => FRESH_DIAL);

export const restoreDial = async () =>
  timerDial.setState((await read((sql) => getState<TimerDial>(sql, STATE_NAME))) ?? FRESH_DIAL);

export async function turnDial(change: Partial<TimerDial>) {
  const dial = { ...timerDial.getState(), ...change };
  await write('timer', (sql) => putState(sql, STATE_NAME, dial));
  timerDial.setState(dial);
}
