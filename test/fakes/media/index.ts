import type { MediaRequest, PickedMedia, ResizeOptions } from '@/platform/media';
import type { FakeFileStorage } from '../storage/fileStorage';
import { VideoView } from './VideoView';
import { createFakeAudioPlayer, createFakeAudioRecorder } from './audio';

export function createMediaFakes(fileStorage: FakeFileStorage) {
  const mediaPicker = {
    /** What the user picks next; empty means that the user cancels. */
    nextSelection: [] as PickedMedia[],
    requests: [] as MediaRequest[],
    async pickMedia(request: MediaRequest): Promise<PickedMedia[]> {
      mediaPicker.requests.push(request);
      return mediaPicker.nextSelection.splice(0);
    },
  };
  const imageResizer = {
    requests: [] as ResizeOptions[],
    /** Copies the bytes unchanged. The content `corrupt` cannot be decoded. */
    async resizeImage(sourcePath: string, options: ResizeOptions): Promise<string> {
      imageResizer.requests.push(options);
      const content = Buffer.from(await fileStorage.readBase64(sourcePath), 'base64');
      if (content.toString() === 'corrupt') throw new Error(`Cannot decode sourcePath=${sourcePath}`);
      return fileStorage.addTemporaryFile(content, options.format);
    },
  };
  return {
    mediaPicker,
    imageResizer,
    audioRecorder: createFakeAudioRecorder(fileStorage),
    audioPlayer: createFakeAudioPlayer(fileStorage),
    VideoView,
  };
}
