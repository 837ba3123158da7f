import { nativeCalls, phone, prompt } from '../phone';

const native = nativeCalls();

export const Accuracy = { BestForNavigation: 6 };
export const ActivityType = { OtherNavigation: 4 };
export const PermissionStatus = { UNDETERMINED: 'undetermined' };

const responseOf = (status) => ({ status, granted: status === 'granted' });

export const hasServicesEnabledAsync = native('location.enabled', () => phone.location.on);

/** Approximate location counts as granted. */
export const getForegroundPermissionsAsync = native('location.permission', () => {
  const { permission, precise } = phone.location;
  const detail =
    phone.os === 'ios'
      ? { ios: { accuracy: precise ? 'full' : 'reduced' } }
      : { android: { accuracy: precise ? 'fine' : 'coarse' } };
  return { ...responseOf(permission), ...detail };
});

export const getBackgroundPermissionsAsync = native('location.permission', () =>
  responseOf(phone.location.background),
);

export async function requestForegroundPermissionsAsync() {
  if (phone.location.permission === 'undetermined') phone.location.permission = await prompt('location');
  return getForegroundPermissionsAsync();
}

export async function requestBackgroundPermissionsAsync() {
  if (phone.location.background === 'undetermined') phone.location.background = await prompt('background');
  return getBackgroundPermissionsAsync();
}

/** Options that would starve a boat at rest, or let the OS stop the updates. */
const starves = (options) =>
  options.accuracy !== Accuracy.BestForNavigation ||
  options.distanceInterval > 0 ||
  (phone.os === 'ios' ? options.pausesUpdatesAutomatically !== false : !options.foregroundService);

export const startLocationUpdatesAsync = native('location.start', (name, options) => {
  if (phone.location.permission !== 'granted') throw new Error('Not authorized to use location services');
  if (phone.os === 'android' && phone.appState !== 'active')
    throw new Error("Couldn't start the foreground service: the application is in the background");
  phone.location.task = { name, options, stalled: phone.location.startsDead || starves(options) };
});
export const stopLocationUpdatesAsync = native('location.stop', () => {
  if (!phone.location.task) throw new Error('Task not found');
  phone.location.task = null;
});
/** Says only that there is a registration. */
export const hasStartedLocationUpdatesAsync = native('location.started', () => !!phone.location.task);

export const watchPositionAsync = native('location.watch', (_options, watcher, onError) => {
  /** iOS ends the stream at any error. */
  watcher.fail = () => phone.location.watchers.delete(watcher) && onError?.('Location unknown');
  // Android pauses every watcher as the app leaves the front, but not one that is started afterwards.
  watcher.behind = phone.os === 'android' && phone.appState !== 'active';
  phone.appStateListeners.add(() => (watcher.behind = false));
  phone.location.watchers.add(watcher);
  return { remove: () => phone.location.watchers.delete(watcher) };
});

/** Call each with `{ trueHeading, magHeading, accuracy }`. */
export const headingWatchers = new Set();

export const watchHeadingAsync = native('location.heading', (watcher) => {
  headingWatchers.add(watcher);
  return { remove: () => headingWatchers.delete(watcher) };
});
