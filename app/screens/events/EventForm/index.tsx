import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { QueryScreen } from '@/components/QueryView';
import { useAdapters } from '@/context/AdaptersContext';
import type { EventDraft } from '@/domain/event';
import { DIRECT_VISIT_KIND_ID } from '@/domain/eventKind';
import type { ScreenProps } from '@/navigation/types';
import { getCurrentInstant } from '@/services/dependencies';
import { useGetEventQuery } from '@/store/eventApi';
import { EventEditor } from './EventEditor';

function NewEventForm({ customerId, restoredDraft }: { customerId?: string; restoredDraft?: EventDraft }) {
  const adapters = useAdapters();
  const [blankDraft] = useState<EventDraft>(() => ({
    id: createUuid(),
    customerId: customerId ?? null,
    kindId: DIRECT_VISIT_KIND_ID,
    occurredAt: getCurrentInstant(adapters),
    text: '',
    reminderAt: null,
    attachments: [],
  }));
  return <EventEditor initialValues={restoredDraft ?? blankDraft} isRestored={restoredDraft !== undefined} />;
}

function StoredEventForm({ eventId, restoredDraft }: { eventId: string; restoredDraft?: EventDraft }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('events.edit')} query={useGetEventQuery(eventId)}>
      {(event) => (
        <EventEditor
          initialValues={restoredDraft ?? event}
          storedEvent={event}
          isRestored={restoredDraft !== undefined}
        />
      )}
    </QueryScreen>
  );
}

export function EventFormScreen({ route }: ScreenProps<'EventForm'>) {
  const { customerId, eventId, restoredDraft } = route.params;
  return eventId ? (
    <StoredEventForm eventId={eventId} restoredDraft={restoredDraft} />
  ) : (
    <NewEventForm customerId={customerId} restoredDraft={restoredDraft} />
  );
}
