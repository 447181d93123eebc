import { type Asset, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '@/domain/errors';
import type { MediaPicker, PickedMedia } from '@/platform/media';
import { convertUriToPath } from '../fileUri';

function convertAsset({ uri, type, duration }: Asset): PickedMedia {
  if (!uri) throw new Error('The image picker returned an asset without a uri');
  const isVideo = type?.startsWith('video/') ?? false;
  return {
    path: convertUriToPath(uri),
    type: isVideo ? 'video' : 'image',
    durationSec: isVideo && duration !== undefined ? Math.round(duration) : null,
  };
}

export const mediaPicker: MediaPicker = {
  async pickMedia({ source, type, allowsMultiple }) {
    // A quality below 1 and the compatible representation make iOS convert HEIC to JPEG.
    const options = {
      mediaType: type === 'image' ? 'photo' : type,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    } as const;
    const response = await (source === 'camera'
      ? launchCamera(options)
      : launchImageLibrary({ ...options, selectionLimit: allowsMultiple ? 0 : 1 }));
    if (response.didCancel) return [];
    if (response.errorCode) {
      const message = `The image picker failed with errorCode=${response.errorCode}: ${response.errorMessage}`;
      if (response.errorCode === 'camera_unavailable') throw new AppError('cameraUnavailable', message);
      if (response.errorCode === 'permission') throw new AppError('mediaAccessDenied', message);
      throw new Error(message);
    }
    return (response.assets ?? []).map(convertAsset);
  },
};
