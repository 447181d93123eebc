import { upsertSettings } from '@/database/settingsRepository';
import { insertCustomer } from '../../../test/builders/customers';
import { insertOrder } from '../../../test/builders/orders';
import { insertProduct } from '../../../test/builders/products';
import { insertSupplier } from '../../../test/builders/suppliers';
import { SIGNATURE_BASE64 } from '../../../test/constants';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { ensureOrderPdf } from './orderPdf';
import { cancelOrder, markOrderSent, requireOrder } from './orders';
import { shareOrder } from './shareOrder';
import { signOrder } from './signOrder';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

const sign = (orderId, signaturePngBase64 = SIGNATURE_BASE64) =>
  signOrder(dependencies, { orderId, signaturePngBase64 });

async function readPdf(orderId) {
  return dependencies.fileStorage.readMediaFile(await ensureOrderPdf(dependencies, orderId)).toString();
}

describe('signing', () => {
  test('rejects a blank signature', async () => {
    const { id } = await insertOrder(dependencies);

    await expect(sign(id, null)).rejects.toMatchObject({ code: 'blankSignature' });
  });

  test('rejects an order without lines and keeps no signature file', async () => {
    const { id } = await insertOrder(dependencies, { lines: [] });

    await expect(sign(id)).rejects.toMatchObject({ code: 'orderHasNoLines' });
    expect(dependencies.fileStorage.listMediaPaths()).toEqual([]);
  });

  test('rejects a second signature', async () => {
    const { id } = await insertOrder(dependencies, { status: 'signed' });

    await expect(sign(id)).rejects.toMatchObject({ code: 'invalidOrderTransition' });
  });
});

describe('transitions', () => {
  test.each(['draft', 'signed'])('cancels a %s order', async (status) => {
    const { id } = await insertOrder(dependencies, { status });

    await cancelOrder(dependencies, id);

    expect(await requireOrder(dependencies.database, id)).toMatchObject({ status: 'cancelled' });
  });

  test('does not cancel a sent order', async () => {
    const { id } = await insertOrder(dependencies, { status: 'sent' });

    await expect(cancelOrder(dependencies, id)).rejects.toMatchObject({ code: 'invalidOrderTransition' });
  });

  test.each(['draft', 'cancelled'])('does not mark a %s order as sent', async (status) => {
    const { id } = await insertOrder(dependencies, { status });

    await expect(markOrderSent(dependencies, id)).rejects.toMatchObject({ code: 'invalidOrderTransition' });
  });

  test.each([
    ['signed', 'completed', 'sent'],
    ['signed', 'dismissed', 'signed'],
    ['signed', 'unknown', 'signed'],
    ['sent', 'completed', 'sent'],
    ['cancelled', 'completed', 'cancelled'],
  ])('sharing a %s order with outcome %s leaves it %s', async (status, outcome, expectedStatus) => {
    const { id } = await insertOrder(dependencies, { status });
    dependencies.documentSharer.outcome = outcome;

    await shareOrder(dependencies, { orderId: id });

    expect(await requireOrder(dependencies.database, id)).toMatchObject({ status: expectedStatus });
  });
});

describe('PDF', () => {
  test('is not regenerated after the agent’s details change', async () => {
    const { id } = await insertOrder(dependencies, { status: 'signed' });
    const originalPdf = await readPdf(id);

    await upsertSettings(dependencies.database, { agentName: 'New name' });

    expect(await readPdf(id)).toBe(originalPdf);
  });

  test('is stored once when requested concurrently', async () => {
    const { id } = await insertOrder(dependencies, { status: 'signed' });

    const [firstPath] = await Promise.all([ensureOrderPdf(dependencies, id), ensureOrderPdf(dependencies, id)]);

    expect(dependencies.fileStorage.listMediaPaths().filter((path) => path.endsWith('.pdf'))).toEqual([firstPath]);
  });

  test('fails when the generator writes an empty file', async () => {
    const { id } = await insertOrder(dependencies, { status: 'signed' });
    dependencies.pdfGenerator.generatePdf = async () => dependencies.fileStorage.addTemporaryFile('');

    await expect(ensureOrderPdf(dependencies, id)).rejects.toMatchObject({ code: 'pdfFailed' });
  });

  test('escapes all user text', async () => {
    const markup = '<script>';
    await upsertSettings(dependencies.database, { agentName: markup, agentDetails: markup });
    const partyFields = { address: markup, vatNumber: markup, phone: markup };
    const supplierId = await insertSupplier(dependencies, { name: markup, ...partyFields });
    const customerId = await insertCustomer(dependencies, { businessName: markup, city: markup, ...partyFields });
    const productId = await insertProduct(dependencies, supplierId, { code: markup, name: markup, unit: markup });
    const { id } = await insertOrder(dependencies, {
      status: 'signed',
      supplierId,
      customerId,
      notes: markup,
      lines: [{ productId }],
    });

    const html = await readPdf(id);

    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain(markup);
  });

  test('repeats the table header on each page of a 60-line order', async () => {
    const { id } = await insertOrder(dependencies, { status: 'signed', lines: new Array(60).fill({}) });

    const pages = (await readPdf(id)).split('<section').slice(1);

    expect(pages.map((page) => page.match(/<thead>/g)?.length)).toEqual([1, 1, 1]);
  });
});
