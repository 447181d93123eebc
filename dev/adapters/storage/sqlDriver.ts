import type { SqlDriver } from '@/platform/storage';
import { simulator } from '../../simulator';
import type { BrowserFileStorage } from './fileStorage';

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE|VACUUM)/;

interface WorkerResponse {
  id: number;
  result?: unknown;
  errorMessage?: string;
}

export function createSqlDriver(installName: string, fileStorage: BrowserFileStorage): SqlDriver {
  const worker = new Worker('/sqlWorker.js');
  const responseHandlers = new Map<number, (response: WorkerResponse) => void>();
  let nextRequestId = 0;
  worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
    responseHandlers.get(data.id)?.(data);
    responseHandlers.delete(data.id);
  };

  function callWorker<Result>(method: string, ...args: unknown[]): Promise<Result> {
    const id = nextRequestId++;
    return new Promise((resolve, reject) => {
      responseHandlers.set(id, ({ result, errorMessage }) =>
        errorMessage ? reject(new Error(errorMessage)) : resolve(result as Result)
      );
      worker.postMessage({ id, installName, method, args });
    });
  }

  return {
    async open(databaseName) {
      await callWorker('open', databaseName);
      return {
        async execute(sql, params) {
          simulator.statementCount += 1;
          if (simulator.isDiskFull && WRITE_PATTERN.test(sql)) throw new Error('database or disk is full');
          if (simulator.failingSql && sql.includes(simulator.failingSql)) throw new Error('disk I/O error');
          return callWorker('execute', databaseName, sql, params);
        },
        close: () => callWorker('close', databaseName),
      };
    },
    getDatabasePath: (databaseName) => `/${databaseName}`,
    async importDatabaseFile(sourcePath, databaseName) {
      await callWorker('importFile', databaseName, await (await fileStorage.readBlob(sourcePath)).arrayBuffer());
      await fileStorage.deletePath(sourcePath);
    },
    async exportDatabaseFile(databaseName, destinationPath) {
      await fileStorage.writeBlob(destinationPath, await callWorker('exportFile', databaseName));
      await callWorker('deleteFile', databaseName);
    },
    deleteDatabase: (databaseName) => callWorker('deleteFile', databaseName),
  };
}
