import { createStore } from 'zustand/vanilla';
import { gps, type LocationAccess } from '../device/gps';
import { presence } from '../device/presence';
import { duties } from '../duty';
import { createQueue } from '../queue';
import { storageState } from '../restore';
import { deliverFixes, ownPosition } from './pipeline';

const START_LIMIT_MS = 10_000;

/** `access` is null until the system has been asked. `failure` is why the task last refused to start. */
export const fixSupply = createStore<{ access: LocationAccess | null; failure: unknown }>(() => ({
  access: null,
  failure: null,
}));

const enqueue = createQueue(START_LIMIT_MS);
let screensWatching = 0;
let stopWatching: (() => void) | undefined;

async function refresh() {
  const access = await gps.access();
  fixSupply.setState({ access });
  const wanted = duties.some((duty) => duty.wantsFixes?.());
  const canStart = access === 'granted' && presence.getState().inFront;

  if (wanted && canStart) await gps.startTask();
  // What cannot be read from storage may be a running watch.
  if (!wanted && storageState.getState().restored) {
    await gps.stopTask();
    ownPosition.setState({ taskFixT: null });
  }
  if (access === 'granted' && (wanted || screensWatching > 0)) {
    stopWatching ??= await gps.watch((reports) => void deliverFixes(reports, 'screen'));
  } else {
    stopWatching?.();
    stopWatching = undefined;
  }
}

/** Starts or stops location to suit the duties and screens, so that one of them stopping never stops another. */
export const refreshFixSupply = () =>
  enqueue(refresh).then(
    () => fixSupply.setState({ failure: null }),
    (failure: unknown) => fixSupply.setState({ failure }),
  );

/** For a screen that shows the position; gives the function to call when it stops. It never prompts. */
export function showPosition() {
  screensWatching += 1;
  void refreshFixSupply();
  return () => {
    screensWatching -= 1;
    void refreshFixSupply();
  };
}

export async function askForLocation() {
  await gps.ask();
  await refreshFixSupply();
}
