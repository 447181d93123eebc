import { selectProduct } from '@/database/productRepository';
import { selectSupplier } from '@/database/supplierRepository';
import { insertOrder } from '../../test/builders/orders';
import { insertProduct } from '../../test/builders/products';
import { insertSupplier } from '../../test/builders/suppliers';
import { createTestDependencies } from '../../test/createTestDependencies';
import { resolveMediaPath } from './mediaFiles';
import { deleteSupplier, saveSupplier } from './suppliers';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

test('deletes the previous logo file when the logo is replaced', async () => {
  const { fileStorage } = dependencies;
  const id = await insertSupplier(dependencies, { logo: 'old logo' });

  await saveSupplier(dependencies, { id, name: 'A', logoFilePath: fileStorage.addTemporaryFile('new logo') });

  expect(fileStorage.listMediaPaths().map((path) => fileStorage.readMediaFile(path).toString())).toEqual(['new logo']);
});

test('keeps the logo file when only the name changes', async () => {
  const id = await insertSupplier(dependencies, { logo: 'logo' });
  const { logoPath } = await selectSupplier(dependencies.database, id);

  await saveSupplier(dependencies, {
    id,
    name: 'B',
    logoFilePath: resolveMediaPath(dependencies.fileStorage, logoPath),
  });

  expect(await selectSupplier(dependencies.database, id)).toMatchObject({ name: 'B', logoPath });
});

test('leaves no logo file when the row cannot be written', async () => {
  dependencies.sqlDriver.isDiskFull = true;

  await expect(insertSupplier(dependencies, { logo: 'logo' })).rejects.toThrow('disk is full');

  expect(dependencies.fileStorage.listMediaPaths()).toEqual([]);
});

test('refuses to delete a supplier that has orders', async () => {
  const { supplierId } = await insertOrder(dependencies);

  await expect(deleteSupplier(dependencies, supplierId)).rejects.toMatchObject({ code: 'supplierHasOrders' });
});

test('deletes the products and the logo with their supplier', async () => {
  const supplierId = await insertSupplier(dependencies, { logo: 'logo' });
  const productId = await insertProduct(dependencies, supplierId);

  await deleteSupplier(dependencies, supplierId);

  expect(await selectProduct(dependencies.database, productId)).toBeNull();
  expect(dependencies.fileStorage.listMediaPaths()).toEqual([]);
});
