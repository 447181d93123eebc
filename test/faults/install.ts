import { getMediaState } from '@/services/mediaFiles';
import { reconcileReminders } from '@/services/reminders';
import { startServices } from '@/services/startup';
import { createFakeAdapters } from '../fakes';
import { createFaultInjector } from './faultInjector';

const DATABASE_NAME = 'orderfolio.sqlite';
const DATABASE_IMAGE_PATH = '/database-image';

/** Runs the app's own start-up, waits for its cleanup, and reconciles reminders as `EventLifecycle` does. */
export async function launchApp(adapters) {
  const dependencies = await startServices(adapters);
  await getMediaState(dependencies.database).directoryMutex.waitForUnlock();
  await reconcileReminders(dependencies);
  return dependencies;
}

/** Launches the app on `fakes`, runs `operation`, and terminates the process. */
export async function runInProcess(fakes, operation) {
  const injector = createFaultInjector(fakes);
  try {
    return await operation(await launchApp(injector.adapters));
  } finally {
    await injector.terminateProcess();
  }
}

/** Consumes the terminated install `fakes`, and returns its files, including the database. */
export async function exportDiskImage({ sqlDriver, fileStorage }) {
  await sqlDriver.exportDatabaseFile(DATABASE_NAME, DATABASE_IMAGE_PATH);
  return fileStorage.files;
}

/** Returns fakes that hold a copy of `diskImage`. An empty image gives an install that has never been launched. */
export async function createInstall(diskImage = new Map(), options = {}) {
  const fakes = createFakeAdapters(options);
  fakes.permissionManager.statuses.notifications = 'granted';
  diskImage.forEach((content, path) => fakes.fileStorage.files.set(path, content));
  if (diskImage.has(DATABASE_IMAGE_PATH)) await fakes.sqlDriver.importDatabaseFile(DATABASE_IMAGE_PATH, DATABASE_NAME);
  return fakes;
}
