import { useTranslation } from 'react-i18next';
import { EmptyListView } from '@/components/EmptyListView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';

export function RoundListScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleBar variant="tab" title={t('tabs.Rounds')} />
      <EmptyListView icon="map-marker-path" title={t('rounds.empty.title')} message={t('rounds.empty.message')} />
    </Screen>
  );
}
