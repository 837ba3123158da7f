import { loopsPlaying, phone } from './phone';

/** Android runs a background app's timers only during a task event; iOS only while location or audio keeps it awake. */
function frozen() {
  const { process, appState, os, location } = phone;
  if (!process || appState !== 'background') return false;
  if (os === 'android') return !process.taskEvents;
  return !(location.task && !location.task.stalled) && !loopsPlaying().length;
}

/** Wraps Jest's fake timers, so that one which falls due while the app is frozen waits until it thaws. */
export function freezeTimersInBackground() {
  globalThis.osTimeout = setTimeout;
  for (const name of ['setTimeout', 'setInterval']) {
    const set = globalThis[name];
    const freezing = (callback, ms, ...args) => {
      const run = () => callback(...args);
      const timer = set(() => (frozen() ? phone.process.overdue.set(timer, run) : run()), ms);
      return timer;
    };
    globalThis[name] = Object.assign(freezing, set);
  }
  for (const name of ['clearTimeout', 'clearInterval']) {
    const clear = globalThis[name];
    const clearing = (timer) => {
      phone.process?.overdue.delete(timer);
      clear(timer);
    };
    globalThis[name] = Object.assign(clearing, clear);
  }
}

/** A timer of the OS's, which never freezes. */
export const osTimeout = (callback, ms) => globalThis.osTimeout(callback, ms);

export function thawTimers() {
  const { process } = phone;
  if (!process?.overdue.size) return;
  osTimeout(() => {
    for (const [timer, run] of process.overdue) {
      if (frozen()) return;
      process.overdue.delete(timer);
      run();
    }
  }, 0);
}
