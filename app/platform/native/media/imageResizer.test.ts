import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ path: '/app cache/small', uri: 'file:///app%20cache/small' })),
}));

test.each([
  ['jpg', 'JPEG'],
  ['png', 'PNG'],
])('format=%s scales down to %s without metadata', async (format, expectedFormat) => {
  await imageResizer.resizeImage('/tmp/shop front.heic', { maxSidePixels: 2048, format });
  const [uri, width, height, nativeFormat, , , outputPath, keepMeta, options] =
    NativeImageResizer.createResizedImage.mock.lastCall;
  expect({ uri, width, height, nativeFormat, outputPath, keepMeta, options }).toEqual({
    uri: 'file:///tmp/shop%20front.heic',
    width: 2048,
    height: 2048,
    nativeFormat: expectedFormat,
    outputPath: null,
    keepMeta: false,
    options: { mode: 'contain', onlyScaleDown: true },
  });
});

test('returns the plain path of the result', async () => {
  expect(await imageResizer.resizeImage('/tmp/a.jpg', { maxSidePixels: 2048, format: 'jpg' })).toBe('/app cache/small');
});
