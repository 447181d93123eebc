import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/types';
import { useSaveTradeTermsMutation } from '@/store/tradeTermsApi';
import { TermsForm } from '../shared/TermsForm';

export function TradeTermsFormScreen({ route }: ScreenProps<'TradeTermsForm'>) {
  const { t } = useTranslation();
  const { parties, terms } = route.params;
  const [saveTradeTerms] = useSaveTradeTermsMutation();
  return (
    <TermsForm
      title={t('tradeTerms.title')}
      parties={parties}
      terms={terms}
      onSubmit={(values) => saveTradeTerms({ ...parties, ...values }).unwrap()}
    />
  );
}
