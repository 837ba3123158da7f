import { phone } from '../phone';

export const Accuracy = { BestForNavigation: 6 };
export const ActivityType = { OtherNavigation: 4 };
export const PermissionStatus = { UNDETERMINED: 'undetermined' };

export const hasServicesEnabledAsync = async () => phone.location.on;

export async function getForegroundPermissionsAsync() {
  const { permission, precise } = phone.location;
  const detail =
    phone.os === 'ios'
      ? { ios: { accuracy: precise ? 'full' : 'reduced' } }
      : { android: { accuracy: precise ? 'fine' : 'coarse' } };
  return { status: permission, granted: permission === 'granted', ...detail };
}

export async function requestForegroundPermissionsAsync() {
  if (phone.location.permission === 'undetermined') phone.location.permission = 'granted';
  return getForegroundPermissionsAsync();
}

export const startLocationUpdatesAsync = async (name, options) =>
  void (phone.location.task = { name, options });
export const stopLocationUpdatesAsync = async () => void (phone.location.task = null);
export const hasStartedLocationUpdatesAsync = async () => !!phone.location.task;

export async function watchPositionAsync(_options, watcher) {
  phone.location.watchers.add(watcher);
  return { remove: () => phone.location.watchers.delete(watcher) };
}
