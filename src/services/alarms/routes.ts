import memoize from 'lodash/memoize';
import { Vibration } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { t } from '../../i18n';
import { alarmsOn, ringingOn, type Alarm, type AlarmKind, type Board } from '../../lib/alarms/board';
import { ringsFor } from '../../lib/alarms/plan';
import type { Route } from '../../lib/alarms/readiness';
import type { Sound } from '../../lib/alarms/sounds';
import { notifier, type Message } from '../device/notifier';
import { speaker } from '../device/speaker';
import { createQueue, within } from '../queue';

// No route waits for another, and none rejects: each reports its own failure.

const ROUTE_LIMIT_MS = 3000;
const VIBRATION_MS = [0, 800, 400];

/** The routes whose last use failed. */
export const failedRoutes = createStore<Partial<Record<Route, boolean>>>(() => ({}));
/** The alarms whose notifications the OS refused, to be tried again. */
export const unposted = new Set<AlarmKind>();

function report(route: Route, failed: boolean) {
  if (!!failedRoutes.getState()[route] !== failed) failedRoutes.setState({ [route]: failed });
}

/** Gives false if the call fails or hangs. */
const succeeds = (call: () => unknown) =>
  within(ROUTE_LIMIT_MS, (async () => call())()).then(
    () => true,
    () => false,
  );
const allSucceed = async <Item>(items: Item[], call: (item: Item) => unknown) =>
  (await Promise.all(items.map((item) => succeeds(() => call(item))))).every(Boolean);

const ringsOf = (alarm: Alarm | undefined) => ringsFor(alarm, notifier.repeatS);

/** `held` are the requests that the OS may still have, and `sounded` those that it may be playing. */
const deskOf = memoize((_: AlarmKind) => ({
  enqueue: createQueue(Infinity),
  held: new Set<string>(),
  sounded: new Set<string>(),
  latest: {},
}));

const messageOf = (alarm: Alarm, ringingSound = alarm.sound): Message => ({
  title: t(`alarms.${alarm.kind}.title`),
  body: t(alarm.practice ? 'alarms.practice' : `alarms.${alarm.kind}.body`),
  sound: alarm.ringing ? ringingSound : alarm.sound,
  alarm,
});

/** Overwrites first and withdraws after: a kill or a failure in between must leave something armed. */
async function post(kind: AlarmKind, alarm: Alarm | undefined, sound?: Sound) {
  const { held, sounded } = deskOf(kind);
  const rings = ringsOf(alarm);
  const spent = [...held].filter((id) => !rings.some((ring) => ring.id === id));
  const playing = alarm?.ringing ? [] : [...sounded];
  const done =
    (await allSucceed(rings, (ring) => alarm && notifier.schedule(ring, messageOf(alarm, sound)))) &&
    (await allSucceed(spent, (id) => notifier.cancel(id).then(() => held.delete(id))));
  await allSucceed(playing, (id) => notifier.dismiss(id).then(() => sounded.delete(id)));
  if (done) unposted.delete(kind);
  else unposted.add(kind);
  report('notification', unposted.size > 0);
}

/** Posts once `ready`, with `sound` if it rings. A change overtaken meanwhile is skipped: a slow OS builds no backlog. */
export function renewNotifications(
  kind: AlarmKind,
  before: Alarm | undefined,
  after: Alarm | undefined,
  { ready, sound }: { ready?: Promise<void>; sound?: Sound },
) {
  const desk = deskOf(kind);
  const turn = (desk.latest = {});
  for (const { id } of ringsOf(before)) {
    desk.held.add(id);
    if (before && (before.ringing || before.dueT <= Date.now())) desk.sounded.add(id);
  }
  return desk.enqueue(async () => {
    await ready;
    if (desk.latest === turn) await post(kind, after, sound);
  });
}

const pendingRequests = () => within(ROUTE_LIMIT_MS, notifier.pending()).catch(() => []);

export const pendingAlarms = async () => (await pendingRequests()).map(({ alarm }) => alarm);

/** Takes away the requests, pending or on show, that belong to no alarm. Gives the alarms of the pending ones. */
export async function withdrawOrphans(board: () => Board) {
  const [pending, shown] = await Promise.all([
    pendingRequests(),
    within(ROUTE_LIMIT_MS, notifier.shown()).catch(() => []),
  ]);
  const wanted = alarmsOn(board()).flatMap(ringsOf);
  const isOrphan = ({ id }: { id: string }) => !wanted.some((ring) => ring.id === id);
  const orphans = pending.filter(isOrphan);
  await Promise.all([
    allSucceed(orphans, ({ id }) => notifier.cancel(id)),
    allSucceed(shown.filter(isOrphan), ({ id }) => notifier.dismiss(id)),
  ]);
  return orphans.map(({ alarm }) => alarm);
}

let sounding = false;

/** Loops the most urgent ringing alarm, or falls silent. */
export async function renewNoise(board: Board) {
  const [first] = ringingOn(board);
  if (first) {
    sounding = true;
    await Promise.all([
      succeeds(() => speaker.loop(first.sound)).then((ok) => report('sound', !ok)),
      succeeds(() => Vibration.vibrate(VIBRATION_MS, true)).then((ok) => report('vibration', !ok)),
    ]);
  } else if (sounding) {
    sounding = false;
    await Promise.all([succeeds(speaker.stop), succeeds(() => Vibration.cancel())]);
  }
}

/** Loads the sound at arming, so that a fault shows while someone is still awake. */
export async function readySound(sound: Sound) {
  const failed = () => report('sound', true);
  if (!(await succeeds(() => speaker.prepare(sound, failed)))) failed();
}

/** One notification and no loop: a storm, a battery running down. */
export async function sendNotice(name: string, message: Message) {
  const sent = await succeeds(() =>
    notifier.schedule({ id: `notice.${name}`, when: { kind: 'now' } }, message),
  );
  report('notification', !sent || unposted.size > 0);
}
