import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RoundButton } from '@/components/RoundButton';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING, useColors } from '@/config/theme';
import { formatDuration } from '@/domain/event';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { AudioRecording } from './useAudioRecording';

const BAR_COUNT = 26;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

export function RecordingBar({ recording }: { recording: AudioRecording }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [durationMs, setDurationMs] = useState(0);
  const [levels, setLevels] = useState<number[]>([]);
  const [togglePause] = useAsyncAction(recording.togglePause);
  const [stopRecording] = useAsyncAction(recording.stopRecording);
  const isPaused = recording.status === 'paused';
  useImperativeHandle(
    recording.progressListenerRef,
    () => (progress) => {
      setDurationMs(progress.durationMs);
      setLevels((previousLevels) => [...previousLevels, progress.level].slice(-BAR_COUNT));
    },
    []
  );

  return (
    <View style={[LAYOUT.row, styles.frame, { backgroundColor: colors.primaryTint }]}>
      <AppText role="timer" variant="amount" color={isPaused ? 'secondaryText' : 'primary'} style={styles.timer}>
        {formatDuration(durationMs / 1000)}
      </AppText>
      <View aria-hidden style={styles.waveform}>
        {Array.from({ length: BAR_COUNT }, (_, index) => {
          const height = Math.max(MIN_BAR_HEIGHT, (levels[index] ?? 0) * MAX_BAR_HEIGHT);
          const activeColor = isPaused ? colors.secondaryText : colors.primary;
          const backgroundColor = index < levels.length ? activeColor : colors.divider;
          return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </View>
      <RoundButton
        icon={isPaused ? 'microphone' : 'pause'}
        label={t(isPaused ? 'attachments.resumeRecording' : 'attachments.pauseRecording')}
        background="background"
        onPress={togglePause}
      />
      <RoundButton
        icon="stop"
        label={t('attachments.stopRecording')}
        color="onPrimary"
        background="primary"
        onPress={stopRecording}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, padding: SPACING.card },
  timer: { fontVariant: ['tabular-nums'] },
  waveform: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: 3, flexShrink: 1, borderRadius: RADII.pill },
});
