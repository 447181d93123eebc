import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { useFeedback } from '@/context/FeedbackContext';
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
  const { showError } = useFeedback();
  const [initialValue] = useState(value);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);
  // The library's component would reopen the dialog whenever a callback changed identity.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError(error) {
        showError(error);
        handleDismiss();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialValue, showError]);
  return null;
}

export function DateTimeInput(props: DateTimeInputProps) {
  return Platform.OS === 'ios' ? <PickerSheet {...props} /> : <PickerDialog {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
