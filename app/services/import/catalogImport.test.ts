import { validate as isUuid } from 'uuid';
import { selectCatalogPage } from '@/database/catalogRepository';
import { updateProducts } from '@/database/importRepository';
import { selectProduct } from '@/database/productRepository';
import { upsertSettings } from '@/database/settingsRepository';
import { insertRows, updateRow } from '@/database/sql';
import { selectSupplier } from '@/database/supplierRepository';
import { createSource } from '@/domain/import/source';
import { createTask } from '@/domain/import/task';
import { buildPriceList } from '../../../test/builders/importFiles';
import { insertProduct } from '../../../test/builders/products';
import { insertSupplier } from '../../../test/builders/suppliers';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { archiveMissingProducts, importCatalog, previewCatalogImport } from './catalogImport';

let dependencies;
let supplierId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  supplierId = await insertSupplier(dependencies);
});

function previewText(text, choices = {}) {
  const source = createSource(Buffer.from(text));
  return previewCatalogImport(dependencies, { supplierId, source, choices }, createTask());
}

async function importText(text, { choices, task = createTask() } = {}) {
  const { table, plan } = await previewText(text, choices);
  await importCatalog(dependencies, { supplierId, table, plan }, task);
  return plan;
}

function listCatalog(query) {
  return selectCatalogPage(dependencies.database, { supplierId, query }, { limit: 100, offset: 0 });
}

async function getProductCount() {
  return (await selectSupplier(dependencies.database, supplierId)).productCount;
}

describe('new products', () => {
  test('stores every field', async () => {
    await importText('code;name;category;price;unit;vat;pack size\n0017;Caffè "Oro" \\ 1;Bar;18,50;kg;5,5;6');
    expect(await listCatalog()).toMatchObject([
      {
        code: '0017',
        name: 'Caffè "Oro" \\ 1',
        category: 'Bar',
        unitPriceCents: 1850,
        unit: 'kg',
        vatPercent: 5.5,
        packSize: 6,
      },
    ]);
  });

  test('take the default VAT of the settings', async () => {
    await upsertSettings(dependencies.database, { defaultVatPercent: 19 });
    await importText('code;price;vat\nA1;1;');
    expect(await listCatalog()).toMatchObject([{ vatPercent: 19 }]);
  });

  test('have UUIDs', async () => {
    await importText(buildPriceList(2));
    expect((await listCatalog()).map(({ id }) => isUuid(id))).toEqual([true, true]);
  });

  test('are found by search', async () => {
    await importText('code;name;price\nA1;Caffè;1\nA2;Tea;1');
    expect(await listCatalog('caffe')).toMatchObject([{ code: 'A1' }]);
  });

  test('are counted on the supplier', async () => {
    await importText(buildPriceList(3));
    expect(await getProductCount()).toBe(3);
  });
});

describe('existing products', () => {
  test.each([
    ['absent columns', 'code;price\na1;12,90'],
    ['empty cells', 'code;name;category;price;unit;vat;pack size\nA1;;;12,90;;;'],
  ])('keep the fields, images and sheet that %s do not give', async (_description, text) => {
    const { database } = dependencies;
    const id = await insertProduct(dependencies, supplierId, {
      code: 'A1',
      category: 'Oil',
      vatPercent: 4,
      packSize: 6,
    });
    await updateRow(database, 'products', id, { tech_sheet_path: 'media/sheet.pdf' });
    await insertRows(database, 'product_images', [
      { id: 'image', product_id: id, path: 'media/a.jpg', thumbnail_path: 'media/b.jpg', sort_index: 0 },
    ]);
    const storedProduct = await selectProduct(database, id);
    await importText(text);
    expect(await selectProduct(database, id)).toEqual({ ...storedProduct, unitPriceCents: 1290 });
  });

  test('take the fields that the file gives', async () => {
    await insertProduct(dependencies, supplierId, { code: 'A1' });
    await importText('code;name;category;price;unit;vat;pack size\nA1;Salt;Spices;0;kg;0;12');
    expect(await listCatalog('salt')).toMatchObject([
      { name: 'Salt', category: 'Spices', unitPriceCents: 0, unit: 'kg', vatPercent: 0, packSize: 12 },
    ]);
  });

  test('take a category when their name stays', async () => {
    await insertProduct(dependencies, supplierId, { code: 'A1', category: null });
    await importText('code;category;price\nA1;Oils;1');
    expect(await listCatalog()).toMatchObject([{ category: 'Oils' }]);
  });

  test('of another supplier do not change', async () => {
    const otherId = await insertProduct(dependencies, await insertSupplier(dependencies), {
      code: 'A1',
      unitPrice: 10,
    });
    await insertProduct(dependencies, supplierId, { code: 'A1' });
    await importText('code;price\nA1;1');
    expect(await selectProduct(dependencies.database, otherId)).toMatchObject({ unitPriceCents: 1000 });
  });

  test('are looked up from the batch, not the batch scanned for each of them', async () => {
    await importText(buildPriceList(2));
    const [row] = (await previewText(buildPriceList(2))).plan.rows;
    const outerLoops = [];
    const explainingExecutor = {
      async execute(sql, params) {
        const queryPlan = await dependencies.database.execute(`EXPLAIN QUERY PLAN ${sql}`, params);
        outerLoops.push(queryPlan[0].detail.split(' VIRTUAL')[0]);
      },
    };
    await updateProducts(explainingExecutor, supplierId, [row], '2027-01-10T00:00:00.000Z');
    expect(outerLoops).toEqual(['SCAN json_each', 'SCAN json_each']);
  });

  test('are all recognized in a catalog of several pages', async () => {
    await importText(buildPriceList(5001));
    const { plan } = await previewText(buildPriceList(5001));
    expect(plan.rows.filter((row) => row.status === 'updated').length).toBe(5001);
  });
});

