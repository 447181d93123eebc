import { AppError, requireRecord } from '@/domain/errors';
import type { TechSheetFault } from '@/domain/mediaImport';
import type { TechSheet } from '@/domain/product';
import type { FileStorage } from '@/platform/storage';
import type { Dependencies } from '../dependencies';
import { runWithMediaWriter } from '../mediaFiles';
import { copyPdfForSharing } from '../temporaryFiles';

const MAX_SIZE_BYTES = 20 * 2 ** 20;

// Some web servers put a byte order mark or white space before the signature, and PDF readers accept that.
const PDF_SIGNATURE_PATTERN = /^(\xEF\xBB\xBF)?\s*%PDF-/;
const SIGNATURE_BYTE_COUNT = 32;

export interface ShareTechSheetRequest {
  mediaPath: string;
  /** The subject of the message and the name of the shared file. */
  title: string;
}

/** Returns the reason why the file cannot be a technical sheet, or null. */
export async function findTechSheetFault(
  fileStorage: FileStorage,
  { path, sizeBytes }: { path: string; sizeBytes: number }
): Promise<TechSheetFault | null> {
  const signature = atob(await fileStorage.readBase64(path, SIGNATURE_BYTE_COUNT));
  if (!PDF_SIGNATURE_PATTERN.test(signature)) return 'techSheetNotPdf';
  return sizeBytes > MAX_SIZE_BYTES ? 'techSheetTooLarge' : null;
}

/**
 * Moves a picked PDF into the media directory for `saveProduct`; a rejected file is deleted. If the sheet is never
 * saved, the launch cleanup deletes it.
 */
export async function stageTechSheet(dependencies: Dependencies, sourcePath: string): Promise<TechSheet> {
  const { fileStorage } = dependencies;
  const sizeBytes = requireRecord(await fileStorage.getFileSize(sourcePath), `sourcePath=${sourcePath}`);
  const fault = await findTechSheetFault(fileStorage, { path: sourcePath, sizeBytes });
  if (fault) {
    await fileStorage.deletePath(sourcePath);
    throw new AppError(fault, `sourcePath=${sourcePath} with sizeBytes=${sizeBytes} is not a valid technical sheet`);
  }
  const path = await runWithMediaWriter(dependencies, (mediaWriter) => mediaWriter.moveFile(sourcePath, 'pdf'));
  return { path, sizeBytes };
}

export async function shareTechSheet(
  { documentSharer, fileStorage }: Dependencies,
  { mediaPath, title }: ShareTechSheetRequest
): Promise<void> {
  const sharePath = await copyPdfForSharing(fileStorage, mediaPath, title);
  await documentSharer.shareFiles({ filePaths: [sharePath], mimeType: 'application/pdf', subject: title });
}
