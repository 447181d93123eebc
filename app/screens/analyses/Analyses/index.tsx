import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyListView } from '@/components/EmptyListView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { useHasCustomersQuery } from '@/store/analysisApi';
import { AnalysisView } from './AnalysisView';

export function AnalysesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TitleBar variant="tab" title={t('tabs.Analyses')} />
      <QueryView query={useHasCustomersQuery()}>
        {(hasCustomers) =>
          hasCustomers ? (
            <AnalysisView />
          ) : (
            <EmptyListView
              icon="chart-box-outline"
              title={t('analyses.empty.title')}
              message={t('analyses.empty.message')}
              action={{
                icon: 'plus',
                label: t('customers.empty.action'),
                onPress: () => navigation.navigate('CustomerForm', {}),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
