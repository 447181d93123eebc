// Writes a small backup that every later version must restore. Add one for each released schema version, and never
// overwrite a released one:
//
//   npx tsx dev/scripts/generateBackupFixture.js test/fixtures/backups/version1.zip
//
// It is JavaScript because it runs on the test builders, which have no types.

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { openDatabase } from '../../app/database/openDatabase';
import { upsertSettings } from '../../app/database/settingsRepository';
import { ensureOrderPdf } from '../../app/services/orders/orderPdf';
import { createRound } from '../../app/services/rounds';
import { createBackupZip } from '../../test/builders/backups';
import { insertCustomer } from '../../test/builders/customers';
import { buildAttachment, getInstantInMinutes, insertEvent } from '../../test/builders/events';
import { insertOrder } from '../../test/builders/orders';
import { insertProduct, stageImages, stageSheet } from '../../test/builders/products';
import { insertSupplier } from '../../test/builders/suppliers';
import { TODAY } from '../../test/constants';
import { createFakeNotificationScheduler } from '../../test/fakes/device/notificationScheduler';
import { createFakeClock, createFakeLocaleProvider, createFakePermissionManager } from '../../test/fakes/device/system';
import { createStorageFakes } from '../../test/fakes/storage';

/** `createFakeAdapters` also loads the fake views, and Node cannot load React Native. */
async function createServiceDependencies() {
  const storageFakes = createStorageFakes('/documents');
  const { addTemporaryFile, readFile } = storageFakes.fileStorage;
  const clock = createFakeClock();
  return {
    ...storageFakes,
    clock,
    database: await openDatabase(storageFakes.sqlDriver),
    localeProvider: createFakeLocaleProvider(),
    permissionManager: createFakePermissionManager(),
    notificationScheduler: createFakeNotificationScheduler(clock),
    imageResizer: { resizeImage: async (sourcePath) => addTemporaryFile(readFile(sourcePath)) },
    pdfGenerator: { generatePdf: async () => addTemporaryFile('%PDF-signed order') },
  };
}

async function insertRecords(dependencies) {
  await upsertSettings(dependencies.database, { agentName: 'Agenzia Emilia', currency: 'EUR', countryCode: 'IT' });
  const supplierId = await insertSupplier(dependencies, { name: 'Frantoio Valverde', logo: 'logo pixels' });
  const customerId = await insertCustomer(dependencies, { businessName: 'Caffè della Stazione' });
  const productId = await insertProduct(dependencies, supplierId, {
    code: '007',
    images: await stageImages(dependencies, ['front pixels', 'back pixels']),
    techSheet: await stageSheet(dependencies, '%PDF-technical sheet'),
  });
  const lines = [{ productId, quantity: 3, discountPercent: 10 }];
  const signedOrder = await insertOrder(dependencies, { supplierId, customerId, lines, status: 'signed' });
  await ensureOrderPdf(dependencies, signedOrder.id);
  await insertOrder(dependencies, { supplierId, customerId, lines });
  await insertEvent(dependencies, {
    customerId,
    text: 'Bring the samples',
    reminderAt: getInstantInMinutes(dependencies, 7 * 24 * 60),
    attachments: [await buildAttachment(dependencies, { type: 'audio', content: 'audio samples' })],
  });
  await createRound(dependencies, {
    name: 'Bologna',
    date: TODAY,
    startTime: '09:00',
    intervalMinutes: 45,
    customerIds: [customerId],
  });
}

async function writeFixture(outputPath) {
  const dependencies = await createServiceDependencies();
  await insertRecords(dependencies);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, await createBackupZip(dependencies));
}

if (process.argv.length !== 3) throw new Error('Usage: generateBackupFixture.js OUTPUT_PATH');
writeFixture(process.argv[2]);
