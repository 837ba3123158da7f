import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import type { Ring, When } from '../../lib/alarms/plan';
import type { Sound } from '../../lib/alarms/sounds';

export type NotificationAccess = 'unasked' | 'granted' | 'denied';
export type Message = { title: string; body: string; sound: Sound };

export type Notifier = {
  access: () => Promise<NotificationAccess>;
  ask: () => Promise<void>;
  /** How often a ringing alarm may repeat. */
  repeatS: number;
  /** Replaces any request with the same id. */
  schedule: (ring: Ring, message: Message) => Promise<void>;
  /** Cancels the request, and takes down the notification if it is showing. */
  withdraw: (id: string) => Promise<void>;
};

/** A past date is dropped on Android and refused on iOS. */
const AS_GOOD_AS_NOW_MS = 2000;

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
async function channelFor(sound: Sound) {
  const id = `alarm-${sound}-1`;
  if (Platform.OS === 'android' && !channelsMade.has(sound)) {
    await Notifications.setNotificationChannelAsync(id, {
      name: t(`alarms.channel.${sound}`),
      importance: Notifications.AndroidImportance.MAX,
      sound: `${sound}.wav`,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      enableVibrate: true,
      bypassDnd: true,
    });
    channelsMade.add(sound);
  }
  return id;
}

function triggerFor(when: When, channelId: string): Notifications.NotificationTriggerInput {
  const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;
  if (when.kind === 'every') return { type: TIME_INTERVAL, seconds: when.seconds, repeats: true, channelId };
  if (when.kind === 'at' && when.t > Date.now() + AS_GOOD_AS_NOW_MS)
    return { type: DATE, date: when.t, channelId };
  return { channelId };
}

export const notifier: Notifier = {
  async access() {
    const { granted, status } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied';
  },
  ask: async () => void (await Notifications.requestPermissionsAsync()),
  get repeatS() {
    return Platform.OS === 'android' ? 30 : 60;
  },
  async schedule({ id, when }, { title, body, sound }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: `${sound}.wav`, interruptionLevel: 'timeSensitive' },
      trigger: triggerFor(when, await channelFor(sound)),
    });
  },
  async withdraw(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
};
