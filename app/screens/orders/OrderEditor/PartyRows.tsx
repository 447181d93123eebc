import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerSheet } from '@/components/CustomerSheet';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { SupplierSheet } from '@/components/SupplierSheet';
import type { OrderHeader } from '@/domain/order';
import { useGetCustomerQuery } from '@/store/customerApi';
import { useSupplier } from '@/store/supplierApi';
import { isCompleteHeader, type PartialHeader } from './useDraftHeader';

type Party = 'customer' | 'supplier';

function findMissingParty(header: PartialHeader): Party | null {
  if (!header.customerId) return 'customer';
  return header.supplierId ? null : 'supplier';
}

interface PartyRowsProps {
  header: PartialHeader;
  isSupplierLocked: boolean;
  onChange(changes: Partial<OrderHeader>): PartialHeader;
  /** Called when a choice completes the header of a new order. */
  onComplete(header: OrderHeader): void;
}

/** The customer and the supplier. A new order asks for each in turn. */
export function PartyRows({ header, isSupplierLocked, onChange, onComplete }: PartyRowsProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(() => findMissingParty(header));
  const { data: customer } = useGetCustomerQuery(header.customerId ?? skipToken);
  const { data: supplier } = useSupplier(header.supplierId);

  function selectParty(changes: Partial<OrderHeader>) {
    const nextHeader = onChange(changes);
    setOpenSheet(findMissingParty(nextHeader));
    if (!isCompleteHeader(header) && isCompleteHeader(nextHeader)) onComplete(nextHeader);
  }

  return (
    <>
      <RowGroup>
        <GroupRow
          icon="storefront-outline"
          label={customer?.businessName ?? t('customers.choose')}
          color={customer ? 'text' : 'primary'}
          onPress={() => setOpenSheet('customer')}
        />
        <GroupRow
          icon="factory"
          label={supplier?.name ?? t('suppliers.choose')}
          color={supplier ? 'text' : 'primary'}
          trailingIcon={isSupplierLocked ? 'lock-outline' : 'chevron-right'}
          onPress={isSupplierLocked ? undefined : () => setOpenSheet('supplier')}
        />
      </RowGroup>
      {openSheet === 'customer' && (
        <CustomerSheet onSelect={({ id }) => selectParty({ customerId: id })} onDismiss={() => setOpenSheet(null)} />
      )}
      {openSheet === 'supplier' && (
        <SupplierSheet
          selectedSupplierId={header.supplierId}
          onSelect={({ id }) => selectParty({ supplierId: id })}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
