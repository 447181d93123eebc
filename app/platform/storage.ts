export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs exactly one statement and returns its rows. */
  execute<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  open(databaseName: string): Promise<SqlConnection>;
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

export interface StorageAdapters {
  sqlDriver: SqlDriver;
  fileStorage: FileStorage;
}
