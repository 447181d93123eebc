import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '@/platform/media';
import { convertPathToUri } from '../fileUri';

const JPEG_QUALITY = 82;
const ROTATION_DEGREES = 0;

export const imageResizer: ImageResizer = {
  async resizeImage(sourcePath, { maxSidePixels, format }) {
    const outputPath = null;
    const keepsMetadata = false;
    const { path } = await NativeImageResizer.createResizedImage(
      convertPathToUri(sourcePath),
      maxSidePixels,
      maxSidePixels,
      format === 'png' ? 'PNG' : 'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      outputPath,
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true }
    );
    return path;
  },
};
