import type { Database } from '@/database/database';
import type { PlatformAdapters } from '@/platform';
import type { SqlDriver } from '@/platform/storage';
import { deleteLeftovers, listLeftoverPaths } from './cleanup';
import { createDependencies, type Dependencies } from './dependencies';
import { storeRegionDefaults } from './settings';

const databasePromises = new WeakMap<SqlDriver, Promise<Database>>();

async function runLaunchTasks(adapters: PlatformAdapters): Promise<Database> {
  // A failed cleanup only wastes space until the next launch, so its errors are ignored.
  const [dependencies, leftoverPaths] = await Promise.all([
    createDependencies(adapters),
    listLeftoverPaths(adapters.fileStorage).catch(() => []),
  ]);
  try {
    await storeRegionDefaults(dependencies);
  } catch (error) {
    await dependencies.database.close();
    throw error;
  }
  deleteLeftovers(dependencies, leftoverPaths).catch(() => undefined);
  return dependencies.database;
}

/**
 * Opens the database and starts the cleanup, once for each driver. Android can recreate the activity, and so remount
 * the app, while the JavaScript runtime and its open connection live on.
 */
export async function startServices(adapters: PlatformAdapters): Promise<Dependencies> {
  const databasePromise = databasePromises.get(adapters.sqlDriver) ?? runLaunchTasks(adapters);
  databasePromises.set(adapters.sqlDriver, databasePromise);
  try {
    return { ...adapters, database: await databasePromise };
  } catch (error) {
    databasePromises.delete(adapters.sqlDriver);
    throw error;
  }
}
