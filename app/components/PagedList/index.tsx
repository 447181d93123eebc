import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type QueryState, QueryView } from '@/components/QueryView';
import { SPACING } from '@/config/theme';

const CELL_MARGIN = SPACING.gap / 2;

// FlashList positions its initial items with a default height, and corrects only 250 positions at a time. With taller
// items the uncorrected positions overlap, and hundreds of items mount at once. The rest therefore follow the first layout.
const MAX_INITIAL_ITEM_COUNT = 250;

type ListOptions<Item> = Pick<FlashListProps<Item>, 'numColumns' | 'onEndReached' | 'getItemType'>;

interface CardListProps<Item> extends ListOptions<Item> {
  items: Item[];
  /** While this function keeps its identity, only the rows whose item changed render again. */
  renderItem(item: Item, previousItem: Item | undefined): ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  /** The list scrolls to the top when this value changes. */
  resetKey?: unknown;
}

interface CellProps<Item> extends Pick<CardListProps<Item>, 'renderItem'> {
  item: Item;
  previousItem: Item | undefined;
  index: number;
}

function Cell<Item>({ item, previousItem, index, renderItem }: CellProps<Item>) {
  return (
    <View testID={`list-item-${index}`} style={styles.cell}>
      {renderItem(item, previousItem)}
    </View>
  );
}

const MemoizedCell = memo(Cell) as typeof Cell;

/** A virtualized list of cards with the standard margins. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  resetKey,
  ...listOptions
}: CardListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isTruncated, setIsTruncated] = useState(items.length > MAX_INITIAL_ITEM_COUNT);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return (
    <FlashList
      ref={listRef}
      data={isTruncated ? items.slice(0, MAX_INITIAL_ITEM_COUNT) : items}
      onLoad={() => setIsTruncated(false)}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <MemoizedCell item={item} previousItem={items[index - 1]} index={index} renderItem={renderItem} />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.margin}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.margin}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      // With the default, a row added at the top would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.page - CELL_MARGIN, paddingBottom: SPACING.gap + bottom }}
      {...listOptions}
    />
  );
}

export interface PagedQueryState<Item> extends QueryState<{ pages: Item[][] }> {
  originalArgs?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> extends Omit<CardListProps<Item>, 'items' | 'onEndReached' | 'resetKey'> {
  query: PagedQueryState<Item>;
  emptyView: ReactNode;
}

/** A `CardList` over an infinite query, with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({ query, emptyView, ...listProps }: PagedListProps<Item>) {
  const items = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <QueryView query={query}>
      {() =>
        items.length === 0 ? (
          !query.isFetching && emptyView
        ) : (
          <CardList
            items={items}
            resetKey={JSON.stringify(query.originalArgs)}
            onEndReached={loadNextPage}
            {...listProps}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: CELL_MARGIN, paddingBottom: SPACING.gap },
  margin: { paddingHorizontal: CELL_MARGIN },
});
