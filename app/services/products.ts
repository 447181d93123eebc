import { v4 as createUuid } from 'uuid';
import { selectProductByCode, upsertProduct } from '@/database/productRepository';
import { refreshProductCount } from '@/database/supplierRepository';
import { convertToCents } from '@/domain/decimal';
import { AppError } from '@/domain/errors';
import { type ProductInput, productSchema } from '@/domain/product';
import { type Dependencies, getCurrentInstant } from './dependencies';

export interface SaveProductRequest extends ProductInput {
  /** Omitted for a new product. */
  id?: string;
  supplierId: string;
}

/** Returns the product's id. A new product that has the code of an archived one restores it. */
export async function saveProduct(dependencies: Dependencies, { id, supplierId, ...input }: SaveProductRequest) {
  const { unitPrice, ...fields } = productSchema.validateSync(input);
  return dependencies.database.runTransaction(async (transaction) => {
    const codeOwner = await selectProductByCode(transaction, supplierId, fields.code);
    const productId = id ?? (codeOwner?.isArchived ? codeOwner.id : createUuid());
    if (codeOwner && codeOwner.id !== productId) {
      throw new AppError(
        codeOwner.isArchived ? 'archivedProductCode' : 'duplicateProductCode',
        `code=${fields.code} belongs to productId=${codeOwner.id}`,
        { field: 'code' }
      );
    }
    const product = { id: productId, supplierId, ...fields, unitPriceCents: convertToCents(unitPrice) };
    await upsertProduct(transaction, product, getCurrentInstant(dependencies));
    await refreshProductCount(transaction, supplierId);
    return productId;
  });
}
