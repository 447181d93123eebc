import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { DateField } from '@/components/DateField';
import { FormTextField } from '@/components/FormTextField';
import { type RoundInput, roundSchema } from '@/domain/round';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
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
  const { form, submitForm, isSubmitting } = useSchemaForm(roundSchema, defaultValues, async (input) => {
    await onSubmit(input);
    onDismiss();
  });
  const { field: dateField } = useController({ control: form.control, name: 'date' });
  const confirmAndDismiss = useDiscardPrompt(form.formState.isDirty, onDismiss);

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
