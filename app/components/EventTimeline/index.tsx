import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListView } from '@/components/EmptyListView';
import { CardList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useListTimelineInfiniteQuery } from '@/store/eventApi';
import { EventCard } from './EventCard';

/** A customer's events, newest first. `header` scrolls with them, and stays mounted in every state. */
export function EventTimeline({ customerId, header }: { customerId: string; header: ReactElement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const query = useListTimelineInfiniteQuery(customerId);
  const events = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  }

  return (
    <CardList
      items={events}
      renderItem={(event) => <EventCard event={event} now={now} />}
      header={header}
      footer={
        <QueryView query={query}>
          {() =>
            events.length === 0 && (
              <EmptyListView
                icon="message-text-outline"
                title={t('events.empty.title')}
                message={t('events.empty.message')}
                action={{
                  label: t('events.empty.action'),
                  icon: 'plus',
                  variant: 'secondary',
                  onPress: () => navigation.navigate('EventForm', { customerId }),
                }}
              />
            )
          }
        </QueryView>
      }
      onEndReached={loadNextPage}
    />
  );
}
