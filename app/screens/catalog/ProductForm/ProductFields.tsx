import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/FormTextField';
import { LAYOUT } from '@/config/layout';
import type { ProductFormKey } from '@/services/productDraft';
import { useSettings } from '@/store/settingsApi';
import { CategorySuggestions } from './CategorySuggestions';
import { ImagesField } from './ImagesField';
import { TechSheetField } from './TechSheetField';
import type { useImageStaging } from './useImageStaging';
import { type ProductFormValues, useProductDraft } from './useProductDraft';

interface ProductFieldsProps<Output> extends ProductFormKey {
  form: UseFormReturn<ProductFormValues, unknown, Output>;
  imageStaging: ReturnType<typeof useImageStaging>;
}

export function ProductFields<Output>({ form, supplierId, productId, imageStaging }: ProductFieldsProps<Output>) {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const runWithDraft = useProductDraft({ supplierId, productId }, form);
  const { control, getValues } = form;

  return (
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
            progress={imageStaging.progress}
            onPick={(source) =>
              runWithDraft(() =>
                imageStaging.pickImages(source, (image) => field.onChange([...getValues('images'), image]))
              )
            }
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
            runWithDraft={runWithDraft}
            getProductName={() => getValues('name')}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
