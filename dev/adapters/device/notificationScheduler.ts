import type { Clock, LocalNotification, NotificationListeners, NotificationScheduler } from '@/platform/device';

const POLL_INTERVAL_MS = 250;

const TRAY_CSS =
  'position:fixed;top:8px;left:8px;right:8px;z-index:10;display:grid;gap:6px;max-width:420px;margin:auto';
const BANNER_CSS = `display:block;padding:12px 16px;border:0;border-radius:18px;background:#2c2c30;color:#fff;
  box-shadow:0 6px 24px #0006;font:14px/20px Roboto-Regular;text-align:left;cursor:pointer;
  overflow:hidden;white-space:pre;text-overflow:ellipsis`;

function createBanner({ title, body }: LocalNotification): HTMLElement {
  const banner = Object.assign(document.createElement('button'), { ariaLabel: `Notification: ${title}` });
  banner.style.cssText = BANNER_CSS;
  banner.append(Object.assign(document.createElement('b'), { textContent: title }), `\n${body.split('\n')[0]}`);
  return banner;
}

/** Delivers each notification as a banner over the page, when `clock` reaches its time. */
export function createNotificationScheduler(clock: Clock): NotificationScheduler {
  const pendingNotifications = new Map<string, LocalNotification>();
  const banners = new Map<string, HTMLElement>();
  const tray = document.body.appendChild(document.createElement('aside'));
  tray.style.cssText = TRAY_CSS;
  let subscriber: NotificationListeners | undefined;

  function removeBanner(notificationId: string): void {
    banners.get(notificationId)?.remove();
    banners.delete(notificationId);
  }

  function deliverNotification(notification: LocalNotification): void {
    const { id } = notification;
    pendingNotifications.delete(id);
    removeBanner(id);
    const banner = tray.appendChild(createBanner(notification));
    banner.onclick = () => {
      removeBanner(id);
      subscriber?.onPress(id);
    };
    banners.set(id, banner);
    subscriber?.onDelivery();
  }

  setInterval(() => {
    for (const notification of pendingNotifications.values()) {
      if (notification.deliveryTime <= clock.getCurrentTime()) deliverNotification(notification);
    }
  }, POLL_INTERVAL_MS);

  return {
    async scheduleNotifications(notifications) {
      notifications.forEach((notification) => pendingNotifications.set(notification.id, notification));
    },
    listPendingNotifications: async () => [...pendingNotifications.values()],
    async cancelPendingNotification(notificationId) {
      pendingNotifications.delete(notificationId);
    },
    listDeliveredNotificationIds: async () => [...banners.keys()],
    dismissDeliveredNotification: async (notificationId) => removeBanner(notificationId),
    canScheduleExactly: async () => true,
    openExactAlarmSettings: async () => undefined,
    subscribe(listeners) {
      subscriber = listeners;
      return () => {
        subscriber = undefined;
      };
    },
  };
}
