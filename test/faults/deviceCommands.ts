import { createBackupZip, restoreBackupZip } from '../builders/backups';
import { defineCommand, launchDevice } from './commandModel';
import { createInstall } from './install';
import { readPortableData } from './invariants';

export async function moveToEmptyInstall(_model, device) {
  const zipBytes = await createBackupZip(device.dependencies);
  const expectedData = await readPortableData(device.dependencies);
  const documentsDirectory = `${device.fakes.fileStorage.documentsDirectory}-next`;
  await device.injector.terminateProcess();
  Object.assign(device, await launchDevice(await createInstall(undefined, { documentsDirectory })));
  await restoreBackupZip(device.dependencies, zipBytes);
  expect(await readPortableData(device.dependencies)).toEqual(expectedData);
}

async function createBackup(model, { dependencies }) {
  model.backup = { zipBytes: await createBackupZip(dependencies), dataJson: JSON.stringify(model.data) };
}

async function restoreLastBackup(model, { dependencies }) {
  await restoreBackupZip(dependencies, model.backup.zipBytes);
  model.data = JSON.parse(model.backup.dataJson);
}

async function relaunchApp(_model, device) {
  await device.injector.terminateProcess();
  Object.assign(device, await launchDevice(device.fakes));
}

export const DEVICE_COMMANDS = [
  defineCommand('createBackup', createBackup),
  defineCommand('restoreLastBackup', restoreLastBackup, { check: ({ backup }) => backup !== null }),
  defineCommand('moveToEmptyInstall', moveToEmptyInstall),
  defineCommand('relaunchApp', relaunchApp),
];
