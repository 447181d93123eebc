import { AppError } from '../errors';

/** A row of a CSV file or a worksheet that has at least one non-blank cell. */
export interface SourceRow {
  /** The number that a spreadsheet shows for the row. */
  rowNumber: number;
  /** The text that a spreadsheet displays. */
  cells: string[];
  /** The stored values of a worksheet's numeric cells, by column index. */
  numbers?: (number | undefined)[];
  hasUnclosedQuote?: boolean;
}

const MAX_ROW_COUNT = 200_000;

/** The header is one of this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;

const EXCEL_TEXT_FORMULA_PATTERN = /^="(.*)"$/;
const IRREGULAR_SPACE_PATTERN = /\s{2,}|[^\S ]/g;

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** Returns the trimmed text of a cell; an empty string when the field has no column. */
export function getCellText(row: SourceRow, columnIndex: number | undefined): string {
  const text = columnIndex === undefined ? '' : (row.cells[columnIndex]?.trim() ?? '');
  // Exports write ="0017" so that Excel keeps the leading zeros.
  return text[0] === '=' ? text.replace(EXCEL_TEXT_FORMULA_PATTERN, '$1') : text;
}

/** Returns the text of a cell on one line, or null when it is blank. */
export function getCellLine(row: SourceRow, columnIndex: number | undefined): string | null {
  const text = getCellText(row, columnIndex);
  return text === '' ? null : text.replace(IRREGULAR_SPACE_PATTERN, ' ');
}

export function getCellNumber(row: SourceRow, columnIndex: number | undefined): number | undefined {
  return columnIndex === undefined ? undefined : row.numbers?.[columnIndex];
}

export function assertRowLimit(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new AppError('importTooManyRows', `rowCount=${rowCount} exceeds ${MAX_ROW_COUNT}`, { limit: MAX_ROW_COUNT });
  }
}
