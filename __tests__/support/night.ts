import { ANCHORAGE, giveFix, killApp, nextFix, restartWith, setAppState, settle, startHeadless } from './app';
import { showDueNotifications } from './native/expo-notifications';
import { phone, resetPhone } from './phone';
import { quickRuntime } from './quickRuntime';

// A night at anchor with the real services and device files but no screens, so that a restart costs milliseconds.

restartWith(quickRuntime);

/** The spec's second check: a radius of 39.4 m. */
export const PLAN = {
  anchorLat: ANCHORAGE.lat,
  anchorLon: ANCHORAGE.lon,
  rodeM: 30,
  depthM: 5,
  bowHeightM: 1,
  lengthM: 10,
  marginM: 0,
  soundedAt: null,
};

/** A module under `src/services`, in the runtime that is now alive. */
export const service = (path) => phone.process.service(path);

/** Calls a service as a tap would, without waiting for it: with a hung call it might never finish. */
export const call = (path, name, ...args) => settle(() => void service(path)[name](...args));
export const command = (name, ...args) => call('anchor/commands', name, ...args);
export const answer = (kind) => call('alarms/alarms', 'answerAlarm', kind);

export const anchor = () => service('anchor/state').anchorState.getState();
export const board = () => service('alarms/alarms').alarmBoard.getState();
export const failedRoutes = () => service('alarms/routes').failedRoutes.getState();

/** The skipper opens the app, in a new process. */
export function open() {
  killApp();
  showDueNotifications();
  phone.appState = 'active';
  return settle(() => void startHeadless().startUp());
}

export const lock = () => setAppState('background');
export const unlock = () => (phone.process && !phone.process.headless ? setAppState('active') : open());

/** Arms a watch on a new phone, after `prepare` has set it up, and gives it one good fix. */
export async function anchorFor(os, prepare = () => {}) {
  killApp();
  resetPhone(os);
  prepare();
  await open();
  await command('armWatch', PLAN);
  await giveFix({ metres: 20 });
}

/** A fix every 5 s for this long. */
export async function lieFor(seconds, where = { metres: 20 }) {
  for (let s = 0; s < seconds; s += 5) await nextFix(where);
}

/** Two fixes outside the circle, though not far enough for one to ring. */
export const drag = () => lieFor(10, { metres: 50 });

/** The different sounds heard since the last call, in order. */
export const heard = () => [...new Set(phone.heard.splice(0).map(({ sound }) => sound))];

export const pendingIds = () => [...phone.notifications.pending.keys()].sort();

export const stored = (query) => phone.databases.get('boat-captain.db').exec(query)[0]?.values ?? [];

export const BOTH = ['android', 'ios'];
