import { useTranslation } from 'react-i18next';
import { EmptyListView } from '@/components/EmptyListView';
import { Icon } from '@/components/Icon';
import { CardList } from '@/components/PagedList';
import { PillButton } from '@/components/PillButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SupplierRow } from '@/components/SupplierRow';
import { TitleBar } from '@/components/TitleBar';
import type { ScreenProps } from '@/navigation/types';
import { useListSuppliersQuery } from '@/store/supplierApi';

export function SupplierListScreen({ navigation }: ScreenProps<'SupplierList'>) {
  const { t } = useTranslation();
  const suppliersQuery = useListSuppliersQuery();
  const openForm = (supplierId?: string) => navigation.navigate('SupplierForm', { supplierId });
  return (
    <Screen>
      <TitleBar title={t('suppliers.title')}>
        {suppliersQuery.data?.length ? (
          <PillButton icon="plus" label={t('common.new')} accessibilityLabel={t('suppliers.new')} onPress={openForm} />
        ) : null}
      </TitleBar>
      <QueryView query={suppliersQuery}>
        {(suppliers) =>
          suppliers.length === 0 ? (
            <EmptyListView
              icon="factory"
              title={t('suppliers.empty.title')}
              message={t('suppliers.empty.message')}
              action={{ icon: 'plus', label: t('suppliers.empty.action'), onPress: openForm }}
            />
          ) : (
            <CardList
              items={suppliers}
              renderItem={(supplier) => (
                <SupplierRow
                  supplier={supplier}
                  trailing={<Icon name="chevron-right" color="secondaryText" />}
                  onPress={() => openForm(supplier.id)}
                />
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
