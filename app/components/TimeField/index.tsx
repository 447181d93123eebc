import { useState } from 'react';
import type { FieldFrameProps } from '@/components/FieldFrame';
import { SelectField } from '@/components/SelectField';
import { useAdapters } from '@/context/AdaptersContext';
import { useFormatter } from '@/hooks/useFormatter';

interface TimeFieldProps extends FieldFrameProps {
  value: Date;
  onChange(value: Date): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { DateTimeInput } = useAdapters();
  const { formatTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField {...fieldProps} icon="clock-outline" value={formatTime(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimeInput
          mode="time"
          title={fieldProps.label}
          value={value}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
        />
      )}
    </>
  );
}
