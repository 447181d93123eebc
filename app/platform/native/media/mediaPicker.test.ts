import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

beforeEach(() => {
  launchCamera.mockReset().mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockReset().mockResolvedValue({ didCancel: true });
});

test('converts assets to decoded paths and whole seconds', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      { uri: 'file:///tmp/shop%20front.jpg', type: 'image/jpeg' },
      { uri: 'file:///tmp/clip.mov', type: 'video/quicktime', duration: 9.6 },
    ],
  });
  expect(await mediaPicker.pickMedia({ source: 'library', type: 'mixed' })).toEqual([
    { path: '/tmp/shop front.jpg', type: 'image', durationSec: null },
    { path: '/tmp/clip.mov', type: 'video', durationSec: 10 },
  ]);
});

test.each([
  ['ios', { quality: 0.9, assetRepresentationMode: 'compatible' }],
  ['android', { quality: 1, assetRepresentationMode: 'current' }],
])('on %s, requests a photo with the encoding options %j', async (platform, expectedOptions) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await mediaPicker.pickMedia({ source: 'camera', type: 'image' });
  expect(launchCamera).toHaveBeenCalledWith({ mediaType: 'photo', ...expectedOptions });
});

test.each([
  [true, 0],
  [false, 1],
])('allowsMultiple=%s gives selectionLimit=%d', async (allowsMultiple, selectionLimit) => {
  await mediaPicker.pickMedia({ source: 'library', type: 'image', allowsMultiple });
  expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit }));
});

test('resolves with no media on cancellation', async () => {
  expect(await mediaPicker.pickMedia({ source: 'camera', type: 'video' })).toEqual([]);
});

test.each([
  ['camera_unavailable', { code: 'cameraUnavailable' }],
  ['permission', { code: 'mediaAccessDenied' }],
  ['others', { message: expect.stringContaining('errorCode=others') }],
])('rejects for errorCode=%s', async (errorCode, expectedError) => {
  launchCamera.mockResolvedValue({ errorCode });
  await expect(mediaPicker.pickMedia({ source: 'camera', type: 'image' })).rejects.toMatchObject(expectedError);
});
