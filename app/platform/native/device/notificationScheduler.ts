import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  type Event,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationListeners, NotificationScheduler } from '@/platform/device';

const CHANNEL_ID = 'reminders';

// Notifee throws for a timestamp that is not in the future, and `deliveryTime` can pass during the call.
const MIN_DELAY_MS = 1000;

// This state is at module level because the background handler runs before, or without, a mounted app.
let subscriber: NotificationListeners | undefined;
let unreportedPressId: string | undefined;

function reportPress(notificationId: string | undefined): void {
  if (!notificationId) return;
  if (subscriber) subscriber.onPress(notificationId);
  else unreportedPressId = notificationId;
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) reportPress(detail.notification?.id);
  if (type === EventType.DELIVERED) subscriber?.onDelivery();
}

/** Call once, from the entry point. */
export function registerBackgroundNotificationHandler(): void {
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
}

async function canScheduleExactly(): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** On Android, Notifee parses the title and the body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

function createTriggerNotification({ id, title, body, deliveryTime }: LocalNotification, alarmType: AlarmType) {
  return notifee.createTriggerNotification(
    {
      id,
      title: encodeText(title),
      body: encodeText(body),
      data: { eventId: id },
      // Without `pressAction`, a press does not open the app.
      android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(deliveryTime.getTime(), Date.now() + MIN_DELAY_MS),
      alarmManager: { type: alarmType },
    }
  );
}

export const notificationScheduler: NotificationScheduler = {
  canScheduleExactly,
  async scheduleNotifications(notifications, channelName) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    // An exact alarm without its permission resolves but schedules nothing.
    const alarmType = (await canScheduleExactly())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await Promise.all(notifications.map((notification) => createTriggerNotification(notification, alarmType)));
  },
  async listPendingNotifications() {
    return (await notifee.getTriggerNotifications()).flatMap(({ notification: { id }, trigger }) =>
      id && trigger.type === TriggerType.TIMESTAMP ? [{ id, deliveryTime: new Date(trigger.timestamp) }] : []
    );
  },
  cancelPendingNotification: (notificationId) => notifee.cancelTriggerNotification(notificationId),
  async listDeliveredNotificationIds() {
    return (await notifee.getDisplayedNotifications()).flatMap(({ notification }) => notification.id ?? []);
  },
  dismissDeliveredNotification: (notificationId) => notifee.cancelDisplayedNotification(notificationId),
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  subscribe(listeners) {
    subscriber = listeners;
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    reportPress(unreportedPressId);
    unreportedPressId = undefined;
    notifee.getInitialNotification().then((initial) => reportPress(initial?.notification.id));
    return () => {
      subscriber = undefined;
      unsubscribe();
    };
  },
};
