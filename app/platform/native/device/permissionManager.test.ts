import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { createFakeFileStorage } from '../../../../test/fakes/storage/fileStorage';
import { createPermissionManager } from './permissionManager';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ANDROID, IOS } = PERMISSIONS;

let fileStorage;
let permissionManager;

function mockStatus(libraryFunction, status) {
  libraryFunction.mockImplementation(async (permissions) =>
    Object.fromEntries(permissions.map((permission) => [permission, status]))
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  fileStorage = createFakeFileStorage('/documents');
  permissionManager = createPermissionManager(fileStorage);
  jest.replaceProperty(Platform, 'OS', 'android');
  mockStatus(checkMultiple, 'denied');
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('a check translates %s to %s', async (systemStatus, expectedStatus) => {
  mockStatus(checkMultiple, systemStatus);
  expect(await permissionManager.checkPermission('microphone')).toBe(expectedStatus);
});

test.each([
  ['ios', 'camera', [IOS.CAMERA]],
  ['ios', 'microphone', [IOS.MICROPHONE]],
  ['ios', 'location', [IOS.LOCATION_WHEN_IN_USE]],
  ['android', 'microphone', [ANDROID.RECORD_AUDIO]],
  ['android', 'location', [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION]],
])('on %s, %s requests %j', async (platform, name, expectedPermissions) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await permissionManager.requestPermission(name);
  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test('a declined request is denied even though Android could prompt again', async () => {
  mockStatus(requestMultiple, 'denied');
  expect(await permissionManager.requestPermission('microphone')).toBe('denied');
});

test('a check on Android reports a denial from before a restart', async () => {
  mockStatus(requestMultiple, 'denied');
  await permissionManager.requestPermission('location');

  expect(await createPermissionManager(fileStorage).checkPermission('location')).toBe('denied');
});

test('a grant on Android clears the recorded denial', async () => {
  mockStatus(requestMultiple, 'denied');
  await permissionManager.requestPermission('location');
  mockStatus(checkMultiple, 'granted');
  await permissionManager.checkPermission('location');
  mockStatus(checkMultiple, 'denied');

  expect(await permissionManager.checkPermission('location')).toBe('requestable');
});

test('the camera needs no permission on Android', async () => {
  expect(await permissionManager.requestPermission('camera')).toBe('granted');
});

test('approximate location is granted without a prompt for precise location', async () => {
  checkMultiple.mockResolvedValue({
    [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    [ANDROID.ACCESS_FINE_LOCATION]: 'denied',
  });
  expect(await permissionManager.requestPermission('location')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('notifications request alerts and sounds', async () => {
  checkNotifications.mockResolvedValue({ status: 'denied' });
  await permissionManager.requestPermission('notifications');
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});
