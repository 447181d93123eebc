import { normalizeSearchText } from '../search';

interface FieldDefinition {
  /** Headers that name the field, as space-separated results of `buildHeaderKey`. Earlier entries take precedence. */
  headerKeys: string[];
  /** Headers that could also hold the field. Only the first entry of `headerKeys` takes precedence over them. */
  competingHeaderPattern?: RegExp;
  isRequired?: boolean;
}

export type FieldDefinitions<Field extends string> = Record<Field, FieldDefinition>;

/** The column index of each field that has a column. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, number>>;

/** The field of each column of an earlier file, by `Column.key`; null for a column that was ignored. */
export type RememberedColumns<Field extends string> = [columnKey: string, field: Field | null][];

export interface Column {
  header: string;
  /** Identifies the column in a later file with another column order. */
  key: string;
  sampleText: string;
}

const CURRENCY_CODE_PATTERN = /\b(in )?(eur|euro|usd|gbp|chf)\b/g;
const PUNCTUATION_PATTERN = /[\s!-/:-@[-`{-~€£°º]/g;

/** Reduces ` Item no. ` to `itemno` and `Price (EUR)` to `price`. */
export function buildHeaderKey(header: string): string {
  return normalizeSearchText(header.replaceAll('_', ' '))
    .replace(CURRENCY_CODE_PATTERN, '')
    .replace(PUNCTUATION_PATTERN, '');
}

export function listFields<Field extends string>(definitions: FieldDefinitions<Field>): Field[] {
  return Object.keys(definitions) as Field[];
}

/** Returns a function that counts the distinct cells of a row that are known headers. */
export function createHeaderCounter<Field extends string>(
  definitions: FieldDefinitions<Field>,
  rememberedColumns: RememberedColumns<Field>
) {
  const knownKeys = new Set([
    ...listFields(definitions).flatMap((field) => definitions[field].headerKeys.join(' ').split(' ')),
    ...rememberedColumns.map(([columnKey]) => columnKey),
  ]);
  return (cells: string[]) => new Set(cells.map(buildHeaderKey).filter((key) => knownKeys.has(key))).size;
}

function findCandidateColumns({ headerKeys, competingHeaderPattern }: FieldDefinition, columns: Column[]): Column[] {
  for (const [rank, keys] of headerKeys.entries()) {
    const isMatch = (column: Column) => keys.split(' ').includes(buildHeaderKey(column.header));
    const isCompeting = (column: Column) => rank > 0 && competingHeaderPattern?.test(buildHeaderKey(column.header));
    if (columns.some(isMatch)) return columns.filter((column) => isMatch(column) || isCompeting(column));
  }
  return [];
}

/** A field with several equally good columns is left without one and listed in `ambiguousFields`. */
export function matchColumns<Field extends string>(
  columns: Column[],
  definitions: FieldDefinitions<Field>,
  rememberedColumns: RememberedColumns<Field>
) {
  const rememberedFields = new Map(rememberedColumns);
  const unknownColumns = columns.filter((column) => !rememberedFields.has(column.key));
  const mapping: ColumnMapping<Field> = {};
  const ambiguousFields: Field[] = [];
  for (const field of listFields(definitions)) {
    const rememberedColumn = columns.find((column) => rememberedFields.get(column.key) === field);
    const candidates = rememberedColumn ? [rememberedColumn] : findCandidateColumns(definitions[field], unknownColumns);
    if (candidates.length === 1) mapping[field] = columns.indexOf(candidates[0]);
    if (candidates.length > 1) ambiguousFields.push(field);
  }
  return { mapping, ambiguousFields };
}

function findMappedField<Field extends string>(mapping: ColumnMapping<Field>, columnIndex: number) {
  return (Object.keys(mapping) as Field[]).find((field) => mapping[field] === columnIndex) ?? null;
}

/** Moves the column at `columnIndex` from any other field to `field`. Undefined leaves `field` without a column. */
export function assignColumn<Field extends string>(
  mapping: ColumnMapping<Field>,
  field: Field,
  columnIndex: number | undefined
): ColumnMapping<Field> {
  const entries = Object.entries(mapping).filter(([key, index]) => key !== field && index !== columnIndex);
  if (columnIndex !== undefined) entries.push([field, columnIndex]);
  return Object.fromEntries(entries) as ColumnMapping<Field>;
}

export function listMissingFields<Field extends string>(
  mapping: ColumnMapping<Field>,
  definitions: FieldDefinitions<Field>
): Field[] {
  return listFields(definitions).filter((field) => definitions[field].isRequired && mapping[field] === undefined);
}

export function buildRememberedColumns<Field extends string>(
  columns: Column[],
  mapping: ColumnMapping<Field>
): RememberedColumns<Field> {
  return columns.map((column, columnIndex) => [column.key, findMappedField(mapping, columnIndex)]);
}
