import { useTranslation } from 'react-i18next';
import { EmptyListView } from '@/components/EmptyListView';
import { translateError } from '@/lang/translateError';

export function ErrorView({ error, title, onRetry }: { error: unknown; title?: string; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyListView
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('common.loadFailed')}
      message={translateError(t, error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
