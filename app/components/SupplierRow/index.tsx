import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '@/components/CardRow';
import { SupplierLogo } from '@/components/SupplierLogo';
import type { Supplier } from '@/domain/supplier';

interface SupplierRowProps {
  supplier: Supplier;
  trailing: ReactNode;
  logoSize?: number;
  onPress(): void;
}

export function SupplierRow({ supplier, logoSize, ...rowProps }: SupplierRowProps) {
  const { t } = useTranslation();
  return (
    <CardRow
      title={supplier.name}
      subtitle={t('suppliers.productCount', { count: supplier.productCount })}
      leading={<SupplierLogo name={supplier.name} logoPath={supplier.logoPath} size={logoSize} />}
      {...rowProps}
    />
  );
}
