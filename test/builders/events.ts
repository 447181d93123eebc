import { randomUUID } from 'node:crypto';
import { DIRECT_VISIT_KIND_ID } from '@/domain/eventKind';
import { createAttachment } from '@/services/attachments';
import { saveEvent } from '@/services/events';
import { insertCustomer } from './customers';

/** Returns an attachment whose files are in the media directory. */
export function buildAttachment(dependencies, { type = 'image', content = `${type} content`, durationSec = 10 } = {}) {
  const path = dependencies.fileStorage.addTemporaryFile(content, { image: 'jpg', video: 'mp4', audio: 'm4a' }[type]);
  return createAttachment(dependencies, { type, path, durationSec: type === 'image' ? null : durationSec });
}

/** Returns an event that is not stored: a direct visit at the clock's time, for a new customer unless one is given. */
export async function buildEvent(dependencies, fields = {}) {
  return {
    id: randomUUID(),
    kindId: DIRECT_VISIT_KIND_ID,
    occurredAt: dependencies.clock.getCurrentTime().toISOString(),
    text: null,
    reminderAt: null,
    attachments: [],
    ...fields,
    customerId: fields.customerId ?? (await insertCustomer(dependencies)),
  };
}

/** Returns the event's id. A `reminderAt` gets its notification only while that permission is `granted`. */
export async function insertEvent(dependencies, fields = {}) {
  const event = await buildEvent(dependencies, fields);
  await saveEvent(dependencies, event);
  return event.id;
}

/** Returns the instant that is `minuteCount` minutes after the clock's time. */
export function getInstantInMinutes({ clock }, minuteCount) {
  return new Date(clock.getCurrentTime().getTime() + minuteCount * 60_000).toISOString();
}
