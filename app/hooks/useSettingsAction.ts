import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns the "Open settings" action of a notice about a denied permission. */
export function useSettingsAction() {
  const { t } = useTranslation();
  const { permissionManager } = useAdapters();
  const [openSettings] = useAsyncAction(() => permissionManager.openSettings());
  return { label: t('permissions.openSettings'), onPress: openSettings };
}
