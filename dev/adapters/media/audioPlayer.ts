import type { AudioPlayer } from '@/platform/media';
import type { BrowserFileStorage } from '../storage/fileStorage';

export function createAudioPlayer(fileStorage: BrowserFileStorage): AudioPlayer {
  const audio = new Audio();
  return {
    async startPlayback(path, { onProgress, onEnd }) {
      // Unlike the file's URI, a blob URL is seekable.
      audio.src = URL.createObjectURL(await fileStorage.readBlob(path));
      audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
      audio.onended = () => onEnd();
      await audio.play();
    },
    pausePlayback: async () => audio.pause(),
    resumePlayback: () => audio.play(),
    async seekPlayback(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async stopPlayback() {
      audio.ontimeupdate = null;
      audio.onended = null;
      audio.pause();
      URL.revokeObjectURL(audio.src);
    },
  };
}
