import Big from 'big.js';
import Papa from 'papaparse';
import type { Formatter } from './formatter';

/** Pass amounts as `{ cents }` and other numbers as numbers, so that a spreadsheet can add them up. */
export type CsvCell = string | number | { cents: number } | null;

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]/;

function formatCell(cell: CsvCell, decimalSeparator: string): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  const digits = typeof cell === 'number' ? new Big(cell).toFixed() : new Big(cell.cents).div(100).toFixed(2);
  return digits.replace('.', decimalSeparator);
}

/**
 * Returns CSV text for a spreadsheet in the locale of `formatter`, where a decimal comma implies `;` between cells.
 * Text that would run as a formula gets a leading apostrophe.
 */
export function formatCsv(rows: CsvCell[][], formatter: Formatter): string {
  const decimalSeparator = formatter.formatDecimalInput(1.5).charAt(1);
  const textRows = rows.map((cells) => cells.map((cell) => formatCell(cell, decimalSeparator)));
  const csv = Papa.unparse(textRows, {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    // A spreadsheet that splits on another delimiter must not find a formula inside a cell.
    quotes: (text: string) => /[;\t]|,\D/.test(text),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
