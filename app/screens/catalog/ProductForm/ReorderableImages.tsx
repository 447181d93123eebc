import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams, ScaleDecorator } from 'react-native-draggable-flatlist';
import { AppText } from '@/components/AppText';
import { ImageThumbnail } from '@/components/ImageThumbnail';
import { OptionSheet } from '@/components/OptionSheet';
import { Touchable } from '@/components/Touchable';
import { FIXED_COLORS, RADII, SPACING } from '@/config/theme';
import type { ProductImage } from '@/domain/product';

const THUMBNAIL_SIZE = 80;
const CELL_MARGIN = SPACING.gap / 2;
const LONG_PRESS_DELAY_MS = 250;
// The gesture that activates first wins: scrolling above the touch slop, and the list's pan gesture below it.
const PAN_DISTANCE_AT_REST = 20;
const PAN_DISTANCE_WHILE_DRAGGING = 5;

interface ReorderableImagesProps {
  images: ProductImage[];
  onChange(images: ProductImage[]): void;
}

/** A long press drags an image. A tap opens a menu that makes the same moves without dragging. */
export function ReorderableImages({ images, onChange }: ReorderableImagesProps) {
  const { t } = useTranslation();
  const [menuImage, setMenuImage] = useState<ProductImage | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const describePosition = (index: number) => t('productImages.position', { number: index + 1, total: images.length });

  function renderImage({ item, drag }: RenderItemParams<ProductImage>) {
    const index = images.findIndex(({ id }) => id === item.id);
    return (
      <ScaleDecorator>
        <Touchable
          aria-label={describePosition(index)}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onLongPress={drag}
          onPress={() => setMenuImage(item)}
          style={styles.cell}
        >
          <ImageThumbnail mediaPath={item.thumbnailPath} size={THUMBNAIL_SIZE} />
        </Touchable>
        {index === 0 && (
          <View style={styles.coverBadge}>
            <AppText variant="micro" weight="medium" numberOfLines={1} style={styles.coverText}>
              {t('productImages.cover')}
            </AppText>
          </View>
        )}
      </ScaleDecorator>
    );
  }

  function renderMenu(image: ProductImage) {
    const index = images.findIndex(({ id }) => id === image.id);
    const otherImages = images.filter(({ id }) => id !== image.id);
    const moveImage = (toIndex: number) =>
      onChange([...otherImages.slice(0, toIndex), image, ...otherImages.slice(toIndex)]);
    return (
      <OptionSheet
        title={describePosition(index)}
        options={[
          index > 0 && { icon: 'star-outline', label: t('productImages.makeCover'), onPress: () => moveImage(0) },
          index > 0 && {
            icon: 'arrow-left',
            label: t('productImages.moveEarlier'),
            onPress: () => moveImage(index - 1),
          },
          index < images.length - 1 && {
            icon: 'arrow-right',
            label: t('productImages.moveLater'),
            onPress: () => moveImage(index + 1),
          },
          {
            icon: 'trash-can-outline',
            label: t('productImages.delete'),
            isDestructive: true,
            onPress: () => onChange(otherImages),
          },
        ]}
        onDismiss={() => setMenuImage(null)}
      />
    );
  }

  return (
    <>
      <DraggableFlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        activationDistance={isDragging ? PAN_DISTANCE_WHILE_DRAGGING : PAN_DISTANCE_AT_REST}
        data={images}
        keyExtractor={({ id }) => id}
        renderItem={renderImage}
        onDragBegin={() => setIsDragging(true)}
        onDragEnd={({ data }) => {
          setIsDragging(false);
          onChange(data);
        }}
        containerStyle={styles.list}
        contentContainerStyle={styles.content}
      />
      {menuImage && renderMenu(menuImage)}
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.page },
  content: { paddingHorizontal: SPACING.page - CELL_MARGIN },
  cell: { margin: CELL_MARGIN },
  coverBadge: {
    position: 'absolute',
    left: CELL_MARGIN + 4,
    bottom: CELL_MARGIN + 4,
    maxWidth: THUMBNAIL_SIZE - 8,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.mediaOverlay,
    pointerEvents: 'none',
  },
  coverText: { color: FIXED_COLORS.onMedia },
});
