import { deleteProduct } from '@/services/products';
import { insertOrder } from '../../test/builders/orders';
import { insertProduct } from '../../test/builders/products';
import { insertSupplier } from '../../test/builders/suppliers';
import { createTestDependencies } from '../../test/createTestDependencies';
import { selectCatalogPage, selectCategories, selectOrderedProductPage } from './catalogRepository';

let dependencies;
let supplierId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  supplierId = await insertSupplier(dependencies);
  await insertProduct(dependencies, supplierId, { code: 'CF-1', name: 'Caffè in grani', category: 'Coffee' });
  await insertProduct(dependencies, supplierId, { code: 'ZZ-2', name: 'Caffè', category: 'Coffee' });
  await insertProduct(dependencies, supplierId, { code: 'OL-3', name: 'Olio 100%', category: 'Oils' });
});

async function selectCodes(filter, page = { limit: 10, offset: 0 }) {
  const products = await selectCatalogPage(dependencies.database, { supplierId, ...filter }, page);
  return products.map(({ code }) => code);
}

test.each([
  ['', ['ZZ-2', 'CF-1', 'OL-3']],
  ['GRANI caffe', ['CF-1']],
  ['ol-3', ['OL-3']],
  ['%', ['OL-3']],
  ["_' OR 1=1 --", []],
])('searching for %p returns %j in name order', async (query, expectedCodes) => {
  expect(await selectCodes({ query })).toEqual(expectedCodes);
});

test('filters by category', async () => {
  expect(await selectCodes({ category: 'Oils' })).toEqual(['OL-3']);
});

test('returns the requested page', async () => {
  expect(await selectCodes({}, { limit: 1, offset: 1 })).toEqual(['CF-1']);
});

test('omits the categories of other suppliers', async () => {
  await insertProduct(dependencies, await insertSupplier(dependencies), { category: 'Wine' });

  expect(await selectCategories(dependencies.database, supplierId)).not.toContain('Wine');
});

test('lists each category once', async () => {
  expect(await selectCategories(dependencies.database, supplierId)).toEqual(['Coffee', 'Oils']);
});

describe('ordered products', () => {
  let productIdsByName;

  async function insertOrderedProducts(ownerId, names) {
    for (const name of names) productIdsByName[name] = await insertProduct(dependencies, ownerId, { name });
    const lines = names.map((name) => ({ productId: productIdsByName[name] }));
    await insertOrder(dependencies, { supplierId: ownerId, lines });
  }

  async function selectNames(filter, page = { limit: 10, offset: 0 }) {
    const products = await selectOrderedProductPage(dependencies.database, { query: '', ...filter }, page);
    return products.map(({ name }) => name);
  }

  beforeEach(async () => {
    productIdsByName = {};
    await insertOrderedProducts(supplierId, ['Tuna', 'Anchovies', 'Basil', 'Capers']);
    await insertOrderedProducts(await insertSupplier(dependencies), ['Rice', 'Dates']);
  });

  test('merges the suppliers by name, without products that no order has', async () => {
    expect(await selectNames({})).toEqual(['Anchovies', 'Basil', 'Capers', 'Dates', 'Rice', 'Tuna']);
  });

  test('continues a page across suppliers', async () => {
    expect(await selectNames({}, { limit: 2, offset: 2 })).toEqual(['Capers', 'Dates']);
  });

  test('keeps an archived product at its position', async () => {
    await deleteProduct(dependencies, productIdsByName.Basil);

    expect(await selectNames({}, { limit: 3, offset: 0 })).toEqual(['Anchovies', 'Basil', 'Capers']);
  });

  test('applies the supplier filter to archived products too', async () => {
    await deleteProduct(dependencies, productIdsByName.Rice);

    expect(await selectNames({ supplierId })).toEqual(['Anchovies', 'Basil', 'Capers', 'Tuna']);
  });
});
