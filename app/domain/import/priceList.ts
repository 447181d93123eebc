import { buildCodeKey } from '../product';
import type { RememberedColumns } from './columns';
import { PRODUCT_FIELDS, type ProductField } from './productFields';
import { createProductReader, type PriceListChoices, type ProductValues } from './productRow';
import { createSkippedRow, findSyntaxError, type RowError, type SkippedRow, type SkipReason } from './skippedRow';
import type { ImportSource } from './source';
import { getCellLine, getCellText, type SourceRow } from './sourceRow';
import { readTable, type Table, type TableQuestion } from './table';
import { forEachBatch, type Task } from './task';

export interface StoredProduct {
  codeKey: string;
  code: string;
  name: string;
  category: string | null;
  unitPriceCents: number;
  isArchived: boolean;
}

export interface ProductRow {
  id: string;
  rowNumber: number;
  /** An archived product that the file restores is `new`, and has a `storedProduct`. */
  status: 'new' | 'updated';
  codeKey: string;
  values: ProductValues;
  storedProduct: StoredProduct | undefined;
}

export interface PriceListPlan {
  /** One entry for each row of the table, in its order. */
  rows: (ProductRow | SkippedRow)[];
  /** The products of the catalog that no row names, whether imported or skipped. */
  missingProducts: StoredProduct[];
}

export type PriceListPreview =
  | TableQuestion<ProductField>
  | { step: 'decimalSeparator'; table: Table<ProductField>; ambiguousRow: SkippedRow }
  | { step: 'ready'; table: Table<ProductField>; plan: PriceListPlan };

interface PriceListRequest {
  source: ImportSource;
  choices: PriceListChoices;
  storedProducts: StoredProduct[];
  rememberedColumns?: RememberedColumns<ProductField>;
}

/** The code of a row with a syntax error can be in any of its cells. */
function listPossibleCodes(row: SourceRow, table: Table<ProductField>): string[] {
  if (!findSyntaxError(row, table)) return [getCellText(row, table.mapping.code)];
  return row.cells.flatMap((cell) => [cell, cell.replaceAll('"', '')]);
}

async function planRows(table: Table<ProductField>, { choices, storedProducts }: PriceListRequest, task: Task) {
  const readProduct = createProductReader(table, choices);
  const storedProductsByKey = new Map<string, StoredProduct>();
  for (const product of storedProducts) storedProductsByKey.set(product.codeKey, product);
  const rowIndexesByKey = new Map<string, number>();
  const skippedKeys = new Set<string>();
  const rows: PriceListPlan['rows'] = [];

  function skipRow(row: SourceRow, error: RowError): SkippedRow {
    for (const code of listPossibleCodes(row, table)) skippedKeys.add(buildCodeKey(code));
    const label = getCellLine(row, table.mapping.name) ?? getCellText(row, table.mapping.code);
    return createSkippedRow(row.rowNumber, label, error);
  }

  function planRow(row: SourceRow): ProductRow | SkippedRow {
    const values = readProduct(row);
    if ('reason' in values) return skipRow(row, values);
    const { rowNumber } = row;
    const codeKey = buildCodeKey(values.code);
    const earlierIndex = rowIndexesByKey.get(codeKey);
    if (earlierIndex !== undefined) {
      rows[earlierIndex] = skipRow(table.rows[earlierIndex], { reason: 'repeatedCode', value: String(rowNumber) });
    }
    rowIndexesByKey.set(codeKey, rows.length);
    const storedProduct = storedProductsByKey.get(codeKey);
    const status = storedProduct && !storedProduct.isArchived ? 'updated' : 'new';
    return { id: String(rowNumber), rowNumber, status, codeKey, values, storedProduct };
  }

  await forEachBatch(table.rows, task, 'checking', (batch) => batch.forEach((row) => rows.push(planRow(row))));
  const missingProducts = storedProducts.filter(
    ({ codeKey, isArchived }) => !isArchived && !rowIndexesByKey.has(codeKey) && !skippedKeys.has(codeKey)
  );
  return { rows, missingProducts };
}

/** Determines what importing `source` would do, or what the user must answer first. */
export async function previewPriceList(request: PriceListRequest, task: Task): Promise<PriceListPreview> {
  const result = await readTable({ ...request, definitions: PRODUCT_FIELDS }, task);
  if (result.step !== 'mapped') return result;
  const { table } = result;
  const plan = await planRows(table, request, task);
  const ambiguousRow = plan.rows.find(
    (row): row is SkippedRow => row.status === 'skipped' && row.reason === 'ambiguousNumber'
  );
  return ambiguousRow ? { step: 'decimalSeparator', table, ambiguousRow } : { step: 'ready', table, plan };
}

export function listProductRows(plan: PriceListPlan): ProductRow[] {
  return plan.rows.filter((row) => row.status !== 'skipped');
}

export function listSkippedValues(plan: PriceListPlan, reason: SkipReason): string[] {
  return plan.rows
    .filter((row): row is SkippedRow => row.status === 'skipped' && row.reason === reason)
    .map((row) => row.value ?? '');
}

export function hasPriceChange({ status, storedProduct, values }: ProductRow): boolean {
  return status === 'updated' && storedProduct?.unitPriceCents !== values.unitPriceCents;
}

/** Fills in the fields that a new product must have and its row does not give. */
export function completeNewProduct(values: ProductValues, defaultVatPercent: number) {
  return {
    code: values.code,
    name: values.name ?? values.code,
    category: values.category,
    unitPriceCents: values.unitPriceCents,
    unit: values.unit ?? '',
    vatPercent: values.vatPercent ?? defaultVatPercent,
    packSize: values.packSize,
  };
}
