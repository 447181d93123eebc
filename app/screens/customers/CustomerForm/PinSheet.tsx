import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { useFeedback } from '@/context/FeedbackContext';
import type { CustomerPin } from '@/domain/customer';
import { PinEditor } from '../shared/PinEditor';

interface PinSheetProps {
  /** The town to look up, or null to start at `initialPin`. */
  city: string | null;
  initialPin: CustomerPin | null;
  onSelect(pin: CustomerPin): void;
  onDismiss(): void;
}

/** Edits the pin of a form that is not saved yet. */
export function PinSheet({ city, initialPin, onSelect, onDismiss }: PinSheetProps) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const [isEdited, setIsEdited] = useState(false);

  async function confirmAndDismiss() {
    const discardTexts = t('common.discard', { returnObjects: true });
    const { title, message, confirm: confirmLabel, cancel: cancelLabel } = discardTexts;
    if (await requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive: true })) onDismiss();
  }

  return (
    <BottomSheetModal hasList title={t('pinEditor.title')} onDismiss={isEdited ? confirmAndDismiss : onDismiss}>
      <PinEditor
        city={city}
        initialPin={initialPin}
        submitLabel={t('common.done')}
        onEdit={() => setIsEdited(true)}
        onSubmit={(pin) => {
          onSelect(pin);
          onDismiss();
        }}
      />
    </BottomSheetModal>
  );
}
