import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { NoMatchView } from '@/components/EmptyListView';
import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { SupplierPicker } from '@/components/SupplierPicker';
import { LAYOUT } from '@/config/layout';
import type { ProductListItem } from '@/domain/product';
import type { Settings } from '@/domain/settings';
import type { Supplier } from '@/domain/supplier';
import { useListCatalogInfiniteQuery, useListCategoriesQuery } from '@/store/catalogApi';
import { useSettings } from '@/store/settingsApi';
import { ViewModeButton } from './ViewModeButton';

const MIN_COLUMN_WIDTHS = { grid: 190, list: 440 };
const MIN_COLUMN_COUNTS = { grid: 2, list: 1 };

interface CatalogBrowserProps {
  supplier: Supplier;
  /** Omit to fix the supplier, as an order does. */
  onSelectSupplier?(supplier: Supplier): void;
  renderProduct(product: ProductListItem, viewMode: Settings['catalogViewMode']): ReactNode;
  /** Shown when the supplier has no products. */
  emptyView: ReactNode;
}

/** One supplier's products with search, category filter and view toggle. Give it `key={supplier.id}`. */
export function CatalogBrowser({ supplier, onSelectSupplier, renderProduct, emptyView }: CatalogBrowserProps) {
  const { t } = useTranslation();
  const { catalogViewMode } = useSettings();
  const { width } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<string>();
  const query = useDeferredValue(searchText);
  const productsQuery = useListCatalogInfiniteQuery({ supplierId: supplier.id, category, query });
  const { data: categories = [] } = useListCategoriesQuery(supplier.id);
  const columnCount = Math.max(
    MIN_COLUMN_COUNTS[catalogViewMode],
    Math.floor(width / MIN_COLUMN_WIDTHS[catalogViewMode])
  );
  const hasProducts = supplier.productCount > 0;

  function clearFilters() {
    setSearchText('');
    setCategory(undefined);
  }

  return (
    <>
      <View style={LAYOUT.controls}>
        <View style={LAYOUT.stack}>
          {onSelectSupplier && <SupplierPicker supplier={supplier} onSelect={onSelectSupplier} />}
          {hasProducts && (
            <View style={LAYOUT.row}>
              <View style={LAYOUT.fill}>
                <SearchField value={searchText} placeholder={t('catalog.searchPlaceholder')} onChange={setSearchText} />
              </View>
              <ViewModeButton />
            </View>
          )}
        </View>
        {categories.length > 0 && (
          <FilterChipRow>
            <FilterChip label={t('common.all')} isSelected={!category} onPress={() => setCategory(undefined)} />
            {categories.map((name) => (
              <FilterChip key={name} label={name} isSelected={name === category} onPress={() => setCategory(name)} />
            ))}
          </FilterChipRow>
        )}
      </View>
      <PagedList
        key={catalogViewMode}
        query={productsQuery}
        numColumns={columnCount}
        renderItem={(product) => renderProduct(product, catalogViewMode)}
        emptyView={hasProducts ? <NoMatchView onClear={clearFilters} /> : emptyView}
      />
    </>
  );
}
