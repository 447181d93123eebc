import type { Clock, LocalNotification, NotificationListeners } from '@/platform/device';

export function createFakeNotificationScheduler(clock: Clock) {
  const pendingNotifications = new Map<string, LocalNotification>();
  const deliveredNotifications = new Map<string, LocalNotification>();
  let subscriber: NotificationListeners | undefined;
  let unreportedPressId: string | undefined;
  const scheduler = {
    /** Both are keyed by notification id, which is the event's id. */
    pendingNotifications,
    deliveredNotifications,
    hasExactAlarmPermission: true,
    openExactAlarmSettingsCount: 0,
    /** Test action: the system delivers the notifications whose time the clock has reached. */
    deliverDueNotifications(): void {
      for (const [id, notification] of pendingNotifications) {
        if (notification.deliveryTime > clock.getCurrentTime()) continue;
        pendingNotifications.delete(id);
        deliveredNotifications.set(id, notification);
        subscriber?.onDelivery();
      }
    },
    /** Test action. Before the app is rendered, this is a cold start. */
    pressNotification(notificationId: string): void {
      deliveredNotifications.delete(notificationId);
      if (subscriber) subscriber.onPress(notificationId);
      else unreportedPressId = notificationId;
    },
    async scheduleNotifications(notifications: LocalNotification[]): Promise<void> {
      notifications.forEach((notification) => pendingNotifications.set(notification.id, notification));
    },
    listPendingNotifications: async () => [...pendingNotifications.values()],
    async cancelPendingNotification(notificationId: string): Promise<void> {
      pendingNotifications.delete(notificationId);
    },
    listDeliveredNotificationIds: async () => [...deliveredNotifications.keys()],
    async dismissDeliveredNotification(notificationId: string): Promise<void> {
      deliveredNotifications.delete(notificationId);
    },
    canScheduleExactly: async (): Promise<boolean> => scheduler.hasExactAlarmPermission,
    async openExactAlarmSettings(): Promise<void> {
      scheduler.openExactAlarmSettingsCount += 1;
    },
    subscribe(listeners: NotificationListeners) {
      subscriber = listeners;
      if (unreportedPressId) listeners.onPress(unreportedPressId);
      unreportedPressId = undefined;
      return () => {
        subscriber = undefined;
      };
    },
  };
  return scheduler;
}
