import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { DateField } from '@/components/DateField';
import { TimeField } from '@/components/TimeField';
import { LAYOUT } from '@/config/layout';
import { convertToCalendarDate, type Instant } from '@/domain/calendarDate';
import { combineDateAndTime } from '@/domain/reminder';

interface DateTimeFieldsProps {
  dateLabel: string;
  timeLabel: string;
  value: Instant;
  error?: string;
  onChange(value: Instant): void;
}

export function DateTimeFields({ dateLabel, timeLabel, value, error, onChange }: DateTimeFieldsProps) {
  const time = new Date(value);
  const date = convertToCalendarDate(time);
  return (
    <View style={LAYOUT.stack}>
      <View style={LAYOUT.fieldRow}>
        <DateField
          label={dateLabel}
          value={date}
          onChange={(newDate) => onChange(combineDateAndTime(newDate, time))}
          style={styles.date}
        />
        <TimeField
          label={timeLabel}
          value={time}
          onChange={(newTime) => onChange(combineDateAndTime(date, newTime))}
          style={styles.time}
        />
      </View>
      {error ? (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ date: { flex: 4 }, time: { flex: 3 } });
