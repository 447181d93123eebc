import { selectTradeTerms } from '@/database/tradeTermsRepository';
import { createBackupZip, readInstallData, restoreBackupZip } from '../../../test/builders/backups';
import { insertCustomer } from '../../../test/builders/customers';
import { buildOrderHeader, insertOrder } from '../../../test/builders/orders';
import { insertProduct } from '../../../test/builders/products';
import { insertSupplier } from '../../../test/builders/suppliers';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { stepProductQuantity } from './draftLines';
import { duplicateOrder, saveDraftHeader, saveDraftTerms } from './drafts';
import { getOrderWithLines } from './orders';
import { saveTradeTerms } from './tradeTerms';

const TERMS = { customerCode: 'C-7', paymentTerms: '30 days', usualDiscount: '50+10', deliveryAddress: 'Dock 4' };

let dependencies;
let parties;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  parties = {
    customerId: await insertCustomer(dependencies),
    supplierId: await insertSupplier(dependencies, { commissionPercent: 8 }),
  };
  await saveTradeTerms(dependencies, { ...parties, ...TERMS });
});

const getOrder = ({ id }) => getOrderWithLines(dependencies, id);

test('copies the terms to a new order', async () => {
  expect(await getOrder(await insertOrder(dependencies, parties))).toMatchObject(TERMS);
});

test('does not apply the terms to another supplier', async () => {
  const header = await insertOrder(dependencies, { customerId: parties.customerId });

  expect(await getOrder(header)).toMatchObject({ customerCode: null, usualDiscount: null });
});

test('gives a new line the usual discount', async () => {
  const header = await buildOrderHeader(dependencies, parties);
  const productId = await insertProduct(dependencies, parties.supplierId);

  await stepProductQuantity(dependencies, { header, productId, direction: 1 });

  expect(await getOrder(header)).toMatchObject({ subtotalCents: 450 });
});

test('leaves an existing order unchanged when the terms change', async () => {
  const header = await insertOrder(dependencies, parties);

  await saveTradeTerms(dependencies, { ...parties, ...TERMS, paymentTerms: '90 days' });

  expect(await getOrder(header)).toMatchObject(TERMS);
});

test('drops the terms and their discount when the draft changes customer', async () => {
  const lines = [{ discountPercent: 50, additionalDiscountPercents: [10] }];
  const header = await insertOrder(dependencies, { ...parties, lines });

  await saveDraftHeader(dependencies, { ...header, customerId: await insertCustomer(dependencies) });

  expect(await getOrder(header)).toMatchObject({ customerCode: null, deliveryAddress: null, subtotalCents: 1000 });
});

test('applies a changed usual discount only to lines without a discount of their own', async () => {
  const header = await insertOrder(dependencies, { lines: [{}, { discountPercent: 5 }] });

  await saveDraftTerms(dependencies, { header, usualDiscount: '20', isDefault: false });

  expect((await getOrder(header)).lines).toMatchObject([{ discountPercent: 20 }, { discountPercent: 5 }]);
});

test.each([
  [true, 'Cash'],
  [false, '30 days'],
])('after an order’s terms are saved with isDefault=%p, later orders get %p', async (isDefault, expectedPayment) => {
  const header = await insertOrder(dependencies, parties);

  await saveDraftTerms(dependencies, { header, paymentTerms: 'Cash', isDefault });

  expect(await selectTradeTerms(dependencies.database, parties)).toMatchObject({ paymentTerms: expectedPayment });
});

test('rejects a change to the terms of a signed order', async () => {
  const header = await insertOrder(dependencies, { ...parties, status: 'signed' });

  await expect(saveDraftTerms(dependencies, { header, isDefault: false })).rejects.toMatchObject({
    code: 'orderReadOnly',
  });
});

test('gives a duplicate the current payment terms', async () => {
  const { id } = await insertOrder(dependencies, { ...parties, status: 'sent' });
  await saveTradeTerms(dependencies, { ...parties, paymentTerms: '90 days' });

  const duplicate = await getOrder({ id: await duplicateOrder(dependencies, id) });

  expect(duplicate).toMatchObject({ ...TERMS, paymentTerms: '90 days' });
});

test('restores terms, line details and commissions from a backup', async () => {
  const lines = [{ additionalDiscountPercents: [10], unitPriceCents: 850, note: 'Gift wrap' }, { isFreeGoods: true }];
  await insertOrder(dependencies, { ...parties, status: 'signed', lines });
  const otherInstall = await createTestDependencies();

  await restoreBackupZip(otherInstall, await createBackupZip(dependencies));

  const restoredData = await readInstallData(otherInstall);
  expect(restoredData.rowsByTable.trade_terms).toHaveLength(1);
  expect(restoredData).toEqual(await readInstallData(dependencies));
});
