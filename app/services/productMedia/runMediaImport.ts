import { appendProductImage, updateTechSheetPath } from '@/database/productMediaRepository';
import { selectProduct } from '@/database/productRepository';
import { serializeError } from '@/domain/errors';
import { buildSourceKey } from '@/domain/mediaFileNames';
import type { MatchedFile, MediaImportPlan, MediaImportResult } from '@/domain/mediaImport';
import type { ProgressOptions } from '@/platform/storage';
import type { Dependencies } from '../dependencies';
import { deleteMediaFiles, runWithMediaWriter } from '../mediaFiles';
import { writeProductImage } from './images';
import { discardMediaImport } from './planMediaImport';

export interface RunMediaImportRequest extends ProgressOptions {
  plan: MediaImportPlan;
}

function importImage(dependencies: Dependencies, { path, relativePath, sizeBytes, productId }: MatchedFile) {
  return runWithMediaWriter(dependencies, async (mediaWriter) => {
    const image = await writeProductImage(dependencies, mediaWriter, path);
    await appendProductImage(dependencies.database, productId, image, buildSourceKey(relativePath, sizeBytes));
    // Frees the source's space for the files that follow.
    await discardMediaImport(dependencies, [path]);
  });
}

async function importSheet(dependencies: Dependencies, { path, productId }: MatchedFile) {
  const { database, fileStorage } = dependencies;
  const product = await selectProduct(database, productId);
  await runWithMediaWriter(dependencies, async (mediaWriter) =>
    updateTechSheetPath(database, productId, await mediaWriter.moveFile(path, 'pdf'))
  );
  await deleteMediaFiles(fileStorage, [product?.techSheetPath]);
}

/**
 * Commits each file separately, so a cancelled or failed run keeps its work and a second run continues it. An
 * unreadable image is skipped; any other failure stops the run and is returned as the result's `error`.
 */
export async function runMediaImport(
  dependencies: Dependencies,
  { plan, signal, onProgress }: RunMediaImportRequest
): Promise<MediaImportResult> {
  const fileCount = plan.matchedFiles.length;
  const result: MediaImportResult = { importedFiles: [], skippedFiles: [], remainingCount: fileCount, error: null };
  for (const file of plan.matchedFiles) {
    if (signal?.aborted) break;
    try {
      await (file.action === 'addImage' ? importImage : importSheet)(dependencies, file);
      result.importedFiles.push(file);
    } catch (thrownError) {
      const error = serializeError(thrownError);
      if (error.code !== 'imageUnreadable') {
        result.error = error;
        break;
      }
      const { path, relativePath, sizeBytes } = file;
      result.skippedFiles.push({ path, relativePath, sizeBytes, reason: error.code });
    }
    result.remainingCount -= 1;
    onProgress?.(1 - result.remainingCount / fileCount);
  }
  await discardMediaImport(dependencies, plan.temporaryPaths);
  return { ...result, skippedFiles: [...result.skippedFiles, ...plan.skippedFiles] };
}
