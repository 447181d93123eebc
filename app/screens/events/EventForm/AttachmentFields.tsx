import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { AttachmentGrid } from '@/components/AttachmentGrid';
import { AudioClip } from '@/components/AudioClip';
import { Icon, type IconName } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SPACING, useColors } from '@/config/theme';
import { useAudioPlayback } from '@/context/AudioPlaybackContext';
import { useFeedback } from '@/context/FeedbackContext';
import { type Attachment, formatDuration } from '@/domain/event';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMediaPicker } from '@/hooks/useMediaPicker';
import type { MediaRequest } from '@/platform/media';
import { RecordingBar } from './RecordingBar';
import type { AudioRecording } from './useAudioRecording';
import type { EventDraftControls } from './useEventDraft';

/** `request` is null for the app's own audio recorder. */
const SOURCES = [
  { name: 'photo', icon: 'camera-outline', request: { source: 'camera', type: 'image' } },
  { name: 'video', icon: 'video-outline', request: { source: 'camera', type: 'video' } },
  { name: 'library', icon: 'image-outline', request: { source: 'library', type: 'mixed', allowsMultiple: true } },
  { name: 'audio', icon: 'microphone-outline', request: null },
] as const satisfies { name: string; icon: IconName; request: MediaRequest | null }[];

interface AttachmentFieldsProps {
  attachments: Attachment[];
  draft: EventDraftControls;
  recording: AudioRecording;
}

export function AttachmentFields({ attachments, draft, recording }: AttachmentFieldsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { requestConfirmation } = useFeedback();
  const { stopPlayback } = useAudioPlayback();
  const pickMedia = useMediaPicker();
  const isRecording = recording.status !== 'idle';

  const [addAttachments, isAdding] = useAsyncAction(async (request: MediaRequest | null) => {
    await stopPlayback();
    if (!request) return recording.startRecording();
    // Android may kill the app while the camera or the library is in front.
    await draft.saveDraft();
    await draft.attachMedia(await pickMedia(request));
  });

  async function confirmAndRemove(attachment: Attachment) {
    const isConfirmed = await requestConfirmation({
      title: t(`attachments.removal.${attachment.type}.title`),
      message: t(`attachments.removal.${attachment.type}.message`, {
        duration: formatDuration(attachment.durationSec ?? 0),
      }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) draft.removeAttachment(attachment);
  }

  return (
    <View style={LAYOUT.stack}>
      <View style={styles.sources}>
        {SOURCES.map(({ name, icon, request }) => (
          <Touchable
            key={name}
            disabled={isRecording || isAdding}
            onPress={() => addAttachments(request)}
            style={[styles.source, { backgroundColor: colors.card }]}
          >
            <Icon name={icon} size={24} color="primary" />
            <AppText variant="caption" weight="medium" numberOfLines={1}>
              {t(`attachments.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {isRecording && <RecordingBar recording={recording} />}
      {attachments
        .filter(({ type }) => type === 'audio')
        .map((attachment) => (
          // Playback would change the iOS audio session under a recording.
          <AudioClip key={attachment.id} attachment={attachment} background="card" isDisabled={isRecording}>
            <RoundButton
              icon="close"
              label={t('attachments.removeRecording')}
              size={30}
              iconSize={18}
              color="secondaryText"
              onPress={() => confirmAndRemove(attachment)}
            />
          </AudioClip>
        ))}
      <AttachmentGrid attachments={attachments} tileSize={72} onRemove={confirmAndRemove} />
      {draft.isAttaching && (
        <View style={LAYOUT.row}>
          <ActivityIndicator size={16} aria-hidden />
          <AppText variant="footnote" color="secondaryText">
            {t('attachments.adding')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: SPACING.gap },
  source: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: SPACING.card, borderRadius: RADII.card },
});
