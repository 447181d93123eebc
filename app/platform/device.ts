import type { ComponentType } from 'react';

export type PermissionName = 'camera' | 'microphone' | 'location' | 'notifications';

/** `denied` means that the user has refused. On Android, a further request may still prompt. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface PermissionManager {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts when the system allows it. Resolves with `granted` or `denied`. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface DeviceLocale {
  /** ISO 639 codes in order of preference. */
  languageCodes: string[];
  countryCode: string;
  currencyCode: string;
}

export interface LocaleProvider {
  getDeviceLocale(): DeviceLocale;
}

export interface Clock {
  getCurrentTime(): Date;
}

/** The picker is open for as long as it is mounted. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  deliveryTime: Date;
}

export interface NotificationListeners {
  /** Also called for a press that preceded the subscription, such as the one that started the app. May repeat. */
  onPress(notificationId: string): void;
  onDelivery(): void;
}

export interface NotificationScheduler {
  /** Replaces pending notifications that have the same `id`. Android shows `channelName` in its settings. */
  scheduleNotifications(notifications: LocalNotification[], channelName: string): Promise<void>;
  listPendingNotifications(): Promise<Pick<LocalNotification, 'id' | 'deliveryTime'>[]>;
  cancelPendingNotification(notificationId: string): Promise<void>;
  listDeliveredNotificationIds(): Promise<string[]>;
  dismissDeliveredNotification(notificationId: string): Promise<void>;
  /** False without Android's exact-alarm permission, when the system may deliver late. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Supports one subscriber. Returns the function that unsubscribes it. */
  subscribe(listeners: NotificationListeners): () => void;
}

export interface DeviceAdapters {
  notificationScheduler: NotificationScheduler;
  permissionManager: PermissionManager;
  localeProvider: LocaleProvider;
  clock: Clock;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
