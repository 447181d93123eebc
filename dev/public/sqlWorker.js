/* global self, importScripts, sqlite3InitModule */

// Runs SQLite on the origin private file system. Each request is { id, method, args }.

importScripts('/sqlite3.js');

const databases = new Map();
let poolPromise;

async function installPool(installName) {
  const sqlite3 = await sqlite3InitModule();
  return sqlite3.installOpfsSAHPoolVfs({ name: `orderfolio-${installName}`, initialCapacity: 12 });
}

const methods = {
  async open(installName, databaseName) {
    poolPromise ??= installPool(installName);
    const pool = await poolPromise;
    databases.set(databaseName, new pool.OpfsSAHPoolDb(`/${databaseName}`));
  },
  execute(databaseName, sql, params) {
    return databases.get(databaseName).selectObjects(sql, params.length > 0 ? params : undefined);
  },
  close(databaseName) {
    databases.get(databaseName).close();
    databases.delete(databaseName);
  },
};

self.onmessage = async ({ data: { id, method, args } }) => {
  try {
    self.postMessage({ id, result: await methods[method](...args) });
  } catch (error) {
    self.postMessage({ id, errorMessage: error.message });
  }
};
