import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/FormScreen';
import { QueryScreen } from '@/components/QueryView';
import { useFeedback } from '@/context/FeedbackContext';
import { type ProductDetails, productSchema } from '@/domain/product';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useDeleteProductMutation, useGetProductQuery, useSaveProductMutation } from '@/store/productApi';
import { useSettings } from '@/store/settingsApi';
import { useSupplier } from '@/store/supplierApi';
import { ProductFields } from './ProductFields';
import { useImageStaging } from './useImageStaging';

function ProductForm({ supplierId, product }: { supplierId: string; product?: ProductDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const { formatDecimalInput, formatMoneyInput } = useFormatter();
  const { defaultVatPercent } = useSettings();
  const supplier = useSupplier(supplierId).data;
  const [saveProduct] = useSaveProductMutation();
  const [deleteProduct] = useDeleteProductMutation();
  const imageStaging = useImageStaging();

  async function confirmAndDelete({ id, name, isOrdered }: ProductDetails): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('products.deleteTitle', { name }),
      message: t(isOrdered ? 'products.archiveMessage' : 'products.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteProduct(id).unwrap();
    return isConfirmed;
  }

  return (
    <FormScreen
      title={t(product ? 'products.edit' : 'products.new')}
      subtitle={supplier?.name}
      schema={productSchema}
      defaultValues={{
        code: product?.code ?? '',
        name: product?.name ?? '',
        category: product?.category ?? '',
        unitPrice: product ? formatMoneyInput(product.unitPriceCents) : '',
        unit: product?.unit ?? '',
        vatPercent: formatDecimalInput(product?.vatPercent ?? defaultVatPercent),
        packSize: product?.packSize ? formatDecimalInput(product.packSize) : '',
        images: product?.images ?? [],
        techSheet: product?.techSheet ?? null,
      }}
      onSubmit={async (values) => {
        const images = [...values.images, ...(await imageStaging.waitForPendingImages())];
        await saveProduct({ ...values, id: product?.id, supplierId, images }).unwrap();
      }}
      deletion={
        product && {
          label: t('products.delete'),
          onDelete: () => confirmAndDelete(product),
          // Also closes the product's detail screen, which opened this form.
          onDeleted: () => navigation.dispatch(StackActions.pop(2)),
        }
      }
    >
      {(form) => (
        <ProductFields form={form} supplierId={supplierId} productId={product?.id} imageStaging={imageStaging} />
      )}
    </FormScreen>
  );
}

function StoredProductForm({ productId }: { productId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('products.edit')} query={useGetProductQuery(productId)}>
      {(product) => <ProductForm supplierId={product.supplierId} product={product} />}
    </QueryScreen>
  );
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>) {
  const { supplierId, productId } = route.params;
  return productId ? <StoredProductForm productId={productId} /> : <ProductForm supplierId={supplierId} />;
}
