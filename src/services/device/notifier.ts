import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import { ALARM_KINDS, type Alarm } from '../../lib/alarms/board';
import type { Ring, When } from '../../lib/alarms/plan';
import type { Hush, Permission } from '../../lib/alarms/readiness';
import type { Sound } from '../../lib/alarms/sounds';

/** `alarm` travels with the request, and comes back from `pending`, `shown` and `onAnswer`. */
export type Message = { title: string; body: string; sound: Sound; alarm?: Alarm };
type AlarmRequest = { id: string; alarm: Alarm };

export type Notifier = {
  access: () => Promise<Permission>;
  ask: () => Promise<void>;
  /** Why a notification with one of these sounds would be silent, as far as the OS tells. */
  hush: (sounds: Sound[]) => Promise<Hush | null>;
  /** How often a ringing alarm may repeat. */
  repeatS: number;
  /** Replaces any request with the same id. */
  schedule: (ring: Ring, message: Message) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Takes a notification down, which also stops its sound. Its repeats go on. */
  dismiss: (id: string) => Promise<void>;
  pending: () => Promise<AlarmRequest[]>;
  shown: () => Promise<AlarmRequest[]>;
  /** Reports each tap on a notification's button, and the one that opened the app; gives the function that stops it. */
  onAnswer: (listener: (alarm: Alarm) => void) => () => void;
};

/** A past date is dropped on Android and refused on iOS. */
const AS_GOOD_AS_NOW_MS = 2000;
const ANSWER = 'answer';
/** Android's interruption filters. "Priority" may be set to block alarms, and we cannot read whether it is. */
const [PRIORITY_ONLY, TOTAL_SILENCE] = [2, 3];

// With no handler, a notification is dropped while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const channelsMade = new Set<Sound>();

/** A channel's sound cannot be changed once made, hence one each, with a version in its id. */
const channelId = (sound: Sound) => `alarm-${sound}-1`;

async function makeChannel(sound: Sound) {
  if (Platform.OS !== 'android' || channelsMade.has(sound)) return;
  await Notifications.setNotificationChannelAsync(channelId(sound), {
    name: t(`alarms.channel.${sound}`),
    importance: Notifications.AndroidImportance.MAX,
    sound: `${sound}.wav`,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    bypassDnd: true,
  });
  channelsMade.add(sound);
}

/** As the skipper has left it, which may not be as we made it. */
async function readChannel(sound: Sound) {
  await makeChannel(sound);
  return Notifications.getNotificationChannelAsync(channelId(sound));
}

function triggerFor(when: When, sound: Sound): Notifications.NotificationTriggerInput {
  const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  // A channel named anywhere but in the trigger is ignored.
  const channel = { channelId: channelId(sound) };
  if (when.kind === 'every') return { type: TIME_INTERVAL, seconds: when.seconds, repeats: true, ...channel };
  if (when.kind === 'at' && when.t > Date.now() + AS_GOOD_AS_NOW_MS)
    return { type: DATE, date: when.t, ...channel };
  return channel;
}

function alarmRequests({ identifier, content }: Notifications.NotificationRequest): AlarmRequest[] {
  const alarm = content.data?.alarm as Alarm | undefined;
  return alarm && ALARM_KINDS.includes(alarm.kind) ? [{ id: identifier, alarm }] : [];
}

export const notifier: Notifier = {
  async access() {
    // Android 13 says `granted` with notifications switched off, and the status "denied" before it has ever asked.
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return !granted && canAskAgain ? 'unasked' : 'denied';
  },
  ask: async () => void (await Notifications.requestPermissionsAsync()),
  async hush(sounds) {
    const { android, ios } = await Notifications.getPermissionsAsync();
    if (Platform.OS === 'ios') return ios?.allowsSound ? null : 'muted';
    const channels = (await Promise.all(sounds.map(readChannel))).flatMap((channel) => channel ?? []);
    if (
      channels.some(({ importance, sound }) => !sound || importance < Notifications.AndroidImportance.DEFAULT)
    )
      return 'muted';
    const filter = android?.interruptionFilter;
    const blocked =
      filter === TOTAL_SILENCE || (filter === PRIORITY_ONLY && channels.some((c) => !c.bypassDnd));
    return blocked ? 'doNotDisturb' : null;
  },
  get repeatS() {
    return Platform.OS === 'android' ? 30 : 60;
  },
  async schedule({ id, when }, { title, body, sound, alarm }) {
    const request = () =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: `${sound}.wav`,
          interruptionLevel: 'timeSensitive',
          ...(alarm && { data: { alarm }, categoryIdentifier: ANSWER }),
        },
        trigger: triggerFor(when, sound),
      });
    // The channel usually exists from an earlier run, so failing to make it is no reason to stay silent.
    await makeChannel(sound).finally(request);
  },
  cancel: async (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: async (id) => Notifications.dismissNotificationAsync(id),
  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).flatMap(alarmRequests),
  shown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).flatMap(({ request }) => alarmRequests(request)),
  onAnswer(listener) {
    // The button opens the app, since one that does not reaches nobody when the app is dead.
    Notifications.setNotificationCategoryAsync(ANSWER, [
      {
        identifier: ANSWER,
        buttonTitle: t('alarms.answer.fromNotification'),
        options: { opensAppToForeground: true },
      },
    ]).catch(() => {});
    const take = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      if (response.actionIdentifier === ANSWER)
        alarmRequests(response.notification.request).forEach(({ alarm }) => listener(alarm));
    };
    take(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
