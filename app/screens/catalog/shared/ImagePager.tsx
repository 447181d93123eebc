import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LAYOUT } from '@/config/layout';
import { FIXED_COLORS, RADII, SPACING } from '@/config/theme';
import type { ProductImage } from '@/domain/product';

interface ImagePagerProps {
  images: ProductImage[];
  index: number;
  isSwipeDisabled?: boolean;
  renderPage(image: ProductImage, index: number): ReactElement;
  onIndexChange(index: number): void;
}

interface PageListProps extends ImagePagerProps {
  pageSize: { width: number; height: number };
}

function PageList({ images, index, isSwipeDisabled, renderPage, onIndexChange, pageSize }: PageListProps) {
  const listRef = useRef<FlatList<ProductImage>>(null);
  const [initialIndex] = useState(index);
  const visibleIndexRef = useRef(index);
  useEffect(() => {
    if (index === visibleIndexRef.current) return;
    visibleIndexRef.current = index;
    // An animation would report each page that it passes.
    listRef.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function reportVisiblePage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    // A rotation clamps the offset before this list is replaced, which is no swipe.
    if (Math.abs(nativeEvent.layoutMeasurement.width - pageSize.width) > 1) return;
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    if (visibleIndex === visibleIndexRef.current || !images[visibleIndex]) return;
    visibleIndexRef.current = visibleIndex;
    onIndexChange(visibleIndex);
  }

  return (
    <FlatList
      ref={listRef}
      testID="image-pages"
      horizontal
      pagingEnabled
      scrollEnabled={!isSwipeDisabled}
      showsHorizontalScrollIndicator={false}
      data={images}
      renderItem={(page) => <View style={pageSize}>{renderPage(page.item, page.index)}</View>}
      getItemLayout={(_images, pageIndex) => ({
        length: pageSize.width,
        offset: pageSize.width * pageIndex,
        index: pageIndex,
      })}
      initialScrollIndex={initialIndex}
      // A decoded image takes up to 16 MB, so only the neighbouring pages stay mounted.
      initialNumToRender={1}
      windowSize={3}
      scrollEventThrottle={16}
      onScroll={reportVisiblePage}
    />
  );
}

/** Fills its parent with one image at a time, and shows the position of that image. */
export function ImagePager(props: ImagePagerProps) {
  const { images, index } = props;
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  return (
    <View
      testID="image-pager"
      onLayout={({ nativeEvent: { layout } }) => setPageSize({ width: layout.width, height: layout.height })}
      style={LAYOUT.fill}
    >
      {/* The scroll offset of a page depends on the width, so a rotation mounts a new list at the same index. */}
      {pageSize.width > 0 && <PageList key={pageSize.width} pageSize={pageSize} {...props} />}
      {images.length > 1 && (
        <View style={styles.counter}>
          <AppText variant="caption" weight="medium" style={styles.counterText}>
            {`${index + 1} / ${images.length}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: SPACING.page,
    bottom: SPACING.card,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.mediaOverlay,
    pointerEvents: 'none',
  },
  counterText: { color: FIXED_COLORS.onMedia },
});
