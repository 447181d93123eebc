import { useState } from 'react';
import type { FieldFrameProps } from '@/components/FieldFrame';
import { SelectField } from '@/components/SelectField';
import { useAdapters } from '@/context/AdaptersContext';
import { type CalendarDate, convertToCalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import { useFormatter } from '@/hooks/useFormatter';

interface DateFieldProps extends FieldFrameProps {
  value: CalendarDate | null;
  onChange(value: CalendarDate): void;
  onClear?(): void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { DateTimeInput, clock } = useAdapters();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        value={value && formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeInput
          mode="date"
          title={fieldProps.label}
          value={value ? parseCalendarDate(value) : clock.getCurrentTime()}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(convertToCalendarDate(date));
          }}
        />
      )}
    </>
  );
}
