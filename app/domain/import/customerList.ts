import { joinDefined } from '@/utils/joinDefined';
import type { Customer, CustomerInput, CustomerPin } from '../customer';
import { parseDecimal } from '../decimal';
import { normalizeSearchText } from '../search';
import type { CustomerField } from './customerFields';
import { createSkippedRow, findSyntaxError, type RowError, type SkippedRow } from './skippedRow';
import { getCellLine, getCellNumber, getCellText, type SourceRow } from './sourceRow';
import type { Table } from './table';
import { forEachBatch, type Task } from './task';

export type CustomerIdentity = Pick<CustomerInput, 'businessName' | 'city' | 'vatNumber'>;

/** A customer in the app, or an earlier row of the file when it has a `rowNumber`. */
interface DuplicateMatch {
  businessName: string;
  rowNumber?: number;
}

export interface CustomerRow {
  id: string;
  rowNumber: number;
  status: 'new' | 'duplicate';
  customer: Omit<Customer, 'id'>;
  duplicateOf?: DuplicateMatch;
  /** Text of the e-mail column that is not one address; it is kept in the notes. */
  invalidEmail?: string;
}

export type CustomerListPlan = (CustomerRow | SkippedRow)[];

// Accepts no address that customerSchema, which is too slow to run on each row, rejects.
const EMAIL_PATTERN = /^[\w.+'&-]+@[a-z\d]+(?:-+[a-z\d]+)*(?:\.[a-z\d]+(?:-+[a-z\d]+)*)+$/i;
const PUNCTUATION_PATTERN = /[\s.,'"&-]/g;
const ANY_TOWN = '*';

function buildComparisonKey(text: string | null): string {
  return normalizeSearchText(text ?? '').replace(PUNCTUATION_PATTERN, '');
}

/** Two customers match when they share a name or a VAT number, unless they are in different towns. */
function createDuplicateIndex() {
  const matchesByKey = new Map<string, DuplicateMatch>();

  function buildKeys({ businessName, vatNumber }: CustomerIdentity, townKeys: string[]): string[] {
    const vatKey = buildComparisonKey(vatNumber).replace(/^[a-z]{2}/, '');
    const identityKeys = [`name ${buildComparisonKey(businessName)}`];
    // Placeholders such as "n/a" and "0" identify no one.
    if (/[1-9]/.test(vatKey)) identityKeys.push(`vat ${vatKey}`);
    return identityKeys.flatMap((identityKey) => townKeys.map((townKey) => `${identityKey} ${townKey}`));
  }

  return {
    addCustomer(customer: CustomerIdentity, rowNumber?: number): void {
      for (const key of buildKeys(customer, [buildComparisonKey(customer.city), ANY_TOWN])) {
        if (!matchesByKey.has(key)) matchesByKey.set(key, { businessName: customer.businessName, rowNumber });
      }
    },
    findMatch(customer: CustomerIdentity): DuplicateMatch | undefined {
      const townKeys = customer.city ? [buildComparisonKey(customer.city), ''] : [ANY_TOWN];
      return buildKeys(customer, townKeys)
        .map((key) => matchesByKey.get(key))
        .find(Boolean);
    },
  };
}

function readPin(row: SourceRow, { mapping }: Table<CustomerField>): CustomerPin | null | RowError {
  const columnIndexes = [mapping.lat, mapping.lon];
  const value = joinDefined(
    columnIndexes.map((columnIndex) => getCellText(row, columnIndex)),
    '; '
  );
  if (value === '') return null;
  const [lat, lon] = columnIndexes.map((index) => getCellNumber(row, index) ?? parseDecimal(getCellText(row, index)));
  // Exports write 0, 0 for a customer without coordinates.
  if (lat === 0 && lon === 0) return null;
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isValid ? { lat, lon, isApproximate: false } : { reason: 'invalidCoordinates', value };
}

function readCustomerRow(row: SourceRow, table: Table<CustomerField>): CustomerRow | SkippedRow {
  const { rowNumber } = row;
  const getLine = (field: CustomerField) => getCellLine(row, table.mapping[field]);
  const businessName = getLine('businessName');
  const syntaxError = findSyntaxError(row, table);
  if (syntaxError || !businessName) {
    const label = businessName ?? getLine('contactName') ?? '';
    return createSkippedRow(rowNumber, label, syntaxError ?? { reason: 'missingName' });
  }
  const pin = readPin(row, table);
  if (pin && 'reason' in pin) return createSkippedRow(rowNumber, businessName, pin);

  const email = getLine('email');
  const invalidEmail = email && !EMAIL_PATTERN.test(email) ? email : undefined;
  const customer = {
    businessName,
    contactName: getLine('contactName'),
    address: getLine('address'),
    postalCode: getLine('postalCode'),
    city: getLine('city'),
    phone: getLine('phone'),
    email: invalidEmail ? null : email,
    vatNumber: getLine('vatNumber'),
    notes: joinDefined([getCellText(row, table.mapping.notes), invalidEmail], '\n') || null,
    pin,
  };
  return { id: String(rowNumber), rowNumber, status: 'new', customer, invalidEmail };
}

export async function planCustomerRows(table: Table<CustomerField>, storedCustomers: CustomerIdentity[], task: Task) {
  const duplicateIndex = createDuplicateIndex();
  await forEachBatch(storedCustomers, task, 'reading', (batch) => {
    for (const customer of batch) duplicateIndex.addCustomer(customer);
  });

  function planRow(sourceRow: SourceRow): CustomerRow | SkippedRow {
    const row = readCustomerRow(sourceRow, table);
    if (row.status === 'skipped') return row;
    const duplicateOf = duplicateIndex.findMatch(row.customer);
    if (duplicateOf) return { ...row, status: 'duplicate', duplicateOf };
    duplicateIndex.addCustomer(row.customer, row.rowNumber);
    return row;
  }

  const plan: CustomerListPlan = [];
  await forEachBatch(table.rows, task, 'checking', (batch) => batch.forEach((row) => plan.push(planRow(row))));
  return plan;
}

export function listCustomerRows(plan: CustomerListPlan, includesDuplicates: boolean): CustomerRow[] {
  return plan.filter(
    (row): row is CustomerRow => row.status === 'new' || (includesDuplicates && row.status === 'duplicate')
  );
}
