import type { en } from '@/lang/en';
import { isFilled, type SourceRow } from './sourceRow';
import type { Table } from './table';

/** Each reason is a key of the `imports.skipReasons` translations. */
export type SkipReason = keyof typeof en.imports.skipReasons;

export interface RowError {
  reason: SkipReason;
  /** Interpolated into the translated reason. */
  value?: string;
}

export interface SkippedRow extends RowError {
  id: string;
  rowNumber: number;
  status: 'skipped';
  label: string;
}

export function createSkippedRow(rowNumber: number, label: string, error: RowError): SkippedRow {
  return { id: String(rowNumber), rowNumber, status: 'skipped', label, ...error };
}

export function hasExtraCells(row: SourceRow, { header, delimiter }: Table<string>): boolean {
  return delimiter !== undefined && header !== undefined && row.cells.length > header.cells.length;
}

/** Finds a fault of CSV syntax, after which the cells of `row` may not be under their headers. */
export function findSyntaxError(row: SourceRow, table: Table<string>): RowError | undefined {
  if (row.hasUnclosedQuote) return { reason: 'unclosedQuote' };
  const isShifted = hasExtraCells(row, table) && row.cells.slice(table.columns.length).some(isFilled);
  return isShifted ? { reason: 'tooManyFields' } : undefined;
}
