import { phone } from '../phone';

export const AndroidImportance = { MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const SchedulableTriggerInputTypes = { DATE: 'date', TIME_INTERVAL: 'timeInterval' };

export const setNotificationHandler = (handler) => void (phone.notifications.handler = handler);
export const setNotificationChannelAsync = async (id, channel) =>
  void phone.notifications.channels.set(id, channel);

export const getPermissionsAsync = async () => ({
  status: phone.notifications.permission,
  granted: phone.notifications.permission === 'granted',
});

export async function requestPermissionsAsync() {
  if (phone.notifications.permission === 'undetermined') phone.notifications.permission = 'granted';
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  const dueT =
    trigger.type === 'date' ? trigger.date : Date.now() + (trigger.type ? trigger.seconds * 1000 : 0);
  phone.notifications.pending.set(identifier, { identifier, content, trigger, dueT });
  showDueNotifications();
  return identifier;
}

export const cancelScheduledNotificationAsync = async (id) => void phone.notifications.pending.delete(id);
export const dismissNotificationAsync = async () => {};

/** The OS's part, which needs no app. */
export function showDueNotifications() {
  const { pending, shown, permission } = phone.notifications;
  for (const request of pending.values()) {
    if (request.dueT > Date.now()) continue;
    if (permission === 'granted') shown.push({ t: request.dueT, id: request.identifier, ...request.content });
    if (request.trigger.repeats) request.dueT += request.trigger.seconds * 1000;
    else pending.delete(request.identifier);
  }
}
