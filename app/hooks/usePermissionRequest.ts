import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import type { PermissionName } from '@/platform/device';

/** Returns a function that explains a denied permission and offers the system settings. */
export function useSettingsOffer(): (title: string, reason: string) => Promise<void> {
  const { t } = useTranslation();
  const { permissionManager } = useAdapters();
  const { requestConfirmation } = useFeedback();

  return async function offerSettings(title, reason) {
    const shouldOpenSettings = await requestConfirmation({
      title,
      message: reason,
      confirmLabel: t('permissions.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (shouldOpenSettings) await permissionManager.openSettings();
  };
}

/** Returns a function that requests a permission and, on denial, gives the reason and offers the system settings. */
export function usePermissionRequest(): (name: PermissionName) => Promise<boolean> {
  const { t } = useTranslation();
  const { permissionManager } = useAdapters();
  const offerSettings = useSettingsOffer();

  return async function requestPermission(name) {
    if ((await permissionManager.requestPermission(name)) === 'granted') return true;
    await offerSettings(t(`permissions.${name}.title`), t(`permissions.${name}.reason`));
    return false;
  };
}
