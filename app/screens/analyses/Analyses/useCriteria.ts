import { useState } from 'react';
import { useListEventKindsQuery } from '@/store/eventApi';
import { useListSuppliersQuery } from '@/store/supplierApi';
import { type Criteria, DEFAULT_CRITERIA } from './criteria';

/** The state of the controls. A supplier or a kind that is deleted meanwhile no longer filters. */
export function useCriteria() {
  const [chosenCriteria, setChosenCriteria] = useState(DEFAULT_CRITERIA);
  const { supplierId, kindId } = chosenCriteria;
  const { data: suppliers } = useListSuppliersQuery(undefined, { skip: !supplierId });
  const { data: kinds } = useListEventKindsQuery(undefined, { skip: !kindId });
  const criteria = {
    ...chosenCriteria,
    supplierId: suppliers?.every(({ id }) => id !== supplierId) ? undefined : supplierId,
    kindId: kinds?.every(({ id }) => id !== kindId) ? undefined : kindId,
  };
  return [criteria, (changes: Partial<Criteria>) => setChosenCriteria({ ...criteria, ...changes })] as const;
}
