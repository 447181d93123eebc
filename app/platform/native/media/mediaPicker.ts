import { Platform } from 'react-native';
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

function getEncodingOptions() {
  return Platform.OS === 'ios'
    ? // iOS labels HEIC bytes as JPEG unless these options make it convert them.
      ({ quality: 0.9, assetRepresentationMode: 'compatible' } as const)
    : // Android would decode the whole photo to re-encode it, and never answers if that exhausts the memory. These
      // options leave the original to the image resizer, which subsamples.
      ({ quality: 1, assetRepresentationMode: 'current' } as const);
}

export const mediaPicker: MediaPicker = {
  async pickMedia({ source, type, allowsMultiple }) {
    const options = { mediaType: type === 'image' ? 'photo' : type, ...getEncodingOptions() } as const;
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
