import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { useFeedback } from '@/context/FeedbackContext';
import type { Instant } from '@/domain/calendarDate';
import { calculatePresetTime, isReminderDue, type Reminder } from '@/domain/reminder';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useInstantLabel } from '@/hooks/useInstantLabel';
import { usePostponeReminderMutation } from '@/store/reminderApi';
import { joinDefined } from '@/utils/joinDefined';
import { DateTimeFields } from '../shared/DateTimeFields';

const PRESETS = ['inAnHour', 'tomorrow', 'inAWeek', 'inAMonth'] as const;

export function PostponeSheet({ reminder, onDismiss }: { reminder: Reminder; onDismiss(): void }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const now = useCurrentTime();
  const formatInstant = useInstantLabel();
  const [customTime, setCustomTime] = useState<Instant | null>(null);
  const [postponeReminder] = usePostponeReminderMutation();
  const [postponeUntil, isPostponing] = useAsyncAction(async (reminderAt: Instant) => {
    await postponeReminder({ eventId: reminder.id, reminderAt }).unwrap();
    onDismiss();
    showMessage(t('reminders.postponed', { time: formatInstant(reminderAt) }));
  });
  // A preset that precedes the reminder would not postpone it.
  const presetChoices = PRESETS.map((preset) => ({ preset, time: calculatePresetTime(preset, now) })).filter(
    ({ time }) => time > reminder.reminderAt
  );

  return (
    <BottomSheetModal
      title={t('reminders.postpone')}
      onDismiss={onDismiss}
      footer={
        customTime && (
          <ActionButton label={t('common.save')} isBusy={isPostponing} onPress={() => postponeUntil(customTime)} />
        )
      }
    >
      <AppText color="secondaryText" numberOfLines={2}>
        {joinDefined([formatInstant(reminder.reminderAt), reminder.customerName])}
      </AppText>
      {customTime ? (
        <DateTimeFields
          dateLabel={t('reminders.date')}
          timeLabel={t('reminders.time')}
          value={customTime}
          error={isReminderDue(customTime, now) ? t('errors.reminderInPast') : undefined}
          onChange={setCustomTime}
        />
      ) : (
        <RowGroup>
          {presetChoices.map(({ preset, time }) => (
            <GroupRow
              key={preset}
              label={t(`reminders.presets.${preset}`)}
              value={formatInstant(time)}
              trailingIcon={null}
              onPress={() => postponeUntil(time)}
            />
          ))}
          <GroupRow
            label={t('reminders.chooseTime')}
            onPress={() =>
              setCustomTime(
                isReminderDue(reminder.reminderAt, now) ? calculatePresetTime('tomorrow', now) : reminder.reminderAt
              )
            }
          />
        </RowGroup>
      )}
    </BottomSheetModal>
  );
}
