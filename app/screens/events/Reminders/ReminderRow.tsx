import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EventKindIcon } from '@/components/EventKindIcon';
import { PillButton } from '@/components/PillButton';
import { ReminderBadge } from '@/components/ReminderBadge';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import { useFeedback } from '@/context/FeedbackContext';
import { isReminderDue, type Reminder } from '@/domain/reminder';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useEventKindName } from '@/hooks/useEventKindName';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { useSetReminderMutation } from '@/store/reminderApi';

export function ReminderRow({ reminder, now, onPostpone }: { reminder: Reminder; now: Date; onPostpone(): void }) {
  const { t } = useTranslation();
  const { showMessage, showError } = useFeedback();
  const getKindName = useEventKindName();
  const openEvent = useOpenEvent();
  const [setReminder] = useSetReminderMutation();
  const { id: eventId, reminderAt } = reminder;
  const [markDone] = useAsyncAction(async () => {
    await setReminder({ eventId, reminderAt: null }).unwrap();
    showMessage(t('reminders.markedDone'), {
      label: t('common.undo'),
      onPress: () => setReminder({ eventId, reminderAt }).unwrap().catch(showError),
    });
  });

  return (
    <Card>
      <Touchable onPress={() => openEvent(eventId)} style={styles.summary}>
        <EventKindIcon kind={reminder.kind} />
        <View style={styles.texts}>
          <AppText weight="medium" numberOfLines={2}>
            {reminder.customerName}
          </AppText>
          <AppText variant="footnote" color="secondaryText" numberOfLines={2}>
            {reminder.text ?? getKindName(reminder.kind)}
          </AppText>
          <ReminderBadge reminderAt={reminderAt} isScheduled={reminder.isReminderScheduled} now={now} />
        </View>
      </Touchable>
      <View style={[LAYOUT.row, styles.actions]}>
        <PillButton icon="clock-outline" label={t('reminders.postpone')} isTinted onPress={onPostpone} />
        <PillButton
          icon="check"
          label={t('common.done')}
          isTinted={!isReminderDue(reminderAt, now)}
          onPress={markDone}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.card },
  texts: { flex: 1, gap: 4 },
  actions: { flexWrap: 'wrap', justifyContent: 'flex-end' },
});
