import { phone } from '../phone';

/** Android's location service feeds the watchers that run behind first, and then the task, through a job. */
function throughService(handler) {
  let newestT = 0;
  return async (event) => {
    const { watchers, jobsRefused } = phone.location;
    const given = event.data?.locations ?? [];
    for (const watcher of watchers) if (watcher.behind && given.length) watcher(given.at(-1));
    // The library makes no job of a fix that is dated no later than one which it has passed on.
    const locations = given.filter(({ timestamp }) => timestamp > newestT && (newestT = timestamp));
    if (locations.length && !jobsRefused) await handler({ data: { locations } });
  };
}

/** In the background, iOS's library holds fixes until the newest is dated `deferredUpdatesInterval` after the last. */
function throughDeferral(handler) {
  let [held, lastT] = [[], -Infinity];
  return async (event) => {
    if (!event.data) return handler(event);
    held.push(...event.data.locations);
    const { deferredUpdatesInterval = 0 } = phone.location.task.options;
    if (phone.appState !== 'active' && held.at(-1).timestamp - lastT < deferredUpdatesInterval) return;
    const locations = held;
    [held, lastT] = [[], held.at(-1).timestamp];
    await handler({ data: { locations } });
  };
}

export const defineTask = (name, handler) =>
  void phone.taskHandlers.set(name, (phone.os === 'android' ? throughService : throughDeferral)(handler));
