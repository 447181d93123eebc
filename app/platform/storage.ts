export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs exactly one statement and returns its rows. */
  execute<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** A database can have only one open connection. */
  open(databaseName: string): Promise<SqlConnection>;
  /** Returns the file name by which ATTACH and VACUUM INTO refer to the database. */
  getDatabasePath(databaseName: string): string;
  /** Moves the file at `sourcePath` to `databaseName`, which must not exist. */
  importDatabaseFile(sourcePath: string, databaseName: string): Promise<void>;
  /** Moves the closed database to the file `destinationPath`. */
  exportDatabaseFile(databaseName: string, destinationPath: string): Promise<void>;
  /** Deletes the closed database and its journals. A missing database is not an error. */
  deleteDatabase(databaseName: string): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  path: string;
  sizeBytes: number;
  isDirectory: boolean;
}

/** Every path is absolute and plain: no scheme, no percent-encoding. Writes create the parent directory. */
export interface FileStorage {
  documentsDirectory: string;
  cacheDirectory: string;
  /** Returns the URI that image, video and PDF views load. */
  getUri(path: string): string;
  /** Reads the first `byteCount` bytes, or the whole file when `byteCount` is omitted. */
  readBase64(path: string, byteCount?: number): Promise<string>;
  readText(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns the size in bytes, or null when `path` does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the direct children, or an empty array when `directory` does not exist. */
  listDirectory(directory: string): Promise<DirectoryEntry[]>;
  getFreeBytes(): Promise<number>;
}

export interface ZipEntry {
  /** As the archive declares it, so it can be absolute or contain `..`. */
  path: string;
  /** The uncompressed size. */
  sizeBytes: number;
  isDirectory: boolean;
}

export interface ProgressOptions {
  /** Aborting rejects the operation. */
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** After a rejection, the caller deletes the partial output. */
export interface ZipArchiver {
  /** Rejects when `zipPath` is truncated or is not a zip. */
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /** Creates `directory`. Rejects when an entry would be written outside it. */
  extractArchive(zipPath: string, directory: string, options?: ProgressOptions): Promise<void>;
  /**
   * Stores the contents of each of `directories`, `totalBytes` in all, at the root of a new archive. On Android each
   * direct child rewrites the archive's index, so numerous files must be in a subdirectory.
   */
  createArchive(
    source: { directories: string[]; totalBytes: number },
    zipPath: string,
    options?: ProgressOptions
  ): Promise<void>;
}

export interface FileSaver {
  /** Copies the file, under its own name, to a location that the user chooses. Resolves with false on cancel. */
  saveFile(path: string, mimeType: string): Promise<boolean>;
}

export interface StorageAdapters {
  sqlDriver: SqlDriver;
  fileStorage: FileStorage;
  zipArchiver: ZipArchiver;
  fileSaver: FileSaver;
}