describe('missing products', () => {
  beforeEach(() => importText('code;price\nA1;1\nA2;1'));

  async function archiveAfterImport(text) {
    const plan = await importText(text);
    await archiveMissingProducts(dependencies, { supplierId, products: plan.missingProducts });
  }

  test('stay in the catalog after the import itself', async () => {
    await importText('code;price\nA1;2');
    expect(await getProductCount()).toBe(2);
  });

  test('leave the catalog and its count when archived', async () => {
    await archiveAfterImport('code;price\nA1;2');
    expect([await listCatalog(), await getProductCount()]).toMatchObject([[{ code: 'A1' }], 1]);
  });

  test.each([
    ['an invalid price', 'Salt;A2;on request'],
    ['shifted cells', 'Salt;fine;A2;1'],
    ['an unclosed quotation mark', 'Salt;"A2;1'],
  ])('exclude a product whose row is skipped for %s', async (_description, line) => {
    const { plan } = await previewText(`name;code;price\nOil;A1;2\n${line}`);
    expect(plan.missingProducts).toEqual([]);
  });

  test('are restored with their id by a later import', async () => {
    const products = await listCatalog();
    await archiveAfterImport('code;price\nA1;1');
    await importText('code;price\nA2;1');
    expect(await listCatalog()).toEqual(products);
  });
});

describe('remembered mapping', () => {
  const choices = { mapping: { code: 0, price: 2 } };

  beforeEach(() => importText('Art;Sale price;Regular price;VAT\nA1;1;2;x', { choices }));

  test('applies to the same headers in another order', async () => {
    const { table } = await previewText('Regular price;Sale price;Art\n2;1;A1');
    expect(table.mapping).toEqual({ code: 2, price: 0 });
  });

  test('keeps ignoring a known header that was ignored', async () => {
    const { table } = await previewText('Art;Regular price;VAT\nA1;2;x');
    expect(table.mapping.vat).toBeUndefined();
  });

  test('leaves a new column to automatic matching', async () => {
    const { table } = await previewText('Art;Regular price;Name\nA1;2;Oil');
    expect(table.mapping.name).toBe(2);
  });

  test('does not apply to another supplier', async () => {
    supplierId = await insertSupplier(dependencies);
    expect(await previewText('Art;Sale price;Regular price\nA1;1;2')).toMatchObject({ step: 'columns' });
  });
});

describe('transaction', () => {
  /** Returns a task that calls `interrupt` after each batch is written. */
  function createInterruptedTask(interrupt, signal) {
    const task = createTask({ signal });
    return {
      reportProgress(phase, fraction) {
        interrupt();
        return task.reportProgress(phase, fraction);
      },
    };
  }

  test('cancelling after the first batch changes nothing', async () => {
    const controller = new AbortController();
    const task = createInterruptedTask(() => controller.abort(), controller.signal);
    await expect(importText(buildPriceList(7500), { task })).rejects.toMatchObject({ code: 'importCancelled' });
    expect(await listCatalog()).toEqual([]);
  });

  test('a failure after the first batch changes nothing', async () => {
    const task = createInterruptedTask(() => Object.assign(dependencies.sqlDriver, { isDiskFull: true }));
    await expect(importText(buildPriceList(7500), { task })).rejects.toThrow('disk is full');
    expect(await listCatalog()).toEqual([]);
  });

  test('makes at most one driver call per 200 rows', async () => {
    await importText(buildPriceList(2500));
    dependencies.sqlDriver.statementCount = 0;
    await importText(buildPriceList(5000));
    expect(dependencies.sqlDriver.statementCount).toBeLessThanOrEqual(5000 / 200);
  });
});
