import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ZipArchiver } from '@/platform/storage';
import { createParentDirectory, fileStorage } from './fileStorage';

const PROGRESS_INTERVAL_MS = 250;

export const zipArchiver: ZipArchiver = {
  async listEntries(zipPath) {
    const entries = await listContents(zipPath);
    return entries.map(({ path, size, isDirectory }) => ({ path, sizeBytes: size, isDirectory }));
  },
  async extractArchive(zipPath, directory, { signal, onProgress } = {}) {
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
      await unzip(zipPath, directory, { signal });
    } finally {
      subscription.remove();
    }
  },
  async createArchive({ directories, totalBytes }, zipPath, { signal, onProgress } = {}) {
    await createParentDirectory(zipPath);
    let isRunning = true;
    // Android reports a whole subdirectory as one step, so progress is derived from the size of the archive.
    const timer = setInterval(async () => {
      const sizeBytes = await fileStorage.getFileSize(zipPath).catch(() => null);
      if (isRunning && sizeBytes) onProgress?.(Math.min(sizeBytes / totalBytes, 1));
    }, PROGRESS_INTERVAL_MS);
    try {
      await zip(directories, zipPath, { compressionLevel: BEST_SPEED, signal });
    } finally {
      isRunning = false;
      clearInterval(timer);
    }
  },
};
