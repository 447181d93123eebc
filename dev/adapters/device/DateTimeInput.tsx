import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type CSSProperties, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { useColors } from '@/config/theme';
import type { DateTimeInputProps } from '@/platform/device';

const INPUT_STYLE: CSSProperties = { padding: 14, border: 0, borderRadius: 8, font: '22px Roboto-Bold' };

export function DateTimeInput({ mode, title, value, onConfirm, onDismiss }: DateTimeInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const inputRef = useRef<HTMLInputElement>(null);
  const initialParts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function confirmValue() {
    const parts = { ...initialParts };
    if (inputRef.current?.value) parts[mode] = inputRef.current.value;
    onConfirm(parseISO(`${parts.date}T${parts.time}`));
  }

  return (
    <BottomSheetModal
      title={title}
      onDismiss={onDismiss}
      footer={<ActionButton label={t('common.done')} onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        type={mode}
        aria-label={title}
        defaultValue={initialParts[mode]}
        style={{ ...INPUT_STYLE, color: colors.text, background: colors.card }}
      />
    </BottomSheetModal>
  );
}
