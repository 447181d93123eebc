import { useTranslation } from 'react-i18next';
import { EmptyListView } from '@/components/EmptyListView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';

export function AnalysesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleBar variant="tab" title={t('tabs.Analyses')} />
      <EmptyListView icon="chart-box-outline" title={t('analyses.empty.title')} message={t('analyses.empty.message')} />
    </Screen>
  );
}
