import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { FIXED_COLORS, RADII, SIZES, SPACING, useColors } from '@/config/theme';
import { useAdapters } from '@/context/AdaptersContext';
import type { Instant } from '@/domain/calendarDate';
import { calculatePresetTime, isReminderDue, type ReminderPreset } from '@/domain/reminder';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useReconcileRemindersMutation } from '@/store/reminderApi';
import { DateTimeFields } from '../shared/DateTimeFields';
import { ReminderAccessNotice } from '../shared/ReminderAccessNotice';

const PRESETS = ['tomorrow', 'inAWeek', 'inAMonth'] as const;

function ReminderSwitch({ isOn, onToggle }: { isOn: boolean; onToggle(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={onToggle}
      style={[styles.row, { backgroundColor: colors.card }]}
    >
      <Icon name="bell-outline" color="primary" size={22} />
      <AppText weight="medium" style={LAYOUT.fill}>
        {t('reminders.remindMe')}
      </AppText>
      <View
        style={[
          styles.track,
          isOn && styles.activeTrack,
          { backgroundColor: colors[isOn ? 'primary' : 'secondaryText'] },
        ]}
      >
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

interface ReminderFieldsProps {
  value: Instant | null;
  /** The saved reminder, which may remain although it has passed. */
  storedValue: Instant | null;
  onChange(value: Instant | null): void;
}

export function ReminderFields({ value, storedValue, onChange }: ReminderFieldsProps) {
  const { t } = useTranslation();
  const { permissionManager } = useAdapters();
  const now = useCurrentTime();
  const [reconcileReminders] = useReconcileRemindersMutation();
  const [selectPreset] = useAsyncAction(async (preset: ReminderPreset) => {
    // A denial does not block the reminder; the notice below explains it.
    if ((await permissionManager.checkPermission('notifications')) === 'requestable') {
      await permissionManager.requestPermission('notifications');
      reconcileReminders();
    }
    onChange(calculatePresetTime(preset, now));
  });

  return (
    <>
      <ReminderSwitch isOn={value !== null} onToggle={() => (value ? onChange(null) : selectPreset('tomorrow'))} />
      {value ? (
        <>
          <DateTimeFields
            dateLabel={t('reminders.date')}
            timeLabel={t('reminders.time')}
            value={value}
            error={value !== storedValue && isReminderDue(value, now) ? t('errors.reminderInPast') : undefined}
            onChange={onChange}
          />
          <ReminderAccessNotice />
        </>
      ) : null}
      <FilterChipRow>
        {PRESETS.map((preset) => (
          <FilterChip
            key={preset}
            label={t(`reminders.presets.${preset}`)}
            isSelected={value === calculatePresetTime(preset, now)}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </FilterChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
  },
  track: { width: 46, padding: 3, borderRadius: RADII.pill },
  activeTrack: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: FIXED_COLORS.paper },
});
