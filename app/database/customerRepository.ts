import type { Instant } from '@/domain/calendarDate';
import type { Customer, CustomerDetail, CustomerListItem, CustomerPin } from '@/domain/customer';
import { convertToUnitVector, type Coordinates } from '@/domain/distance';
import { buildSearchText } from '@/domain/search';
import type { SqlExecutor } from './database';
import {
  buildSearchConditions,
  type ColumnValues,
  combineConditions,
  deleteRow,
  hasRows,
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

const CUSTOMER_COLUMNS = `id, business_name AS businessName, contact_name AS contactName, address, postal_code AS postalCode, city,
    phone, email, vat_number AS vatNumber, notes, ${PIN_COLUMNS},
    (SELECT max(order_date) FROM orders WHERE customer_id = customers.id AND status <> 'cancelled') AS lastOrderDate,
    (SELECT max(occurred_at) FROM events WHERE customer_id = customers.id) AS lastEventAt`;

const SELECT_CUSTOMERS = `SELECT ${CUSTOMER_COLUMNS} FROM customers`;

type CustomerRow = Omit<CustomerListItem, 'pin'> & PinColumns;

/** Replaces the `PIN_COLUMNS` of a row with `pin`. */
export function convertPinColumns<Row extends PinColumns>({ lat, lon, isPinApproximate, ...fields }: Row) {
  return { ...fields, pin: lat === null || lon === null ? null : { lat, lon, isApproximate: isPinApproximate === 1 } };
}

export async function selectCustomer(executor: SqlExecutor, customerId: string): Promise<CustomerListItem | null> {
  const row = await selectFirst<CustomerRow>(executor, `${SELECT_CUSTOMERS} WHERE id = ?`, [customerId]);
  return row && convertPinColumns(row);
}

export async function selectCustomerDetail(executor: SqlExecutor, customerId: string): Promise<CustomerDetail | null> {
  const row = await selectFirst<Omit<CustomerDetail, 'pin'> & PinColumns>(
    executor,
    `SELECT ${CUSTOMER_COLUMNS},
       (SELECT count(*) FROM orders WHERE customer_id = customers.id) AS orderCount,
       (SELECT count(*) FROM events WHERE customer_id = customers.id) AS eventCount,
       (SELECT count(*) FROM round_stops WHERE customer_id = customers.id) AS stopCount
     FROM customers WHERE id = ?`,
    [customerId]
  );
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

export interface NearestCustomerFilter {
  query: string;
  origin: Coordinates;
}

/** Sorts by distance, then by name. Customers without a pin come last. */
export async function selectNearestCustomerPage(
  executor: SqlExecutor,
  { query, origin }: NearestCustomerFilter,
  page: Page
): Promise<CustomerListItem[]> {
  const where = combineConditions(buildSearchConditions('search_text', query));
  const { x, y, z } = convertToUnitVector(origin);
  // The dot product is the cosine of the central angle, so it falls as the distance grows. NULL sorts last.
  const rows = await executor.execute<CustomerRow>(
    `${SELECT_CUSTOMERS} JOIN (
       SELECT rowid AS page_rowid, unit_x * ? + unit_y * ? + unit_z * ? AS cosine FROM customers
       WHERE ${where.sql} ORDER BY cosine DESC, search_text, rowid LIMIT ? OFFSET ?
     ) ON customers.rowid = page_rowid
     ORDER BY cosine DESC, search_text, page_rowid`,
    [x, y, z, ...where.params, page.limit, page.offset]
  );
  return rows.map(convertPinColumns);
}

function buildPinColumns(pin: CustomerPin | null): ColumnValues {
  const vector = pin && convertToUnitVector(pin);
  return {
    lat: pin?.lat ?? null,
    lon: pin?.lon ?? null,
    is_pin_approximate: pin?.isApproximate ? 1 : 0,
    unit_x: vector?.x ?? null,
    unit_y: vector?.y ?? null,
    unit_z: vector?.z ?? null,
  };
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

export function hasCustomerOrders(executor: SqlExecutor, customerId: string): Promise<boolean> {
  return hasRows(executor, 'orders', 'customer_id', customerId);
}

/** Returns the media paths of the attachments of the customer's events. */
export async function selectCustomerMediaPaths(executor: SqlExecutor, customerId: string): Promise<(string | null)[]> {
  const rows = await executor.execute<{ path: string; thumbnailPath: string | null }>(
    `SELECT path, thumbnail_path AS thumbnailPath FROM attachments
     WHERE event_id IN (SELECT id FROM events WHERE customer_id = ?)`,
    [customerId]
  );
  return rows.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]);
}

/** Cascades to the customer's events, attachments and round stops. */
export function deleteCustomerRow(executor: SqlExecutor, customerId: string): Promise<void> {
  return deleteRow(executor, 'customers', customerId);
}
