import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecimalSeparator } from '@/domain/import/numbers';
import type { SkippedRow } from '@/domain/import/skippedRow';
import { useFormatter } from '@/hooks/useFormatter';
import { QuestionView } from '../shared/QuestionView';

interface DecimalQuestionProps {
  header: ReactNode;
  /** Its `value`, such as `1,800`, has one separator followed by three digits. */
  row: SkippedRow;
  onAnswer(separator: DecimalSeparator): void;
}

export function DecimalQuestion({ header, row: { rowNumber, value = '' }, onAnswer }: DecimalQuestionProps) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatter();
  const wholeAmount = Number(value.replace(/\D/g, ''));
  const writtenSeparator = value.includes(',') ? ',' : '.';
  return (
    <QuestionView
      header={header}
      title={t('imports.decimals.title', { value })}
      message={t('imports.decimals.message', { rowNumber })}
      answers={([',', '.'] as const).map((separator) => ({
        title: formatDecimalInput(separator === writtenSeparator ? wholeAmount / 1000 : wholeAmount),
        subtitle: separator === ',' ? t('imports.decimals.comma') : t('imports.decimals.point'),
        onPress: () => onAnswer(separator),
      }))}
    />
  );
}
