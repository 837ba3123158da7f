import { nativeCalls, phone, prompt } from '../phone';

const native = nativeCalls();
const { process } = phone;
const IOS_MOST_PENDING = 64;

export const AndroidImportance = { LOW: 4, DEFAULT: 5, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const SchedulableTriggerInputTypes = { DATE: 'date', TIME_INTERVAL: 'timeInterval' };

export const setNotificationHandler = (handler) => void (phone.notifications.handler = handler);
export const setNotificationCategoryAsync = native('notifications.category', () => {});

/** Once a channel exists, only the skipper can change it. */
export const setNotificationChannelAsync = native('notifications.channel', (id, channel) => {
  const { channels } = phone.notifications;
  if (!channels.has(id)) channels.set(id, { ...channel, bypassDnd: false });
});
export const getNotificationChannelAsync = native(
  'notifications.readChannel',
  (id) => phone.notifications.channels.get(id) ?? null,
);

export const getPermissionsAsync = native('notifications.permission', () => {
  const { permission, allowsSound } = phone.notifications;
  const granted = permission === 'granted';
  const common = { granted, canAskAgain: permission !== 'denied' };
  return phone.os === 'ios'
    ? { ...common, status: permission, ios: { allowsSound: granted && allowsSound } }
    : {
        ...common,
        status: granted ? 'granted' : 'denied',
        android: { interruptionFilter: phone.doNotDisturb ? 3 : 1 },
      };
});

export async function requestPermissionsAsync() {
  if (phone.notifications.permission === 'undetermined')
    phone.notifications.permission = await prompt('notifications');
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = native(
  'notifications.schedule',
  ({ identifier, content, trigger }) => {
    showDueNotifications();
    const { pending } = phone.notifications;
    const ios = phone.os === 'ios';
    const dueT =
      trigger?.type === 'date' ? trigger.date : Date.now() + (trigger?.type ? trigger.seconds * 1000 : 0);
    if (ios && trigger?.repeats && trigger.seconds < 60)
      throw new Error('time interval must be at least 60 if repeating');
    if (trigger?.type === 'date' && dueT <= Date.now()) {
      if (ios) throw new Error('time interval must be greater than 0');
      return identifier;
    }
    pending.set(identifier, { identifier, content: JSON.parse(JSON.stringify(content)), trigger, dueT });
    if (ios && pending.size > IOS_MOST_PENDING) pending.clear();
    showDueNotifications();
    return identifier;
  },
);

export const cancelScheduledNotificationAsync = native('notifications.cancel', (id) => {
  showDueNotifications();
  phone.notifications.pending.delete(id);
});
export const dismissNotificationAsync = native(
  'notifications.dismiss',
  (id) => void phone.notifications.tray.delete(id),
);
export const getAllScheduledNotificationsAsync = native('notifications.list', () => [
  ...phone.notifications.pending.values(),
]);
export const getPresentedNotificationsAsync = native('notifications.list', () =>
  [...phone.notifications.tray.values()].map((request) => ({ request })),
);

export const getLastNotificationResponse = () => phone.notifications.lastResponse;
export const clearLastNotificationResponse = () => void (phone.notifications.lastResponse = null);
export function addNotificationResponseReceivedListener(listener) {
  process?.responseListeners.add(listener);
  return { remove: () => process?.responseListeners.delete(listener) };
}

// The OS's part, which needs no app.

/** The sound that a request makes on this phone as it is set, or null. */
function soundOf({ content, trigger }) {
  const nameOf = (file) => file?.replace('.wav', '') ?? null;
  if (phone.os === 'ios')
    return phone.muted || !phone.notifications.allowsSound ? null : nameOf(content.sound);
  const channel = phone.notifications.channels.get(trigger?.channelId);
  if (phone.doNotDisturb || !content.sound) return null;
  if (!channel) return phone.muted ? null : 'ping';
  const onAlarmStream = channel.audioAttributes?.usage === AndroidAudioUsage.ALARM;
  const loud = onAlarmStream ? phone.volume.alarm > 0 : !phone.muted;
  return loud && channel.importance >= AndroidImportance.DEFAULT ? nameOf(channel.sound) : null;
}

function show(request) {
  const { shown, tray, permission, handler } = phone.notifications;
  if (permission !== 'granted' || (phone.appState === 'active' && !handler)) return;
  const sound = soundOf(request);
  shown.push({ t: request.dueT, id: request.identifier, ...request.content });
  tray.set(request.identifier, { ...request, sound });
  if (sound) phone.heard.push({ t: request.dueT, sound, by: 'notification' });
}

export function showDueNotifications() {
  const { pending } = phone.notifications;
  for (;;) {
    const due = [...pending.values()].filter(({ dueT }) => dueT <= Date.now());
    const [request] = due.sort((a, b) => a.dueT - b.dueT);
    if (!request) return;
    show(request);
    if (request.trigger?.repeats) request.dueT += request.trigger.seconds * 1000;
    else pending.delete(request.identifier);
  }
}

/** The skipper taps a notification's button, or with another `action` its body. Opening the app is left to the test. */
export function tapNotification(request, action = request.content.categoryIdentifier) {
  const response = { actionIdentifier: action, notification: { request } };
  phone.notifications.tray.delete(request.identifier);
  phone.notifications.lastResponse = response;
  phone.process?.responseListeners.forEach((listener) => listener(response));
}
