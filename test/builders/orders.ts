import { randomUUID } from 'node:crypto';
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
