import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { DateField } from '@/components/DateField';
import { FormTextField } from '@/components/FormTextField';
import { useFeedback } from '@/context/FeedbackContext';
import { type RoundInput, roundSchema } from '@/domain/round';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface RoundFormSheetProps {
  title: string;
  submitLabel: string;
  defaultValues: RoundInput;
  /** Further fields, below the name and the date. */
  children?: ReactNode;
  onSubmit(input: RoundInput): Promise<unknown>;
  /** Also called after a successful `onSubmit`. */
  onDismiss(): void;
}

export function RoundFormSheet({
  title,
  submitLabel,
  defaultValues,
  children,
  onSubmit,
  onDismiss,
}: RoundFormSheetProps) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { form, submitForm, isSubmitting } = useSchemaForm(roundSchema, defaultValues, async (input) => {
    await onSubmit(input);
    onDismiss();
  });
  const { field: dateField } = useController({ control: form.control, name: 'date' });
  const { isDirty } = form.formState;

  async function confirmAndDismiss() {
    const canDismiss =
      !isDirty ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canDismiss) onDismiss();
  }

  return (
    <BottomSheetModal
      title={title}
      onDismiss={confirmAndDismiss}
      footer={<ActionButton label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={form.control} name="name" label={t('fields.name')} selectTextOnFocus />
      <DateField label={t('rounds.form.date')} value={dateField.value} onChange={dateField.onChange} />
      {children}
    </BottomSheetModal>
  );
}
