import type { PermissionName, PermissionStatus } from '@/platform/device';
import { TODAY } from '../../constants';

export function createFakeClock() {
  const clock = {
    currentTime: new Date(`${TODAY}T10:30:00`),
    getCurrentTime: (): Date => new Date(clock.currentTime),
    advanceTime(durationMs: number): void {
      clock.currentTime = new Date(clock.currentTime.getTime() + durationMs);
    },
  };
  return clock;
}

export function createFakeLocaleProvider() {
  const deviceLocale = { languageCodes: ['en'], countryCode: 'IE', currencyCode: 'EUR' };
  return { deviceLocale, getDeviceLocale: () => deviceLocale };
}

export function createFakePermissionManager() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'requestable',
    microphone: 'requestable',
    location: 'requestable',
    notifications: 'requestable',
  };
  const manager = {
    /** The user grants a `requestable` permission when asked. */
    statuses,
    openSettingsCount: 0,
    checkPermission: async (name: PermissionName) => statuses[name],
    async requestPermission(name: PermissionName) {
      if (statuses[name] === 'requestable') statuses[name] = 'granted';
      return statuses[name];
    },
    async openSettings(): Promise<void> {
      manager.openSettingsCount += 1;
    },
  };
  return manager;
}
