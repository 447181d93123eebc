import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { CardRow } from '@/components/CardRow';
import { EmptyListView, NoMatchView } from '@/components/EmptyListView';
import { FilterChip } from '@/components/FilterChipRow';
import { ImageThumbnail } from '@/components/ImageThumbnail';
import { CardList, PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { SearchField } from '@/components/SearchField';
import { LAYOUT } from '@/config/layout';
import type { ProductListItem } from '@/domain/product';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useListAnalysisCategoriesQuery, useListOrderedProductsInfiniteQuery } from '@/store/analysisApi';
import type { CriteriaProps } from './criteria';

interface ListChipProps extends CriteriaProps {
  title: string;
  activeLabel?: string;
  clearLabel: string;
  renderChoices(props: CriteriaProps): ReactNode;
}

/** A chip that opens a long list. A category and a product exclude each other, so a choice clears both first. */
function ListChip({ title, activeLabel, clearLabel, renderChoices, criteria, onChange }: ListChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectChoice: CriteriaProps['onChange'] = (changes) => {
    setIsOpen(false);
    onChange({ category: undefined, product: undefined, ...changes });
  };
  return (
    <>
      <FilterChip
        hasMenu
        label={activeLabel ?? title}
        isSelected={activeLabel !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheetModal
          hasList
          title={title}
          onDismiss={() => setIsOpen(false)}
          footer={
            activeLabel && <ActionButton variant="secondary" label={clearLabel} onPress={() => selectChoice({})} />
          }
        >
          {renderChoices({ criteria, onChange: selectChoice })}
        </BottomSheetModal>
      )}
    </>
  );
}

function CategoryChoices({ criteria, onChange }: CriteriaProps) {
  const { t } = useTranslation();
  return (
    <QueryView query={useListAnalysisCategoriesQuery(criteria.supplierId)}>
      {(categories) =>
        categories.length === 0 ? (
          <EmptyListView
            icon="shape-outline"
            title={t('analyses.noCategories.title')}
            message={t('analyses.noCategories.message')}
          />
        ) : (
          <CardList
            items={categories}
            renderItem={({ id }) => (
              <CardRow title={id} isHighlighted={id === criteria.category} onPress={() => onChange({ category: id })} />
            )}
          />
        )
      }
    </QueryView>
  );
}

function ProductChoices({ criteria, onChange }: CriteriaProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const productsQuery = useListOrderedProductsInfiniteQuery({
    supplierId: criteria.supplierId,
    query: useDebouncedValue(searchText),
  });
  const renderProduct = useCallback(
    ({ id, name, code, thumbnailPath }: ProductListItem) => (
      <CardRow
        title={name}
        subtitle={code}
        leading={<ImageThumbnail mediaPath={thumbnailPath} size={44} />}
        isHighlighted={id === criteria.product?.id}
        onPress={() => onChange({ product: { id, name } })}
      />
    ),
    [criteria, onChange]
  );
  return (
    <>
      <View style={LAYOUT.controls}>
        <SearchField value={searchText} placeholder={t('catalog.searchPlaceholder')} onChange={setSearchText} />
      </View>
      <PagedList
        query={productsQuery}
        renderItem={renderProduct}
        emptyView={
          searchText ? (
            <NoMatchView onClear={() => setSearchText('')} />
          ) : (
            <EmptyListView
              icon="package-variant-closed"
              title={t('analyses.noProducts.title')}
              message={t('analyses.noProducts.message')}
            />
          )
        }
      />
    </>
  );
}

export function CategoryChip(props: CriteriaProps) {
  const { t } = useTranslation();
  return (
    <ListChip
      {...props}
      title={t('products.category')}
      activeLabel={props.criteria.category}
      clearLabel={t('analyses.anyCategory')}
      renderChoices={(choiceProps) => <CategoryChoices {...choiceProps} />}
    />
  );
}

export function ProductChip(props: CriteriaProps) {
  const { t } = useTranslation();
  return (
    <ListChip
      {...props}
      title={t('analyses.product')}
      activeLabel={props.criteria.product?.name}
      clearLabel={t('analyses.anyProduct')}
      renderChoices={(choiceProps) => <ProductChoices {...choiceProps} />}
    />
  );
}
