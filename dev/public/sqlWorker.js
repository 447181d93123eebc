/* global self, Blob, importScripts, sqlite3InitModule */

// Runs SQLite on the origin private file system. Each request is { id, installName, method, args }.

importScripts('/sqlite3.js');

const databases = new Map();
let poolPromise;

async function installPool(installName) {
  const sqlite3 = await sqlite3InitModule();
  return sqlite3.installOpfsSAHPoolVfs({ name: `orderfolio-${installName}`, initialCapacity: 12 });
}

const methods = {
  open(pool, databaseName) {
    databases.set(databaseName, new pool.OpfsSAHPoolDb(`/${databaseName}`));
  },
  execute(pool, databaseName, sql, params) {
    return databases.get(databaseName).selectObjects(sql, params.length > 0 ? params : undefined);
  },
  close(pool, databaseName) {
    databases.get(databaseName).close();
    databases.delete(databaseName);
  },
  importFile: (pool, databaseName, content) => pool.importDb(`/${databaseName}`, content),
  exportFile: (pool, databaseName) => new Blob([pool.exportFile(`/${databaseName}`)]),
  deleteFile(pool, databaseName) {
    pool.unlink(`/${databaseName}-journal`);
    pool.unlink(`/${databaseName}`);
  },
};

self.onmessage = async ({ data: { id, installName, method, args } }) => {
  try {
    poolPromise ??= installPool(installName);
    self.postMessage({ id, result: methods[method](await poolPromise, ...args) });
  } catch (error) {
    self.postMessage({ id, errorMessage: error.message });
  }
};
