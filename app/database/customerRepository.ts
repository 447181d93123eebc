import type { Instant } from '@/domain/calendarDate';
import type { Customer, CustomerListItem, CustomerPin } from '@/domain/customer';
import { buildSearchText } from '@/domain/search';
import type { SqlExecutor } from './database';
import {
  buildSearchConditions,
  type ColumnValues,
  combineConditions,
  type Page,
  selectFirst,
  updateRow,
  upsertRow,
} from './sql';

export interface PinColumns {
  lat: number | null;
  lon: number | null;
  isPinApproximate: number;
}

export const PIN_COLUMNS = 'lat, lon, is_pin_approximate AS isPinApproximate';

const SELECT_CUSTOMERS = `
  SELECT id, business_name AS businessName, contact_name AS contactName, address, postal_code AS postalCode, city,
    phone, email, vat_number AS vatNumber, notes, ${PIN_COLUMNS},
    (SELECT max(order_date) FROM orders WHERE customer_id = customers.id AND status <> 'cancelled') AS lastOrderDate,
    (SELECT max(occurred_at) FROM events WHERE customer_id = customers.id) AS lastEventAt
  FROM customers`;

type CustomerRow = Omit<CustomerListItem, 'pin'> & PinColumns;

/** Replaces the `PIN_COLUMNS` of a row with `pin`. */
export function convertPinColumns<Row extends PinColumns>({ lat, lon, isPinApproximate, ...fields }: Row) {
  return { ...fields, pin: lat === null || lon === null ? null : { lat, lon, isApproximate: isPinApproximate === 1 } };
}

export async function selectCustomer(executor: SqlExecutor, customerId: string): Promise<CustomerListItem | null> {
  const row = await selectFirst<CustomerRow>(executor, `${SELECT_CUSTOMERS} WHERE id = ?`, [customerId]);
  return row && convertPinColumns(row);
}

export async function selectCustomerPage(
  executor: SqlExecutor,
  query: string,
  page: Page
): Promise<CustomerListItem[]> {
  const where = combineConditions(buildSearchConditions('search_text', query));
  const rows = await executor.execute<CustomerRow>(
    `${SELECT_CUSTOMERS} WHERE ${where.sql} ORDER BY search_text, rowid LIMIT ? OFFSET ?`,
    [...where.params, page.limit, page.offset]
  );
  return rows.map(convertPinColumns);
}

function buildPinColumns(pin: CustomerPin | null): ColumnValues {
  return { lat: pin?.lat ?? null, lon: pin?.lon ?? null, is_pin_approximate: pin?.isApproximate ? 1 : 0 };
}

export function buildCustomerColumns(customer: Customer): ColumnValues {
  return {
    id: customer.id,
    business_name: customer.businessName,
    contact_name: customer.contactName,
    address: customer.address,
    postal_code: customer.postalCode,
    city: customer.city,
    phone: customer.phone,
    email: customer.email,
    vat_number: customer.vatNumber,
    notes: customer.notes,
    ...buildPinColumns(customer.pin),
    search_text: buildSearchText([customer.businessName, customer.city, customer.contactName]),
  };
}

export function upsertCustomer(executor: SqlExecutor, customer: Customer, now: Instant): Promise<void> {
  return upsertRow(executor, 'customers', buildCustomerColumns(customer), { created_at: now });
}

export function updateCustomerPin(executor: SqlExecutor, customerId: string, pin: CustomerPin | null): Promise<void> {
  return updateRow(executor, 'customers', customerId, buildPinColumns(pin));
}
