import type { ComponentType } from 'react';

export type PermissionName = 'camera' | 'microphone' | 'location' | 'notifications';

/** `requestable` includes a permanent denial on Android, which only a request reveals. */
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

export interface DeviceAdapters {
  permissionManager: PermissionManager;
  localeProvider: LocaleProvider;
  clock: Clock;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
