import type { MatchableProduct } from '@/domain/mediaFileNames';
import type { ProductImage } from '@/domain/product';
import type { SqlExecutor } from './database';
import { deleteRow, insertRows, updateRow } from './sql';

export function selectProductImages(executor: SqlExecutor, productId: string): Promise<ProductImage[]> {
  return executor.execute(
    'SELECT id, path, thumbnail_path AS thumbnailPath FROM product_images WHERE product_id = ? ORDER BY sort_index',
    [productId]
  );
}

/** Inserts the images that are new, and gives every one its index in `images` as its sort index. */
export function upsertProductImages(executor: SqlExecutor, productId: string, images: ProductImage[]) {
  const rows = images.map(({ id, path, thumbnailPath }, index) => ({
    id,
    product_id: productId,
    path,
    thumbnail_path: thumbnailPath,
    sort_index: index,
  }));
  return insertRows(
    executor,
    'product_images',
    rows,
    'ON CONFLICT (id) DO UPDATE SET sort_index = excluded.sort_index'
  );
}

export async function appendProductImage(
  executor: SqlExecutor,
  productId: string,
  image: ProductImage,
  sourceKey: string
) {
  await executor.execute(
    `INSERT INTO product_images (id, product_id, path, thumbnail_path, source_key, sort_index)
     SELECT ?1, ?2, ?3, ?4, ?5, coalesce(max(sort_index) + 1, 0) FROM product_images WHERE product_id = ?2`,
    [image.id, productId, image.path, image.thumbnailPath, sourceKey]
  );
}

export function deleteProductImageRow(executor: SqlExecutor, imageId: string): Promise<void> {
  return deleteRow(executor, 'product_images', imageId);
}

export function updateTechSheetPath(executor: SqlExecutor, productId: string, techSheetPath: string | null) {
  return updateRow(executor, 'products', productId, { tech_sheet_path: techSheetPath });
}

/** Includes archived products, whose files must not be matched to a product with a shorter code. */
export function selectMatchableProducts(executor: SqlExecutor, supplierId: string): Promise<MatchableProduct[]> {
  return executor.execute(
    `SELECT id, code, name, tech_sheet_path AS techSheetPath, is_archived AS isArchived
     FROM products WHERE supplier_id = ?`,
    [supplierId]
  );
}

export function selectImageSources(executor: SqlExecutor, supplierId: string) {
  return executor.execute<{ productId: string; sourceKey: string }>(
    `SELECT product_id AS productId, source_key AS sourceKey FROM product_images
     JOIN products ON products.id = product_id WHERE supplier_id = ? AND source_key IS NOT NULL`,
    [supplierId]
  );
}
