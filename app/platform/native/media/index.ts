import type { MediaAdapters } from '@/platform/media';
import { VideoView } from './VideoView';
import { audioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { imageResizer } from './imageResizer';
import { mediaPicker } from './mediaPicker';

export function createMediaAdapters(): MediaAdapters {
  return { mediaPicker, imageResizer, audioRecorder: createAudioRecorder(), audioPlayer, VideoView };
}
