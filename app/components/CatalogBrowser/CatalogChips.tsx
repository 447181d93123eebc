import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import type { CatalogFilter } from '@/database/catalogRepository';
import { useListCategoriesQuery } from '@/store/catalogApi';
import { CategorySheet } from './CategorySheet';

/** Above this count, the categories move from the row to a searchable sheet. */
const MAX_CATEGORY_CHIP_COUNT = 12;

export type ChipFilter = Pick<CatalogFilter, 'category' | 'buyerId'>;

interface CatalogChipsProps {
  supplierId: string;
  customerId: string | undefined;
  filter: ChipFilter;
  onChange(filter: ChipFilter): void;
}

export function CatalogChips({ supplierId, customerId, filter: { category, buyerId }, onChange }: CatalogChipsProps) {
  const { t } = useTranslation();
  const { data: categories = [] } = useListCategoriesQuery(supplierId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCategory(name: string) {
    setIsSheetOpen(false);
    onChange({ category: name });
  }

  // A selected category can disappear through an edit or an import; "All" must then stay reachable.
  if (categories.length === 0 && !customerId && !category) return null;
  return (
    <>
      <FilterChipRow>
        <FilterChip label={t('common.all')} isSelected={!category && !buyerId} onPress={() => onChange({})} />
        {customerId ? (
          <FilterChip
            icon="history"
            label={t('orders.boughtBefore')}
            isSelected={Boolean(buyerId)}
            onPress={() => onChange({ buyerId: customerId })}
          />
        ) : null}
        {categories.length > MAX_CATEGORY_CHIP_COUNT ? (
          <FilterChip
            hasMenu
            label={category ?? t('orders.categories')}
            isSelected={Boolean(category)}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          categories.map((name) => (
            <FilterChip key={name} label={name} isSelected={name === category} onPress={() => selectCategory(name)} />
          ))
        )}
      </FilterChipRow>
      {isSheetOpen && (
        <CategorySheet
          categories={categories}
          selectedCategory={category}
          onSelect={selectCategory}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
