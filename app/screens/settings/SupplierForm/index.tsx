import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { QueryScreen } from '@/components/QueryView';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import { type Supplier, supplierSchema } from '@/domain/supplier';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { resolveMediaPath } from '@/services/mediaFiles';
import { useDeleteSupplierMutation, useSaveSupplierMutation, useSupplier } from '@/store/supplierApi';
import { useLazyHasSupplierOrdersQuery } from '@/store/supplierOrderApi';
import { LogoField } from './LogoField';

function SupplierForm({ supplier }: { supplier?: Supplier }) {
  const { t } = useTranslation();
  const { fileStorage } = useAdapters();
  const { formatDecimalInput } = useFormatter();
  const { requestConfirmation, showMessage } = useFeedback();
  const [supplierId] = useState(() => supplier?.id ?? createUuid());
  const [saveSupplier] = useSaveSupplierMutation();
  const [deleteSupplier] = useDeleteSupplierMutation();
  const [hasSupplierOrders] = useLazyHasSupplierOrdersQuery();

  async function confirmAndDelete({ name, productCount }: Supplier): Promise<boolean> {
    if (await hasSupplierOrders(supplierId).unwrap()) {
      showMessage(t('errors.supplierHasOrders'));
      return false;
    }
    const isConfirmed = await requestConfirmation({
      title: t('suppliers.deleteTitle', { name }),
      message: t('suppliers.deleteMessage', { count: productCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteSupplier(supplierId).unwrap();
    return isConfirmed;
  }

  return (
    <FormScreen
      title={t(supplier ? 'suppliers.edit' : 'suppliers.new')}
      schema={supplierSchema}
      defaultValues={{
        name: supplier?.name ?? '',
        address: supplier?.address ?? '',
        vatNumber: supplier?.vatNumber ?? '',
        email: supplier?.email ?? '',
        phone: supplier?.phone ?? '',
        commissionPercent: supplier?.commissionPercent ? formatDecimalInput(supplier.commissionPercent) : '',
        logoFilePath: supplier?.logoPath ? resolveMediaPath(fileStorage, supplier.logoPath) : null,
      }}
      onSubmit={(values) => saveSupplier({ id: supplierId, ...values }).unwrap()}
      deletion={supplier && { label: t('suppliers.delete'), onDelete: () => confirmAndDelete(supplier) }}
    >
      {({ control }) => (
        <>
          <Controller
            control={control}
            name="logoFilePath"
            render={({ field }) => <LogoField filePath={field.value} onChange={field.onChange} />}
          />
          <FormTextField control={control} name="name" kind="name" label={t('fields.name')} />
          <FormTextField control={control} name="address" kind="name" label={t('fields.address')} />
          <FormTextField control={control} name="vatNumber" kind="code" label={t('fields.vatNumber')} />
          <FormTextField control={control} name="email" kind="email" label={t('fields.email')} />
          <FormTextField control={control} name="phone" kind="phone" label={t('fields.phone')} />
          <FormTextField
            control={control}
            name="commissionPercent"
            kind="decimal"
            suffix="%"
            label={t('suppliers.commission')}
            hint={t('suppliers.commissionHint')}
          />
        </>
      )}
    </FormScreen>
  );
}

function StoredSupplierForm({ supplierId }: { supplierId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('suppliers.edit')} query={useSupplier(supplierId)}>
      {(supplier) => <SupplierForm supplier={supplier} />}
    </QueryScreen>
  );
}

export function SupplierFormScreen({ route }: ScreenProps<'SupplierForm'>) {
  const { supplierId } = route.params;
  return supplierId ? <StoredSupplierForm supplierId={supplierId} /> : <SupplierForm />;
}
