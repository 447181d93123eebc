import type { ParseKeys } from 'i18next';
import * as yup from 'yup';
import type { Instant } from './calendarDate';
import type { EventKind } from './eventKind';
import { createOptionalTextSchema } from './validation';

export const eventSchema = yup.object({
  customerId: yup.string().required('events.customerRequired' satisfies ParseKeys),
  text: createOptionalTextSchema(),
});

export interface Attachment {
  id: string;
  type: 'image' | 'video' | 'audio';
  path: string;
  thumbnailPath: string | null;
  durationSec: number | null;
}

/** The input of the event form. */
export interface EventDraft {
  id: string;
  customerId: string | null;
  kindId: string;
  occurredAt: Instant;
  text: string | null;
  reminderAt: Instant | null;
  attachments: Attachment[];
}

export interface CustomerEvent extends EventDraft {
  customerId: string;
}

export interface EventListItem extends CustomerEvent {
  customerName: string;
  kind: EventKind;
  /** False when the system will not announce the reminder. One that waits behind nearer reminders counts as true. */
  isReminderScheduled: boolean;
}

/** Formats as `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padNumber(Math.floor(durationSec) % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
