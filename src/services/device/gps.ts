import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { t } from '../../i18n';
import type { LocationAccess, Permission } from '../../lib/alarms/readiness';
import { FIX_INTERVAL_MS, type Report } from '../../lib/fix/fix';
import { reportOf } from '../../lib/fix/report';

export type { LocationAccess };

export type Gps = {
  access: () => Promise<LocationAccess>;
  /** Shows the system's prompt, if it still can. */
  ask: () => Promise<void>;
  /** "Allow all the time". Null where there is no such thing. */
  backgroundAccess: () => Promise<Permission | null>;
  askBackground: () => Promise<void>;
  /** Missing where the app cannot open them. */
  openSettings?: () => Promise<void>;
  defineTask: (deliver: (reports: Report[]) => Promise<void>) => void;
  /** Only from the foreground. Starting again is harmless, and revives a task that has died. */
  startTask: () => Promise<void>;
  stopTask: () => Promise<void>;
  /** True if the OS keeps tasks across restarts and has none of ours. False proves nothing. */
  taskForgotten: () => Promise<boolean>;
  /** Fixes straight from the receiver; gives the function that stops them. iOS ends them at most errors. */
  watch: (deliver: (reports: Report[]) => void, onError: (reason: string) => void) => Promise<() => void>;
  /** A watch pauses as the app leaves the front, but one that is started afterwards runs while the task does. */
  watchesFromBehind?: boolean;
};

/** The OS knows the task by this name, so it never changes. */
const TASK = 'boat-position';

const options = () => ({
  // Every other preset brings a distance filter, and a boat at rest would report nothing.
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: FIX_INTERVAL_MS,
  mayShowUserSettingsDialog: false,
  ...(Platform.OS === 'android' && { distanceInterval: 0 }),
});

const reportsOf = (locations: Location.LocationObject[]) =>
  locations.map(({ timestamp, coords }) => reportOf(timestamp, coords));

export const gps: Gps = {
  async access() {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    const { granted, status, android, ios } = await Location.getForegroundPermissionsAsync();
    if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
    return android?.accuracy === 'fine' || ios?.accuracy === 'full' ? 'granted' : 'approximate';
  },
  ask: async () => void (await Location.requestForegroundPermissionsAsync()),
  async backgroundAccess() {
    const { granted, status } = await Location.getBackgroundPermissionsAsync();
    if (granted) return 'granted';
    return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
  },
  askBackground: async () => void (await Location.requestBackgroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  defineTask: (deliver) =>
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
      deliver(reportsOf(data?.locations ?? [])),
    ),
  startTask: () =>
    Location.startLocationUpdatesAsync(TASK, {
      ...options(),
      // The native default is to pause, whatever the types say, and nothing would resume it.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      // With the default of 0, iOS holds back every fix for as long as the clock was put back.
      ...(Platform.OS === 'ios' && { deferredUpdatesInterval: Number.MIN_SAFE_INTEGER }),
      foregroundService: {
        notificationTitle: t('common.location.serviceTitle'),
        notificationBody: t('common.location.serviceBody'),
        killServiceOnDestroy: false,
      },
    }),
  async stopTask() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
  taskForgotten: async () => !(await Location.hasStartedLocationUpdatesAsync(TASK)),
  async watch(deliver, onError) {
    const subscription = await Location.watchPositionAsync(
      options(),
      (location) => deliver(reportsOf([location])),
      onError,
    );
    return () => subscription.remove();
  },
  // Not documented: see `OnActivityEntersBackground` and `watchPositionImplAsync` in LocationModule.kt.
  get watchesFromBehind() {
    return Platform.OS === 'android';
  },
};
