import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { AppText } from '@/components/AppText';
import { RoundButton } from '@/components/RoundButton';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, useColors } from '@/config/theme';
import { addCalendarDays, type CalendarDate, type DateRange } from '@/domain/calendarDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

const ANY_MONDAY = '2024-01-01';
const WEEK_DATES = Array.from({ length: 7 }, (_, dayIndex) => addCalendarDays(ANY_MONDAY, dayIndex));

interface MonthHeaderProps {
  month: { toString(format: string): string };
  addMonth(monthCount: number): void;
}

// The library's own header and day read month and day names from a global table; these use the app's formatter.
function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <View style={LAYOUT.stack}>
      <View style={LAYOUT.spreadRow}>
        <RoundButton icon="chevron-left" label={t('periods.previousMonth')} onPress={() => addMonth(-1)} />
        <AppText variant="heading">{formatDate(month.toString('yyyy-MM-dd'), 'monthYear')}</AppText>
        <RoundButton icon="chevron-right" label={t('periods.nextMonth')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEK_DATES.map((date) => (
          <AppText key={date} variant="caption" color="secondaryText" style={[LAYOUT.fill, LAYOUT.centeredText]}>
            {formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface RangeCalendarProps {
  range: DateRange | null;
  onSelectDate(date: CalendarDate): void;
}

export function RangeCalendar({ range, onSelectDate }: RangeCalendarProps) {
  const colors = useColors();
  const { formatDate } = useFormatter();
  const today = useToday();

  const renderDay: CalendarProps['dayComponent'] = ({ date }) => {
    if (!date) return null;
    const { dateString, day } = date;
    const isEdge = dateString === range?.startDate || dateString === range?.endDate;
    const isInside = range !== null && dateString > range.startDate && dateString < range.endDate;
    return (
      <Touchable
        aria-label={formatDate(dateString, 'long')}
        onPress={() => onSelectDate(dateString)}
        style={[
          LAYOUT.centered,
          styles.day,
          isInside && { backgroundColor: colors.primaryTint },
          isEdge && { backgroundColor: colors.primary },
        ]}
      >
        <AppText weight={dateString === today ? 'bold' : 'regular'} color={isEdge ? 'onPrimary' : 'text'}>
          {day}
        </AppText>
      </Touchable>
    );
  };

  return (
    <Calendar
      current={range?.startDate ?? today}
      firstDay={1}
      hideExtraDays
      customHeader={MonthHeader}
      dayComponent={renderDay}
      theme={{ calendarBackground: colors.transparent, weekVerticalMargin: 1 }}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { minHeight: 340, paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: 4 },
  day: { width: '96%', height: SIZES.touchTarget, borderRadius: RADII.button },
});
