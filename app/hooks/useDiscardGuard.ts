import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/context/FeedbackContext';

/**
 * Asks before the screen is left, by any means, while `hasUnsavedInput`. Returns a function that lifts the guard; call
 * it after a save and before navigating.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const isLiftedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isLiftedRef.current) {
      const isConfirmed = await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isLiftedRef.current = true;
  };
}
