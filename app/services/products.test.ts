import { selectCatalogPage } from '@/database/catalogRepository';
import { selectSupplier } from '@/database/supplierRepository';
import { insertOrder } from '../../test/builders/orders';
import { insertProduct, readProductMedia, stageImages, stageSheet } from '../../test/builders/products';
import { insertSupplier } from '../../test/builders/suppliers';
import { createTestDependencies } from '../../test/createTestDependencies';
import { deleteProduct, getProductDetails, restoreProduct } from './products';

let dependencies;
let supplierId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  supplierId = await insertSupplier(dependencies);
});

const saveFields = (fields) => insertProduct(dependencies, supplierId, { code: 'OL-1', ...fields });

async function insertProductWithMedia() {
  const images = await stageImages(dependencies, ['front', 'back']);
  const id = await saveFields({ images, techSheet: await stageSheet(dependencies, '%PDF-old') });
  return { id, images };
}

async function insertArchivedProduct() {
  const { id } = await insertProductWithMedia();
  await insertOrder(dependencies, { supplierId, lines: [{ productId: id }] });
  await deleteProduct(dependencies, id);
  return id;
}

async function listCatalogIds() {
  const products = await selectCatalogPage(dependencies.database, { supplierId }, { limit: 10, offset: 0 });
  return products.map(({ id }) => id);
}

describe('saveProduct', () => {
  test('stores a price typed with a decimal comma as cents', async () => {
    const id = await saveFields({ unitPrice: '12,85' });
    expect((await getProductDetails(dependencies, id)).unitPriceCents).toBe(1285);
  });

  test('trims the code and keeps its leading zeros', async () => {
    const id = await saveFields({ code: ' 007 ' });
    expect((await getProductDetails(dependencies, id)).code).toBe('007');
  });

  test.each([
    [{ code: ' ' }, 'validation.required'],
    [{ name: '' }, 'validation.required'],
    [{ unitPrice: '1.005' }, 'validation.maxDecimals2'],
    [{ unitPrice: -1 }, 'validation.priceRange'],
    [{ vatPercent: 100 }, 'validation.vatRange'],
    [{ packSize: 0 }, 'validation.quantityRange'],
  ])('rejects %j with %s', async (fields, expectedMessage) => {
    await expect(saveFields(fields)).rejects.toThrow(expectedMessage);
  });

  test('rejects a code that differs from another of the supplier only in case', async () => {
    await saveFields({ code: 'CAFFÈ' });
    await expect(saveFields({ code: 'caffè' })).rejects.toMatchObject({ code: 'duplicateProductCode' });
  });

  test('accepts a code that another supplier uses', async () => {
    await insertProduct(dependencies, await insertSupplier(dependencies), { code: 'OL-1' });
    const id = await saveFields({});
    expect(await listCatalogIds()).toEqual([id]);
  });

  test('rejects changing a code to that of an archived product', async () => {
    await insertArchivedProduct();
    const id = await saveFields({ code: 'OL-2' });
    await expect(saveFields({ id })).rejects.toMatchObject({ code: 'archivedProductCode' });
  });

  test('restores the archived product that has the code of a new one', async () => {
    const archivedId = await insertArchivedProduct();
    await saveFields({ code: 'ol-1' });
    expect(await listCatalogIds()).toEqual([archivedId]);
  });

  test('keeps the media of a restored product, after the new images', async () => {
    const id = await insertArchivedProduct();
    await saveFields({ images: await stageImages(dependencies, ['new']), techSheet: null });
    expect(await readProductMedia(dependencies, id)).toEqual({ images: ['new', 'front', 'back'], sheet: '%PDF-old' });
  });

  test('keeps the media that the request omits', async () => {
    const { id } = await insertProductWithMedia();
    await saveFields({ id, name: 'Renamed' });
    expect(await readProductMedia(dependencies, id)).toEqual({ images: ['front', 'back'], sheet: '%PDF-old' });
  });

  test('uses the first image after a reorder as the thumbnail', async () => {
    const { id, images } = await insertProductWithMedia();
    await saveFields({ id, images: [images[1], images[0]] });
    expect((await getProductDetails(dependencies, id)).thumbnailPath).toBe(images[1].thumbnailPath);
  });

  test('deletes the files of removed images and of a removed sheet', async () => {
    const { id, images } = await insertProductWithMedia();
    await saveFields({ id, images: [images[1]], techSheet: null });
    expect(dependencies.fileStorage.listMediaPaths()).toEqual([images[1].path, images[1].thumbnailPath]);
  });

  test('deletes the file of a replaced sheet', async () => {
    const id = await saveFields({ techSheet: await stageSheet(dependencies, '%PDF-old') });
    const techSheet = await stageSheet(dependencies, '%PDF-new');
    await saveFields({ id, techSheet });
    expect(dependencies.fileStorage.listMediaPaths()).toEqual([techSheet.path]);
  });

  test('keeps staged images for a retry after a rejected save', async () => {
    await saveFields({});
    const images = await stageImages(dependencies, ['front']);
    await expect(saveFields({ images })).rejects.toMatchObject({ code: 'duplicateProductCode' });
    const id = await saveFields({ code: 'OL-2', images });
    expect((await readProductMedia(dependencies, id)).images).toEqual(['front']);
  });
});

describe('deleteProduct', () => {
  test('deletes a product without orders, with its files', async () => {
    const { id } = await insertProductWithMedia();
    await deleteProduct(dependencies, id);
    expect(await getProductDetails(dependencies, id)).toBeNull();
    expect(dependencies.fileStorage.listMediaPaths()).toEqual([]);
  });

  test('removes an ordered product from the catalog and its count', async () => {
    await insertArchivedProduct();
    expect(await listCatalogIds()).toEqual([]);
    expect((await selectSupplier(dependencies.database, supplierId)).productCount).toBe(0);
  });

  test('keeps the media of an ordered product', async () => {
    const id = await insertArchivedProduct();
    expect(await readProductMedia(dependencies, id)).toEqual({ images: ['front', 'back'], sheet: '%PDF-old' });
  });
});

test('restoreProduct returns an archived product to the catalog and its count', async () => {
  const id = await insertArchivedProduct();
  await restoreProduct(dependencies, id);
  expect(await listCatalogIds()).toEqual([id]);
  expect((await selectSupplier(dependencies.database, supplierId)).productCount).toBe(1);
});
