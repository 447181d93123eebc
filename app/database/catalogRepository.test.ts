import { insertProduct } from '../../test/builders/products';
import { insertSupplier } from '../../test/builders/suppliers';
import { createTestDependencies } from '../../test/createTestDependencies';
import { selectCatalogPage, selectCategories } from './catalogRepository';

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
