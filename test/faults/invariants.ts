import { readInstallData } from '../builders/backups';
import { listMissingPaths } from './storedData';

/** Returns every row and file, except the date of the last backup, which an export and a restore both set. */
export async function readPortableData(dependencies) {
  const { rowsByTable, filesByPath } = await readInstallData(dependencies);
  const settings = rowsByTable.settings.filter((row) => !row.includes('lastBackupAt'));
  return { rowsByTable: { ...rowsByTable, settings }, filesByPath };
}

/** Multiplies by factors of at most 5 decimals and rounds half up once, in integers, without the app's arithmetic. */
function multiplyCents(cents, factors) {
  const numerator = factors.reduce((product, factor) => product * BigInt(Math.round(factor * 1e5)), BigInt(cents));
  const denominator = factors.reduce((product) => product * 100_000n, 1n);
  return Number((2n * numerator + denominator) / (2n * denominator));
}

function expectTotalsMatchLines(order, lines) {
  let subtotalCents = 0;
  let vatCents = 0;
  for (const line of lines) {
    const discountPercents = [line.discount_percent, ...JSON.parse(line.additional_discounts_json)];
    const factors = [line.quantity, ...discountPercents.map((percent) => 1 - percent / 100)];
    const lineTotalCents = multiplyCents(line.unit_price_cents, factors);
    expect(line.line_total_cents).toBe(lineTotalCents);
    subtotalCents += lineTotalCents;
    vatCents += multiplyCents(lineTotalCents, [line.vat_percent / 100]);
  }
  expect(order).toMatchObject({
    subtotal_cents: subtotalCents,
    vat_cents: vatCents,
    total_cents: subtotalCents + vatCents,
  });
}

function expectNumberNotReused({ orderIdsByNumber }, order) {
  const numberKey = `${order.supplier_id} ${order.number}`;
  if (!orderIdsByNumber.has(numberKey)) orderIdsByNumber.set(numberKey, order.id);
  expect(order.id).toBe(orderIdsByNumber.get(numberKey));
}

/** Only the status of a signed order may change. Its first check records the rest, including both of its files. */
function expectSignedOrderUnchanged(modelOrder, order, lines, filesByPath) {
  const files = [filesByPath[order.signature_path], filesByPath[order.pdf_path]];
  const signedContent = { ...order, status: null, lines, files };
  modelOrder.signedContent ??= signedContent;
  expect(signedContent).toEqual(modelOrder.signedContent);
}

export async function expectInvariants(model, dependencies) {
  const installData = await readInstallData(dependencies);
  const parseRows = (table) => installData.rowsByTable[table].map((row) => JSON.parse(row));
  const orders = parseRows('orders');
  const allLines = parseRows('order_lines');
  expect(listMissingPaths(installData)).toEqual([]);
  expect(orders).toHaveLength(model.data.orders.length);
  for (const modelOrder of model.data.orders) {
    const order = orders.find(({ id }) => id === modelOrder.header.id);
    const lines = allLines.filter((line) => line.order_id === order.id);
    expect(order.status).toBe(modelOrder.status);
    expect(lines).toHaveLength(modelOrder.lineKinds.length);
    expectTotalsMatchLines(order, lines);
    expectNumberNotReused(model, order);
    if (order.signed_at) expectSignedOrderUnchanged(modelOrder, order, lines, installData.filesByPath);
  }
}
