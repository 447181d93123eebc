import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { CardRow } from '@/components/CardRow';
import { NoMatchView } from '@/components/EmptyListView';
import { Icon } from '@/components/Icon';
import { CardList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { LAYOUT } from '@/config/layout';
import { normalizeSearchText } from '@/domain/search';

interface CategoryListProps {
  categories: string[];
  selectedCategory: string | undefined;
  onSelect(category: string): void;
}

function CategoryList({ categories, selectedCategory, onSelect }: CategoryListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText.trim());
  const items = categories.filter((name) => normalizeSearchText(name).includes(query)).map((name) => ({ id: name }));
  return (
    <>
      <View style={LAYOUT.controls}>
        <SearchField value={searchText} placeholder={t('orders.searchCategories')} onChange={setSearchText} />
      </View>
      {items.length === 0 ? (
        <NoMatchView onClear={() => setSearchText('')} />
      ) : (
        <CardList
          items={items}
          resetKey={query}
          renderItem={({ id: name }) => (
            <CardRow
              title={name}
              trailing={name === selectedCategory && <Icon name="check" color="primary" />}
              onPress={() => onSelect(name)}
            />
          )}
        />
      )}
    </>
  );
}

export function CategorySheet({ onDismiss, ...listProps }: CategoryListProps & { onDismiss(): void }) {
  const { t } = useTranslation();
  return (
    <BottomSheetModal hasList title={t('orders.categories')} onDismiss={onDismiss}>
      <CategoryList {...listProps} />
    </BottomSheetModal>
  );
}
