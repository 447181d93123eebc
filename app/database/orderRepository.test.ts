import { insertCustomer } from '../../test/builders/customers';
import { insertOrder } from '../../test/builders/orders';
import { insertProduct } from '../../test/builders/products';
import { insertSupplier } from '../../test/builders/suppliers';
import { createTestDependencies } from '../../test/createTestDependencies';
import { selectLastPurchases } from './orderLineRepository';
import { selectLastOrders, selectOrderMetrics, selectOrderPageWithDayCounts } from './orderRepository';
import { upsertSettings } from './settingsRepository';

let dependencies;
let parties;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  parties = { customerId: await insertCustomer(dependencies), supplierId: await insertSupplier(dependencies) };
});

const insertPartyOrder = (status, fields) => insertOrder(dependencies, { ...parties, status, ...fields });

test('counts all orders of a day that continues on the next page', async () => {
  for (const status of ['draft', 'signed', 'sent']) await insertPartyOrder(status);

  const page = await selectOrderPageWithDayCounts(dependencies.database, {}, { limit: 1, offset: 0 });

  expect(page).toMatchObject([{ dayOrderCount: 3 }]);
});

test('sums signed and sent orders per currency', async () => {
  for (const status of ['draft', 'signed', 'sent', 'cancelled']) await insertPartyOrder(status);
  await upsertSettings(dependencies.database, { currency: 'CHF' });
  await insertPartyOrder('sent');

  const { signedSubtotals } = await selectOrderMetrics(dependencies.database, {});

  expect(signedSubtotals).toEqual([
    { currency: 'CHF', subtotalCents: 1000 },
    { currency: 'EUR', subtotalCents: 2000 },
  ]);
});

test('counts unsent orders outside the date range', async () => {
  await insertPartyOrder('signed', { orderDate: '2026-03-01' });

  const metrics = await selectOrderMetrics(dependencies.database, {
    dateRange: { startDate: '2027-01-01', endDate: '2027-01-31' },
  });

  expect(metrics).toEqual({ signedSubtotals: [], unsentOrderCount: 1 });
});

test('selects the latest signed or sent order of each supplier', async () => {
  await insertPartyOrder('sent', { orderDate: '2026-01-01' });
  const latest = await insertPartyOrder('signed', { orderDate: '2026-03-01' });
  await insertPartyOrder('cancelled');
  await insertPartyOrder('draft');
  const other = await insertPartyOrder('sent', { supplierId: undefined, orderDate: '2026-02-01' });

  expect(await selectLastOrders(dependencies.database, parties.customerId)).toMatchObject([
    { id: latest.id },
    { id: other.id },
  ]);
});

test('selects the latest paid line that the customer signed for', async () => {
  const productId = await insertProduct(dependencies, parties.supplierId);
  const purchase = { quantity: 18, discountPercent: 50, additionalDiscountPercents: [10] };
  await insertPartyOrder('sent', {
    orderDate: '2026-03-01',
    lines: [
      { productId, isFreeGoods: true },
      { productId, ...purchase },
    ],
  });
  await insertPartyOrder('sent', { orderDate: '2026-01-01', lines: [{ productId }] });
  await insertPartyOrder('cancelled', { lines: [{ productId }] });
  await insertPartyOrder('sent', { customerId: undefined, lines: [{ productId }] });

  expect(await selectLastPurchases(dependencies.database, parties)).toEqual({ [productId]: purchase });
});
