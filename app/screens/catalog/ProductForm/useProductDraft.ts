import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/context/FeedbackContext';
import type { ProductImage, TechSheet } from '@/domain/product';
import type { ProductFormKey, ProductFormTexts } from '@/services/productDraft';
import {
  useDeleteProductDraftMutation,
  useSaveProductDraftMutation,
  useTakeProductDraftMutation,
} from '@/store/productDraftApi';

export interface ProductFormValues extends ProductFormTexts {
  images: ProductImage[];
  techSheet: TechSheet | null;
}

/**
 * Android may kill the app while a picker is in front. Returns a function that keeps the form's texts on disk while
 * `openPicker` runs, and restores texts that were left there when the same form opens again.
 */
export function useProductDraft<Output>(key: ProductFormKey, form: UseFormReturn<ProductFormValues, unknown, Output>) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const [saveProductDraft] = useSaveProductDraftMutation();
  const [deleteProductDraft] = useDeleteProductDraftMutation();
  const [takeProductDraft] = useTakeProductDraftMutation();

  const restoreDraft = useEffectEvent(async () => {
    const { data: texts } = await takeProductDraft(key);
    if (!texts) return;
    form.reset({ ...form.getValues(), ...texts }, { keepDefaultValues: true });
    showMessage(t('products.draftRestored'));
  });
  useEffect(() => {
    restoreDraft();
  }, []);

  return async function runWithDraft(openPicker: () => Promise<void>): Promise<void> {
    const { code, name, category, unitPrice, unit, vatPercent, packSize } = form.getValues();
    // A draft that cannot be written does not block the picker.
    await saveProductDraft({ ...key, texts: { code, name, category, unitPrice, unit, vatPercent, packSize } });
    await openPicker().finally(deleteProductDraft);
  };
}
