import { FIX_INTERVAL_MS, type Report } from '../../lib/fix/fix';
import { reportOf } from '../../lib/fix/report';
import type { Gps } from './gps';

type Deliver = (reports: Report[]) => unknown;

// A browser at rest reports one fix and no more, so ask each time, and never for a cached one.
const ASKING = { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_INTERVAL_MS };

let task: Deliver | undefined;
let taskRuns = false;
let watcher: Deliver | undefined;
let poller: ReturnType<typeof setInterval> | undefined;

function poll() {
  navigator.geolocation.getCurrentPosition(
    ({ coords }) => (taskRuns ? task : watcher)?.([reportOf(Date.now(), coords)]),
    null,
    ASKING,
  );
}

function refreshPolling() {
  if (!taskRuns && !watcher) {
    clearInterval(poller);
    poller = undefined;
  } else if (!poller) {
    poller = setInterval(poll, FIX_INTERVAL_MS);
    poll();
  }
}

export const gps: Gps = {
  async access() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'unasked' : state;
  },
  ask: () =>
    new Promise((resolve) => {
      const done = () => resolve();
      navigator.geolocation.getCurrentPosition(done, done, ASKING);
    }),
  backgroundAccess: async () => null,
  askBackground: async () => {},
  taskForgotten: async () => false,
  defineTask(deliver) {
    task = deliver;
  },
  async startTask() {
    taskRuns = true;
    refreshPolling();
  },
  async stopTask() {
    taskRuns = false;
    refreshPolling();
  },
  async watch(deliver) {
    watcher = deliver;
    refreshPolling();
    return () => {
      watcher = undefined;
      refreshPolling();
    };
  },
};
