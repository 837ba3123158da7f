import { isFresh, isUsable, type Fix } from '../fix/fix';
import { SECOND_MS } from '../units/time';
import type { Charge } from './battery';

/** As a share of the phone's loudest. */
export const LOW_VOLUME = 0.7;
/** A task that has been running this long without a fix, while the screen gets them, is not delivering. */
const TASK_GRACE_MS = 30 * SECOND_MS;

export type LocationAccess = 'unasked' | 'granted' | 'denied' | 'approximate' | 'off';
export type Permission = 'unasked' | 'granted' | 'denied';
/** What keeps an allowed notification from being heard. */
export type Hush = 'muted' | 'doNotDisturb';
export type Route = 'notification' | 'sound' | 'vibration';

/** What the phone says of itself. Null where it cannot tell, or has no such thing. */
export type Survey = {
  location: LocationAccess | null;
  background: Permission | null;
  notifications: Permission | null;
  hush: Hush | null;
  restricted: boolean | null;
  charge: Charge | null;
  volume: number | null;
  /** A browser plays nothing until the page has been touched. */
  untouched: boolean;
};

export type Circumstances = Survey & {
  failedRoutes: Partial<Record<Route, boolean>>;
  unsaved: boolean;
  fix: Fix | null;
  misdated: boolean;
  /** When the background task last delivered, or was started. Null if no watch needs it. */
  taskT: number | null;
};

/** Every finding, the gravest first. */
const VERDICTS = {
  locationUnasked: 'short',
  locationDenied: 'short',
  locationApproximate: 'short',
  locationOff: 'short',
  untouched: 'short',
  soundFailed: 'short',
  notificationFailed: 'short',
  unsaved: 'short',
  notificationsUnasked: 'short',
  notificationsDenied: 'short',
  backgroundUnasked: 'short',
  backgroundDenied: 'short',
  taskSilent: 'short',
  muted: 'short',
  doNotDisturb: 'short',
  volumeLow: 'short',
  misdated: 'short',
  unplugged: 'short',
  restricted: 'short',
  gpsWeak: 'short',
  vibrationFailed: 'short',
  gpsAwaited: 'open',
  locationGranted: 'good',
  backgroundGranted: 'good',
  notificationsGranted: 'good',
  unrestricted: 'good',
  plugged: 'good',
  volumeUp: 'good',
  gpsGood: 'good',
} as const;
export type Finding = keyof typeof VERDICTS;

export const verdictOn = (finding: Finding) => VERDICTS[finding];

/** Which findings apply. */
function assess(c: Circumstances, now: number): Record<Finding, boolean | undefined> {
  const located = c.location === 'granted';
  const notified = c.notifications === 'granted';
  const fix = located && c.fix && isFresh(c.fix, now) ? c.fix : null;
  return {
    locationUnasked: c.location === 'unasked',
    locationDenied: c.location === 'denied',
    locationApproximate: c.location === 'approximate',
    locationOff: c.location === 'off',
    locationGranted: located,
    backgroundUnasked: located && c.background === 'unasked',
    backgroundDenied: located && c.background === 'denied',
    backgroundGranted: located && c.background === 'granted',
    taskSilent: !!fix && isUsable(fix) && c.taskT !== null && now - c.taskT > TASK_GRACE_MS,
    notificationsUnasked: c.notifications === 'unasked',
    notificationsDenied: c.notifications === 'denied',
    notificationsGranted: notified && !c.hush && !c.failedRoutes.notification,
    muted: notified && c.hush === 'muted',
    doNotDisturb: notified && c.hush === 'doNotDisturb',
    notificationFailed: notified && c.failedRoutes.notification,
    soundFailed: !c.untouched && c.failedRoutes.sound,
    vibrationFailed: c.failedRoutes.vibration,
    untouched: c.untouched,
    unsaved: c.unsaved,
    restricted: c.restricted === true,
    unrestricted: c.restricted === false,
    unplugged: c.charge?.plugged === false,
    plugged: c.charge?.plugged,
    volumeLow: c.volume !== null && c.volume < LOW_VOLUME,
    volumeUp: c.volume !== null && c.volume >= LOW_VOLUME,
    misdated: located && !fix && c.misdated,
    gpsAwaited: located && !fix && !c.misdated,
    gpsWeak: !!fix && !isUsable(fix),
    gpsGood: !!fix && isUsable(fix),
  };
}

export function findingsOf(circumstances: Circumstances, now: number): Finding[] {
  const applies = assess(circumstances, now);
  return (Object.keys(VERDICTS) as Finding[]).filter((finding) => applies[finding]);
}
