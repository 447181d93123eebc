import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/components/ActionFooter';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import { FormTextField } from '@/components/FormTextField';
import type { TextFieldProps } from '@/components/TextField';
import type { radiusSchema } from '@/domain/analysis';
import { useFormatter } from '@/hooks/useFormatter';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface NumberSheetProps {
  title: string;
  schema: typeof radiusSchema;
  value: number;
  presets: number[];
  field: TextFieldProps;
  formatPreset(value: number): string;
  removal?: { label: string; onPress(): void };
  onConfirm(value: number): void;
  onDismiss(): void;
}

/** Chooses a number from presets, or by typing it. */
export function NumberSheet({
  title,
  schema,
  value,
  presets,
  field,
  formatPreset,
  removal,
  onConfirm,
  onDismiss,
}: NumberSheetProps) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatter();

  function confirmValue(nextValue: number) {
    onDismiss();
    onConfirm(nextValue);
  }

  const { form, submitForm } = useSchemaForm(schema, { value: formatDecimalInput(value) }, async (output) =>
    confirmValue(output.value)
  );
  return (
    <BottomSheetModal
      title={title}
      onDismiss={onDismiss}
      footer={<ActionRow secondary={removal} primary={{ label: t('common.done'), onPress: submitForm }} />}
    >
      <FilterChipRow>
        {presets.map((preset) => (
          <FilterChip
            key={preset}
            label={formatPreset(preset)}
            isSelected={preset === value}
            onPress={() => confirmValue(preset)}
          />
        ))}
      </FilterChipRow>
      <FormTextField control={form.control} name="value" isLarge onSubmitEditing={submitForm} {...field} />
    </BottomSheetModal>
  );
}
