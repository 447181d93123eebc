import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import type { CustomerPin } from '@/domain/customer';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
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
  const [isEdited, setIsEdited] = useState(false);
  const confirmAndDismiss = useDiscardPrompt(isEdited, onDismiss);

  return (
    <BottomSheetModal hasList title={t('pinEditor.title')} onDismiss={confirmAndDismiss}>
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
