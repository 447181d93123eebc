import { useTranslation } from 'react-i18next';
import { FilterChipGroup } from '@/components/FilterChipRow';
import { MenuChip } from '@/components/MenuChip';
import { PeriodChip } from '@/components/PeriodChip';
import { SupplierChip } from '@/components/SupplierChip';
import { isInactivityAnalysis } from '@/domain/analysis';
import { useEventKindName } from '@/hooks/useEventKindName';
import { useListEventKindsQuery } from '@/store/eventApi';
import { DayCountChips } from './DayCountChips';
import { CategoryChip, ProductChip } from './ProductChips';
import type { CriteriaProps } from './criteria';

function EventKindChip({ criteria, onChange }: CriteriaProps) {
  const { t } = useTranslation();
  const getKindName = useEventKindName();
  const { data: kinds = [] } = useListEventKindsQuery();
  const selectedKind = kinds.find(({ id }) => id === criteria.kindId);
  return (
    <MenuChip
      title={t('analyses.kind')}
      activeLabel={selectedKind && getKindName(selectedKind)}
      options={[undefined, ...kinds].map((kind) => ({
        label: kind ? getKindName(kind) : t('common.all'),
        isSelected: kind === selectedKind,
        onPress: () => onChange({ kindId: kind?.id }),
      }))}
    />
  );
}

export function CriteriaChips(props: CriteriaProps) {
  const { criteria, onChange } = props;
  const { type } = criteria;
  return (
    <FilterChipGroup>
      {isInactivityAnalysis(type) ? (
        <DayCountChips {...props} />
      ) : (
        <PeriodChip period={criteria.period} onChange={(period) => onChange({ period })} />
      )}
      {(type === 'noOrders' || type === 'ordered') && (
        <SupplierChip
          supplierId={criteria.supplierId}
          onChange={(supplierId) => onChange({ supplierId, category: undefined, product: undefined })}
        />
      )}
      {type === 'ordered' && <CategoryChip {...props} />}
      {type === 'ordered' && <ProductChip {...props} />}
      {type === 'events' && <EventKindChip {...props} />}
    </FilterChipGroup>
  );
}
