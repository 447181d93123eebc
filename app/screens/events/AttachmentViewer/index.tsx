import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyListView } from '@/components/EmptyListView';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { ZoomableImage } from '@/components/ZoomableImage';
import { FIXED_COLORS } from '@/config/theme';
import { useAdapters } from '@/context/AdaptersContext';
import type { Attachment } from '@/domain/event';
import type { ScreenProps } from '@/navigation/types';
import { resolveMediaPath } from '@/services/mediaFiles';

function AttachmentView({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const { fileStorage, VideoView } = useAdapters();
  const { bottom } = useSafeAreaInsets();
  const [hasVideoFailed, setHasVideoFailed] = useState(false);
  const uri = fileStorage.getUri(resolveMediaPath(fileStorage, attachment.path));
  if (hasVideoFailed) {
    return (
      <EmptyListView
        icon="video-off-outline"
        tone="error"
        title={t('attachments.videoUnreadable.title')}
        message={t('attachments.videoUnreadable.message')}
      />
    );
  }
  return (
    <View style={[styles.backdrop, { paddingBottom: bottom }]}>
      {attachment.type === 'video' ? (
        <VideoView uri={uri} onError={() => setHasVideoFailed(true)} />
      ) : (
        <ZoomableImage uri={uri} label={t('attachments.photo')} />
      )}
    </View>
  );
}

export function AttachmentViewerScreen({ route }: ScreenProps<'AttachmentViewer'>) {
  const { t } = useTranslation();
  const { attachments, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const attachment = attachments[index];
  const hasSeveral = attachments.length > 1;
  return (
    <Screen isWide>
      <TitleBar
        variant="close"
        title={t(attachment.type === 'video' ? 'attachments.video' : 'attachments.photo')}
        subtitle={hasSeveral ? t('attachments.position', { number: index + 1, total: attachments.length }) : undefined}
      >
        {hasSeveral && (
          <>
            <RoundButton
              icon="chevron-left"
              label={t('attachments.previous')}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <RoundButton
              icon="chevron-right"
              label={t('attachments.next')}
              isDisabled={index === attachments.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        )}
      </TitleBar>
      <AttachmentView key={attachment.id} attachment={attachment} />
    </Screen>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, backgroundColor: FIXED_COLORS.mediaBackground } });
