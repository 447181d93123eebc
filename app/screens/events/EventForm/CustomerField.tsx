import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerSheet } from '@/components/CustomerSheet';
import { SelectField } from '@/components/SelectField';

interface CustomerFieldProps {
  customerName: string | null;
  isInitiallyOpen: boolean;
  hasError: boolean;
  onChange(customerId: string): void;
}

export function CustomerField({ customerName, isInitiallyOpen, hasError, onChange }: CustomerFieldProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(isInitiallyOpen);
  return (
    <>
      <SelectField
        icon="storefront-outline"
        label={t('events.customer')}
        value={customerName}
        placeholder={t('customers.choose')}
        error={hasError ? t('events.customerRequired') : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CustomerSheet onSelect={({ id }) => onChange(id)} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}
