import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RoundButton } from '@/components/RoundButton';
import { LAYOUT } from '@/config/layout';
import { type ColorName, RADII, SIZES, SPACING, useColors } from '@/config/theme';
import { useAudioPlayback } from '@/context/AudioPlaybackContext';
import { type Attachment, formatDuration } from '@/domain/event';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveEffect } from '@/hooks/useLeaveEffect';

interface PlaybackTrackProps {
  /** From 0 to 1. */
  progress: number;
  /** Omitted while the recording is not the current one. */
  onSeek?(progress: number): void;
}

function PlaybackTrack({ progress, onSeek }: PlaybackTrackProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('attachments.playbackPosition')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onSeek !== undefined}
      onResponderRelease={({ nativeEvent }) => onSeek?.(Math.min(1, Math.max(0, nativeEvent.locationX / width)))}
      style={styles.trackArea}
    >
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View style={[styles.track, { width: `${progress * 100}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

interface AudioClipProps {
  attachment: Attachment;
  background: ColorName;
  isDisabled?: boolean;
  /** Controls after the duration. */
  children?: ReactNode;
}

/** Plays a recording. Playback ends when the clip is removed or its screen is covered. */
export function AudioClip({ attachment, background, isDisabled, children }: AudioClipProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const audioPlayback = useAudioPlayback();
  const playback = audioPlayback.playback?.mediaPath === attachment.path ? audioPlayback.playback : null;
  const isPlaying = playback !== null && !playback.isPaused;
  const durationSec = attachment.durationSec ?? 0;
  const positionSec = Math.min(durationSec, (playback?.positionMs ?? 0) / 1000);
  const [togglePlayback] = useAsyncAction(() => audioPlayback.togglePlayback(attachment.path));
  const [seekPlayback] = useAsyncAction((progress: number) =>
    audioPlayback.seekPlayback(progress * durationSec * 1000)
  );

  useLeaveEffect(() => {
    if (playback) audioPlayback.stopPlayback();
  });

  return (
    <View style={[LAYOUT.row, styles.clip, { backgroundColor: colors[background] }]}>
      <RoundButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'attachments.pause' : 'attachments.play')}
        size={30}
        color="onPrimary"
        background="primary"
        isDisabled={isDisabled}
        onPress={togglePlayback}
      />
      <PlaybackTrack progress={positionSec / (durationSec || 1)} onSeek={playback ? seekPlayback : undefined} />
      <AppText variant="footnote" color="secondaryText" style={styles.duration}>
        {playback ? `${formatDuration(positionSec)} / ${formatDuration(durationSec)}` : formatDuration(durationSec)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: RADII.pill, paddingHorizontal: SPACING.gap },
  trackArea: { flex: 1, height: SIZES.touchTarget, justifyContent: 'center' },
  // Touches must reach the track area, because `locationX` is relative to the touched view.
  track: { height: 5, borderRadius: RADII.pill, pointerEvents: 'none' },
  duration: { paddingRight: 4, fontVariant: ['tabular-nums'] },
});
