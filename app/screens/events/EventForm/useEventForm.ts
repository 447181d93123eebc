import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/context/FeedbackContext';
import { type EventDraft, eventSchema } from '@/domain/event';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useDeleteEventMutation, useSaveEventMutation } from '@/store/eventApi';
import { useAudioRecording } from './useAudioRecording';
import { useEventDraft } from './useEventDraft';

/** The state of the event form, and its three exits: save, delete and discard. Each closes the draft. */
export function useEventForm(initialValues: EventDraft, isRestored: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { requestConfirmation } = useFeedback();
  const [saveEvent] = useSaveEventMutation();
  const [deleteEvent] = useDeleteEventMutation();

  const { form, submitForm } = useSchemaForm(eventSchema, initialValues, async (event) => {
    await saveEvent(event).unwrap();
    closeForm();
  });
  const draft = useEventDraft(form);
  const recording = useAudioRecording((media) => draft.attachMedia([media]));
  const hasUnsavedInput = isRestored || form.formState.isDirty || recording.status !== 'idle' || draft.isAttaching;
  const liftDiscardGuard = useDiscardGuard(hasUnsavedInput, draft.closeDraft);

  // An unchanged form has a draft too, once the camera was opened or a change was reverted.
  const closeUnchangedDraft = useEffectEvent(() => {
    if (!hasUnsavedInput) draft.closeDraft();
  });
  useEffect(() => navigation.addListener('beforeRemove', () => closeUnchangedDraft()), [navigation]);

  function closeForm() {
    draft.closeDraft();
    liftDiscardGuard();
    closeScreen();
  }

  const [saveForm, isSaving] = useAsyncAction(async () => {
    if (draft.isAttaching) return;
    await recording.stopRecording();
    await submitForm();
  });

  const [confirmAndDelete] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('events.deleteTitle'),
      message: t('events.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteEvent(form.getValues('id')).unwrap();
    closeForm();
  });

  return { form, draft, recording, isBusy: isSaving || draft.isAttaching, saveForm, confirmAndDelete };
}
