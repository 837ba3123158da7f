import { createStore } from 'zustand/vanilla';
import { FIX_INTERVAL_MS } from '../../lib/fix/fix';
import { createPracticeBoat, PRACTICE_GROUND } from '../../lib/simulator/practice';
import { HOUR_MS, SECOND_MS } from '../../lib/units/time';
import { armWatch } from './commands';
import { anchorDuty } from './duty';
import { anchorState } from './state';

const FAIR = { dragging: false, gpsLost: false };

export const practiceState = createStore(() => FAIR);

let boat: ReturnType<typeof createPracticeBoat> | undefined;

export const shiftPracticeWind = () => boat?.shiftWind();

export function setPractice(change: Partial<typeof FAIR>) {
  practiceState.setState(change);
  boat?.setDragging(practiceState.getState().dragging);
  boat?.setGpsLost(practiceState.getState().gpsLost);
}

/** Feeds the real watch from a simulated boat that has lain an hour already. It ends with its session. */
export async function startPractice() {
  if (anchorState.getState().session) return;
  let nextT = Date.now() - HOUR_MS;
  const mine = (boat = createPracticeBoat(nextT, nextT));
  setPractice(FAIR);
  await armWatch({ ...PRACTICE_GROUND, soundedAt: null }, nextT);
  const running = () => boat === mine && anchorState.getState().session?.practice;

  // By the clock and not by the tick, because timers stand still in the background.
  function catchUp() {
    // With no wait between them, so that the screen is drawn once for all the fixes and not once for each.
    for (; running() && nextT <= Date.now(); nextT += FIX_INTERVAL_MS) {
      const fix = mine.next();
      if (fix) void anchorDuty.onFix(fix, 'practice');
    }
    if (running()) setTimeout(catchUp, SECOND_MS);
  }
  catchUp();
}
