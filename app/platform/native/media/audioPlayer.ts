import Sound from 'react-native-nitro-sound';
import type { AudioPlayer } from '@/platform/media';
import { convertPathToUri } from '../fileUri';

export const audioPlayer: AudioPlayer = {
  async startPlayback(path, { onProgress, onEnd }) {
    Sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition));
    Sound.addPlaybackEndListener(() => onEnd());
    await Sound.startPlayer(convertPathToUri(path));
  },
  async pausePlayback() {
    await Sound.pausePlayer();
  },
  async resumePlayback() {
    await Sound.resumePlayer();
  },
  async seekPlayback(positionMs) {
    await Sound.seekToPlayer(positionMs);
  },
  async stopPlayback() {
    Sound.removePlayBackListener();
    Sound.removePlaybackEndListener();
    await Sound.stopPlayer();
  },
};
