import type { DeviceAdapters, DeviceLocale, PermissionName } from '@/platform/device';
import { simulator } from '../../simulator';
import { DateTimeInput } from './DateTimeInput';
import { createNotificationScheduler } from './notificationScheduler';

const CURRENCIES_BY_COUNTRY: Record<string, string> = { US: 'USD', GB: 'GBP', CH: 'CHF' };

function getDeviceLocale(): DeviceLocale {
  const countryCode = new Intl.Locale(navigator.language).maximize().region ?? 'US';
  return {
    languageCodes: navigator.languages.map((tag) => tag.split('-')[0]),
    countryCode,
    currencyCode: CURRENCIES_BY_COUNTRY[countryCode] ?? 'EUR',
  };
}

async function getPermissionStatus(name: PermissionName) {
  return simulator.deniedPermissions.includes(name) ? 'denied' : 'granted';
}

export function createDeviceAdapters(): DeviceAdapters {
  const clock = { getCurrentTime: () => new Date(Date.now() + simulator.clockOffsetMs) };
  return {
    DateTimeInput,
    localeProvider: { getDeviceLocale },
    clock,
    notificationScheduler: createNotificationScheduler(clock),
    permissionManager: {
      checkPermission: getPermissionStatus,
      requestPermission: getPermissionStatus,
      async openSettings() {
        simulator.openedUrls.push('app-settings:');
      },
    },
  };
}
