import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '@/components/FilterChipRow';
import { isReminderDue } from '@/domain/reminder';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useGetReminderSummaryQuery } from '@/store/reminderApi';

/** Counts the reminders that are not done, and opens their list. */
export function RemindersChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { reminderCount, earliestReminderAt } = useGetReminderSummaryQuery().data ?? {};
  return (
    <FilterChip
      label={reminderCount ? t('reminders.count', { count: reminderCount }) : t('reminders.title')}
      icon={earliestReminderAt && isReminderDue(earliestReminderAt, now) ? 'bell-ring' : 'bell-outline'}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
