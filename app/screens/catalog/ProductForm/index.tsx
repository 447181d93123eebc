import { StackActions, useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { QueryScreen } from '@/components/QueryView';
import { LAYOUT } from '@/config/layout';
import { useFeedback } from '@/context/FeedbackContext';
import { type ProductDetails, productSchema } from '@/domain/product';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useDeleteProductMutation, useGetProductQuery, useSaveProductMutation } from '@/store/productApi';
import { useSettings } from '@/store/settingsApi';
import { useSupplier } from '@/store/supplierApi';
import { CategorySuggestions } from './CategorySuggestions';
import { ImagesField } from './ImagesField';
import { TechSheetField } from './TechSheetField';
import { useImageStaging } from './useImageStaging';

function ProductForm({ supplierId, product }: { supplierId: string; product?: ProductDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const { formatDecimalInput, formatMoneyInput } = useFormatter();
  const { currency, defaultVatPercent } = useSettings();
  const supplier = useSupplier(supplierId).data;
  const [saveProduct] = useSaveProductMutation();
  const [deleteProduct] = useDeleteProductMutation();
  const { progress, pickImages, waitForPendingImages } = useImageStaging();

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
        const images = [...values.images, ...(await waitForPendingImages())];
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
      {({ control, getValues }) => (
        <>
          <FormTextField control={control} name="name" label={t('fields.name')} />
          <View style={LAYOUT.fieldRow}>
            <FormTextField control={control} name="code" kind="code" label={t('products.code')} style={LAYOUT.fill} />
            <FormTextField control={control} name="category" label={t('products.category')} style={LAYOUT.fill} />
          </View>
          <Controller
            control={control}
            name="category"
            render={({ field }) => (
              <CategorySuggestions supplierId={supplierId} text={field.value} onSelect={field.onChange} />
            )}
          />
          <View style={LAYOUT.fieldRow}>
            <FormTextField
              control={control}
              name="unitPrice"
              kind="decimal"
              label={t('products.unitPrice')}
              suffix={currency}
              style={LAYOUT.fill}
            />
            <FormTextField
              control={control}
              name="vatPercent"
              kind="decimal"
              label={t('fields.vat')}
              suffix="%"
              style={LAYOUT.fill}
            />
          </View>
          <View style={LAYOUT.fieldRow}>
            <FormTextField
              control={control}
              name="unit"
              autoCapitalize="none"
              label={t('products.unit')}
              placeholder={t('products.unitPlaceholder')}
              style={LAYOUT.fill}
            />
            <FormTextField
              control={control}
              name="packSize"
              kind="decimal"
              label={t('products.packSize')}
              placeholder={t('common.optional')}
              style={LAYOUT.fill}
            />
          </View>
          <Controller
            control={control}
            name="images"
            render={({ field }) => (
              <ImagesField
                images={field.value}
                progress={progress}
                onPick={(source) => pickImages(source, (image) => field.onChange([...getValues('images'), image]))}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="techSheet"
            render={({ field }) => (
              <TechSheetField
                techSheet={field.value}
                getProductName={() => getValues('name')}
                onChange={field.onChange}
              />
            )}
          />
        </>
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
