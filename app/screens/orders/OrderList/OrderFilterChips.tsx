import { useTranslation } from 'react-i18next';
import { FilterChipRow } from '@/components/FilterChipRow';
import { MenuChip } from '@/components/MenuChip';
import { PeriodChip } from '@/components/PeriodChip';
import { ORDER_STATUSES, type OrderStatus } from '@/domain/order';
import type { Period } from '@/domain/period';
import { useListSuppliersQuery } from '@/store/supplierApi';

export interface OrderListFilter {
  period?: Period;
  status?: OrderStatus;
  supplierId?: string;
}

export function OrderFilterChips({
  filter,
  onChange,
}: {
  filter: OrderListFilter;
  onChange(filter: OrderListFilter): void;
}) {
  const { t } = useTranslation();
  const { data: suppliers = [] } = useListSuppliersQuery();
  return (
    <FilterChipRow>
      <PeriodChip
        period={filter.period ?? null}
        onChange={(period) => onChange({ ...filter, period })}
        onClear={() => onChange({ ...filter, period: undefined })}
      />
      <MenuChip
        title={t('orders.statusFilter')}
        activeLabel={filter.status && t(`orders.status.${filter.status}`)}
        options={[undefined, ...ORDER_STATUSES].map((status) => ({
          label: status ? t(`orders.status.${status}`) : t('common.all'),
          isSelected: status === filter.status,
          onPress: () => onChange({ ...filter, status }),
        }))}
      />
      <MenuChip
        title={t('suppliers.supplier')}
        activeLabel={suppliers.find(({ id }) => id === filter.supplierId)?.name}
        options={[undefined, ...suppliers].map((supplier) => ({
          label: supplier?.name ?? t('common.all'),
          isSelected: supplier?.id === filter.supplierId,
          onPress: () => onChange({ ...filter, supplierId: supplier?.id }),
        }))}
      />
    </FilterChipRow>
  );
}
