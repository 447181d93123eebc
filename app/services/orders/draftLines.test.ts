import { buildOrderHeader, insertOrder } from '../../../test/builders/orders';
import { insertProduct } from '../../../test/builders/products';
import { insertSupplier } from '../../../test/builders/suppliers';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { addProductByCode, saveProductLine, stepProductQuantity, updateDraftPrices } from './draftLines';
import { duplicateOrder } from './drafts';
import { getOrderWithLines } from './orders';

let dependencies;
let header;
let productId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  header = await buildOrderHeader(dependencies);
  productId = await insertProduct(dependencies, header.supplierId, { code: 'OL-750', packSize: 6 });
});

const getOrder = (orderId = header.id) => getOrderWithLines(dependencies, orderId);
const saveLine = (fields) =>
  saveProductLine(dependencies, { header, productId, quantity: 1, discountPercent: 0, ...fields });
const stepUp = () => stepProductQuantity(dependencies, { header, productId, direction: 1 });

async function raiseCatalogPriceAndUpdateDraft() {
  await insertProduct(dependencies, header.supplierId, { id: productId, code: 'OL-750', unitPrice: 12 });
  await updateDraftPrices(dependencies, { header });
}

describe('price override', () => {
  test('is left alone by a price update', async () => {
    await saveLine({ unitPriceCents: 850 });

    await raiseCatalogPriceAndUpdateDraft();

    expect(await getOrder()).toMatchObject({ subtotalCents: 850 });
  });

  test('ends when the catalog price is entered again', async () => {
    await saveLine({ unitPriceCents: 850 });
    await saveLine({ unitPriceCents: 1000 });

    await raiseCatalogPriceAndUpdateDraft();

    expect(await getOrder()).toMatchObject({ subtotalCents: 1200 });
  });

  test('is not created by saving an outdated price unchanged', async () => {
    await saveLine({});
    await insertProduct(dependencies, header.supplierId, { id: productId, code: 'OL-750', unitPrice: 11 });

    await saveLine({ quantity: 2, unitPriceCents: 1000 });

    expect((await getOrder()).lines).toMatchObject([{ isPriceOverridden: false }]);
  });
});

describe('free goods', () => {
  test('are a second line of the product that costs nothing', async () => {
    await saveLine({ quantity: 12 });

    await saveLine({ quantity: 2, isFreeGoods: true });

    expect(await getOrder()).toMatchObject({
      totalCents: 14_640,
      lines: [{ quantity: 12 }, { quantity: 2, lineTotalCents: 0 }],
    });
  });

  test('state the catalog price', async () => {
    await saveLine({ isFreeGoods: true, unitPriceCents: 850 });

    expect((await getOrder()).lines).toMatchObject([{ unitPriceCents: 1000 }]);
  });

  test('follow their paid line', async () => {
    await saveLine({});
    const otherProductId = await insertProduct(dependencies, header.supplierId);
    await saveLine({ productId: otherProductId });

    await saveLine({ isFreeGoods: true });

    expect((await getOrder()).lines.map((line) => line.productId)).toEqual([productId, productId, otherProductId]);
  });

  test('are not changed by a step', async () => {
    await saveLine({ isFreeGoods: true });

    await stepUp();

    expect((await getOrder()).lines).toMatchObject([
      { isFreeGoods: true, quantity: 1 },
      { isFreeGoods: false, quantity: 6 },
    ]);
  });
});

test('steps by packs', async () => {
  await stepUp();

  expect(await stepUp()).toMatchObject({ line: { quantity: 12 }, order: { subtotalCents: 12_000 } });
});

test('copies the compound discount, price and note of a line to a duplicate', async () => {
  const fields = { discountPercent: 50, additionalDiscountPercents: [10], unitPriceCents: 850, note: 'Gift wrap' };
  await saveLine(fields);

  const duplicate = await getOrder(await duplicateOrder(dependencies, header.id));

  expect(duplicate.lines).toMatchObject([{ ...fields, isPriceOverridden: true }]);
});

test.each([{ additionalDiscountPercents: [101] }, { unitPriceCents: -1 }, { note: 'x'.repeat(201) }])(
  'rejects invalid line %#',
  async (line) => {
    await expect(insertOrder(dependencies, { lines: [line] })).rejects.toMatchObject({ code: 'invalidOrderLine' });
  }
);

describe('adding by code', () => {
  test('ignores letter case and surrounding space', async () => {
    expect(await addProductByCode(dependencies, { header, code: ' ol-750 ' })).toMatchObject({ productId });
  });

  test.each(['OL-75', 'OTHER'])('stores nothing for %p', async (code) => {
    await insertProduct(dependencies, await insertSupplier(dependencies), { code: 'OTHER' });

    await addProductByCode(dependencies, { header, code });

    expect(await getOrder()).toBeNull();
  });
});
