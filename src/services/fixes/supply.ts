import { createStore } from 'zustand/vanilla';
import { gps, type LocationAccess } from '../device/gps';
import { presence } from '../device/presence';
import { duties } from '../duty';
import { createQueue, within } from '../queue';
import { storageState } from '../restore';
import { deliverFixes, ownPosition } from './pipeline';

const CALL_LIMIT_MS = 5000;
const RETRY_MS = 3000;

export const fixSupply = createStore<{
  /** Null until the system has been asked. */
  access: LocationAccess | null;
  /** Why location last refused to start or stop. */
  failure: unknown;
  /** Since when the task has been wanted with the app in front, and so should be delivering. */
  taskSinceT: number | null;
}>(() => ({ access: null, failure: null, taskSinceT: null }));

const enqueue = createQueue(Infinity);
let screensWatching = 0;
let watching: Promise<() => void> | undefined;
let retry: ReturnType<typeof setTimeout> | undefined;

export const fixesWanted = () => duties.some((duty) => duty.wantsFixes?.());

async function refreshTask(allowed: boolean) {
  if (fixesWanted()) {
    // Android refuses a start from behind a dialog; the return to the front comes back here.
    if (!allowed || !presence.getState().inFront) return;
    fixSupply.setState(({ taskSinceT }) => ({ taskSinceT: taskSinceT ?? Date.now() }));
    await gps.startTask();
  } else if (storageState.getState().restored) {
    // Only then, since what cannot be read from storage may be a running watch.
    fixSupply.setState({ taskSinceT: null });
    ownPosition.setState({ taskFixT: null });
    await gps.stopTask();
  }
}

function watchAgain(reason: string) {
  refreshWatcher(false).catch(() => {});
  settle(new Error(reason));
}

async function refreshWatcher(allowed: boolean) {
  if (allowed && (fixesWanted() || (screensWatching > 0 && presence.getState().drawing))) {
    await (watching ??= gps
      .watch((reports) => void deliverFixes(reports, 'screen'), watchAgain)
      .catch((error: unknown) => {
        watching = undefined;
        throw error;
      }));
  } else {
    const stopping = watching;
    watching = undefined;
    (await stopping)?.();
  }
}

async function refresh() {
  const access = await within(CALL_LIMIT_MS, gps.access());
  fixSupply.setState({ access });
  const allowed = access === 'granted';
  await within(CALL_LIMIT_MS, Promise.all([refreshTask(allowed), refreshWatcher(allowed)]));
}

function settle(failure: unknown) {
  fixSupply.setState({ failure });
  clearTimeout(retry);
  if (failure && presence.getState().inFront) retry = setTimeout(() => void refreshFixSupply(), RETRY_MS);
}

/** Starts or stops location to suit the duties and screens, so that one of them stopping never stops another. */
export const refreshFixSupply = (): Promise<void> => enqueue(refresh).then(() => settle(null), settle);

// A second way in for a locked Android. The task's fixes are jobs, which the system may ration, and the library
// drops them for as long as the clock was put back. That moves the dead-man too, so nothing would ring.
presence.subscribe(({ drawing }, before) => {
  if (drawing || !before.drawing || !gps.watchesFromBehind || !fixesWanted()) return;
  enqueue(() => refreshWatcher(false)).catch(() => {});
  void refreshFixSupply();
});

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
