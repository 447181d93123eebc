import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionManager, PermissionName, PermissionStatus } from '@/platform/device';
import type { FileStorage } from '@/platform/storage';

function getSystemPermissions(name: Exclude<PermissionName, 'notifications'>): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const permissions =
    Platform.OS === 'ios'
      ? { camera: [IOS.CAMERA], microphone: [IOS.MICROPHONE], location: [IOS.LOCATION_WHEN_IN_USE] }
      : {
          // The system camera app takes the picture, so Android needs no permission.
          camera: [],
          microphone: [ANDROID.RECORD_AUDIO],
          location: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
        };
  return permissions[name];
}

/** Any one granted status suffices: approximate location is accepted. */
function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.length === 0 || statuses.includes('granted') || statuses.includes('limited')) return 'granted';
  return statuses.includes('denied') ? 'requestable' : 'denied';
}

async function checkSystemStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') return combineStatuses([(await checkNotifications()).status]);
  return combineStatuses(Object.values(await checkMultiple(getSystemPermissions(name))));
}

async function requestSystemStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') return combineStatuses([(await requestNotifications(['alert', 'sound'])).status]);
  return combineStatuses(Object.values(await requestMultiple(getSystemPermissions(name))));
}

/** Android's check does not tell a denied permission from one never requested, so an empty file records each denial. */
export function createPermissionManager(fileStorage: FileStorage): PermissionManager {
  const getDenialPath = (name: PermissionName) => `${fileStorage.documentsDirectory}/denied-permissions/${name}`;

  async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = await checkSystemStatus(name);
    if (Platform.OS !== 'android') return status;
    if (status !== 'granted') return (await fileStorage.getFileSize(getDenialPath(name))) === null ? status : 'denied';
    // Concurrent checks can delete the same file, and the later deletion then rejects.
    await fileStorage.deletePath(getDenialPath(name)).catch(() => undefined);
    return status;
  }

  async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    // After a grant of approximate location, a request would prompt again on Android for the precise one.
    if ((await checkSystemStatus(name)) === 'granted' || (await requestSystemStatus(name)) === 'granted') {
      return 'granted';
    }
    // If the write fails, the permission is only reported as requestable again.
    if (Platform.OS === 'android') await fileStorage.writeText(getDenialPath(name), '').catch(() => undefined);
    return 'denied';
  }

  return { checkPermission, requestPermission, openSettings: () => openSettings('application') };
}
