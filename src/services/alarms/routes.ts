import { Vibration } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { t } from '../../i18n';
import { ringingOn, type Alarm, type Board } from '../../lib/alarms/board';
import { ringsFor } from '../../lib/alarms/plan';
import { notifier, type Message } from '../device/notifier';
import { speaker } from '../device/speaker';
import { createQueue } from '../queue';

export type Route = 'notification' | 'sound' | 'vibration';

const ROUTE_LIMIT_MS = 3000;
const VIBRATION_MS = [0, 800, 400];

/** The routes whose last use failed. */
export const failedRoutes = createStore<Partial<Record<Route, boolean>>>(() => ({}));

/** Each route has its own queue and reports its own failure, so that none can stop another. */
function guarded(route: Route) {
  const enqueue = createQueue(ROUTE_LIMIT_MS);
  return (use: () => unknown) =>
    enqueue(async () => use()).then(
      () => failedRoutes.setState({ [route]: false }),
      () => failedRoutes.setState({ [route]: true }),
    );
}
const [byNotification, bySound, byVibration] = [
  guarded('notification'),
  guarded('sound'),
  guarded('vibration'),
];

/** Overwrites first and withdraws after: a kill in between must leave something armed. */
export function renewNotifications(before: Alarm | undefined, after: Alarm | undefined) {
  if (before?.ringing && after?.ringing) return;
  const rings = ringsFor(after, notifier.repeatS);
  const spent = ringsFor(before, notifier.repeatS).filter(({ id }) => !rings.some((ring) => ring.id === id));
  const message = after && {
    title: t(`alarms.${after.kind}.title`),
    body: t(`alarms.${after.kind}.body`),
    sound: after.sound,
  };
  return Promise.all([
    ...(message ? rings.map((ring) => byNotification(() => notifier.schedule(ring, message))) : []),
    ...spent.map(({ id }) => byNotification(() => notifier.withdraw(id))),
  ]);
}

let sounding = false;

/** Loops the most urgent ringing alarm, or falls silent. */
export function renewNoise(board: Board) {
  const [first] = ringingOn(board);
  if (!first && !sounding) return;
  sounding = !!first;
  return Promise.all([
    bySound(() => (first ? speaker.loop(first.sound) : speaker.stop())),
    byVibration(() => (first ? Vibration.vibrate(VIBRATION_MS, true) : Vibration.cancel())),
  ]);
}

/** One notification and no loop: a storm, a battery running down. */
export const sendNotice = (name: string, message: Message) =>
  byNotification(() => notifier.schedule({ id: `notice.${name}`, when: { kind: 'now' } }, message));
