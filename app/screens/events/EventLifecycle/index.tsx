import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import { useBackgroundEffect } from '@/hooks/useBackgroundEffect';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { useLazyGetEventQuery, useLazyListUnfinishedFormsQuery } from '@/store/eventApi';
import { useReconcileRemindersMutation } from '@/store/reminderApi';

/** Reopens the forms that were open when the app was killed. Returns whether that has finished. */
function useFormRestoration(): boolean {
  const navigation = useNavigation();
  const [listUnfinishedForms] = useLazyListUnfinishedFormsQuery();
  const [isFinished, setIsFinished] = useState(false);
  const restoreForms = useEffectEvent(async () => {
    const { data: forms = [] } = await listUnfinishedForms();
    for (const { draft, isEventStored } of forms) {
      const params = { eventId: isEventStored ? draft.id : undefined, restoredDraft: draft };
      navigation.dispatch(StackActions.push('EventForm', params));
    }
    setIsFinished(true);
  });
  useEffect(() => {
    restoreForms();
  }, []);
  return isFinished;
}

/** Renders nothing. Restores unfinished forms, keeps reminders scheduled, and opens the event of a pressed one. */
export function EventLifecycle() {
  const { t } = useTranslation();
  const { notificationScheduler } = useAdapters();
  const { showMessage, showError } = useFeedback();
  const openEvent = useOpenEvent();
  const [getEvent] = useLazyGetEventQuery();
  const [reconcileReminders] = useReconcileRemindersMutation();
  const areFormsRestored = useFormRestoration();

  const handlePress = useEffectEvent(async (eventId: string) => {
    const { data: event, error } = await getEvent(eventId);
    if (error) showError(error);
    else if (event) openEvent(eventId);
    else showMessage(t('events.deleted'));
  });

  // Presses wait for the restoration, so that an event with an unfinished form opens with that input.
  useEffect(() => {
    if (!areFormsRestored) return;
    reconcileReminders();
    return notificationScheduler.subscribe({
      onPress: (eventId) => handlePress(eventId),
      onDelivery: () => reconcileReminders(),
    });
  }, [areFormsRestored, notificationScheduler, reconcileReminders]);
  useForegroundEffect(reconcileReminders);
  // The texts of notifications follow a renamed customer or a changed language.
  useBackgroundEffect(reconcileReminders);

  return null;
}
