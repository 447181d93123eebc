import { unzipSync, zipSync } from 'fflate';
import type { FileStorage, ProgressOptions, ZipArchiver, ZipEntry } from '@/platform/storage';

interface ByteStorage extends Pick<FileStorage, 'listDirectory'> {
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, content: Uint8Array): Promise<void>;
}

async function processEntries<Entry>(
  entries: Entry[],
  { signal, onProgress }: ProgressOptions,
  processEntry: (entry: Entry) => Promise<void>
): Promise<void> {
  for (const [index, entry] of entries.entries()) {
    if (signal?.aborted) throw new Error('Operation cancelled');
    await processEntry(entry);
    onProgress?.((index + 1) / entries.length);
  }
}

/** Reads and writes real zip files, in memory. The preview and the tests share it. */
export function createZipArchiver({ listDirectory, readBytes, writeBytes }: ByteStorage): ZipArchiver {
  async function listFiles(directory: string, prefix = ''): Promise<{ path: string; entryPath: string }[]> {
    const children = await Promise.all(
      (await listDirectory(directory)).map(({ name, path, isDirectory }) =>
        isDirectory ? listFiles(path, `${prefix}${name}/`) : [{ path, entryPath: prefix + name }]
      )
    );
    return children.flat();
  }

  return {
    async listEntries(zipPath) {
      const entries: ZipEntry[] = [];
      unzipSync(await readBytes(zipPath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(zipPath, directory, options = {}) {
      const contents = unzipSync(await readBytes(zipPath), { filter: ({ name }) => !name.endsWith('/') });
      await processEntries(Object.entries(contents), options, async ([entryPath, content]) => {
        if (entryPath.split('/').includes('..')) throw new Error(`ERR_UNSAFE_PATH: entryPath=${entryPath}`);
        await writeBytes(`${directory}/${entryPath}`, content);
      });
    },
    async createArchive({ directories }, zipPath, options = {}) {
      const files = await Promise.all(directories.map((directory) => listFiles(directory)));
      const contents: Record<string, Uint8Array> = {};
      await processEntries(files.flat(), options, async ({ path, entryPath }) => {
        contents[entryPath] = await readBytes(path);
      });
      await writeBytes(zipPath, zipSync(contents, { level: 1 }));
    },
  };
}
