import Papa from 'papaparse';
import { assertRowLimit, HEADER_SEARCH_ROW_COUNT, isFilled, type SourceRow } from './sourceRow';
import { BATCH_SIZE, type Task } from './task';

const DELIMITERS = [';', '\t', ',', '|'];
const DELIMITER_LINE_PATTERN = /^"?sep=([;\t,|:])/i;
const MAX_RECORD_LINE_COUNT = 500;

interface CsvRecord {
  cells: string[];
  lineCount: number;
  hasUnclosedQuote?: boolean;
}

function parseLines(lines: string[], delimiter: string) {
  return Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
}

/** Counts the rows that have the same cell count above 1, provided that they are the majority. */
function countUniformRows(rows: string[][]): number {
  const cellCounts = rows.map((cells) => cells.length).filter((cellCount) => cellCount > 1);
  const rowCount = Math.max(0, ...cellCounts.map((count) => cellCounts.filter((other) => other === count).length));
  return rowCount > rows.length / 2 ? rowCount : 0;
}

/** papaparse's own guess prefers the comma when prices have decimal commas or titles precede the header. */
function chooseDelimiter(lines: string[], countKnownHeaders: (cells: string[]) => number): string {
  const sampleLines = lines.slice(0, 2 * HEADER_SEARCH_ROW_COUNT);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = sampleLines.flatMap((line) => parseLines([line], delimiter).data);
    const headerCount = Math.max(0, ...rows.map(countKnownHeaders));
    return { delimiter, headerCount, uniformRowCount: countUniformRows(rows) };
  });
  candidates.sort(
    (left, right) => right.headerCount - left.headerCount || right.uniformRowCount - left.uniformRowCount
  );
  return candidates[0].delimiter;
}

/** Reads a line that is not valid CSV, such as `A1;"Linda" potatoes`, with its quotation marks as text. */
function parseLiteralLine(line: string, delimiter: string): CsvRecord {
  const cells = line.split(delimiter).map((cell) => cell.replace(/^"([^"]*)"$/, '$1'));
  const hasUnclosedQuote = cells.some((cell) => cell.startsWith('"') && cell.split('"').length % 2 === 0);
  return { cells, lineCount: 1, hasUnclosedQuote };
}

/** Detects a stray quotation mark that a later one, such as an inch mark, closes into a valid multi-line cell. */
function areSeparateRows(lines: string[], cells: string[], delimiter: string): boolean {
  const hasBareDelimiter = (cell: string) => cell.replaceAll(`${delimiter} `, '').includes(delimiter);
  return (
    lines.length > 1 &&
    [lines[0], lines[lines.length - 1]].every((line) => line.split(delimiter).length >= cells.length) &&
    cells.some((cell) => cell.includes('\n') && hasBareDelimiter(cell))
  );
}

/** Reads the record that starts at `startIndex`. A malformed record never consumes more than its first line. */
function parseRecord(lines: string[], startIndex: number, delimiter: string): CsvRecord {
  const endIndex = Math.min(lines.length, startIndex + MAX_RECORD_LINE_COUNT);
  for (let lastIndex = startIndex; lastIndex < endIndex; lastIndex++) {
    if (lastIndex > startIndex && !lines[lastIndex].includes('"')) continue;
    const recordLines = lines.slice(startIndex, lastIndex + 1);
    const { data, errors } = parseLines(recordLines, delimiter);
    if (errors.some(({ code }) => code === 'InvalidQuotes')) break;
    if (errors.length > 0) continue;
    const cells = data[0] ?? [];
    if (areSeparateRows(recordLines, cells, delimiter)) break;
    return { cells, lineCount: recordLines.length };
  }
  return parseLiteralLine(lines[startIndex], delimiter);
}

/** Reads the records that start in the next `BATCH_SIZE` lines: in one call when each line is a valid record. */
function parseBatch(lines: string[], startIndex: number, delimiter: string): CsvRecord[] {
  const batchLines = lines.slice(startIndex, startIndex + BATCH_SIZE);
  const { data, errors } = parseLines(batchLines, delimiter);
  if (errors.length === 0 && data.length === batchLines.length) return data.map((cells) => ({ cells, lineCount: 1 }));

  const records: CsvRecord[] = [];
  for (let lineIndex = startIndex; lineIndex < startIndex + batchLines.length;) {
    const record = parseRecord(lines, lineIndex, delimiter);
    records.push(record);
    lineIndex += record.lineCount;
  }
  return records;
}

/** Turns `A1, "Oil, extra"` into valid CSV, where a cell is quoted only if the quotation mark is its first character. */
function trimQuotedCells(lines: string[], delimiter: string): string[] {
  const quotedCellPattern = new RegExp(`(^|[${delimiter}]) *("(?:[^"]|"")*")(?= *(?:[${delimiter}]|$))`, 'g');
  return lines.map((line) => (line.includes(' "') ? line.replace(quotedCellPattern, '$1$2') : line));
}

export async function parseCsv(text: string, countKnownHeaders: (cells: string[]) => number, task: Task) {
  const rawLines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
  const declaredDelimiter = DELIMITER_LINE_PATTERN.exec(rawLines[0])?.[1];
  if (declaredDelimiter) rawLines.shift();
  const delimiter = declaredDelimiter ?? chooseDelimiter(rawLines, countKnownHeaders);
  const lines = text.includes(' "') ? trimQuotedCells(rawLines, delimiter) : rawLines;

  const rows: SourceRow[] = [];
  let rowNumber = 0;
  for (let lineIndex = 0; lineIndex < lines.length;) {
    for (const { cells, lineCount, hasUnclosedQuote } of parseBatch(lines, lineIndex, delimiter)) {
      rowNumber += 1;
      lineIndex += lineCount;
      if (cells.some(isFilled)) rows.push({ rowNumber, cells, hasUnclosedQuote });
    }
    assertRowLimit(rows.length - HEADER_SEARCH_ROW_COUNT);
    await task.reportProgress('reading', lineIndex / lines.length);
  }
  return { rows, delimiter };
}
