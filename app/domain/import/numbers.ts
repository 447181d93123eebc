import { getCellNumber, getCellText, type SourceRow } from './sourceRow';

export type DecimalSeparator = '.' | ',';

/** An exact non-negative decimal. `fractionDigits` has no trailing zeros. */
interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

const CURRENCY = '[€$£¥]|eur|euro|usd|gbp|chf|fr\\.|pln|zł|czk|kč|sek|nok|dkk|kr\\.?';
const CURRENCY_PATTERN = new RegExp(`^(?:${CURRENCY})\\s*(?=[\\d.,])|\\s*(?:${CURRENCY})$`, 'gi');
const WHOLE_AMOUNT_SUFFIX_PATTERN = /([.,])[-–]+$/;

// Groups: integer digits with their group separators, and fraction digits.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^\+?(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d+))?$/,
  ',': /^\+?(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?$/,
};

export function parseDigits(text: string, separator: DecimalSeparator): DecimalDigits | null {
  const match = NUMBER_PATTERNS[separator].exec(text);
  if (!match || (!match[1] && !match[2])) return null;
  return { integerDigits: match[1].replace(/\D/g, ''), fractionDigits: match[2]?.replace(/0+$/, '') ?? '' };
}

function removeCurrency(text: string): string {
  return text.replace(CURRENCY_PATTERN, '').replace(WHOLE_AMOUNT_SUFFIX_PATTERN, '$100');
}

/** Returns the decimal separator that the text cells of a column prove, unless they prove both or neither. */
function inferSeparator(rows: SourceRow[], columnIndex: number | undefined): DecimalSeparator | undefined {
  const separators = new Set<DecimalSeparator>();
  for (const row of rows) {
    if (getCellNumber(row, columnIndex) !== undefined) continue;
    const text = removeCurrency(getCellText(row, columnIndex));
    const isValidWithPoint = NUMBER_PATTERNS['.'].test(text);
    if (isValidWithPoint !== NUMBER_PATTERNS[','].test(text)) separators.add(isValidWithPoint ? '.' : ',');
  }
  return separators.size === 1 ? [...separators][0] : undefined;
}

/** Returns a getter that scans `columnIndexes`, in order of precedence, on its first call only. */
export function createSeparatorGetter(rows: SourceRow[], columnIndexes: (number | undefined)[]) {
  let result: { separator: DecimalSeparator | undefined } | undefined;
  return () => {
    result ??= { separator: columnIndexes.map((columnIndex) => inferSeparator(rows, columnIndex)).find(Boolean) };
    return result.separator;
  };
}

/**
 * Reads an amount in any common notation. `getSeparator` is called only for text such as `1,800`, which is valid with
 * both decimal separators; the result is `ambiguous` when it returns undefined, and null when the cell is no number.
 */
export function readAmount(
  row: SourceRow,
  columnIndex: number | undefined,
  getSeparator: () => DecimalSeparator | undefined
): DecimalDigits | 'ambiguous' | null {
  const storedNumber = getCellNumber(row, columnIndex);
  if (storedNumber !== undefined) return parseDigits(String(storedNumber), '.');
  const text = removeCurrency(getCellText(row, columnIndex));
  const pointDigits = parseDigits(text, '.');
  const commaDigits = parseDigits(text, ',');
  if (!pointDigits || !commaDigits || !/[.,]/.test(text)) return pointDigits ?? commaDigits;
  const separator = getSeparator();
  return separator ? parseDigits(text, separator) : 'ambiguous';
}

export function convertDigitsToNumber({ integerDigits, fractionDigits }: DecimalDigits): number {
  return Number(`0${integerDigits}.${fractionDigits}`);
}

/** Rounds half up. */
export function convertDigitsToCents({ integerDigits, fractionDigits }: DecimalDigits): number {
  const paddedDigits = fractionDigits.padEnd(3, '0');
  return Number(integerDigits + paddedDigits.slice(0, 2)) + (paddedDigits[2] >= '5' ? 1 : 0);
}
