export const FAULT_KINDS = ['full disk', 'kill'];

// These statements change only the connection, so no disk can fail them, and a kill at one equals a kill at the next.
const CONNECTION_ONLY_SQL_PATTERN = /^(PRAGMA foreign_keys|DETACH)/;

/** By adapter, the methods that touch storage. A writing method has the index of its output path argument. */
const STORAGE_METHODS = {
  sqlDriver: { importDatabaseFile: null, exportDatabaseFile: 1, deleteDatabase: null },
  fileStorage: {
    readBase64: null,
    readText: null,
    writeBase64: 0,
    writeText: 0,
    copyFile: 1,
    moveFile: 1,
    deletePath: null,
    getFileSize: null,
    listDirectory: null,
    getFreeBytes: null,
  },
  zipArchiver: { listEntries: null, extractArchive: 1, createArchive: 1 },
  imageResizer: { resizeImage: null },
  pdfGenerator: { generatePdf: null },
};

/** Runs `writeOutput`, then truncates what it wrote under `outputPath` and restores any source that it moved. */
async function writePartially({ files }, outputPath, writeOutput) {
  const previousFiles = new Map(files);
  await writeOutput();
  for (const [path, content] of files) {
    if (path.startsWith(outputPath)) files.set(path, content.subarray(0, content.length / 2));
  }
  previousFiles.forEach((content, path) => files.has(path) || files.set(path, content));
}

/** Wraps `fakes` as the adapters of one app process, whose storage operations can be counted and failed. */
export function createFaultInjector(fakes) {
  const openConnections = new Set();
  let operationNames = [];
  let fault = null;
  let isKilled = false;

  async function runOperation(name, operation, outputPath = null) {
    // The JavaScript of a killed process runs on here, but without effect, so its clean-up code changes nothing.
    if (isKilled) throw new Error(`The process was killed before operation=${name}`);
    const operationIndex = operationNames.push(name) - 1;
    if (operationIndex !== fault?.operationIndex) return operation();
    isKilled = fault.kind === 'kill';
    if (outputPath) await writePartially(fakes.fileStorage, outputPath, operation);
    throw new Error(isKilled ? `The process was killed in operation=${name}` : `ENOSPC in operation=${name}`);
  }

  function wrapAdapter(adapterName) {
    const adapter = { ...fakes[adapterName] };
    for (const [methodName, outputPathIndex] of Object.entries(STORAGE_METHODS[adapterName])) {
      adapter[methodName] = (...args) =>
        runOperation(
          methodName,
          () => fakes[adapterName][methodName](...args),
          outputPathIndex === null ? null : args[outputPathIndex]
        );
    }
    return adapter;
  }

  async function openConnection(databaseName) {
    const connection = await fakes.sqlDriver.open(databaseName);
    openConnections.add(connection);
    return {
      execute: (sql, params) =>
        CONNECTION_ONLY_SQL_PATTERN.test(sql)
          ? connection.execute(sql, params)
          : runOperation(sql.trim().split('\n')[0], () => connection.execute(sql, params)),
      close() {
        openConnections.delete(connection);
        return connection.close();
      },
    };
  }

  const adapters = { ...fakes };
  for (const adapterName of Object.keys(STORAGE_METHODS)) adapters[adapterName] = wrapAdapter(adapterName);
  adapters.sqlDriver.open = (databaseName) => runOperation('open', () => openConnection(databaseName));

  return {
    adapters,
    /** Numbers the following operations from 0. `nextFault` is `{ kind, operationIndex }`, or null to only count. */
    armFault(nextFault) {
      fault = nextFault;
      operationNames = [];
    },
    getOperationNames: () => [...operationNames],
    /** Closing a connection discards its open transaction, as the next launch does after a kill. */
    async terminateProcess() {
      isKilled = true;
      for (const connection of openConnections) await connection.close();
    },
  };
}
