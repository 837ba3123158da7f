import { pointAt } from '../../src/lib/geo/sphere';
import { showDueNotifications } from './native/expo-notifications';
import { rollBackAll } from './native/expo-sqlite';
import { nativeCalls, phone } from './phone';
import { osTimeout, thawTimers } from './timers';

// The app's process, for tests that go through its screens. Each launch requires the app's modules afresh, so
// reach them with `require` after it, never with `import`.

const running = (globalThis.runningApp ??= { library: null });

export const ANCHORAGE = { lat: 47.5, lon: -2.9 };

function wireReactNative() {
  const { AppState, Linking, Platform, Vibration } = require('react-native');
  Platform.OS = phone.os;
  Object.defineProperty(AppState, 'currentState', { configurable: true, get: () => phone.appState });
  AppState.addEventListener = (_, listener) => {
    phone.appStateListeners.add(listener);
    return { remove: () => phone.appStateListeners.delete(listener) };
  };
  Linking.openSettings = async () => void (phone.settingsOpened += 1);
  Linking.sendIntent = Linking.openSettings;
  const native = nativeCalls();
  const vibrate = (pattern, repeats) => void (phone.vibrating = repeats && pattern.length > 0);
  Vibration.vibrate = native('vibration.start', vibrate, { sync: true });
  Vibration.cancel = native('vibration.stop', () => void (phone.vibrating = false), { sync: true });
}

/** The process dies. What the OS holds lives on. */
export function killApp() {
  running.library?.screen.unmount();
  running.library = null;
  if (phone.process) phone.process.dead = true;
  phone.process = null;
  rollBackAll();
  // Clearing Jest's timers also winds its clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  // iOS does not start a dead app again for a boat that has moved a few metres.
  if (phone.os === 'ios' && phone.location.task) phone.location.task.stalled = true;
  [
    phone.appStateListeners,
    phone.location.watchers,
    phone.taskHandlers,
    phone.players,
    phone.keptAwake,
  ].forEach((held) => held.clear());
  phone.vibrating = false;
  phone.appState = 'background';
}

function jestRuntime() {
  jest.resetModules();
  return (path) => require(`../../src/services/${path}`);
}

/** For a test file that draws no screens: another way to make each new runtime. */
export const restartWith = (newRuntime) => void (running.newRuntime = newRuntime);

/** Starts the app's services with no screen. */
export function startHeadless() {
  const service = (running.newRuntime ?? jestRuntime)();
  phone.process = { service, dead: false, taskEvents: 0, overdue: new Map(), responseListeners: new Set() };
  wireReactNative();
  return service('startUp');
}

/** Opens the app, killing it first if it runs. */
export async function launch() {
  killApp();
  showDueNotifications();
  phone.appState = 'active';
  startHeadless();
  // As it loads, Testing Library would install fake timers afresh, on the real date.
  process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = '1';
  running.library = require('@testing-library/react-native/pure');
  delete process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS;
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  const App = require('../../App').default;
  running.library.render(<App />);
  await settle();
}

/** Testing Library's queries, on whichever launch is the current one. */
export const screen = new Proxy({}, { get: (_, name) => running.library.screen[name] });

/** Does something, then lets the app and its screens catch up. */
export async function settle(action = () => {}, ms = 0) {
  const run = async () => {
    await action();
    await jest.advanceTimersByTimeAsync(ms);
    showDueNotifications();
  };
  if (!running.library) return run();
  await running.library.act(run);
  // Effects of that render may have started reads of their own.
  await running.library.act(() => jest.advanceTimersByTimeAsync(0));
}

export const wait = (seconds) => settle(undefined, seconds * 1000);

/** Fires an event at an element, as Testing Library's `fireEvent` does. */
export const fire = (...event) => settle(() => void running.library.fireEvent(...event));

/** Taps the topmost control with this name. */
export const tap = (name, role = /button|tab|radio|switch|checkbox/) =>
  fire(screen.getAllByRole(role, { name }).at(-1), 'press');

export const type = (label, text) => fire(screen.getAllByLabelText(label).at(-1), 'changeText', text);

export const setAppState = (state) =>
  settle(() => {
    showDueNotifications();
    phone.appState = state;
    if (state === 'background' && !phone.audioMode?.shouldPlayInBackground)
      phone.players.forEach((player) => (player.playing = false));
    phone.appStateListeners.forEach((listener) => listener(state));
    thawTimers();
  });

/** A fix taken `ageS` ago, `metres` from `from` on `bearing`. Speed is in m/s, and -1 is unknown. */
export function locationOf({
  from = ANCHORAGE,
  metres = 0,
  bearing = 0,
  accuracy = 5,
  speed = -1,
  heading = -1,
  ageS = 0,
} = {}) {
  const { lat, lon } = pointAt(from, bearing, metres);
  return {
    timestamp: Date.now() - ageS * 1000,
    coords: { latitude: lat, longitude: lon, accuracy, speed, heading },
  };
}

/** Android keeps a runtime that it started for the task this long after its last event. */
const HEADLESS_LIFE_MS = 2000;

/** Runs the location task, in a new runtime if the app has none. The library drops a task that is not defined. */
export function runTask(event) {
  const { task } = phone.location;
  if (!task || task.stalled) return;
  if (!phone.taskHandlers.size) {
    startHeadless();
    phone.process.headless = true;
  }
  const handler = phone.taskHandlers.get(task.name);
  if (!handler) return void (phone.location.task = null);
  const process = phone.process ?? {};
  const turn = (process.lastEvent = {});
  process.taskEvents += 1;
  void handler(event).finally(() => {
    process.taskEvents -= 1;
    if (process.headless && !process.dead)
      osTimeout(() => process.lastEvent === turn && !process.taskEvents && killApp(), HEADLESS_LIFE_MS);
  });
  thawTimers();
}

/** The receiver reports: to the task as one batch, and to a screen in front one by one. */
export const giveLocations = (locations) =>
  settle(() => {
    const { watchers, permission, on } = phone.location;
    if (!on || permission !== 'granted') return;
    runTask({ data: { locations } });
    if (phone.appState === 'active')
      locations.forEach((location) => watchers.forEach((watcher) => watcher(location)));
  });

/** The phone takes a fix; see `locationOf`. */
export const giveFix = (where) => giveLocations([locationOf(where)]);

/** Sets the phone's clock. Android's alarms go by that clock; those of iOS keep their distance. */
export function moveClock(seconds) {
  showDueNotifications();
  jest.setSystemTime(Date.now() + seconds * 1000);
  for (const request of phone.notifications.pending.values()) {
    if (phone.os === 'ios') request.dueT += seconds * 1000;
    else request.dueT = Math.max(request.dueT, Date.now());
  }
}

/** The task stays registered but is not started, and Android drops the dates that passed while it was off. */
export function reboot(offS = 0) {
  killApp();
  showDueNotifications();
  jest.setSystemTime(Date.now() + offS * 1000);
  if (phone.location.task) phone.location.task.stalled = true;
  const { pending, tray } = phone.notifications;
  tray.clear();
  for (const request of pending.values()) {
    if (request.trigger.repeats)
      while (request.dueT <= Date.now()) request.dueT += request.trigger.seconds * 1000;
    else if (request.dueT <= Date.now()) pending.delete(request.identifier);
  }
}

/** Android cancels the app's alarms, yet the library goes on listing them. */
export function forceStop() {
  reboot();
  phone.notifications.pending.forEach((request) => (request.dueT = Infinity));
}

/** Five seconds pass, then a fix comes. */
export async function nextFix(where) {
  await wait(5);
  await giveFix(where);
}
