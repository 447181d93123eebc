import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import { buildDirectionsUrl, type Destination } from '@/domain/contactUrls';

/** Returns a function that opens the maps app with directions to a customer, or shows why it cannot. */
export function useDirections(): (destination: Destination) => Promise<void> {
  const { t } = useTranslation();
  const { urlOpener } = useAdapters();
  const { showMessage } = useFeedback();

  return async function openDirections(destination) {
    const url = buildDirectionsUrl(destination, Platform.OS === 'ios' ? 'ios' : 'android');
    if (!url) return showMessage(t('location.noDestination'));
    await urlOpener.openUrl(url).catch(() => showMessage(t('location.noMapsApp')));
  };
}
