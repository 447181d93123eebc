import { AppError, serializeError } from '@/domain/errors';
import { getExtension, isSystemFile } from '@/domain/mediaFileNames';
import type { SourceFile } from '@/domain/mediaImport';
import type { PickedDocument } from '@/platform/documents';
import type { FileStorage, ProgressOptions } from '@/platform/storage';
import type { Dependencies } from '../dependencies';

const MEGABYTE = 2 ** 20;

/** Lists the extracted files rather than the archive's entries, whose names a file system may encode differently. */
async function listFilesRecursively(fileStorage: FileStorage, directory: string, prefix = ''): Promise<SourceFile[]> {
  const fileLists: SourceFile[][] = [];
  for (const { name, path, sizeBytes, isDirectory } of await fileStorage.listDirectory(directory)) {
    // Some Windows archivers separate directories with backslashes.
    const relativePath = prefix + name.replaceAll('\\', '/');
    fileLists.push(
      isDirectory
        ? await listFilesRecursively(fileStorage, path, `${relativePath}/`)
        : [{ path, relativePath, sizeBytes }]
    );
  }
  return fileLists.flat();
}

async function extractDocument(
  { fileStorage, zipArchiver }: Dependencies,
  { path, name }: PickedDocument,
  directory: string,
  options: ProgressOptions
): Promise<SourceFile[]> {
  function throwArchiveError(error: unknown): never {
    const { code, message } = serializeError(error);
    throw new AppError(code === 'storageFull' ? code : 'mediaArchiveUnreadable', `name=${name}: ${message}`, { name });
  }

  const entries = await zipArchiver.listEntries(path).catch(throwArchiveError);
  const requiredBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  const freeBytes = await fileStorage.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new AppError('mediaArchiveTooLarge', `requiredBytes=${requiredBytes} exceeds freeBytes=${freeBytes}`, {
      name,
      requiredMegabytes: Math.ceil(requiredBytes / MEGABYTE),
      freeMegabytes: Math.floor(freeBytes / MEGABYTE),
    });
  }
  await zipArchiver.extractArchive(path, directory, options).catch(throwArchiveError);
  // The archive's space is needed for the stored images.
  await fileStorage.deletePath(path);
  return listFilesRecursively(fileStorage, directory);
}

/** Returns `documents`, with each zip archive replaced by its files, which are extracted under `stagingDirectory`. */
export async function collectSourceFiles(
  dependencies: Dependencies,
  documents: PickedDocument[],
  stagingDirectory: string,
  { signal, onProgress }: ProgressOptions
): Promise<SourceFile[]> {
  const fileLists: SourceFile[][] = [];
  for (const [index, pickedDocument] of documents.entries()) {
    if (signal?.aborted) break;
    const { path, name } = pickedDocument;
    const reportProgress = (fraction: number) => onProgress?.((index + fraction) / documents.length);
    if (getExtension(name) === 'zip') {
      const options = { signal, onProgress: reportProgress };
      fileLists.push(await extractDocument(dependencies, pickedDocument, `${stagingDirectory}/${index}`, options));
    } else {
      const sizeBytes = (await dependencies.fileStorage.getFileSize(path)) ?? 0;
      fileLists.push([{ path, relativePath: name, sizeBytes }]);
    }
    reportProgress(1);
  }
  return fileLists.flat().filter(({ relativePath }) => !isSystemFile(relativePath));
}
