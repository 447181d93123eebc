import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { CardRow } from '@/components/CardRow';
import { NoMatchView } from '@/components/EmptyListView';
import { Icon } from '@/components/Icon';
import { CardList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { LAYOUT } from '@/config/layout';
import { searchCountries } from '@/domain/countries';
import type { Language } from '@/domain/settings';

interface CountryListProps {
  selectedCode: string;
  onSelect(countryCode: string): void;
}

function CountryList({ selectedCode, onSelect }: CountryListProps) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = searchCountries(query, i18n.language as Language);
  const countries = [
    ...matches.filter((country) => country.id === selectedCode),
    ...matches.filter((country) => country.id !== selectedCode),
  ];
  return (
    <>
      <View style={LAYOUT.controls}>
        <AppText variant="footnote" color="secondaryText">
          {t('settings.countryHint')}
        </AppText>
        <SearchField value={query} placeholder={t('settings.searchCountries')} onChange={setQuery} />
      </View>
      {countries.length === 0 ? (
        <NoMatchView onClear={() => setQuery('')} />
      ) : (
        <CardList
          items={countries}
          resetKey={query}
          renderItem={({ id, name }) => (
            <CardRow
              title={name}
              isHighlighted={id === selectedCode}
              trailing={id === selectedCode && <Icon name="check" color="primary" />}
              onPress={() => onSelect(id)}
            />
          )}
        />
      )}
    </>
  );
}

export function CountrySheet({ selectedCode, onSelect, onDismiss }: CountryListProps & { onDismiss(): void }) {
  const { t } = useTranslation();
  return (
    <BottomSheetModal hasList title={t('settings.country')} onDismiss={onDismiss}>
      <CountryList
        selectedCode={selectedCode}
        onSelect={(countryCode) => {
          onDismiss();
          onSelect(countryCode);
        }}
      />
    </BottomSheetModal>
  );
}
