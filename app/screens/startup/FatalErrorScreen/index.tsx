import { useTranslation } from 'react-i18next';
import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/Screen';

export function FatalErrorScreen({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorView title={t('common.fatalError')} error={error} onRetry={onRetry} />
    </Screen>
  );
}
