import { fromBase64 } from '@exodus/bytes/base64.js';
import { createSource, detectFormat, type ImportSource, SIGNATURE_BYTE_COUNT } from '@/domain/import/source';
import type { PickedDocument } from '@/platform/documents';
import type { FileStorage } from '@/platform/storage';

export interface ImportFile {
  name: string;
  source: ImportSource;
}

/** Reads `document` into memory and deletes its temporary copy. */
export async function readImportFile(fileStorage: FileStorage, { name, path }: PickedDocument): Promise<ImportFile> {
  try {
    // Rejects an unsupported or oversized file before all of it is read.
    const leadingBytes = fromBase64(await fileStorage.readBase64(path, SIGNATURE_BYTE_COUNT));
    detectFormat(leadingBytes, (await fileStorage.getFileSize(path)) ?? 0);
    return { name, source: createSource(fromBase64(await fileStorage.readBase64(path))) };
  } finally {
    await fileStorage.deletePath(path);
  }
}
