import {
  convertDigitsToCents,
  convertDigitsToNumber,
  createSeparatorGetter,
  type DecimalSeparator,
  parseDigits,
  readAmount,
} from './numbers';
import type { ProductField } from './productFields';
import { findSyntaxError, hasExtraCells, type RowError } from './skippedRow';
import { getCellLine, getCellNumber, getCellText, type SourceRow } from './sourceRow';
import type { Table, TableChoices } from './table';

export interface PriceListChoices extends TableChoices<ProductField> {
  decimalSeparator?: DecimalSeparator;
  roundsPrices?: boolean;
  /** The rates assigned to cells of the VAT column that are not rates. */
  vatPercentsByCode?: Map<string, number>;
}

/** A null field is one that the file does not give. */
export interface ProductValues {
  code: string;
  name: string | null;
  category: string | null;
  unitPriceCents: number;
  unit: string | null;
  vatPercent: number | null;
  packSize: number | null;
}

// The bounds of productSchema, which is too slow to run on each row.
const MAX_PRICE_CENTS = 99_999_999_999;
const MAX_VAT_PERCENT = 99.99;
const MAX_PACK_SIZE = 999_999;

const PLAIN_PRICE_PATTERN = /^\d{1,9}[.,]\d\d$/;
const TOTAL_LABEL_PATTERN = /^((grand |sub-?)?totale?|summe|gesamt):?$/i;
const INTEGER_PATTERN = /^\d+$/;

function parseVatPercent(text: string, storedNumber: number | undefined): number | undefined {
  const numberText = storedNumber === undefined ? text.replace(/\s*%$/, '') : String(storedNumber);
  const digits = parseDigits(numberText.replace(',', '.'), '.');
  if (!digits || digits.fractionDigits.length > 2) return undefined;
  const percent = convertDigitsToNumber(digits);
  // Without a percent sign, 0.22 can mean 22%.
  const isPossiblyFraction = percent > 0 && percent < 1 && !text.includes('%');
  return percent > MAX_VAT_PERCENT || isPossiblyFraction ? undefined : percent;
}

/** For a column with few distinct values: `readCell` runs once for each. */
function memoizeByCell<Result>(columnIndex: number | undefined, readCell: (row: SourceRow) => Result) {
  const results = new Map<string | undefined, Result>();
  return (row: SourceRow): Result => {
    if (row.numbers) return readCell(row);
    const cell = columnIndex === undefined ? undefined : row.cells[columnIndex];
    let result = results.get(cell);
    if (result === undefined) results.set(cell, (result = readCell(row)));
    return result;
  };
}

export function createProductReader(table: Table<ProductField>, choices: PriceListChoices) {
  const { mapping, rows } = table;
  const inferPriceSeparator = createSeparatorGetter(rows, [mapping.price]);
  const inferPackSeparator = createSeparatorGetter(rows, [mapping.packSize, mapping.price]);
  const getPriceSeparator = () => inferPriceSeparator() ?? choices.decimalSeparator;
  const getPackSeparator = () => inferPackSeparator() ?? choices.decimalSeparator;

  /** Detects `12,50,` under `price,vat`, where the extra cell is empty and `50` would become the VAT rate. */
  function isPriceSplit(row: SourceRow, priceText: string): boolean {
    if (table.delimiter !== ',' || mapping.price === undefined || !hasExtraCells(row, table)) return false;
    return INTEGER_PATTERN.test(priceText) && INTEGER_PATTERN.test(getCellText(row, mapping.price + 1));
  }

  function readPriceCents(row: SourceRow): number | RowError {
    const value = getCellText(row, mapping.price);
    if (!row.numbers && PLAIN_PRICE_PATTERN.test(value)) return Number(value.slice(0, -3) + value.slice(-2));
    if (value === '') return { reason: 'missingPrice' };
    if (isPriceSplit(row, value)) return { reason: 'tooManyFields' };
    const digits = readAmount(row, mapping.price, getPriceSeparator);
    if (digits === 'ambiguous') return { reason: 'ambiguousNumber', value };
    if (!digits || convertDigitsToCents(digits) > MAX_PRICE_CENTS) return { reason: 'invalidPrice', value };
    if (digits.fractionDigits.length > 2 && !choices.roundsPrices) {
      return { reason: 'fractionalCents', value: String(getCellNumber(row, mapping.price) ?? value) };
    }
    return convertDigitsToCents(digits);
  }

  const readVatPercent = memoizeByCell(mapping.vat, (row): number | null | RowError => {
    const value = getCellText(row, mapping.vat);
    if (value === '') return null;
    const percent = parseVatPercent(value, getCellNumber(row, mapping.vat)) ?? choices.vatPercentsByCode?.get(value);
    return percent ?? { reason: 'vatCode', value };
  });

  const readPackSize = memoizeByCell(mapping.packSize, (row): number | null | RowError => {
    const value = getCellText(row, mapping.packSize);
    if (value === '') return null;
    const digits = readAmount(row, mapping.packSize, getPackSeparator);
    if (digits === 'ambiguous') return { reason: 'ambiguousNumber', value };
    if (!digits || digits.fractionDigits.length > 3 || convertDigitsToNumber(digits) > MAX_PACK_SIZE) {
      return { reason: 'invalidPackSize', value };
    }
    return convertDigitsToNumber(digits) || null;
  });

  const readCategory = memoizeByCell(mapping.category, (row) => getCellLine(row, mapping.category));
  const readUnit = memoizeByCell(mapping.unit, (row) => getCellLine(row, mapping.unit));

  return function readProduct(row: SourceRow): ProductValues | RowError {
    const syntaxError = findSyntaxError(row, table);
    if (syntaxError) return syntaxError;
    const code = getCellText(row, mapping.code);
    if (code === '') return { reason: 'missingCode' };
    const name = getCellLine(row, mapping.name);
    if (name === null && TOTAL_LABEL_PATTERN.test(code)) return { reason: 'totalRow' };
    const unitPriceCents = readPriceCents(row);
    if (typeof unitPriceCents !== 'number') return unitPriceCents;
    const vatPercent = readVatPercent(row);
    if (vatPercent !== null && typeof vatPercent !== 'number') return vatPercent;
    const packSize = readPackSize(row);
    if (packSize !== null && typeof packSize !== 'number') return packSize;
    return { code, name, category: readCategory(row), unitPriceCents, unit: readUnit(row), vatPercent, packSize };
  };
}
