import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ImageThumbnail } from '@/components/ImageThumbnail';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING, useColors } from '@/config/theme';
import type { ProductImage } from '@/domain/product';

const THUMBNAIL_SIZE = 52;
const BORDER_WIDTH = 2;
const BORDER_GAP = 2;
const CELL_SIZE = THUMBNAIL_SIZE + 2 * (BORDER_WIDTH + BORDER_GAP);
const VISIBLE_PRECEDING_CELL_COUNT = 2;

interface ThumbnailStripProps {
  images: ProductImage[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function ThumbnailStrip({ images, selectedIndex, onSelect }: ThumbnailStripProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const listRef = useRef<FlatList<ProductImage>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(0, selectedIndex - VISIBLE_PRECEDING_CELL_COUNT) * CELL_SIZE });
  }, [selectedIndex]);

  if (images.length < 2) return null;
  return (
    <FlatList
      ref={listRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={images}
      getItemLayout={(_images, index) => ({ length: CELL_SIZE, offset: CELL_SIZE * index, index })}
      renderItem={({ item, index }) => (
        <Touchable
          role="radio"
          aria-checked={index === selectedIndex}
          aria-label={t('productImages.position', { number: index + 1, total: images.length })}
          onPress={() => onSelect(index)}
          style={[styles.cell, { borderColor: index === selectedIndex ? colors.primary : colors.transparent }]}
        >
          <ImageThumbnail mediaPath={item.thumbnailPath} size={THUMBNAIL_SIZE} />
        </Touchable>
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACING.card, paddingTop: SPACING.gap },
  cell: { borderWidth: BORDER_WIDTH, padding: BORDER_GAP, borderRadius: RADII.card },
});
