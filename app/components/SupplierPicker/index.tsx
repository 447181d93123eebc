import { useState } from 'react';
import { Icon } from '@/components/Icon';
import { SupplierRow } from '@/components/SupplierRow';
import { SupplierSheet } from '@/components/SupplierSheet';
import type { Supplier } from '@/domain/supplier';

/** Shows the current supplier and switches to another. */
export function SupplierPicker({ supplier, onSelect }: { supplier: Supplier; onSelect(supplier: Supplier): void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SupplierRow
        supplier={supplier}
        logoSize={36}
        trailing={<Icon name="unfold-more-horizontal" color="secondaryText" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SupplierSheet selectedSupplierId={supplier.id} onSelect={onSelect} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
