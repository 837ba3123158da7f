import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const VOLUME_STEPS = 7;

/** What outlives the app's process: the OS, its storage and its settings. The files in `native/` read and write it. */
const freshPhone = (os) => ({
  os,
  appState: 'active',
  appStateListeners: new Set(),
  /** The app's process, while it has one. */
  process: null,
  location: {
    permission: 'granted',
    background: 'granted',
    precise: true,
    on: true,
    task: null,
    watchers: new Set(),
    /** A start resolves, and the task never delivers. */
    startsDead: false,
    /** Android's ration of jobs has run out. */
    jobsRefused: false,
  },
  taskHandlers: new Map(),
  /** What the skipper does with the system's next prompts: 'granted', 'denied', or 'ignored' for ever. */
  promptAnswer: 'granted',
  prompts: [],
  notifications: {
    permission: 'granted',
    /** The iOS switch for this app's sounds. */
    allowsSound: true,
    channels: new Map(),
    pending: new Map(),
    /** Every notification ever shown, and those still on show. */
    shown: [],
    tray: new Map(),
    lastResponse: null,
  },
  /** The ringer is off. On Android that spares the alarm stream; on iOS only a player that asks is spared. */
  muted: false,
  doNotDisturb: false,
  /** In steps, as Android keeps it. */
  volume: { alarm: VOLUME_STEPS, music: VOLUME_STEPS },
  battery: { percent: 100, plugged: true, restricted: false },
  /** Each sound that the speaker has begun to make. */
  heard: [],
  /** See `breakCall`. */
  faults: new Map(),
  calls: {},
  players: new Set(),
  vibrating: false,
  /** As each new window has it. */
  navigationBar: { style: 'light', hidden: false },
  keptAwake: new Set(),
  databases: new Map(),
  sqliteHandles: 0,
  storage: new Map(),
  folder: null,
  shared: [],
  settingsOpened: 0,
});

// On the global object, so that a restart, which requires every module afresh, finds the same phone.
export const phone = (globalThis.simulatedPhone ??= freshPhone('android'));

export function resetPhone(os = 'android') {
  if (phone.folder) rmSync(phone.folder, { recursive: true, force: true });
  phone.databases.forEach((db) => db.close());
  Object.keys(phone).forEach((key) => delete phone[key]);
  Object.assign(phone, freshPhone(os));
}

/** The phone's file system: a temporary folder, made when first needed. */
export const phoneFolder = () => (phone.folder ??= mkdtempSync(join(tmpdir(), 'phone-')));

export const loopsPlaying = () =>
  [...phone.players].filter((player) => player.playing).map((player) => player.sound);

/** Android plays an app's own audio on the media volume. */
export const loopIsAudible = () =>
  phone.os === 'ios' ? !phone.muted || !!phone.audioMode?.playsInSilentMode : phone.volume.music > 0;

/**
 * Makes a native call, or a group of them such as 'sqlite', go wrong for the next `times` calls. `how` is 'hang',
 * an error to throw, or a function to run in its place. `after` lets that many calls through first.
 */
export const breakCall = (name, how = new Error(`${name} failed`), { times = Infinity, after = 0 } = {}) =>
  void phone.faults.set(name, { how, times, after });

export const mendCalls = () => phone.faults.clear();

export function fillDisk() {
  phone.freeBytes = 0;
  breakCall('sqlite.write', new Error('Error code 13: database or disk is full'));
  breakCall('storage.write', new Error('No space left on device'));
}

function faultOn(name) {
  const fault = phone.faults.get(name) ?? phone.faults.get(name.split('.')[0]);
  return fault && fault.after-- <= 0 && fault.times-- > 0 ? fault.how : null;
}

/** For a stand-in, as it loads: gives the wrapper that counts its calls, breaks them, and cuts off a dead process. */
export function nativeCalls() {
  const { process } = phone;
  return (name, call, { sync = false } = {}) => {
    function run(...args) {
      const how = process?.dead ? 'hang' : faultOn(name);
      if (!process?.dead) phone.calls[name] = (phone.calls[name] ?? 0) + 1;
      if (!how) return call(...args);
      if (how === 'hang') return new Promise(() => {});
      if (typeof how === 'function') return how(() => call(...args));
      throw how;
    }
    return sync ? run : async (...args) => run(...args);
  };
}

/** A system prompt. Gives what the skipper chose. */
export function prompt(name) {
  phone.prompts.push(name);
  return phone.promptAnswer === 'ignored' ? new Promise(() => {}) : Promise.resolve(phone.promptAnswer);
}
