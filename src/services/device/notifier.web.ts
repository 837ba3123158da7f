import { SECOND_MS } from '../../lib/units/time';
import type { Notifier } from './notifier';

// A page cannot leave requests with the system, so these last only as long as the tab.
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const permission = () => globalThis.Notification?.permission ?? 'denied';

export const notifier: Notifier = {
  async access() {
    const state = permission();
    return state === 'default' ? 'unasked' : state;
  },
  ask: async () => void (await globalThis.Notification?.requestPermission()),
  repeatS: 60,
  async schedule({ id, when }, { title, body }) {
    clearTimeout(timers.get(id));
    const show = () => void (permission() === 'granted' && new Notification(title, { body, tag: id }));
    if (when.kind === 'now') show();
    else if (when.kind === 'at') timers.set(id, setTimeout(show, when.t - Date.now()));
    else timers.set(id, setInterval(show, when.seconds * SECOND_MS));
  },
  withdraw: async (id) => clearTimeout(timers.get(id)),
};
