import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { NoticeBanner } from '@/components/NoticeBanner';
import { OptionSheet } from '@/components/OptionSheet';
import { SelectField } from '@/components/SelectField';
import { TimeField } from '@/components/TimeField';
import { LAYOUT } from '@/config/layout';
import type { RoundTiming } from '@/domain/round';
import { fitInterval, generateStopTimes } from '@/domain/stopSchedule';
import { convertToTimeOfDay, parseTimeOfDay } from '@/domain/timeOfDay';
import { useFormatter } from '@/hooks/useFormatter';

const INTERVAL_OPTIONS_MINUTES = [15, 20, 30, 45, 60, 90, 120];

interface RoundTimingFieldsProps {
  timing: RoundTiming;
  stopCount: number;
  onChange(timing: RoundTiming): void;
}

/** The start time and the interval, with the resulting time of the last stop. */
export function RoundTimingFields({ timing, stopCount, onChange }: RoundTimingFieldsProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [isChoosingInterval, setIsChoosingInterval] = useState(false);
  const fittedMinutes = fitInterval(timing, stopCount);
  const lastTime = generateStopTimes(timing, stopCount).slice(1).at(-1);
  return (
    <>
      <View style={LAYOUT.fieldRow}>
        <TimeField
          label={t('rounds.form.startTime')}
          value={parseTimeOfDay(timing.startTime)}
          style={LAYOUT.fill}
          onChange={(time) => onChange({ ...timing, startTime: convertToTimeOfDay(time) })}
        />
        <SelectField
          icon="timer-outline"
          label={t('rounds.form.interval')}
          value={t('rounds.form.minutes', { minutes: timing.intervalMinutes })}
          style={LAYOUT.fill}
          onPress={() => setIsChoosingInterval(true)}
        />
      </View>
      {fittedMinutes < timing.intervalMinutes && (
        <NoticeBanner icon="weather-night" message={t('rounds.form.intervalReduced', { minutes: fittedMinutes })} />
      )}
      {lastTime && (
        <AppText variant="footnote" color="secondaryText">
          {t('rounds.form.lastStop', { stopCount, time: formatTime(parseTimeOfDay(lastTime)) })}
        </AppText>
      )}
      {isChoosingInterval && (
        <OptionSheet
          title={t('rounds.form.interval')}
          options={INTERVAL_OPTIONS_MINUTES.map((minutes) => ({
            label: t('rounds.form.minutes', { minutes }),
            isSelected: minutes === timing.intervalMinutes,
            onPress: () => onChange({ ...timing, intervalMinutes: minutes }),
          }))}
          onDismiss={() => setIsChoosingInterval(false)}
        />
      )}
    </>
  );
}
