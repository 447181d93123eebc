import type { CustomerEvent, EventDraft, EventListItem } from '@/domain/event';
import { MAX_SCHEDULED_REMINDERS } from '@/domain/reminder';
import type { SqlValue } from '@/platform/storage';
import { buildAttachmentsSubquery, replaceAttachments } from './attachmentRepository';
import type { SqlExecutor } from './database';
import { EVENT_KIND_JSON } from './eventKindRepository';
import { deleteRow, type Page, upsertRow } from './sql';

const EVENT_COLUMNS = `customer_id AS customerId, kind_id AS kindId, occurred_at AS occurredAt, text,
  reminder_at AS reminderAt`;

const SELECT_EVENTS = `
  SELECT events.id, ${EVENT_COLUMNS}, business_name AS customerName, ${EVENT_KIND_JSON} AS kind,
    ${buildAttachmentsSubquery('attachments', 'events.id')} AS attachments,
    notification_id IS NOT NULL
      OR (SELECT count(*) FROM events WHERE notification_id IS NOT NULL) >= ${MAX_SCHEDULED_REMINDERS}
      AS isReminderScheduled
  FROM events
  JOIN customers ON customers.id = customer_id
  JOIN event_kinds ON event_kinds.id = kind_id`;

type EventRow = Omit<EventListItem, 'kind' | 'attachments' | 'isReminderScheduled'> & {
  kind: string;
  attachments: string;
  isReminderScheduled: number;
};

/** `clauses` is the constant SQL that follows the joins. */
export async function selectEvents(executor: SqlExecutor, clauses: string, params: SqlValue[]) {
  const rows = await executor.execute<EventRow>(`${SELECT_EVENTS} ${clauses}`, params);
  return rows.map((row): EventListItem => ({
    ...row,
    kind: JSON.parse(row.kind),
    attachments: JSON.parse(row.attachments),
    isReminderScheduled: row.isReminderScheduled === 1,
  }));
}

export async function selectEvent(executor: SqlExecutor, eventId: string): Promise<EventListItem | null> {
  const [event] = await selectEvents(executor, 'WHERE events.id = ?', [eventId]);
  return event ?? null;
}

export function selectTimelinePage(executor: SqlExecutor, customerId: string, page: Page): Promise<EventListItem[]> {
  return selectEvents(executor, 'WHERE customer_id = ? ORDER BY occurred_at DESC, events.rowid DESC LIMIT ? OFFSET ?', [
    customerId,
    page.limit,
    page.offset,
  ]);
}

function buildEventColumns(event: EventDraft) {
  return {
    id: event.id,
    customer_id: event.customerId,
    kind_id: event.kindId,
    occurred_at: event.occurredAt,
    text: event.text,
    reminder_at: event.reminderAt,
  };
}

export async function upsertEvent(transaction: SqlExecutor, event: CustomerEvent): Promise<void> {
  await upsertRow(transaction, 'events', buildEventColumns(event));
  await replaceAttachments(transaction, 'attachments', event.id, event.attachments);
}

export function deleteEventRow(executor: SqlExecutor, eventId: string): Promise<void> {
  return deleteRow(executor, 'events', eventId);
}

export interface UnfinishedForm {
  draft: EventDraft;
  /** The form edits an event that is already saved. */
  isEventStored: boolean;
}

export async function selectUnfinishedForms(executor: SqlExecutor): Promise<UnfinishedForm[]> {
  const rows = await executor.execute<Omit<EventDraft, 'attachments'> & { attachments: string; isEventStored: number }>(
    `SELECT id, ${EVENT_COLUMNS},
       ${buildAttachmentsSubquery('event_draft_attachments', 'event_drafts.id')} AS attachments,
       EXISTS (SELECT 1 FROM events WHERE id = event_drafts.id) AS isEventStored
     FROM event_drafts ORDER BY rowid`
  );
  return rows.map(({ isEventStored, attachments, ...fields }) => ({
    draft: { ...fields, attachments: JSON.parse(attachments) },
    isEventStored: isEventStored === 1,
  }));
}

export async function upsertEventDraft(transaction: SqlExecutor, draft: EventDraft): Promise<void> {
  await upsertRow(transaction, 'event_drafts', buildEventColumns(draft));
  await replaceAttachments(transaction, 'event_draft_attachments', draft.id, draft.attachments);
}

export function deleteEventDraftRow(executor: SqlExecutor, eventId: string): Promise<void> {
  return deleteRow(executor, 'event_drafts', eventId);
}
