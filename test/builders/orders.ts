import { randomUUID } from 'node:crypto';
import { insertOrderLines, refreshOrderTotals } from '@/database/orderLineRepository';
import { upsertProduct } from '@/database/productRepository';
import { refreshProductCount } from '@/database/supplierRepository';
import { saveProductLine } from '@/services/orders/draftLines';
import { saveDraftHeader } from '@/services/orders/drafts';
import { cancelOrder, markOrderSent } from '@/services/orders/orders';
import { signOrder } from '@/services/orders/signOrder';
import { SIGNATURE_BASE64, TODAY } from '../constants';
import { insertCustomer } from './customers';
import { insertProduct } from './products';
import { insertSupplier } from './suppliers';

/** Returns the header of an order that is not stored, inserting a customer and a supplier unless they are given. */
export async function buildOrderHeader(dependencies, fields = {}) {
  return {
    id: randomUUID(),
    orderDate: TODAY,
    deliveryDate: null,
    notes: null,
    ...fields,
    customerId: fields.customerId ?? (await insertCustomer(dependencies)),
    supplierId: fields.supplierId ?? (await insertSupplier(dependencies)),
  };
}

/** Stores an order in `status` and returns its header. A line without `productId` gets a new product at 10.00. */
export async function insertOrder(dependencies, { status = 'draft', lines = [{}], ...fields } = {}) {
  const header = await buildOrderHeader(dependencies, fields);
  await saveDraftHeader(dependencies, header);
  for (const line of lines) {
    const productId = line.productId ?? (await insertProduct(dependencies, header.supplierId));
    await saveProductLine(dependencies, { header, quantity: 1, discountPercent: 0, ...line, productId });
  }
  if (status !== 'draft') await signOrder(dependencies, { orderId: header.id, signaturePngBase64: SIGNATURE_BASE64 });
  if (status === 'sent') await markOrderSent(dependencies, header.id);
  if (status === 'cancelled') await cancelOrder(dependencies, header.id);
  return header;
}

/** Stores a draft in one transaction and returns its header. Line `n`, from 1, is one `Item 000n` at `n`.00. */
export async function insertLongDraft(dependencies, lineCount) {
  const header = await insertOrder(dependencies, { lines: [] });
  const products = Array.from({ length: lineCount }, (_, index) => ({
    id: randomUUID(),
    supplierId: header.supplierId,
    code: `L${index + 1}`,
    name: `Item ${String(index + 1).padStart(4, '0')}`,
    category: null,
    unitPriceCents: 100 * (index + 1),
    unit: '',
    vatPercent: 0,
    packSize: null,
  }));
  const lines = products.map((product) => ({ ...product, productId: product.id, quantity: 1, discountPercent: 0 }));
  await dependencies.database.runTransaction(async (transaction) => {
    for (const product of products) await upsertProduct(transaction, product, `${TODAY}T00:00:00.000Z`);
    await refreshProductCount(transaction, header.supplierId);
    await insertOrderLines(transaction, header.id, lines);
    await refreshOrderTotals(transaction, header.id);
  });
  return header;
}
