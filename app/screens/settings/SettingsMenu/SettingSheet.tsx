import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { FormTextField } from '@/components/FormTextField';
import type { TextFieldProps } from '@/components/TextField';
import type { Settings } from '@/domain/settings';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUpdateSettingsMutation } from '@/store/settingsApi';

interface SettingSheetProps {
  name: keyof Settings;
  schema: AnyObjectSchema;
  initialText: string;
  field: TextFieldProps;
  onDismiss(): void;
}

/** Edits one typed setting. */
export function SettingSheet({ name, schema, initialText, field, onDismiss }: SettingSheetProps) {
  const { t } = useTranslation();
  const [updateSettings] = useUpdateSettingsMutation();
  const { form, submitForm, isSubmitting } = useSchemaForm(schema, { [name]: initialText }, async (changes) => {
    await updateSettings(changes).unwrap();
    onDismiss();
  });
  const confirmAndDismiss = useDiscardPrompt(form.formState.isDirty, onDismiss);

  return (
    <BottomSheetModal
      title={field.label}
      onDismiss={confirmAndDismiss}
      footer={<ActionButton label={t('common.save')} isBusy={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField control={form.control} name={name} isLarge onSubmitEditing={submitForm} {...field} />
    </BottomSheetModal>
  );
}
