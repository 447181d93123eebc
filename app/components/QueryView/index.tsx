import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListView } from '@/components/EmptyListView';
import { ErrorView } from '@/components/ErrorView';
import { LoadingView } from '@/components/LoadingView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';

export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: NonNullable<Data>): ReactNode;
}

/** Renders the loading, error and deleted-record states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.error) return <ErrorView error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) return <LoadingView />;
  if (query.data === null) {
    return (
      <EmptyListView
        icon="trash-can-outline"
        tone="neutral"
        title={t('common.notFound')}
        message={t('errors.notFound')}
      />
    );
  }
  return children(query.data);
}

/** Like `QueryView`, for `children` that render a whole screen. A failed refetch leaves that screen and its input. */
export function QueryScreen<Data>({ title, query, children }: QueryViewProps<Data> & { title: string }) {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen>
      <TitleBar title={title} />
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
