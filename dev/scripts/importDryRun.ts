import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { AppError } from '@/domain/errors';
import {
  completeNewProduct,
  listProductRows,
  type PriceListPreview,
  previewPriceList,
} from '@/domain/import/priceList';
import type { SkippedRow } from '@/domain/import/skippedRow';
import { createSource, ENCODINGS } from '@/domain/import/source';
import { createTask } from '@/domain/import/task';
import { i18n } from '@/lang';
import { translateError } from '@/lang/translateError';

const USAGE = 'Usage: npm run import:dry-run -- FILE [--encoding LABEL]';
const DEFAULT_VAT_PERCENT = 22;

const t = i18n.getFixedT('en');

function describeSkippedRow({ reason, value }: SkippedRow): string {
  return t(`imports.skipReasons.${reason}`, { value });
}

function describeQuestion(preview: Exclude<PriceListPreview, { step: 'ready' }>): string {
  switch (preview.step) {
    case 'encoding':
      return `The file is not UTF-8. Pass --encoding with its label: ${ENCODINGS.join(', ')}.`;
    case 'worksheet':
      return 'The workbook has several sheets. The app asks which one to import.';
    case 'columns': {
      const headers = JSON.stringify(preview.table.columns.map((column) => column.header));
      return `No single column matches ${preview.unmappedFields.join(', ')} among the headers ${headers}. The app asks.`;
    }
    case 'decimalSeparator': {
      const row = preview.ambiguousRow;
      return `Row ${row.rowNumber}: ${describeSkippedRow(row)}. The app asks for the decimal separator.`;
    }
  }
}

async function runDryRun(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { encoding: { type: 'string' } }, allowPositionals: true });
  if (positionals.length !== 1) throw new Error(USAGE);
  // npm runs scripts in the project root; INIT_CWD is the directory in which it was called.
  const source = createSource(readFileSync(path.resolve(process.env.INIT_CWD ?? '', positionals[0])));
  const preview = await previewPriceList({ source, choices: values, storedProducts: [] }, createTask());
  if (preview.step !== 'ready') throw new Error(describeQuestion(preview));

  const products = listProductRows(preview.plan).map((row) => {
    const { packSize, ...fields } = completeNewProduct(row.values, DEFAULT_VAT_PERCENT);
    return packSize === null ? fields : { ...fields, packSize };
  });
  const skippedRows = preview.plan.rows
    .filter((row) => row.status === 'skipped')
    .map((row) => ({ rowNumber: row.rowNumber, reason: describeSkippedRow(row) }));
  console.log(JSON.stringify({ products, skippedRows }, null, 2));
}

runDryRun().catch((error: Error) => {
  console.error(error instanceof AppError ? translateError(t, error) : error.message);
  process.exitCode = 1;
});
