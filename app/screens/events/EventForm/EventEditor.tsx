import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBanner } from '@/components/NoticeBanner';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TitleBar } from '@/components/TitleBar';
import type { CustomerEvent, EventDraft } from '@/domain/event';
import { isReminderDue } from '@/domain/reminder';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGetCustomerQuery } from '@/store/customerApi';
import { DateTimeFields } from '../shared/DateTimeFields';
import { AttachmentFields } from './AttachmentFields';
import { CustomerField } from './CustomerField';
import { KindChips } from './KindChips';
import { ReminderFields } from './ReminderFields';
import { useEventForm } from './useEventForm';

interface EventEditorProps {
  initialValues: EventDraft;
  storedEvent?: CustomerEvent;
  /** `initialValues` is the input of a form that was open when the app was killed. */
  isRestored: boolean;
}

export function EventEditor({ initialValues, storedEvent, isRestored }: EventEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { form, draft, recording, isBusy, saveForm, confirmAndDelete } = useEventForm(initialValues, isRestored);
  const [customerId, kindId, occurredAt, reminderAt, attachments] = useWatch({
    control: form.control,
    name: ['customerId', 'kindId', 'occurredAt', 'reminderAt', 'attachments'],
  });
  const customerName = useGetCustomerQuery(customerId ?? skipToken).data?.businessName;
  const hasCustomerField = storedEvent !== undefined || initialValues.customerId === null;
  const hasDueReminder =
    reminderAt !== null && reminderAt === storedEvent?.reminderAt && isReminderDue(reminderAt, now);

  function setField(name: 'customerId' | 'kindId' | 'occurredAt' | 'reminderAt', value: string | null) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  function markReminderDone() {
    setField('reminderAt', null);
    saveForm();
  }

  return (
    <Screen>
      <TitleBar
        variant="close"
        title={t(storedEvent ? 'events.edit' : 'events.new')}
        subtitle={hasCustomerField ? undefined : customerName}
      >
        {storedEvent && customerId ? (
          <RoundButton
            icon="card-account-details-outline"
            label={t('events.openCustomer')}
            onPress={() => navigation.navigate('CustomerDetail', { customerId })}
          />
        ) : null}
      </TitleBar>
      <ScrollBody>
        {isRestored && <NoticeBanner icon="history" tone="info" message={t('events.restored')} />}
        {hasDueReminder && (
          <NoticeBanner
            icon="bell-ring-outline"
            message={t('reminders.isDue')}
            action={{ label: t('reminders.markDone'), onPress: markReminderDone }}
          />
        )}
        {hasCustomerField && (
          <CustomerField
            customerName={customerName ?? null}
            isInitiallyOpen={customerId === null}
            hasError={form.formState.errors.customerId !== undefined}
            onChange={(value) => setField('customerId', value)}
          />
        )}
        <KindChips value={kindId} onChange={(value) => setField('kindId', value)} />
        <DateTimeFields
          dateLabel={t('events.date')}
          timeLabel={t('events.time')}
          value={occurredAt}
          onChange={(value) => setField('occurredAt', value)}
        />
        <FormTextField
          control={form.control}
          name="text"
          kind="multiline"
          label={t('fields.notes')}
          placeholder={t('events.notesPlaceholder')}
        />
        <AttachmentFields attachments={attachments} draft={draft} recording={recording} />
        <ReminderFields
          value={reminderAt}
          storedValue={storedEvent?.reminderAt ?? null}
          onChange={(value) => setField('reminderAt', value)}
        />
        {storedEvent && (
          <ActionButton
            variant="destructive"
            icon="trash-can-outline"
            label={t('events.delete')}
            onPress={confirmAndDelete}
          />
        )}
      </ScrollBody>
      <ActionFooter primary={{ label: t('events.save'), isBusy, onPress: saveForm }} />
    </Screen>
  );
}
