import { AppError } from '@/domain/errors';
import type { MediaPicker, PickedMedia } from '@/platform/media';
import { simulator } from '../../simulator';
import { chooseFiles } from '../browserFiles';
import type { BrowserFileStorage } from '../storage/fileStorage';

const ACCEPTED_TYPES = { image: 'image/*', video: 'video/*', mixed: 'image/*,video/*' };

function readVideoDurationSec(file: File): Promise<number | null> {
  const video = Object.assign(document.createElement('video'), { src: URL.createObjectURL(file) });
  return new Promise((resolve) => {
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? Math.round(video.duration) : null);
    video.onerror = () => resolve(null);
  });
}

/** The camera and the library are both the browser's file chooser. */
export function createMediaPicker(fileStorage: BrowserFileStorage): MediaPicker {
  async function storeFile(file: File): Promise<PickedMedia> {
    const path = await fileStorage.writeTemporaryBlob(file, file.name.slice(file.name.lastIndexOf('.') + 1));
    return file.type.startsWith('video/')
      ? { path, type: 'video', durationSec: await readVideoDurationSec(file) }
      : { path, type: 'image', durationSec: null };
  }

  return {
    async pickMedia({ source, type, allowsMultiple = false }) {
      if (source === 'library' && simulator.deniedPermissions.includes(source)) {
        throw new AppError('mediaAccessDenied', 'simulator.deniedPermissions includes library');
      }
      const files = await chooseFiles({ accept: ACCEPTED_TYPES[type], multiple: allowsMultiple });
      return Promise.all(files.map(storeFile));
    },
  };
}
