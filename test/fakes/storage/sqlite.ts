import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

declare function sqlite3InitModule(options: { wasmBinary: Buffer }): Promise<Sqlite3Static>;

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** Loads the WebAssembly build of the SQLite version that the phone runs. */
export function loadSqlite(): Promise<Sqlite3Static> {
  if (!sqlitePromise) {
    const wasmPath = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
    require(path.join(path.dirname(wasmPath), 'sqlite3.js'));
    // The module warns that Node has no origin private file system, which the tests do not use.
    Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });
    sqlitePromise = sqlite3InitModule({ wasmBinary: readFileSync(wasmPath) });
  }
  return sqlitePromise;
}
