import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/types';
import { useSaveDraftTermsMutation } from '@/store/draftApi';
import { TermsForm } from '../shared/TermsForm';

export function OrderTermsScreen({ route }: ScreenProps<'OrderTerms'>) {
  const { t } = useTranslation();
  const { header, terms } = route.params;
  const [saveDraftTerms] = useSaveDraftTermsMutation();
  return (
    <TermsForm
      canSaveAsDefault
      title={t('tradeTerms.orderTitle')}
      parties={header}
      terms={terms}
      onSubmit={(values) => saveDraftTerms({ header, ...values }).unwrap()}
    />
  );
}
