import { useTranslation } from 'react-i18next';
import { MenuChip } from '@/components/MenuChip';
import { useListSuppliersQuery } from '@/store/supplierApi';

interface SupplierChipProps {
  /** Undefined selects all suppliers. */
  supplierId: string | undefined;
  onChange(supplierId: string | undefined): void;
}

export function SupplierChip({ supplierId, onChange }: SupplierChipProps) {
  const { t } = useTranslation();
  const { data: suppliers = [] } = useListSuppliersQuery();
  return (
    <MenuChip
      title={t('suppliers.supplier')}
      activeLabel={suppliers.find(({ id }) => id === supplierId)?.name}
      options={[undefined, ...suppliers].map((supplier) => ({
        label: supplier?.name ?? t('common.all'),
        isSelected: supplier?.id === supplierId,
        onPress: () => onChange(supplier?.id),
      }))}
    />
  );
}
