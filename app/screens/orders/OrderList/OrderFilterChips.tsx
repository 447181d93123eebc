import { useTranslation } from 'react-i18next';
import { FilterChipRow } from '@/components/FilterChipRow';
import { MenuChip } from '@/components/MenuChip';
import { PeriodChip } from '@/components/PeriodChip';
import { SupplierChip } from '@/components/SupplierChip';
import { ORDER_STATUSES, type OrderStatus } from '@/domain/order';
import type { Period } from '@/domain/period';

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
      <SupplierChip supplierId={filter.supplierId} onChange={(supplierId) => onChange({ ...filter, supplierId })} />
    </FilterChipRow>
  );
}
