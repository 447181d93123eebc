import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/OptionSheet';
import { PillButton } from '@/components/PillButton';
import { RoundButton } from '@/components/RoundButton';
import type { Supplier } from '@/domain/supplier';

export function CatalogActions({ supplier }: { supplier: Supplier }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isImportMenuOpen, setIsImportMenuOpen] = useState(false);
  const routeParams = { supplierId: supplier.id };
  return (
    <>
      <RoundButton icon="tray-arrow-down" label={t('catalog.import')} onPress={() => setIsImportMenuOpen(true)} />
      <PillButton
        icon="plus"
        label={t('common.new')}
        accessibilityLabel={t('products.new')}
        onPress={() => navigation.navigate('ProductForm', routeParams)}
      />
      {isImportMenuOpen && (
        <OptionSheet
          title={t('catalog.import')}
          options={[
            {
              icon: 'file-table-outline',
              label: t('catalog.importPriceList'),
              onPress: () => navigation.navigate('CatalogImport', routeParams),
            },
            {
              icon: 'image-multiple-outline',
              label: t('catalog.importMedia'),
              onPress: () => navigation.navigate('MediaImport', routeParams),
            },
          ]}
          onDismiss={() => setIsImportMenuOpen(false)}
        />
      )}
    </>
  );
}
