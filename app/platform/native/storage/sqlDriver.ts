import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlValue } from '@/platform/storage';
import { fileStorage } from './fileStorage';

// The journals come first: one that outlived its database would be applied to the next database of that name.
const DATABASE_FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];

/** nitro-sqlite keeps its databases in the documents directory on both platforms. */
function getDatabasePath(databaseName: string): string {
  return `${fileStorage.documentsDirectory}/${databaseName}`;
}

const openedNames = new Set<string>();

/** The native connection outlives a reload of the JavaScript runtime, after which `open` would throw. */
function closeStaleConnection(databaseName: string): void {
  if (openedNames.has(databaseName)) return;
  openedNames.add(databaseName);
  try {
    NitroSQLite.native.close(databaseName);
  } catch {
    // No connection was open, as on every normal launch.
  }
}

export const sqlDriver: SqlDriver = {
  async open(databaseName) {
    closeStaleConnection(databaseName);
    const connection = open({ name: databaseName });
    return {
      async execute<Row>(sql: string, params: SqlValue[]) {
        const { results } = await connection.executeAsync(sql, params);
        return results as Row[];
      },
      async close() {
        connection.close();
      },
    };
  },
  getDatabasePath,
  importDatabaseFile: (sourcePath, databaseName) => fileStorage.moveFile(sourcePath, getDatabasePath(databaseName)),
  exportDatabaseFile: (databaseName, destinationPath) =>
    fileStorage.moveFile(getDatabasePath(databaseName), destinationPath),
  async deleteDatabase(databaseName) {
    for (const suffix of DATABASE_FILE_SUFFIXES) await fileStorage.deletePath(getDatabasePath(databaseName) + suffix);
  },
};
