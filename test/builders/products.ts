import { randomUUID } from 'node:crypto';
import { saveProduct } from '@/services/products';

/** Returns the product's id. */
export function insertProduct(dependencies, supplierId, fields = {}) {
  const defaults = { code: randomUUID().slice(0, 8), name: 'Olive oil', unitPrice: 10, unit: 'bottle', vatPercent: 22 };
  return saveProduct(dependencies, { supplierId, ...defaults, ...fields });
}
