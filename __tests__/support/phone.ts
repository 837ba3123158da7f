import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** What outlives the app's process: the OS, its storage and its settings. The files in `native/` read and write it. */
const freshPhone = (os) => ({
  os,
  appState: 'active',
  appStateListeners: new Set(),
  location: { permission: 'granted', precise: true, on: true, task: null, watchers: new Set() },
  taskHandlers: new Map(),
  notifications: { permission: 'granted', channels: new Map(), pending: new Map(), shown: [] },
  players: new Set(),
  vibrating: false,
  keptAwake: new Set(),
  databases: new Map(),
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
