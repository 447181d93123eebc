import { v4 as createUuid } from 'uuid';
import type { Attachment } from '@/domain/event';
import type { FileStorage } from '@/platform/storage';
import type { Dependencies } from './dependencies';
import { deleteMediaFiles, type MediaWriter, runWithMediaWriter } from './mediaFiles';

const PHOTO_OPTIONS = { maxSidePixels: 2048, format: 'jpg' } as const;
const THUMBNAIL_OPTIONS = { maxSidePixels: 320, format: 'jpg' } as const;

/** A photo, video or recording whose `path` is a temporary file. */
export type CapturedMedia = Pick<Attachment, 'type' | 'path' | 'durationSec'>;

async function writeAttachmentFiles(mediaWriter: MediaWriter, { type, path }: CapturedMedia) {
  if (type === 'image') {
    return {
      path: await mediaWriter.writeResizedImage(path, PHOTO_OPTIONS),
      thumbnailPath: await mediaWriter.writeResizedImage(path, THUMBNAIL_OPTIONS),
    };
  }
  // iOS selects the decoder by the extension.
  const extension = path.match(/\.([a-z0-9]+)$/i)?.[1].toLowerCase() ?? 'mp4';
  return { path: await mediaWriter.moveFile(path, extension), thumbnailPath: null };
}

/** Consumes the temporary file. The caller stores the result with an event, or passes it to `closeEventDraft`. */
export async function createAttachment(dependencies: Dependencies, media: CapturedMedia): Promise<Attachment> {
  try {
    const paths = await runWithMediaWriter(dependencies, (mediaWriter) => writeAttachmentFiles(mediaWriter, media));
    return { id: createUuid(), type: media.type, durationSec: media.durationSec, ...paths };
  } finally {
    await dependencies.fileStorage.deletePath(media.path).catch(() => undefined);
  }
}

/** Deletes the files of the `attachments` that are not among `keptAttachments`. */
export function deleteAttachmentFiles(
  fileStorage: FileStorage,
  attachments: Attachment[],
  keptAttachments: Attachment[] = []
): Promise<void> {
  const keptIds = new Set(keptAttachments.map(({ id }) => id));
  const mediaPaths = attachments.flatMap(({ id, path, thumbnailPath }) =>
    keptIds.has(id) ? [] : [path, thumbnailPath]
  );
  return deleteMediaFiles(fileStorage, mediaPaths);
}
