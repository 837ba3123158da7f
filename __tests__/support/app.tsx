import { pointAt } from '../../src/lib/geo/sphere';
import { showDueNotifications } from './native/expo-notifications';
import { phone } from './phone';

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
  Vibration.vibrate = () => void (phone.vibrating = true);
  Vibration.cancel = () => void (phone.vibrating = false);
}

/** The process dies. What the OS holds lives on. */
export function killApp() {
  running.library?.cleanup();
  running.library = null;
  jest.clearAllTimers();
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

/** Starts the app's services with no screen. */
export function startHeadless() {
  jest.resetModules();
  wireReactNative();
  return require('../../src/services/startUp');
}

/** Opens the app, killing it first if it runs. */
export async function launch() {
  killApp();
  phone.appState = 'active';
  startHeadless();
  running.library = require('@testing-library/react-native/pure');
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
    phone.appState = state;
    phone.appStateListeners.forEach((listener) => listener(state));
  });

/** The phone takes a fix now, `metres` from `from` on `bearing`. Speed is in m/s, and -1 is unknown. */
export function giveFix({
  from = ANCHORAGE,
  metres = 0,
  bearing = 0,
  accuracy = 5,
  speed = -1,
  heading = -1,
} = {}) {
  const { lat, lon } = pointAt(from, bearing, metres);
  const location = {
    timestamp: Date.now(),
    coords: { latitude: lat, longitude: lon, accuracy, speed, heading },
  };
  return settle(() => {
    const { task, watchers } = phone.location;
    if (task && !phone.taskHandlers.size) startHeadless();
    if (task) phone.taskHandlers.get(task.name)({ data: { locations: [location] } });
    if (phone.appState === 'active') watchers.forEach((watcher) => watcher(location));
  });
}

/** Five seconds pass, then a fix comes. */
export async function nextFix(where) {
  await wait(5);
  await giveFix(where);
}
