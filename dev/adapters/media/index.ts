import type { MediaAdapters } from '@/platform/media';
import type { BrowserFileStorage } from '../storage/fileStorage';
import { VideoView } from './VideoView';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createImageResizer } from './imageResizer';
import { createMediaPicker } from './mediaPicker';

export function createMediaAdapters(fileStorage: BrowserFileStorage): MediaAdapters {
  return {
    mediaPicker: createMediaPicker(fileStorage),
    imageResizer: createImageResizer(fileStorage),
    audioRecorder: createAudioRecorder(fileStorage),
    audioPlayer: createAudioPlayer(fileStorage),
    VideoView,
  };
}
