import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { QueryScreen } from '@/components/QueryView';
import { LAYOUT } from '@/config/layout';
import { type Product, productSchema } from '@/domain/product';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { useGetProductQuery, useSaveProductMutation } from '@/store/productApi';
import { useSettings } from '@/store/settingsApi';
import { useSupplier } from '@/store/supplierApi';

function ProductForm({ supplierId, product }: { supplierId: string; product?: Product }) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatMoneyInput } = useFormatter();
  const { currency, defaultVatPercent } = useSettings();
  const supplier = useSupplier(supplierId).data;
  const [saveProduct] = useSaveProductMutation();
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
      }}
      onSubmit={(values) => saveProduct({ id: product?.id, supplierId, ...values }).unwrap()}
    >
      {({ control }) => (
        <>
          <FormTextField control={control} name="name" label={t('fields.name')} />
          <View style={LAYOUT.fieldRow}>
            <FormTextField control={control} name="code" kind="code" label={t('products.code')} style={LAYOUT.fill} />
            <FormTextField control={control} name="category" label={t('products.category')} style={LAYOUT.fill} />
          </View>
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
