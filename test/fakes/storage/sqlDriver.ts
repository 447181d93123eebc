import { randomUUID } from 'node:crypto';
import type { SqlConnection, SqlValue } from '@/platform/storage';
import type { FakeFileStorage } from './fileStorage';
import { loadSqlite } from './sqlite';

// The phone's SQLite is built without FTS5 and math functions, and runs only the first statement of a string.
const UNSUPPORTED_SQL_PATTERN =
  /\bfts5\b|\b(a?sin|a?cos|a?tan2?|sqrt|pow|power|exp|ln|log|floor|ceil|ceiling|radians|degrees|pi|mod|trunc)\s*\(|^(?!\s*CREATE TRIGGER)[^;]*;\s*\S/i;

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE|VACUUM)/;

/** SQLite on an in-memory file system, so that a database can be closed and opened again. */
export function createFakeSqlDriver(fileStorage: FakeFileStorage) {
  const filePrefix = `/${randomUUID()}-`;
  const getDatabasePath = (databaseName: string) => filePrefix + databaseName;
  const driver = {
    isDiskFull: false,
    statementCount: 0,
    async open(databaseName: string): Promise<SqlConnection> {
      const sqlite = await loadSqlite();
      const database = new sqlite.oo1.DB(getDatabasePath(databaseName), 'c');
      return {
        async execute<Row>(sql: string, params: SqlValue[]) {
          driver.statementCount += 1;
          if (UNSUPPORTED_SQL_PATTERN.test(sql)) throw new Error(`The phone's SQLite does not support sql=${sql}`);
          if (params.some((value) => value === undefined)) throw new Error(`undefined is bound to sql=${sql}`);
          if (driver.isDiskFull && WRITE_PATTERN.test(sql)) throw new Error('database or disk is full');
          return database
            .selectObjects(sql, params.length > 0 ? params : undefined)
            .map((row) => ({ ...row })) as Row[];
        },
        close: async () => database.close(),
      };
    },
    getDatabasePath,
    async importDatabaseFile(sourcePath: string, databaseName: string): Promise<void> {
      const { capi } = await loadSqlite();
      const { buffer, byteOffset, length } = fileStorage.readFile(sourcePath);
      capi.sqlite3_js_posix_create_file(getDatabasePath(databaseName), new Uint8Array(buffer, byteOffset, length));
      fileStorage.files.delete(sourcePath);
    },
    async exportDatabaseFile(databaseName: string, destinationPath: string): Promise<void> {
      const { capi, oo1 } = await loadSqlite();
      const database = new oo1.DB(getDatabasePath(databaseName), 'r');
      const content = capi.sqlite3_js_db_export(database);
      database.close();
      fileStorage.writeFile(destinationPath, Buffer.from(content.buffer, content.byteOffset, content.length));
      await driver.deleteDatabase(databaseName);
    },
    async deleteDatabase(databaseName: string): Promise<void> {
      const { wasm } = await loadSqlite();
      const unlinkFile = wasm.xWrap('sqlite3__wasm_vfs_unlink', 'int', ['*', 'string']);
      for (const suffix of ['-journal', '']) unlinkFile(0, getDatabasePath(databaseName) + suffix);
    },
  };
  return driver;
}
