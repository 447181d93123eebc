import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '@/components/FilterChipRow';
import { dayCountSchema } from '@/domain/analysis';
import { NumberSheet } from './NumberSheet';
import type { CriteriaProps } from './criteria';

const CHIP_DAY_COUNTS = [30, 60, 90];
const SHEET_DAY_COUNTS = [7, 14, 180, 365];

export function DayCountChips({ criteria: { dayCount }, onChange }: CriteriaProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatDayCount = (count: number) => t('analyses.dayCount', { count });
  const isCustom = !CHIP_DAY_COUNTS.includes(dayCount);
  return (
    <>
      {CHIP_DAY_COUNTS.map((count) => (
        <FilterChip
          key={count}
          label={formatDayCount(count)}
          isSelected={count === dayCount}
          onPress={() => onChange({ dayCount: count })}
        />
      ))}
      <FilterChip
        label={isCustom ? formatDayCount(dayCount) : t('analyses.otherDayCount')}
        isSelected={isCustom}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NumberSheet
          title={t('analyses.dayCountTitle')}
          schema={dayCountSchema}
          value={dayCount}
          presets={SHEET_DAY_COUNTS}
          formatPreset={formatDayCount}
          field={{ kind: 'integer', label: t('analyses.days') }}
          onConfirm={(count) => onChange({ dayCount: count })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
