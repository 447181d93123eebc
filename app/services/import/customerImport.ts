import { buildCustomerColumns } from '@/database/customerRepository';
import { selectCustomerIdentities } from '@/database/importRepository';
import { insertRows } from '@/database/sql';
import type { CustomerPin } from '@/domain/customer';
import { CUSTOMER_FIELDS, type CustomerField } from '@/domain/import/customerFields';
import {
  type CustomerListPlan,
  type CustomerRow,
  listCustomerRows,
  planCustomerRows,
} from '@/domain/import/customerList';
import type { ImportSource } from '@/domain/import/source';
import { readTable, type Table, type TableChoices, type TableQuestion } from '@/domain/import/table';
import { forEachBatch, type Task } from '@/domain/import/task';
import { type Dependencies, getCurrentInstant } from '../dependencies';
import { getSettings } from '../settings';
import { createIdSequence } from './idSequence';

export type CustomerListPreview =
  TableQuestion<CustomerField> | { step: 'ready'; table: Table<CustomerField>; plan: CustomerListPlan };

/** Returns null unless exactly one town has the name. An unavailable lookup does not prevent the import. */
async function findTownPin({ geocoder }: Dependencies, city: string, countryCode: string): Promise<CustomerPin | null> {
  const match = await geocoder.lookup({ city, countryCode }).catch(() => null);
  return match && match.towns.length <= 1 ? { lat: match.lat, lon: match.lon, isApproximate: true } : null;
}

async function addTownPins(dependencies: Dependencies, rows: CustomerRow[], task: Task): Promise<void> {
  const { countryCode } = await getSettings(dependencies);
  const pinsByCity = new Map<string, CustomerPin | null>();
  for (const [index, { customer }] of rows.entries()) {
    if (customer.pin || !customer.city) continue;
    if (!pinsByCity.has(customer.city)) {
      pinsByCity.set(customer.city, await findTownPin(dependencies, customer.city, countryCode));
      await task.reportProgress('locating', index / rows.length);
    }
    customer.pin = pinsByCity.get(customer.city) ?? null;
  }
}

export async function previewCustomerImport(
  dependencies: Dependencies,
  { source, choices }: { source: ImportSource; choices: TableChoices<CustomerField> },
  task: Task
): Promise<CustomerListPreview> {
  const result = await readTable({ source, choices, definitions: CUSTOMER_FIELDS }, task);
  if (result.step !== 'mapped') return result;
  const plan = await planCustomerRows(result.table, await selectCustomerIdentities(dependencies.database), task);
  await addTownPins(dependencies, listCustomerRows(plan, true), task);
  return { step: 'ready', table: result.table, plan };
}

/** Adds a customer for each of `rows`, in one transaction. No existing customer changes. */
export function importCustomers(dependencies: Dependencies, rows: CustomerRow[], task: Task): Promise<void> {
  const now = getCurrentInstant(dependencies);
  const createId = createIdSequence();
  const buildColumns = ({ customer }: CustomerRow) => ({
    ...buildCustomerColumns({ id: createId(), ...customer }),
    created_at: now,
  });
  return dependencies.database.runTransaction((transaction) =>
    forEachBatch(rows, task, 'writing', (batch) => insertRows(transaction, 'customers', batch.map(buildColumns)))
  );
}
