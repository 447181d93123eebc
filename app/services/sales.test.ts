import { selectTopCustomers, selectTopProducts } from '@/database/salesRepository';
import { upsertSettings } from '@/database/settingsRepository';
import { insertCustomer } from '../../test/builders/customers';
import { insertOrder } from '../../test/builders/orders';
import { insertProduct } from '../../test/builders/products';
import { insertSupplier } from '../../test/builders/suppliers';
import { createTestDependencies } from '../../test/createTestDependencies';
import { exportSales, getSalesSummaries } from './sales';

const filter = { dateRange: { startDate: '2026-11-01', endDate: '2027-01-31' } };

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

/** Each unit of `quantity` adds 10.00 to the subtotal. */
function insertSale({ quantity = 1, productId, ...fields } = {}) {
  return insertOrder(dependencies, { status: 'signed', lines: [{ quantity, productId }], ...fields });
}

async function exportCsvLines() {
  await exportSales(dependencies, filter);
  const [path] = dependencies.documentSharer.requests[0].filePaths;
  return (await dependencies.fileStorage.readText(path)).trim().split('\r\n');
}

test('counts only signed and sent orders', async () => {
  for (const status of ['draft', 'signed', 'sent', 'cancelled']) await insertSale({ status });

  expect(await getSalesSummaries(dependencies, filter)).toMatchObject([
    { orderCount: 2, subtotalCents: 2000, totalCents: 2440 },
  ]);
});

test('includes both end dates of the period', async () => {
  for (const orderDate of ['2026-10-31', '2026-11-01', '2027-01-31', '2027-02-01']) await insertSale({ orderDate });

  expect(await getSalesSummaries(dependencies, filter)).toMatchObject([{ orderCount: 2 }]);
});

test('lists a month without sales as zero', async () => {
  await insertSale({ orderDate: '2026-11-20' });
  await insertSale({ orderDate: '2027-01-05', quantity: 2 });

  const [{ months }] = await getSalesSummaries(dependencies, filter);

  expect(months).toEqual([
    { month: '2026-11-01', subtotalCents: 1000 },
    { month: '2026-12-01', subtotalCents: 0 },
    { month: '2027-01-01', subtotalCents: 2000 },
  ]);
});

test('never adds up different currencies', async () => {
  await insertSale();
  await upsertSettings(dependencies.database, { currency: 'CHF' });
  await insertSale();
  await insertSale();

  expect(await getSalesSummaries(dependencies, filter)).toMatchObject([
    { currency: 'CHF', subtotalCents: 2000 },
    { currency: 'EUR', subtotalCents: 1000 },
  ]);
});

test('ranks suppliers by subtotal, each with its commission', async () => {
  await insertSale({ supplierId: await insertSupplier(dependencies, { name: 'Small' }) });
  await insertSale({
    supplierId: await insertSupplier(dependencies, { name: 'Large', commissionPercent: 7.5 }),
    quantity: 4,
  });

  const [{ suppliers }] = await getSalesSummaries(dependencies, filter);

  expect(suppliers).toMatchObject([
    { name: 'Large', subtotalCents: 4000, commissionCents: 300 },
    { name: 'Small', subtotalCents: 1000, commissionCents: 0 },
  ]);
});

test('ranks customers by the sum of their orders', async () => {
  const customerId = await insertCustomer(dependencies, { businessName: 'Regular' });
  await insertSale({ customerId, quantity: 2 });
  await insertSale({ customerId, quantity: 2 });
  await insertSale({ customerId: await insertCustomer(dependencies, { businessName: 'Occasional' }), quantity: 3 });

  expect(await selectTopCustomers(dependencies.database, { ...filter, currency: 'EUR' })).toMatchObject([
    { name: 'Regular', subtotalCents: 4000 },
    { name: 'Occasional', subtotalCents: 3000 },
  ]);
});

test('ranks products by the sum of their lines', async () => {
  const supplierId = await insertSupplier(dependencies);
  const productId = await insertProduct(dependencies, supplierId, { name: 'Pesto' });
  await insertSale({ supplierId, productId, quantity: 2 });
  await insertSale({ supplierId, productId, quantity: 2 });
  await insertSale({ supplierId, quantity: 3 });

  expect(await selectTopProducts(dependencies.database, { ...filter, currency: 'EUR' })).toMatchObject([
    { name: 'Pesto', subtotalCents: 4000 },
    { name: 'Olive oil', subtotalCents: 3000 },
  ]);
});

test.each([
  ['all suppliers', false, ['Wine', 'Oil']],
  ['one supplier', true, ['Oil']],
])('ranks the products of %s', async (_description, isFiltered, expectedNames) => {
  const supplierIds = [];
  for (const [name, quantity] of [
    ['Oil', 1],
    ['Wine', 2],
  ]) {
    const supplierId = await insertSupplier(dependencies);
    await insertSale({ supplierId, productId: await insertProduct(dependencies, supplierId, { name }), quantity });
    supplierIds.push(supplierId);
  }
  const supplierId = isFiltered ? supplierIds[0] : undefined;

  const products = await selectTopProducts(dependencies.database, { ...filter, supplierId, currency: 'EUR' });

  expect(products.map(({ name }) => name)).toEqual(expectedNames);
});

test('exports one row per order', async () => {
  await insertSale({ supplierId: await insertSupplier(dependencies, { commissionPercent: 7.5 }), quantity: 4 });

  expect(await exportCsvLines()).toEqual([
    'Order date,Order,Supplier,Customer,Currency,Subtotal,VAT,Total,Commission %,Commission',
    '2027-01-10,1,Frantoio Valverde,Alimentari Centrale,EUR,40.00,8.80,48.80,7.5,3.00',
  ]);
});

test('exports a name that looks like a formula as text', async () => {
  await insertSale({ customerId: await insertCustomer(dependencies, { businessName: '=1+1' }) });

  expect((await exportCsvLines())[1]).toContain(",'=1+1,");
});
