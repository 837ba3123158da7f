import { createStore } from 'zustand/vanilla';
import { adoptPendingAlarms, repostLostAlarms, restoreAlarms } from './alarms/alarms';
import { loadBoat } from './boat';
import { duties } from './duty';
import { restoreClockOffset } from './fixes/clock';
import { within } from './queue';
import { loadSettings } from './settings';

const SETTINGS_LIMIT_MS = 3000;
const DUTY_LIMIT_MS = 12_000;

export const storageState = createStore<{ settingsRead: boolean; restored: boolean; failure: unknown }>(
  () => ({
    settingsRead: false,
    restored: false,
    failure: null,
  }),
);

let restoring: Promise<boolean> | undefined;

async function restore() {
  // Whatever the anchor watch can do without is reported when unreadable, but stops no watch.
  const failures: unknown[] = [];
  const tolerate = (limitMs: number, work: Promise<void>) =>
    within(limitMs, work).catch((error: unknown) => failures.push(error));
  try {
    await Promise.all([tolerate(SETTINGS_LIMIT_MS, loadSettings()), restoreClockOffset()]);
    storageState.setState({ settingsRead: true });
    await restoreAlarms();
    await tolerate(DUTY_LIMIT_MS, loadBoat());
    await Promise.all(
      duties.map((duty) => (duty.vital ? duty.restore() : tolerate(DUTY_LIMIT_MS, duty.restore()))),
    );
    await repostLostAlarms();
    storageState.setState({ restored: true, failure: failures[0] ?? null });
    return true;
  } catch (failure) {
    storageState.setState({ failure });
    await adoptPendingAlarms();
    restoring = undefined;
    return false;
  }
}

/** Reads all stored state, once in a runtime. After a failure, the next call tries again. */
export const restored = () => (restoring ??= restore());
