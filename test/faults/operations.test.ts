import { selectEvent } from '@/database/eventRepository';
import { listCustomerRows } from '@/domain/import/customerList';
import { createSource } from '@/domain/import/source';
import { BATCH_SIZE, createTask } from '@/domain/import/task';
import { deleteCustomer } from '@/services/customers';
import { deleteEvent, saveEvent } from '@/services/events';
import { importCustomers, previewCustomerImport } from '@/services/import/customerImport';
import { ensureOrderPdf } from '@/services/orders/orderPdf';
import { signOrder } from '@/services/orders/signOrder';
import { deleteProduct } from '@/services/products';
import { setReminder } from '@/services/reminders';
import { deleteSupplier } from '@/services/suppliers';
import { insertCustomer } from '../builders/customers';
import { buildAttachment, getInstantInMinutes, insertEvent } from '../builders/events';
import { buildPriceList } from '../builders/importFiles';
import { insertOrder } from '../builders/orders';
import { insertProduct, stageImages, stageSheet } from '../builders/products';
import { insertSupplier } from '../builders/suppliers';
import { SIGNATURE_BASE64 } from '../constants';
import { findFaultViolations, prepareScenario } from './faultHarness';
import { FAULT_KINDS } from './faultInjector';
import { importPriceList, insertSampleRecords } from './sampleData';

// More than one batch, so that a fault can fall between two.
const IMPORT_ROW_COUNT = BATCH_SIZE + 1;

let scenario;

beforeAll(async () => {
  scenario = await prepareScenario(async (dependencies) => {
    const supplierId = await insertSupplier(dependencies, { logo: 'logo pixels', commissionPercent: 5 });
    const draft = await insertOrder(dependencies, { supplierId, customerId: await insertCustomer(dependencies) });
    return { ...(await insertSampleRecords(dependencies)), orderId: draft.id };
  });
});

async function importCustomerList(dependencies) {
  const names = Array.from({ length: IMPORT_ROW_COUNT }, (_, index) => `Customer ${index};`);
  const source = createSource(Buffer.from(['business name;notes', ...names].join('\n')));
  const { plan } = await previewCustomerImport(dependencies, { source, choices: {} }, createTask());
  await importCustomers(dependencies, listCustomerRows(plan, true), createTask());
}

async function saveNewEvent(dependencies, { customerId }) {
  const attachments = [];
  for (const type of ['image', 'video', 'audio']) attachments.push(await buildAttachment(dependencies, { type }));
  await insertEvent(dependencies, { customerId, attachments, reminderAt: getInstantInMinutes(dependencies, 30) });
}

async function replaceEventAttachment(dependencies, { eventId }) {
  const event = await selectEvent(dependencies.database, eventId);
  const attachments = [event.attachments[1], await buildAttachment(dependencies, { content: 'another image' })];
  await saveEvent(dependencies, { ...event, attachments });
}

async function saveProductWithMedia(dependencies, fields) {
  const images = [...(await stageImages(dependencies, ['first'])), ...(await stageImages(dependencies, ['second']))];
  const techSheet = await stageSheet(dependencies, '%PDF-new sheet');
  await insertProduct(dependencies, fields.supplierId, { code: 'N1', ...fields, images, techSheet });
}

const STEPS_BY_OPERATION = {
  'signing an order, then generating its PDF': [
    (dependencies, { orderId }) => signOrder(dependencies, { orderId, signaturePngBase64: SIGNATURE_BASE64 }),
    (dependencies, { orderId }) => ensureOrderPdf(dependencies, orderId),
  ],
  'importing a price list': [
    (dependencies, { supplierId }) => importPriceList(dependencies, supplierId, buildPriceList(IMPORT_ROW_COUNT)),
  ],
  'importing customers': [importCustomerList],
  'saving a new event with attachments': [saveNewEvent],
  "replacing an event's attachment": [replaceEventAttachment],
  'marking a reminder as done': [
    (dependencies, { eventId }) => setReminder(dependencies, { eventId, reminderAt: null }),
  ],
  'saving a new product with images and a sheet': [
    (dependencies, { supplierId }) => saveProductWithMedia(dependencies, { supplierId }),
  ],
  "replacing a product's images and sheet": [
    (dependencies, { supplierId, productId }) => saveProductWithMedia(dependencies, { supplierId, id: productId }),
  ],
  "replacing a supplier's logo": [
    (dependencies, { supplierId }) => insertSupplier(dependencies, { id: supplierId, logo: 'another logo' }),
  ],
  'deleting an event': [(dependencies, { eventId }) => deleteEvent(dependencies, eventId)],
  'deleting a customer': [(dependencies, { customerId }) => deleteCustomer(dependencies, customerId)],
  'deleting a supplier': [(dependencies, { supplierId }) => deleteSupplier(dependencies, supplierId)],
  'deleting a product': [(dependencies, { productId }) => deleteProduct(dependencies, productId)],
};

describe.each(Object.entries(STEPS_BY_OPERATION))('%s', (_operationName, steps) => {
  test.each(FAULT_KINDS)('is atomic under a %s at every storage operation', async (faultKind) => {
    expect(await findFaultViolations({ ...scenario, steps }, faultKind)).toEqual([]);
  });
});
