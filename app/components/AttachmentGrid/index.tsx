import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { FIXED_COLORS, RADII, SPACING } from '@/config/theme';
import { type Attachment, formatDuration } from '@/domain/event';
import { useMediaUri } from '@/hooks/useMediaUri';

function PhotoTile({ mediaPath, size }: { mediaPath: string; size: number }) {
  const uri = useMediaUri(mediaPath) ?? undefined;
  return <Image source={{ uri }} resizeMode="cover" style={[styles.photoTile, { width: size, height: size }]} />;
}

function VideoTile({ durationSec, size }: { durationSec: number | null; size: number }) {
  return (
    <View style={[LAYOUT.centered, styles.videoTile, { width: size, height: size }]}>
      <Icon name="play-circle" size={26} style={styles.onMedia} />
      {durationSec !== null && (
        <AppText variant="micro" weight="medium" style={styles.onMedia}>
          {formatDuration(durationSec)}
        </AppText>
      )}
    </View>
  );
}

interface AttachmentGridProps {
  attachments: Attachment[];
  tileSize: number;
  onRemove?(attachment: Attachment): void;
}

/** Shows the photos and videos among `attachments` as tiles that open the viewer. */
export function AttachmentGrid({ attachments, tileSize, onRemove }: AttachmentGridProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visualAttachments = attachments.filter(({ type }) => type !== 'audio');
  if (visualAttachments.length === 0) return null;
  return (
    <View style={styles.grid}>
      {visualAttachments.map((attachment, index) => {
        const isVideo = attachment.type === 'video';
        const name = t(isVideo ? 'attachments.videoName' : 'attachments.photoName', { number: index + 1 });
        return (
          <View key={attachment.id}>
            <Touchable
              aria-label={name}
              onPress={() =>
                navigation.navigate('AttachmentViewer', { attachments: visualAttachments, initialIndex: index })
              }
            >
              {isVideo ? (
                <VideoTile durationSec={attachment.durationSec} size={tileSize} />
              ) : (
                <PhotoTile mediaPath={attachment.thumbnailPath ?? attachment.path} size={tileSize} />
              )}
            </Touchable>
            {onRemove && (
              <Touchable
                aria-label={t('attachments.remove', { name })}
                hitSlop={11}
                onPress={() => onRemove(attachment)}
                style={[LAYOUT.centered, styles.removeButton]}
              >
                <Icon name="close" size={15} style={styles.onMedia} />
              </Touchable>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  photoTile: { borderRadius: RADII.field },
  videoTile: { borderRadius: RADII.field, backgroundColor: FIXED_COLORS.ink },
  onMedia: { color: FIXED_COLORS.onMedia },
  removeButton: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.mediaOverlay,
  },
});
