import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAdapters } from '@/context/AdaptersContext';
import { serializeError } from '@/domain/errors';
import type { MediaRequest, PickedMedia } from '@/platform/media';
import { usePermissionRequest, useSettingsOffer } from './usePermissionRequest';

/** Returns a function that opens the camera or the library. It resolves with no media on cancellation or denial. */
export function useMediaPicker(): (request: MediaRequest) => Promise<PickedMedia[]> {
  const { t } = useTranslation();
  const { mediaPicker } = useAdapters();
  const offerSettings = useSettingsOffer();
  const requestPermission = usePermissionRequest();

  return async function pickMedia(request) {
    if (request.source === 'camera') {
      if (!(await requestPermission('camera'))) return [];
      // On Android, the system's camera app records the sound under its own permission.
      const needsMicrophone = request.type === 'video' && Platform.OS !== 'android';
      if (needsMicrophone && !(await requestPermission('microphone'))) return [];
    }
    try {
      return await mediaPicker.pickMedia(request);
    } catch (error) {
      if (serializeError(error).code !== 'mediaAccessDenied') throw error;
      await offerSettings(t('permissions.libraryTitle'), t('errors.mediaAccessDenied'));
      return [];
    }
  };
}
