import { createStore } from 'zustand/vanilla';
import { restoreAlarms } from './alarms/alarms';
import { loadBoat } from './boat';
import { duties } from './duty';
import { loadSettings } from './settings';

export const storageState = createStore<{ settingsRead: boolean; restored: boolean; failure: unknown }>(
  () => ({
    settingsRead: false,
    restored: false,
    failure: null,
  }),
);

let restoring: Promise<boolean> | undefined;

async function restore() {
  try {
    // Defaults are safe, so unreadable settings are reported but stop no watch.
    const failure = await loadSettings().catch((error: unknown) => error);
    storageState.setState({ settingsRead: true });
    await Promise.all([loadBoat(), restoreAlarms()]);
    await Promise.all(duties.map((duty) => duty.restore()));
    storageState.setState({ restored: true, failure: failure ?? null });
    return true;
  } catch (failure) {
    restoring = undefined;
    storageState.setState({ failure });
    return false;
  }
}

/** Reads all stored state, once in a runtime. After a failure, the next call tries again. */
export const restored = () => (restoring ??= restore());
