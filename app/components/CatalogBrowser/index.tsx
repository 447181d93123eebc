import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { EmptyListView, NoMatchView } from '@/components/EmptyListView';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { SupplierPicker } from '@/components/SupplierPicker';
import { LAYOUT } from '@/config/layout';
import type { ProductListItem } from '@/domain/product';
import type { Settings } from '@/domain/settings';
import type { Supplier } from '@/domain/supplier';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useListCatalogInfiniteQuery } from '@/store/catalogApi';
import { useSettings } from '@/store/settingsApi';
import { CatalogChips, type ChipFilter } from './CatalogChips';
import { ViewModeButton } from './ViewModeButton';

const MIN_COLUMN_WIDTHS = { grid: 190, list: 440 };
const MIN_COLUMN_COUNTS = { grid: 2, list: 1 };

interface CatalogBrowserProps {
  supplier: Supplier;
  /** Omit to fix the supplier, as an order does. */
  onSelectSupplier?(supplier: Supplier): void;
  /** Offers the products that this customer has bought before, as a filter. */
  customerId?: string;
  /** Receives the search text on Enter. Resolving with true clears the search. */
  onSubmitCode?(code: string): Promise<boolean>;
  renderProduct(
    product: ProductListItem,
    viewMode: Settings['catalogViewMode'],
    isBoughtBeforeFilter: boolean
  ): ReactNode;
  /** Shown when the supplier has no products. */
  emptyView: ReactNode;
}

/** One supplier's products with search, category filter and view toggle. Give it `key={supplier.id}`. */
export function CatalogBrowser({
  supplier,
  onSelectSupplier,
  customerId,
  onSubmitCode,
  renderProduct,
  emptyView,
}: CatalogBrowserProps) {
  const { t } = useTranslation();
  const { catalogViewMode } = useSettings();
  const { width } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const [chipFilter, setChipFilter] = useState<ChipFilter>({});
  const query = useDebouncedValue(searchText);
  const productsQuery = useListCatalogInfiniteQuery({ supplierId: supplier.id, ...chipFilter, query });
  // An exact count would scan the whole catalog on each keystroke, so only the loaded pages are counted.
  const loadedCount = productsQuery.data?.pages.reduce((count, page) => count + page.length, 0) ?? 0;
  const columnCount = Math.max(
    MIN_COLUMN_COUNTS[catalogViewMode],
    Math.floor(width / MIN_COLUMN_WIDTHS[catalogViewMode])
  );
  const hasProducts = supplier.productCount > 0;
  const isBoughtBeforeFilter = Boolean(chipFilter.buyerId);
  const renderItem = useCallback(
    (product: ProductListItem) => renderProduct(product, catalogViewMode, isBoughtBeforeFilter),
    [renderProduct, catalogViewMode, isBoughtBeforeFilter]
  );

  function clearFilters() {
    setSearchText('');
    setChipFilter({});
  }

  async function submitCode(code: string) {
    // A scanner may have started on the next code by the time that this one is stored.
    if (await onSubmitCode?.(code)) setSearchText((text) => (text === code ? '' : text));
  }

  function renderEmptyView() {
    if (!hasProducts) return emptyView;
    if (!isBoughtBeforeFilter || query) return <NoMatchView onClear={clearFilters} />;
    return (
      <EmptyListView
        icon="history"
        tone="neutral"
        title={t('orders.noPurchases.title')}
        message={t('orders.noPurchases.message')}
        action={{ label: t('orders.noPurchases.action'), variant: 'secondary', onPress: clearFilters }}
      />
    );
  }

  return (
    <>
      <View style={LAYOUT.controls}>
        <View style={LAYOUT.stack}>
          {onSelectSupplier && <SupplierPicker supplier={supplier} onSelect={onSelectSupplier} />}
          {hasProducts && (
            <View style={LAYOUT.row}>
              <View style={LAYOUT.fill}>
                <SearchField
                  value={searchText}
                  placeholder={t('catalog.searchPlaceholder')}
                  onChange={setSearchText}
                  onSubmit={onSubmitCode && submitCode}
                />
              </View>
              <ViewModeButton />
            </View>
          )}
        </View>
        {hasProducts && (
          <CatalogChips supplierId={supplier.id} customerId={customerId} filter={chipFilter} onChange={setChipFilter} />
        )}
        {query.trim() !== '' && loadedCount > 0 && (
          <AppText variant="caption" color="secondaryText" aria-live="polite">
            {productsQuery.hasNextPage
              ? t('orders.atLeastProductCount', { productCount: loadedCount })
              : t('suppliers.productCount', { count: loadedCount })}
          </AppText>
        )}
      </View>
      <PagedList
        key={catalogViewMode}
        query={productsQuery}
        numColumns={columnCount}
        renderItem={renderItem}
        emptyView={renderEmptyView()}
      />
    </>
  );
}
