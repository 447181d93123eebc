import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeSheet } from '@/components/DateRangeSheet';
import { MenuChip } from '@/components/MenuChip';
import { type Period, PERIOD_PRESETS } from '@/domain/period';
import { usePeriodLabel } from '@/hooks/usePeriodLabel';

interface PeriodChipProps {
  period: Period | null;
  onChange(period: Period): void;
  /** Adds an "Any date" choice. */
  onClear?(): void;
}

export function PeriodChip({ period, onChange, onClear }: PeriodChipProps) {
  const { t } = useTranslation();
  const formatPeriod = usePeriodLabel();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const customRange = typeof period === 'string' ? null : period;
  return (
    <>
      <MenuChip
        title={t('periods.title')}
        activeLabel={period ? formatPeriod(period) : undefined}
        options={[
          onClear !== undefined && { label: t('periods.any'), isSelected: period === null, onPress: onClear },
          ...PERIOD_PRESETS.map((preset) => ({
            label: formatPeriod(preset),
            isSelected: period === preset,
            onPress: () => onChange(preset),
          })),
          { label: t('periods.custom'), isSelected: customRange !== null, onPress: () => setIsCalendarOpen(true) },
        ]}
      />
      {isCalendarOpen && (
        <DateRangeSheet initialRange={customRange} onConfirm={onChange} onDismiss={() => setIsCalendarOpen(false)} />
      )}
    </>
  );
}
