import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useShareTechSheetMutation } from '@/store/productApi';

/** Returns a function that opens the share sheet with a file named after the product. */
export function useTechSheetSharing() {
  const { t } = useTranslation();
  const [shareTechSheet] = useShareTechSheetMutation();
  const [shareSheet] = useAsyncAction((mediaPath: string, productName: string) => {
    const title = [productName, t('techSheet.title')].filter(Boolean).join(' - ');
    return shareTechSheet({ mediaPath, title }).unwrap();
  });
  return shareSheet;
}
