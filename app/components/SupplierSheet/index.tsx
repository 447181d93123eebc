import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { Icon } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { SupplierRow } from '@/components/SupplierRow';
import { LAYOUT } from '@/config/layout';
import type { Supplier } from '@/domain/supplier';
import { useListSuppliersQuery } from '@/store/supplierApi';

interface SupplierSheetProps {
  selectedSupplierId?: string | null;
  onSelect(supplier: Supplier): void;
  onDismiss(): void;
}

export function SupplierSheet({ selectedSupplierId, onSelect, onDismiss }: SupplierSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suppliersQuery = useListSuppliersQuery();
  return (
    <BottomSheetModal
      title={t('suppliers.choose')}
      onDismiss={onDismiss}
      footer={
        <ActionButton
          variant="secondary"
          icon="plus"
          label={t('suppliers.new')}
          onPress={() => navigation.navigate('SupplierForm', {})}
        />
      }
    >
      <QueryView query={suppliersQuery}>
        {(suppliers) => (
          <View style={LAYOUT.stack}>
            {suppliers.map((supplier) => (
              <SupplierRow
                key={supplier.id}
                supplier={supplier}
                trailing={supplier.id === selectedSupplierId && <Icon name="check-circle" color="primary" />}
                onPress={() => {
                  onDismiss();
                  onSelect(supplier);
                }}
              />
            ))}
          </View>
        )}
      </QueryView>
    </BottomSheetModal>
  );
}
