import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import { serializeError } from '@/domain/errors';
import type { MediaRequest, PickedMedia } from '@/platform/media';
import { usePermissionRequest } from './usePermissionRequest';

/** Returns a function that opens the camera or the library. It resolves with no media on cancellation or denial. */
export function useMediaPicker(): (request: MediaRequest) => Promise<PickedMedia[]> {
  const { t } = useTranslation();
  const { mediaPicker, permissionManager } = useAdapters();
  const { requestConfirmation } = useFeedback();
  const requestPermission = usePermissionRequest();

  return async function pickMedia(request) {
    if (request.source === 'camera') {
      if (!(await requestPermission('camera'))) return [];
      if (request.type === 'video' && !(await requestPermission('microphone'))) return [];
    }
    try {
      return await mediaPicker.pickMedia(request);
    } catch (error) {
      if (serializeError(error).code !== 'mediaAccessDenied') throw error;
      const shouldOpenSettings = await requestConfirmation({
        title: t('permissions.libraryTitle'),
        message: t('errors.mediaAccessDenied'),
        confirmLabel: t('permissions.openSettings'),
        cancelLabel: t('common.notNow'),
      });
      if (shouldOpenSettings) await permissionManager.openSettings();
      return [];
    }
  };
}
