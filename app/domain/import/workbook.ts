import { type CellObject, read, SSF, type WorkBook } from '@e965/xlsx';
import { AppError } from '../errors';
import { isFilled, type SourceRow } from './sourceRow';

export interface Worksheet {
  name: string;
  rows: SourceRow[];
}

// A spreadsheet keeps 15 significant digits; the rest is binary rounding error, as in 12.899999999999999.
const SIGNIFICANT_DIGIT_COUNT = 15;

function convertRow(sheetCells: CellObject[], rowIndex: number): SourceRow {
  const numbers: (number | undefined)[] = [];
  const cells = Array.from(sheetCells, (cell: CellObject | undefined, columnIndex) => {
    if (!cell) return '';
    const displayText = cell.w ?? String(cell.v ?? '');
    const format = String(cell.z ?? 'General');
    if (cell.t !== 'n' || typeof cell.v !== 'number' || SSF.is_date(format)) return displayText;
    const isScaled = format.replace(/"[^"]*"|\\./g, '').includes('%');
    numbers[columnIndex] = Number((isScaled ? cell.v * 100 : cell.v).toPrecision(SIGNIFICANT_DIGIT_COUNT));
    // The General format abbreviates a barcode or a phone number to 8.00123E+12.
    return format === 'General' ? String(numbers[columnIndex]) : displayText;
  });
  return { rowNumber: rowIndex + 1, cells, numbers };
}

function parseWorkbook(bytes: Uint8Array): WorkBook {
  try {
    return read(bytes, { type: 'array', dense: true, cellNF: true, cellFormula: false, cellHTML: false });
  } catch (error) {
    throw new AppError('importWorkbookUnreadable', `SheetJS read failed: ${error}`);
  }
}

/** Returns the visible worksheets that have content. */
export function readWorksheets(bytes: Uint8Array): Worksheet[] {
  const workbook = parseWorkbook(bytes);
  return workbook.SheetNames.filter((_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden)
    .map((name) => {
      const sheetRows: CellObject[][] = workbook.Sheets[name]?.['!data'] ?? [];
      const rows = sheetRows.map((sheetCells, rowIndex) => convertRow(sheetCells, rowIndex));
      return { name, rows: rows.filter((row) => row.cells.some(isFilled)) };
    })
    .filter((worksheet) => worksheet.rows.length > 0);
}
