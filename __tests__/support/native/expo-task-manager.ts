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

export const defineTask = (name, handler) =>
  void phone.taskHandlers.set(name, phone.os === 'android' ? throughService(handler) : handler);
