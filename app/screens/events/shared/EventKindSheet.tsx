import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { ActionRow } from '@/components/ActionFooter';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { FormTextField } from '@/components/FormTextField';
import { useFeedback } from '@/context/FeedbackContext';
import { type EventKind, eventKindSchema } from '@/domain/eventKind';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useEventKindName } from '@/hooks/useEventKindName';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useDeleteEventKindMutation, useSaveEventKindMutation } from '@/store/eventApi';

interface EventKindSheetProps {
  /** Omitted for a new kind. */
  kind?: EventKind;
  onSaved?(kindId: string): void;
  onDismiss(): void;
}

export function EventKindSheet({ kind, onSaved, onDismiss }: EventKindSheetProps) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const getKindName = useEventKindName();
  const initialName = kind ? getKindName(kind) : '';
  const [kindId] = useState(() => kind?.id ?? createUuid());
  const [saveEventKind] = useSaveEventKindMutation();
  const [deleteEventKind] = useDeleteEventKindMutation();
  const { form, submitForm, isSubmitting } = useSchemaForm(eventKindSchema, { name: initialName }, async ({ name }) => {
    await saveEventKind({ id: kindId, name }).unwrap();
    onDismiss();
    onSaved?.(kindId);
  });
  const confirmAndDismiss = useDiscardPrompt(form.formState.isDirty, onDismiss);
  const [confirmAndDelete] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('eventKinds.deleteTitle', { name: initialName }),
      message: t('eventKinds.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteEventKind(kindId).unwrap();
    onDismiss();
  });

  return (
    <BottomSheetModal
      title={t(kind ? 'eventKinds.rename' : 'eventKinds.new')}
      onDismiss={confirmAndDismiss}
      footer={
        <ActionRow
          primary={{ label: t('common.save'), isBusy: isSubmitting, onPress: submitForm }}
          secondary={
            kind && !kind.builtInKey
              ? { label: t('eventKinds.delete'), variant: 'destructive', onPress: confirmAndDelete }
              : undefined
          }
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        maxLength={60}
        onSubmitEditing={submitForm}
      />
    </BottomSheetModal>
  );
}
