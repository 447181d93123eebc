import { upsertSettings } from '@/database/settingsRepository';
import { buildOrderHeader, insertOrder } from '../../../test/builders/orders';
import { insertProduct } from '../../../test/builders/products';
import { insertSupplier } from '../../../test/builders/suppliers';
import { TODAY } from '../../../test/constants';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { saveProductLine, stepProductQuantity, updateDraftPrices } from './draftLines';
import { deleteDraft, duplicateOrder, saveDraftHeader } from './drafts';
import { getOrderWithLines } from './orders';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

const getOrder = ({ id }) => getOrderWithLines(dependencies, id);

async function insertRepricedOrder() {
  const supplierId = await insertSupplier(dependencies);
  const productId = await insertProduct(dependencies, supplierId, { code: 'A1', name: 'Old name', unitPrice: 10 });
  const header = await insertOrder(dependencies, { supplierId, lines: [{ productId }] });
  await insertProduct(dependencies, supplierId, { id: productId, code: 'B2', name: 'New name', unitPrice: 12 });
  return header;
}

describe('numbering', () => {
  test('counts each supplier’s orders separately', async () => {
    const first = await insertOrder(dependencies);
    const otherSupplier = await insertOrder(dependencies);
    const second = await insertOrder(dependencies, { supplierId: first.supplierId });

    const orders = await Promise.all([first, otherSupplier, second].map(getOrder));
    expect(orders.map(({ number }) => number)).toEqual([1, 1, 2]);
  });

  test('does not reuse the number of a deleted draft', async () => {
    const { id, supplierId } = await insertOrder(dependencies);
    await deleteDraft(dependencies, id);

    expect(await getOrder(await insertOrder(dependencies, { supplierId }))).toMatchObject({ number: 2 });
  });

  test('gives an empty draft the next number of its new supplier', async () => {
    const { supplierId } = await insertOrder(dependencies);
    const header = await insertOrder(dependencies, { lines: [] });

    await saveDraftHeader(dependencies, { ...header, supplierId });

    expect(await getOrder(header)).toMatchObject({ supplierId, number: 2 });
  });
});

describe('lines', () => {
  test('stores the draft with its first line', async () => {
    const header = await buildOrderHeader(dependencies);
    const productId = await insertProduct(dependencies, header.supplierId);

    await stepProductQuantity(dependencies, { header, productId, direction: 1 });

    expect(await getOrder(header)).toMatchObject({ status: 'draft', number: 1, totalCents: 1220 });
  });

  test('counts every one of several concurrent steps', async () => {
    const header = await buildOrderHeader(dependencies);
    const request = { header, productId: await insertProduct(dependencies, header.supplierId), direction: 1 };

    await Promise.all([1, 2, 3].map(() => stepProductQuantity(dependencies, request)));

    expect((await getOrder(header)).lines).toMatchObject([{ quantity: 3 }]);
  });

  test('removes a line that is stepped to zero', async () => {
    const header = await insertOrder(dependencies);
    const [{ productId }] = (await getOrder(header)).lines;

    await stepProductQuantity(dependencies, { header, productId, direction: -1 });

    expect(await getOrder(header)).toMatchObject({ lines: [], totalCents: 0 });
  });

  test('rejects a product of another supplier', async () => {
    const productId = await insertProduct(dependencies, await insertSupplier(dependencies));

    await expect(insertOrder(dependencies, { lines: [{ productId }] })).rejects.toMatchObject({
      code: 'productNotInCatalog',
    });
  });

  test.each([{ quantity: 0 }, { quantity: 1_000_000 }, { quantity: 1.0005 }, { discountPercent: 101 }])(
    'rejects %j',
    async (line) => {
      await expect(insertOrder(dependencies, { lines: [line] })).rejects.toMatchObject({ code: 'invalidOrderLine' });
    }
  );

  test('fixes the supplier once a line exists', async () => {
    const header = await insertOrder(dependencies);
    const supplierId = await insertSupplier(dependencies);

    await expect(saveDraftHeader(dependencies, { ...header, supplierId })).rejects.toMatchObject({
      code: 'supplierLocked',
    });
  });
});

describe('snapshots', () => {
  test('keeps the code, name and price after a catalog edit', async () => {
    const { lines } = await getOrder(await insertRepricedOrder());

    expect(lines).toMatchObject([{ code: 'A1', name: 'Old name', unitPriceCents: 1000, catalogPriceCents: 1200 }]);
  });

  test('takes the catalog prices on request', async () => {
    const header = await insertRepricedOrder();

    await updateDraftPrices(dependencies, { header });

    expect(await getOrder(header)).toMatchObject({ subtotalCents: 1200 });
  });

  test('keeps the currency after the setting changes', async () => {
    const header = await insertOrder(dependencies);

    await upsertSettings(dependencies.database, { currency: 'CHF' });

    expect(await getOrder(header)).toMatchObject({ currency: 'EUR' });
  });
});

describe.each(['signed', 'sent', 'cancelled'])('a %s order', (status) => {
  const readOnlyError = { code: 'orderReadOnly' };
  let header;

  beforeEach(async () => {
    header = await insertOrder(dependencies, { status, orderDate: '2026-05-01', lines: [{ quantity: 3 }] });
  });

  test('rejects a header change', async () => {
    await expect(saveDraftHeader(dependencies, { ...header, notes: 'x' })).rejects.toMatchObject(readOnlyError);
  });

  test('rejects a line change', async () => {
    const [{ productId }] = (await getOrder(header)).lines;

    await expect(
      saveProductLine(dependencies, { header, productId, quantity: 2, discountPercent: 0 })
    ).rejects.toMatchObject(readOnlyError);
  });

  test('cannot be deleted', async () => {
    await expect(deleteDraft(dependencies, header.id)).rejects.toMatchObject(readOnlyError);
  });

  test('is duplicated as an unsigned draft dated today', async () => {
    const duplicate = await getOrder({ id: await duplicateOrder(dependencies, header.id) });

    expect(duplicate).toMatchObject({
      status: 'draft',
      number: 2,
      orderDate: TODAY,
      signaturePath: null,
      subtotalCents: 3000,
    });
  });
});
