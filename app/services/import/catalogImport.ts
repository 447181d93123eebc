import {
  archiveProducts,
  insertProducts,
  selectRememberedColumns,
  selectStoredProducts,
  updateProducts,
  upsertRememberedColumns,
} from '@/database/importRepository';
import { upsertSettings } from '@/database/settingsRepository';
import { refreshProductCount } from '@/database/supplierRepository';
import { buildRememberedColumns } from '@/domain/import/columns';
import {
  completeNewProduct,
  listProductRows,
  type PriceListPlan,
  type PriceListPreview,
  previewPriceList,
  type ProductRow,
  type StoredProduct,
} from '@/domain/import/priceList';
import type { ProductField } from '@/domain/import/productFields';
import type { PriceListChoices } from '@/domain/import/productRow';
import type { ImportSource } from '@/domain/import/source';
import type { Table } from '@/domain/import/table';
import { forEachBatch, type Task } from '@/domain/import/task';
import { type Dependencies, getCurrentInstant } from '../dependencies';
import { getSettings } from '../settings';
import { createIdSequence } from './idSequence';

const STORED_PRODUCT_PAGE_SIZE = 5000;

/** Each statement journals every index page that it changes, so fewer statements copy fewer pages. */
const WRITE_BATCH_SIZE = 5000;

async function listStoredProducts({ database }: Dependencies, supplierId: string, task: Task) {
  const products: StoredProduct[] = [];
  let page: StoredProduct[];
  do {
    page = await selectStoredProducts(database, supplierId, products.at(-1)?.codeKey ?? '', STORED_PRODUCT_PAGE_SIZE);
    products.push(...page);
    await task.reportProgress('reading', 0);
  } while (page.length === STORED_PRODUCT_PAGE_SIZE);
  return products;
}

export async function previewCatalogImport(
  dependencies: Dependencies,
  { supplierId, source, choices }: { supplierId: string; source: ImportSource; choices: PriceListChoices },
  task: Task
): Promise<PriceListPreview> {
  const rememberedColumns = await selectRememberedColumns(dependencies.database, supplierId);
  const storedProducts = await listStoredProducts(dependencies, supplierId, task);
  return previewPriceList({ source, choices, storedProducts, rememberedColumns }, task);
}

/** Writes `plan` in one transaction, remembers the mapping of `table`, and makes the catalog show the supplier. */
export async function importCatalog(
  dependencies: Dependencies,
  { supplierId, table, plan }: { supplierId: string; table: Table<ProductField>; plan: PriceListPlan },
  task: Task
): Promise<void> {
  const { defaultVatPercent } = await getSettings(dependencies);
  const now = getCurrentInstant(dependencies);
  const createId = createIdSequence();
  await dependencies.database.runTransaction(async (transaction) => {
    async function writeRows(rows: ProductRow[]): Promise<void> {
      const newProducts = rows
        .filter((row) => !row.storedProduct)
        .map(({ codeKey, values }) => ({
          id: createId(),
          codeKey,
          fields: completeNewProduct(values, defaultVatPercent),
        }));
      const storedRows = rows.filter((row) => row.storedProduct);
      await insertProducts(transaction, supplierId, newProducts, now);
      await updateProducts(transaction, supplierId, storedRows, now);
    }
    await forEachBatch(listProductRows(plan), task, 'writing', writeRows, WRITE_BATCH_SIZE);
    await refreshProductCount(transaction, supplierId);
    await upsertRememberedColumns(transaction, supplierId, buildRememberedColumns(table.columns, table.mapping));
    await upsertSettings(transaction, { catalogSupplierId: supplierId });
  });
}

/** The products keep their images and sheets, and a later import of their codes restores them. */
export function archiveMissingProducts(
  dependencies: Dependencies,
  { supplierId, products }: { supplierId: string; products: StoredProduct[] }
): Promise<void> {
  const codeKeys = products.map((product) => product.codeKey);
  return dependencies.database.runTransaction(async (transaction) => {
    await archiveProducts(transaction, supplierId, codeKeys, getCurrentInstant(dependencies));
    await refreshProductCount(transaction, supplierId);
  });
}
