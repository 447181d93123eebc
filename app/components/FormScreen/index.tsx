import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';
import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TitleBar } from '@/components/TitleBar';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type Output, useSchemaForm } from '@/hooks/useSchemaForm';

interface FormScreenProps<Schema extends AnyObjectSchema, Values extends FieldValues, Result> {
  title: string;
  subtitle?: string;
  schema: Schema;
  defaultValues: Values;
  submitLabel?: string;
  onSubmit(output: Output<Schema, Values>): Promise<Result>;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?(result: Result): void;
  deletion?: {
    label: string;
    /** Confirms and deletes. Resolves with false when the user declines. */
    onDelete(): Promise<boolean>;
    /** Leaves the screen after a deletion. The default goes back. */
    onDeleted?(): void;
  };
  children(form: UseFormReturn<Values, unknown, Output<Schema, Values>>): ReactNode;
}

/** A whole-screen form: validation, a pinned Save button that acts once, and a prompt before input is discarded. */
export function FormScreen<Schema extends AnyObjectSchema, Values extends FieldValues, Result>({
  title,
  subtitle,
  schema,
  defaultValues,
  submitLabel,
  onSubmit,
  onSaved,
  deletion,
  children,
}: FormScreenProps<Schema, Values, Result>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, submitForm, isSubmitting } = useSchemaForm(schema, defaultValues, async (output) => {
    const result = await onSubmit(output);
    leaveScreen(onSaved && (() => onSaved(result)));
  });
  const liftDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const [deleteRecord] = useAsyncAction(async () => {
    if (await deletion?.onDelete()) leaveScreen(deletion?.onDeleted);
  });

  function leaveScreen(navigate = () => navigation.goBack()): void {
    liftDiscardGuard();
    // If the agent closed the form during the write, going back would close the screen beneath it.
    if (navigation.isFocused()) navigate();
  }

  return (
    <Screen>
      <TitleBar variant="close" title={title} subtitle={subtitle} />
      <ScrollBody>
        {children(form)}
        {deletion && (
          <ActionButton variant="destructive" icon="trash-can-outline" label={deletion.label} onPress={deleteRecord} />
        )}
      </ScrollBody>
      <ActionFooter primary={{ label: submitLabel ?? t('common.save'), isBusy: isSubmitting, onPress: submitForm }} />
    </Screen>
  );
}
