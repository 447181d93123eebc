import { randomUUID } from 'node:crypto';
import { stageProductImage } from '@/services/productMedia/images';
import { stageTechSheet } from '@/services/productMedia/techSheets';
import { getProductDetails, saveProduct } from '@/services/products';

/** Returns the product's id. */
export function insertProduct(dependencies, supplierId, fields = {}) {
  const defaults = { code: randomUUID().slice(0, 8), name: 'Olive oil', unitPrice: 10, unit: 'bottle', vatPercent: 22 };
  return saveProduct(dependencies, { supplierId, ...defaults, ...fields });
}

/** Returns a value for the `images` field, with one image for each of `contents`. */
export function stageImages(dependencies, contents) {
  const { addTemporaryFile } = dependencies.fileStorage;
  return Promise.all(contents.map((content) => stageProductImage(dependencies, addTemporaryFile(content, 'jpg'))));
}

/** Returns a value for the `techSheet` field. */
export function stageSheet(dependencies, content) {
  return stageTechSheet(dependencies, dependencies.fileStorage.addTemporaryFile(content));
}

/** Returns the contents of the product's stored images, in order, and of its sheet. */
export async function readProductMedia(dependencies, productId) {
  const { images, techSheet } = await getProductDetails(dependencies, productId);
  const readText = (mediaPath) => dependencies.fileStorage.readMediaFile(mediaPath).toString();
  return { images: images.map(({ path }) => readText(path)), sheet: techSheet && readText(techSheet.path) };
}
