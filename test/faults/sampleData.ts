import { createSource } from '@/domain/import/source';
import { createTask } from '@/domain/import/task';
import { previewCatalogImport, importCatalog } from '@/services/import/catalogImport';
import { ensureOrderPdf } from '@/services/orders/orderPdf';
import { saveTradeTerms } from '@/services/orders/tradeTerms';
import { createRound } from '@/services/rounds';
import { insertCustomer } from '../builders/customers';
import { buildAttachment, getInstantInMinutes, insertEvent } from '../builders/events';
import { insertOrder } from '../builders/orders';
import { insertProduct, stageImages, stageSheet } from '../builders/products';
import { insertSupplier } from '../builders/suppliers';
import { TODAY } from '../constants';

export async function importPriceList(dependencies, supplierId, csvText) {
  const request = { supplierId, source: createSource(Buffer.from(csvText)), choices: {} };
  const { table, plan } = await previewCatalogImport(dependencies, request, createTask());
  await importCatalog(dependencies, { supplierId, table, plan }, createTask());
}

/** Inserts a supplier, product, customer, event and round, with media and without orders. Returns their ids. */
export async function insertSampleRecords(dependencies, name = 'Sample') {
  const supplierId = await insertSupplier(dependencies, { name, logo: `${name} logo`, commissionPercent: 8 });
  const productId = await insertProduct(dependencies, supplierId, {
    code: 'P0',
    images: await stageImages(dependencies, [`${name} front`, `${name} back`]),
    techSheet: await stageSheet(dependencies, `%PDF-${name} sheet`),
  });
  const customerId = await insertCustomer(dependencies, { businessName: name });
  await saveTradeTerms(dependencies, { customerId, supplierId, customerCode: 'C-17' });
  const eventId = await insertEvent(dependencies, {
    customerId,
    reminderAt: getInstantInMinutes(dependencies, 60),
    attachments: [await buildAttachment(dependencies), await buildAttachment(dependencies, { type: 'audio' })],
  });
  const timing = { date: TODAY, startTime: '09:00', intervalMinutes: 60 };
  await createRound(dependencies, { name, ...timing, customerIds: [customerId] });
  return { supplierId, productId, customerId, eventId };
}

/** Inserts the sample records, and a signed order between them with its PDF. */
export async function insertSampleWithSignedOrder(dependencies, name = 'Sample') {
  const { supplierId, customerId, productId } = await insertSampleRecords(dependencies, name);
  const order = await insertOrder(dependencies, { supplierId, customerId, lines: [{ productId }], status: 'signed' });
  await ensureOrderPdf(dependencies, order.id);
}
