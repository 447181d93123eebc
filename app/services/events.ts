import {
  deleteEventDraftRow,
  deleteEventRow,
  selectEvent,
  upsertEvent,
  upsertEventDraft,
} from '@/database/eventRepository';
import { type Attachment, type CustomerEvent, type EventDraft, eventSchema } from '@/domain/event';
import { requireFutureReminder } from '@/domain/reminder';
import { deleteAttachmentFiles } from './attachments';
import type { Dependencies } from './dependencies';
import { reconcileReminders } from './reminders';

export async function saveEvent(dependencies: Dependencies, input: CustomerEvent): Promise<void> {
  const { database, fileStorage, clock } = dependencies;
  const event = { ...input, ...eventSchema.validateSync(input) };
  const previousEvent = await database.runTransaction(async (transaction) => {
    const storedEvent = await selectEvent(transaction, event.id);
    if (event.reminderAt && event.reminderAt !== storedEvent?.reminderAt) {
      requireFutureReminder(event.reminderAt, clock.getCurrentTime());
    }
    await upsertEvent(transaction, event);
    await deleteEventDraftRow(transaction, event.id);
    return storedEvent;
  });
  await deleteAttachmentFiles(fileStorage, previousEvent?.attachments ?? [], event.attachments);
  if (event.reminderAt || previousEvent?.reminderAt) await reconcileReminders(dependencies);
}

export async function deleteEvent(dependencies: Dependencies, eventId: string): Promise<void> {
  const deletedEvent = await dependencies.database.runTransaction(async (transaction) => {
    const storedEvent = await selectEvent(transaction, eventId);
    await deleteEventRow(transaction, eventId);
    await deleteEventDraftRow(transaction, eventId);
    return storedEvent;
  });
  await deleteAttachmentFiles(dependencies.fileStorage, deletedEvent?.attachments ?? []);
  if (deletedEvent?.reminderAt) await reconcileReminders(dependencies);
}

export function saveEventDraft({ database }: Dependencies, draft: EventDraft): Promise<void> {
  return database.runTransaction((transaction) => upsertEventDraft(transaction, draft));
}

export interface CloseDraftRequest {
  eventId: string;
  /** Every attachment that the form has held, including the removed ones. */
  attachments: Attachment[];
}

/** Deletes the draft, and the files of the `attachments` that the saved event does not have. */
export async function closeEventDraft({ database, fileStorage }: Dependencies, request: CloseDraftRequest) {
  await deleteEventDraftRow(database, request.eventId);
  const storedEvent = await selectEvent(database, request.eventId);
  await deleteAttachmentFiles(fileStorage, request.attachments, storedEvent?.attachments);
}
