import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/context/FeedbackContext';

/** Returns the dismiss handler of a sheet, which asks before it calls `onDismiss` while `hasUnsavedInput`. */
export function useDiscardPrompt(hasUnsavedInput: boolean, onDismiss: () => void): () => Promise<void> {
  const requestDiscardConfirmation = useDiscardConfirmation();
  return async function confirmAndDismiss() {
    if (!hasUnsavedInput || (await requestDiscardConfirmation())) onDismiss();
  };
}

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
