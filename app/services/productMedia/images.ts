import { v4 as createUuid } from 'uuid';
import type { ProductImage } from '@/domain/product';
import type { Dependencies } from '../dependencies';
import { type MediaWriter, resolveMediaPath, runWithMediaWriter } from '../mediaFiles';

const IMAGE_SIDE_PIXELS = 2048;
const THUMBNAIL_SIDE_PIXELS = 512;

// The signatures of PNG, GIF, and lossless or extended WebP. JPEG would turn their transparent background black.
const ALPHA_FORMAT_PATTERN = /^(\x89PNG|GIF8|RIFF[^]{4}WEBPVP8[LX])/;
const SIGNATURE_BYTE_COUNT = 16;

export async function writeProductImage(
  { fileStorage }: Dependencies,
  mediaWriter: MediaWriter,
  sourcePath: string
): Promise<ProductImage> {
  const signature = atob(await fileStorage.readBase64(sourcePath, SIGNATURE_BYTE_COUNT));
  const format = ALPHA_FORMAT_PATTERN.test(signature) ? 'png' : 'jpg';
  const path = await mediaWriter.writeResizedImage(sourcePath, { maxSidePixels: IMAGE_SIDE_PIXELS, format });
  // The stored image decodes faster than the original.
  const thumbnailPath = await mediaWriter.writeResizedImage(resolveMediaPath(fileStorage, path), {
    maxSidePixels: THUMBNAIL_SIDE_PIXELS,
    format,
  });
  return { id: createUuid(), path, thumbnailPath };
}

/**
 * Converts a picked file into media files for `saveProduct`, and deletes it. If the image is never saved, the launch
 * cleanup deletes its files.
 */
export async function stageProductImage(dependencies: Dependencies, sourcePath: string): Promise<ProductImage> {
  try {
    return await runWithMediaWriter(dependencies, (mediaWriter) =>
      writeProductImage(dependencies, mediaWriter, sourcePath)
    );
  } finally {
    await dependencies.fileStorage.deletePath(sourcePath);
  }
}
