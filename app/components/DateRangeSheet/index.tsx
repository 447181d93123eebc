import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import type { CalendarDate, DateRange } from '@/domain/calendarDate';
import { usePeriodLabel } from '@/hooks/usePeriodLabel';
import { RangeCalendar } from './RangeCalendar';

interface DateRangeSheetProps {
  initialRange: DateRange | null;
  onConfirm(range: DateRange): void;
  onDismiss(): void;
}

export function DateRangeSheet({ initialRange, onConfirm, onDismiss }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const formatPeriod = usePeriodLabel();
  const [range, setRange] = useState(initialRange);

  /** A press extends a one-day range, and otherwise starts a new one. */
  function selectDate(date: CalendarDate) {
    const anchorDate = range && range.startDate === range.endDate ? range.startDate : date;
    const [startDate, endDate] = [anchorDate, date].sort();
    setRange({ startDate, endDate });
  }

  function confirmRange() {
    onDismiss();
    if (range) onConfirm(range);
  }

  return (
    <BottomSheetModal
      title={t('periods.customTitle')}
      onDismiss={onDismiss}
      footer={<ActionButton label={t('common.done')} isDisabled={!range} onPress={confirmRange} />}
    >
      <AppText color={range ? 'text' : 'secondaryText'}>
        {range ? formatPeriod(range) : t('periods.customHint')}
      </AppText>
      <RangeCalendar range={range} onSelectDate={selectDate} />
    </BottomSheetModal>
  );
}
