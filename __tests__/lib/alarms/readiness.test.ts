import { findingsOf, verdictOn } from '../../../src/lib/alarms/readiness';

const NOW = 100_000;
const READY = {
  location: 'granted',
  background: 'granted',
  notifications: 'granted',
  hush: null,
  restricted: false,
  charge: { percent: 15, plugged: true },
  volume: 0.7,
  untouched: false,
  failedRoutes: {},
  unsaved: false,
  fix: { t: NOW, accuracyM: 30 },
  misdated: false,
  taskT: NOW - 30_000,
};

test.each([
  [{}, []],
  [{ location: 'approximate', background: 'denied' }, ['locationApproximate']],
  [{ location: 'off' }, ['locationOff']],
  [
    { background: 'denied', notifications: 'denied', hush: 'muted' },
    ['notificationsDenied', 'backgroundDenied'],
  ],
  [{ hush: 'muted', volume: 0.69 }, ['muted', 'volumeLow']],
  [{ charge: { percent: 100, plugged: false }, restricted: true }, ['unplugged', 'restricted']],
  [{ fix: { t: NOW, accuracyM: 31 }, taskT: 0 }, ['gpsWeak']],
  [{ taskT: NOW - 30_001 }, ['taskSilent']],
  [{ fix: { t: NOW - 16_000, accuracyM: 5 }, taskT: 0 }, []],
  [{ fix: null, misdated: true }, ['misdated']],
  [{ untouched: true, failedRoutes: { sound: true, vibration: true } }, ['untouched', 'vibrationFailed']],
  [
    { unsaved: true, failedRoutes: { sound: true, notification: true } },
    ['soundFailed', 'notificationFailed', 'unsaved'],
  ],
])('%j falls short by %j', (change, shortfalls) =>
  expect(
    findingsOf({ ...READY, ...change }, NOW).filter((finding) => verdictOn(finding) === 'short'),
  ).toEqual(shortfalls),
);

test('what the phone does not say is never listed as in order', () => {
  const unknown = {
    background: null,
    notifications: null,
    restricted: null,
    charge: null,
    volume: null,
    fix: null,
  };
  expect(findingsOf({ ...READY, ...unknown }, NOW)).toEqual(['gpsAwaited', 'locationGranted']);
});
