import attempt from 'lodash/attempt';
import { SECOND_MS } from '../../lib/units/time';
import type { Notifier } from './notifier';

// A page cannot leave requests with the system, so these last only as long as the tab.
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const showing = new Map<string, Notification>();
const permission = () => globalThis.Notification?.permission ?? 'denied';

export const notifier: Notifier = {
  async access() {
    const state = permission();
    return state === 'default' ? 'unasked' : state;
  },
  ask: async () => void (await globalThis.Notification?.requestPermission()),
  hush: async () => null,
  repeatS: 60,
  async schedule({ id, when }, { title, body }) {
    clearTimeout(timers.get(id));
    const show = () =>
      permission() === 'granted' && showing.set(id, new Notification(title, { body, tag: id }));
    // Phones' browsers throw here, and a timer has nobody to tell.
    const showLater = () => attempt(show);
    if (when.kind === 'now') show();
    else if (when.kind === 'at') timers.set(id, setTimeout(showLater, when.t - Date.now()));
    else timers.set(id, setInterval(showLater, when.seconds * SECOND_MS));
  },
  cancel: async (id) => clearTimeout(timers.get(id)),
  dismiss: async (id) => showing.get(id)?.close(),
  pending: async () => [],
  shown: async () => [],
  onAnswer: () => () => {},
};
