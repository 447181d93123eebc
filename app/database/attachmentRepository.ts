import type { Attachment } from '@/domain/event';
import type { SqlExecutor } from './database';
import { insertRows } from './sql';

type AttachmentTable = 'attachments' | 'event_draft_attachments';

/** Returns a subquery whose value is the JSON array of the `Attachment`s of the event in `eventIdColumn`. */
export function buildAttachmentsSubquery(table: AttachmentTable, eventIdColumn: string): string {
  return `(SELECT json_group_array(
      json_object('id', id, 'type', type, 'path', path, 'thumbnailPath', thumbnail_path, 'durationSec', duration_sec)
      ORDER BY sort_index
    ) FROM ${table} WHERE event_id = ${eventIdColumn})`;
}

export async function replaceAttachments(
  executor: SqlExecutor,
  table: AttachmentTable,
  eventId: string,
  attachments: Attachment[]
): Promise<void> {
  await executor.execute(`DELETE FROM ${table} WHERE event_id = ?`, [eventId]);
  const rows = attachments.map((attachment, index) => ({
    id: attachment.id,
    event_id: eventId,
    type: attachment.type,
    path: attachment.path,
    thumbnail_path: attachment.thumbnailPath,
    duration_sec: attachment.durationSec,
    sort_index: index,
  }));
  await insertRows(executor, table, rows);
}
