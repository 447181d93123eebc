import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { FormTextField } from '@/components/FormTextField';
import { createVatSchema } from '@/domain/validation';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useFormatter } from '@/hooks/useFormatter';
import { useSchemaForm } from '@/hooks/useSchemaForm';

// A wrongly mapped column can hold thousands of distinct values.
const MAX_UNASSIGNED_CODE_COUNT = 30;

const ratesSchema = yup.object({ percents: yup.array(createVatSchema().optional()).required() });

interface VatRateSheetProps {
  unassignedCodes: string[];
  percentsByCode: Map<string, number>;
  onSave(percentsByCode: Map<string, number>): void;
  onDismiss(): void;
}

export function VatRateSheet({ unassignedCodes, percentsByCode, onSave, onDismiss }: VatRateSheetProps) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatter();
  const codes = [...unassignedCodes.slice(0, MAX_UNASSIGNED_CODE_COUNT), ...percentsByCode.keys()];
  const initialTexts = codes
    .map((code) => percentsByCode.get(code))
    .map((percent) => (percent === undefined ? '' : formatDecimalInput(percent)));
  const { form, submitForm } = useSchemaForm(ratesSchema, { percents: initialTexts }, async ({ percents }) => {
    onDismiss();
    onSave(new Map(percents.flatMap((percent, index) => (percent === undefined ? [] : [[codes[index], percent]]))));
  });
  const confirmAndDismiss = useDiscardPrompt(form.formState.isDirty, onDismiss);

  return (
    <BottomSheetModal
      title={t('imports.catalog.ratesTitle')}
      onDismiss={confirmAndDismiss}
      footer={<ActionButton label={t('imports.columns.apply')} onPress={submitForm} />}
    >
      <AppText color="secondaryText">{t('imports.catalog.ratesMessage')}</AppText>
      {codes.map((code, index) => (
        <FormTextField
          key={code}
          control={form.control}
          name={`percents.${index}`}
          label={code}
          kind="decimal"
          suffix="%"
        />
      ))}
    </BottomSheetModal>
  );
}
