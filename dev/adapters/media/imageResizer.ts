import type { ImageResizer } from '@/platform/media';
import type { BrowserFileStorage } from '../storage/fileStorage';

export function createImageResizer(fileStorage: BrowserFileStorage): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxSidePixels, format }) {
      const bitmap = await createImageBitmap(await fileStorage.readBlob(sourcePath));
      const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
      const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      const blob = await canvas.convertToBlob({ type: format === 'png' ? 'image/png' : 'image/jpeg', quality: 0.82 });
      return fileStorage.writeTemporaryBlob(blob, format);
    },
  };
}
