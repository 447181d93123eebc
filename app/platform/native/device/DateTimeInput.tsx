import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { useFormatter } from '@/hooks/useFormatter';
import type { DateTimeInputProps } from '@/platform/device';

function PickerSheet({ mode, title, value, onConfirm, onDismiss }: DateTimeInputProps) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <BottomSheetModal
      title={title}
      onDismiss={onDismiss}
      footer={<ActionButton label={t('common.done')} onPress={() => onConfirm(selectedValue)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        locale={locale}
        themeVariant={theme.dark ? 'dark' : 'light'}
        accentColor={theme.colors.primary}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
    </BottomSheetModal>
  );
}

function PickerDialog({ mode, value, onConfirm, onDismiss }: DateTimeInputProps) {
  // The library reopens the dialog whenever one of these props changes identity.
  const [initialProps] = useState({
    value,
    onDismiss,
    onValueChange: (_event: unknown, date: Date) => onConfirm(date),
  });
  return <DateTimePicker mode={mode} {...initialProps} />;
}

export function DateTimeInput(props: DateTimeInputProps) {
  return Platform.OS === 'ios' ? <PickerSheet {...props} /> : <PickerDialog {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
