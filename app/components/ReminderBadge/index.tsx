import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/StatusBadge';
import type { Instant } from '@/domain/calendarDate';
import { isReminderDue } from '@/domain/reminder';
import { useInstantLabel } from '@/hooks/useInstantLabel';

const APPEARANCES = {
  due: { labelKey: 'reminders.dueBadge', icon: 'bell-ring-outline', tone: 'error' },
  scheduled: { labelKey: 'reminders.badge', icon: 'bell-outline', tone: 'warning' },
  notScheduled: { labelKey: 'reminders.notScheduledBadge', icon: 'bell-off-outline', tone: 'neutral' },
} as const;

interface ReminderBadgeProps {
  reminderAt: Instant;
  isScheduled: boolean;
  now: Date;
}

export function ReminderBadge({ reminderAt, isScheduled, now }: ReminderBadgeProps) {
  const { t } = useTranslation();
  const formatInstant = useInstantLabel();
  const upcomingStatus = isScheduled ? 'scheduled' : 'notScheduled';
  const { labelKey, icon, tone } = APPEARANCES[isReminderDue(reminderAt, now) ? 'due' : upcomingStatus];
  return (
    <View style={styles.frame}>
      <StatusBadge label={t(labelKey, { time: formatInstant(reminderAt) })} icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'flex-start', maxWidth: '100%' } });
