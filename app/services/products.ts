import { v4 as createUuid } from 'uuid';
import type { SqlExecutor } from '@/database/database';
import {
  deleteProductImageRow,
  selectProductImages,
  updateTechSheetPath,
  upsertProductImages,
} from '@/database/productMediaRepository';
import {
  deleteProductRow,
  isProductOrdered,
  selectProduct,
  selectProductByCode,
  updateProductArchived,
  upsertProduct,
} from '@/database/productRepository';
import { refreshProductCount } from '@/database/supplierRepository';
import { convertToCents } from '@/domain/decimal';
import { AppError, requireRecord } from '@/domain/errors';
import {
  type ProductDetails,
  type ProductImage,
  type ProductInput,
  productSchema,
  type TechSheet,
} from '@/domain/product';
import { type Dependencies, getCurrentInstant } from './dependencies';
import { deleteMediaFiles, resolveMediaPath } from './mediaFiles';

export interface SaveProductRequest extends ProductInput {
  /** Omitted for a new product. */
  id?: string;
  supplierId: string;
  /** Stored and staged images, in display order. Omit to keep the stored ones. */
  images?: ProductImage[];
  /** Null removes the sheet. Omit to keep the stored one. */
  techSheet?: TechSheet | null;
}

function listImagePaths(images: ProductImage[]): string[] {
  return images.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]);
}

async function requireProduct(executor: SqlExecutor, productId: string) {
  return requireRecord(await selectProduct(executor, productId), `productId=${productId}`);
}

export async function getProductDetails(
  { database, fileStorage }: Dependencies,
  productId: string
): Promise<ProductDetails | null> {
  const product = await selectProduct(database, productId);
  if (!product) return null;
  const path = product.techSheetPath;
  return {
    ...product,
    images: await selectProductImages(database, productId),
    techSheet: path
      ? { path, sizeBytes: (await fileStorage.getFileSize(resolveMediaPath(fileStorage, path))) ?? 0 }
      : null,
    isOrdered: await isProductOrdered(database, productId),
  };
}

/** Returns the id to save under: `id`, that of an archived product with the same code, or a new one. */
async function resolveProductId(executor: SqlExecutor, supplierId: string, code: string, id: string | undefined) {
  const codeOwner = await selectProductByCode(executor, supplierId, code);
  const productId = id ?? (codeOwner?.isArchived ? codeOwner.id : createUuid());
  if (codeOwner && codeOwner.id !== productId) {
    throw new AppError(
      codeOwner.isArchived ? 'archivedProductCode' : 'duplicateProductCode',
      `code=${code} belongs to productId=${codeOwner.id}`,
      { field: 'code' }
    );
  }
  return productId;
}

/** Returns the media paths that are no longer referenced. */
async function saveProductMedia(executor: SqlExecutor, productId: string, request: SaveProductRequest) {
  const storedImages = await selectProductImages(executor, productId);
  const storedSheetPath = (await requireProduct(executor, productId)).techSheetPath;
  // The form of a new product never showed the media of the archived product that it restores, so that media is kept.
  const isNew = request.id === undefined;
  const images = isNew ? [...(request.images ?? []), ...storedImages] : (request.images ?? storedImages);
  const isSheetRemoved = !isNew && request.techSheet === null;
  const sheetPath = isSheetRemoved ? null : (request.techSheet?.path ?? storedSheetPath);

  const removedImages = storedImages.filter((storedImage) => !images.some(({ id }) => id === storedImage.id));
  for (const { id } of removedImages) await deleteProductImageRow(executor, id);
  await upsertProductImages(executor, productId, images);
  await updateTechSheetPath(executor, productId, sheetPath);
  return [...listImagePaths(removedImages), sheetPath === storedSheetPath ? null : storedSheetPath];
}

/** Returns the product's id. A new product that has the code of an archived one restores it. */
export async function saveProduct(dependencies: Dependencies, request: SaveProductRequest): Promise<string> {
  const { supplierId } = request;
  const { unitPrice, ...fields } = productSchema.validateSync(request, { stripUnknown: true });
  const { productId, unreferencedPaths } = await dependencies.database.runTransaction(async (transaction) => {
    const id = await resolveProductId(transaction, supplierId, fields.code, request.id);
    const product = { id, supplierId, ...fields, unitPriceCents: convertToCents(unitPrice) };
    await upsertProduct(transaction, product, getCurrentInstant(dependencies));
    await refreshProductCount(transaction, supplierId);
    return { productId: id, unreferencedPaths: await saveProductMedia(transaction, id, request) };
  });
  await deleteMediaFiles(dependencies.fileStorage, unreferencedPaths);
  return productId;
}

/** A product that an order refers to is archived with its media instead. */
export async function deleteProduct(dependencies: Dependencies, productId: string): Promise<void> {
  const unreferencedPaths = await dependencies.database.runTransaction(async (transaction) => {
    const { supplierId, techSheetPath } = await requireProduct(transaction, productId);
    const images = await selectProductImages(transaction, productId);
    const isOrdered = await isProductOrdered(transaction, productId);
    if (isOrdered) await updateProductArchived(transaction, productId, true, getCurrentInstant(dependencies));
    else await deleteProductRow(transaction, productId);
    await refreshProductCount(transaction, supplierId);
    return isOrdered ? [] : [techSheetPath, ...listImagePaths(images)];
  });
  await deleteMediaFiles(dependencies.fileStorage, unreferencedPaths);
}

export function restoreProduct(dependencies: Dependencies, productId: string): Promise<void> {
  return dependencies.database.runTransaction(async (transaction) => {
    const { supplierId } = await requireProduct(transaction, productId);
    await updateProductArchived(transaction, productId, false, getCurrentInstant(dependencies));
    await refreshProductCount(transaction, supplierId);
  });
}
