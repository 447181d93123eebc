import { AppError } from '../errors';
import {
  buildHeaderKey,
  type Column,
  type ColumnMapping,
  createHeaderCounter,
  type FieldDefinitions,
  listMissingFields,
  matchColumns,
  type RememberedColumns,
} from './columns';
import { parseCsv } from './csv';
import { decodeText, type ImportSource } from './source';
import { assertRowLimit, getCellLine, HEADER_SEARCH_ROW_COUNT, isFilled, type SourceRow } from './sourceRow';
import type { Task } from './task';

/** The user's answers about a file. Whatever is omitted is determined from the file, or asked. */
export interface TableChoices<Field extends string> {
  encoding?: string;
  worksheetName?: string;
  /** Null when the file has no header. */
  headerRowNumber?: number | null;
  mapping?: ColumnMapping<Field>;
}

export interface Table<Field extends string> {
  /** The rows that could be the header. */
  leadingRows: SourceRow[];
  header: SourceRow | undefined;
  columns: Column[];
  mapping: ColumnMapping<Field>;
  rows: SourceRow[];
  /** Undefined for a worksheet. */
  delimiter?: string;
}

/** What the user must answer before the rows can be checked. */
export type TableQuestion<Field extends string> =
  { step: 'encoding' } | { step: 'worksheet' } | { step: 'columns'; table: Table<Field>; unmappedFields: Field[] };

export function isTableQuestion<Field extends string>(preview: { step: string }): preview is TableQuestion<Field> {
  return ['encoding', 'worksheet', 'columns'].includes(preview.step);
}

interface TableRequest<Field extends string> {
  source: ImportSource;
  definitions: FieldDefinitions<Field>;
  choices: TableChoices<Field>;
  rememberedColumns?: RememberedColumns<Field>;
}

type HeaderCounter = (cells: string[]) => number;

const NUMERIC_CELL_PATTERN = /^[\s€$£+]*\d[\d\s.,%€$£]*$/;

function findMaximum<Item>(items: Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** The row with the most known headers; failing that the first full row, unless it holds a number and so is data. */
function findHeader(leadingRows: SourceRow[], countKnownHeaders: HeaderCounter): SourceRow | undefined {
  const bestMatch = findMaximum(leadingRows, (row) => countKnownHeaders(row.cells));
  if (countKnownHeaders(bestMatch.cells) > 1) return bestMatch;
  const fullRow = findMaximum(leadingRows, (row) => row.cells.filter(isFilled).length);
  const isData =
    countKnownHeaders(fullRow.cells) === 0 && fullRow.cells.some((cell) => NUMERIC_CELL_PATTERN.test(cell));
  return isData ? undefined : fullRow;
}

function buildColumns(header: SourceRow | undefined, rows: SourceRow[]): Column[] {
  const sampleRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const widthRows = header ? [header, ...sampleRows.filter((row) => row.numbers)] : sampleRows;
  const columnCount = Math.max(...widthRows.map((row) => row.cells.findLastIndex(isFilled) + 1));
  const headers = Array.from({ length: columnCount }, (_, index) => (header && getCellLine(header, index)) ?? '');
  const headerKeys = headers.map(buildHeaderKey);
  return headerKeys.map((key, index) => ({
    header: headers[index],
    key: key !== '' && headerKeys.indexOf(key) === index ? key : `${key}#${index}`,
    sampleText: sampleRows.map((row) => getCellLine(row, index)).find(Boolean) ?? '',
  }));
}

/** Returns null when the user must first choose the encoding or the worksheet. */
async function readRows<Field extends string>(
  { source, choices }: TableRequest<Field>,
  countKnownHeaders: HeaderCounter,
  task: Task
): Promise<{ rows: SourceRow[]; delimiter?: string } | null> {
  if (source.format === 'csv') {
    const text = decodeText(source.bytes, choices.encoding);
    if (text !== null) return parseCsv(text, countKnownHeaders, task);
    if (choices.encoding === undefined) return null;
    throw new AppError('importEncodingMismatch', `The bytes are not valid in encoding=${choices.encoding}`);
  }
  if (source.worksheets.length <= 1) return { rows: source.worksheets[0]?.rows ?? [] };
  return source.worksheets.find(({ name }) => name === choices.worksheetName) ?? null;
}

export async function readTable<Field extends string>(
  request: TableRequest<Field>,
  task: Task
): Promise<TableQuestion<Field> | { step: 'mapped'; table: Table<Field> }> {
  const { source, definitions, choices, rememberedColumns = [] } = request;
  const countKnownHeaders = createHeaderCounter(definitions, rememberedColumns);
  const content = await readRows(request, countKnownHeaders, task);
  if (!content) return { step: source.format === 'csv' ? 'encoding' : 'worksheet' };
  if (content.rows.length === 0) throw new AppError('importFileEmpty', 'The file has no non-blank row');

  const leadingRows = content.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const header =
    choices.headerRowNumber === undefined
      ? findHeader(leadingRows, countKnownHeaders)
      : leadingRows.find((row) => row.rowNumber === choices.headerRowNumber);
  const rows = header ? content.rows.slice(leadingRows.indexOf(header) + 1) : content.rows;
  if (rows.length === 0) throw new AppError('importOnlyHeader', `No row follows header rowNumber=${header?.rowNumber}`);
  assertRowLimit(rows.length);

  const columns = buildColumns(header, rows);
  const { mapping, ambiguousFields } = choices.mapping
    ? { mapping: choices.mapping, ambiguousFields: [] }
    : matchColumns(columns, definitions, rememberedColumns);
  const table = { leadingRows, header, columns, mapping, rows, delimiter: content.delimiter };
  const unmappedFields = [...new Set([...listMissingFields(mapping, definitions), ...ambiguousFields])];
  return unmappedFields.length > 0 ? { step: 'columns', table, unmappedFields } : { step: 'mapped', table };
}
