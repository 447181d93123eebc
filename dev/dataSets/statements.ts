import type { CalendarDate } from '@/domain/calendarDate';
import { buildSeries, type SqlExpressions } from './sqlExpressions';

export const IMAGE_PATH = 'media/files/00000000-0000-4000-8000-000000000001.png';
export const THUMBNAIL_PATH = 'media/files/00000000-0000-4000-8000-000000000002.png';
export const SIGNATURE_PATH = 'media/files/00000000-0000-4000-8000-000000000003.png';

const SUPPLIER_COUNT = 10;
const LINES_PER_ORDER = 8;
const CATEGORY_COUNT = 25;
const HISTORY_DAY_COUNT = 1095;

const GOODS = [
  'Olive oil',
  'Pesto',
  'Tagliatelle',
  'Vinegar',
  'Rice',
  'Honey',
  'Coffee',
  'Biscuits',
  'Tuna',
  'Jam',
  'Tea',
];
const QUALITIES = ['organic', 'classic', 'reserve', 'light', 'smoked', 'extra fine', 'wholegrain'];
const TRADES = ['Alimentari', 'Bar', 'Bottega', 'Enoteca', 'Gastronomia', 'Hotel', 'Osteria', 'Panificio', 'Trattoria'];
const NAMES = [
  'Aurora',
  'Bellavista',
  'Centrale',
  'del Porto',
  'del Sole',
  'Europa',
  'Moderno',
  'San Marco',
  'Vittoria',
];
const CITIES = ['Bologna', 'Modena', 'Ferrara', 'Imola', 'Parma', 'Ravenna', 'Rimini'];

// Each table's ids use their own salt.
const ID_SALTS = { supplier: 1, product: 2, image: 3, customer: 4, order: 5, line: 6, event: 7 };

interface DataSetSize {
  productCount: number;
  largestCatalogSize: number;
  customerCount: number;
  orderCount: number;
  eventCount: number;
}

/** Row `n` of each table gets rowid `n` + 1, by which later statements refer to it. */
export function buildStatements(
  size: DataSetSize,
  today: CalendarDate,
  { buildRandom, buildId, buildChoice }: SqlExpressions
): string[] {
  const { productCount, largestCatalogSize, customerCount, orderCount, eventCount } = size;
  const catalogSize = Math.floor((productCount - largestCatalogSize) / (SUPPLIER_COUNT - 1));
  const now = `'${today}T00:00:00.000Z'`;
  const productSupplierIndex = `iif(n < ${largestCatalogSize}, 0, min(1 + (n - ${largestCatalogSize}) / ${catalogSize}, ${SUPPLIER_COUNT - 1}))`;
  const buildHistoryInstant = (rowCount: number) =>
    `strftime('%Y-%m-%dT%H:%M:%fZ', julianday('${today}') - ${HISTORY_DAY_COUNT}.0 * (${rowCount} - n) / ${rowCount})`;
  const orderSupplierIndex = buildRandom('n', 30, SUPPLIER_COUNT);
  // The stride makes the products of one order distinct.
  const lineProductIndex = `iif(supplier_index = 0, offset % ${largestCatalogSize},
    ${largestCatalogSize} + (supplier_index - 1) * ${catalogSize} + offset % ${catalogSize})`;

  return [
    `INSERT INTO suppliers (id, name, search_text, commission_percent, created_at)
     SELECT ${buildId('n', ID_SALTS.supplier)}, 'Supplier ' || n, 'supplier ' || n, 5, ${now} FROM ${buildSeries(SUPPLIER_COUNT)}`,

    `INSERT INTO products (id, supplier_id, code, code_key, name, category, unit_price_cents, unit, vat_percent, search_text, updated_at)
     SELECT ${buildId('n', ID_SALTS.product)}, ${buildId(productSupplierIndex, ID_SALTS.supplier)}, code, lower(code), name,
       'Category ' || ${buildRandom('n', 10, CATEGORY_COUNT)}, 100 + ${buildRandom('n', 11, 9900)}, 'piece', 10, lower(name || '  ' || code), ${now}
     FROM (
       SELECT n, printf('P%06d', n) AS code,
         printf('%s %s %d g', ${buildChoice('n', 12, GOODS)}, ${buildChoice('n', 13, QUALITIES)}, 50 + ${buildRandom('n', 14, 950)}) AS name
       FROM ${buildSeries(productCount)}
     )`,
    'UPDATE suppliers SET product_count = (SELECT count(*) FROM products WHERE supplier_id = suppliers.id)',
    `INSERT INTO product_images (id, product_id, path, thumbnail_path, sort_index)
     SELECT ${buildId('rowid', ID_SALTS.image)}, id, '${IMAGE_PATH}', '${THUMBNAIL_PATH}', 0 FROM products WHERE rowid % 2 = 0`,

    `INSERT INTO customers (id, business_name, city, lat, lon, search_text, created_at)
     SELECT ${buildId('n', ID_SALTS.customer)}, name, city, iif(n % 20, 44 + ${buildRandom('n', 20, 100_000)} / 1e5, NULL),
       iif(n % 20, 10 + ${buildRandom('n', 21, 250_000)} / 1e5, NULL), lower(name || '  ' || city), ${now}
     FROM (
       SELECT n, printf('%s %s %d', ${buildChoice('n', 22, TRADES)}, ${buildChoice('n', 23, NAMES)}, n) AS name, ${buildChoice('n', 24, CITIES)} AS city
       FROM ${buildSeries(customerCount)}
     )`,

    `INSERT INTO orders (id, number, customer_id, supplier_id, status, order_date, currency, signature_path, signed_at, created_at)
     SELECT ${buildId('n', ID_SALTS.order)}, row_number() OVER (PARTITION BY supplier_index ORDER BY n),
       ${buildId('customer_index', ID_SALTS.customer)}, ${buildId('supplier_index', ID_SALTS.supplier)}, status, date(created_at), 'EUR',
       iif(status = 'draft', NULL, '${SIGNATURE_PATH}'), iif(status = 'draft', NULL, created_at), created_at
     FROM (
       SELECT n, ${orderSupplierIndex} AS supplier_index, ${buildRandom('n', 31, customerCount)} AS customer_index,
         ${buildHistoryInstant(orderCount)} AS created_at,
         CASE WHEN n >= ${orderCount - 5} THEN 'draft' WHEN n >= ${orderCount - 20} THEN 'signed' WHEN n % 40 = 0 THEN 'cancelled' ELSE 'sent' END AS status
       FROM ${buildSeries(orderCount)}
     ) ORDER BY n`,
    'INSERT INTO order_counters SELECT supplier_id, max(number) + 1 FROM orders GROUP BY supplier_id',

    `INSERT INTO order_lines (id, order_id, product_id, sort_index, code_snapshot, name_snapshot, unit_snapshot, unit_price_cents,
       quantity, discount_percent, vat_percent, line_total_cents, line_vat_cents)
     SELECT ${buildId('line_index', ID_SALTS.line)}, ${buildId('n', ID_SALTS.order)}, products.id, line_index % ${LINES_PER_ORDER}, code, name, unit,
       unit_price_cents, quantity, 0, vat_percent, unit_price_cents * quantity, (unit_price_cents * quantity + 5) / 10
     FROM (
       SELECT n, line_index, ${orderSupplierIndex} AS supplier_index, 1 + ${buildRandom('line_index', 40, 24)} AS quantity,
         ${buildRandom('n', 41)} + line_index % ${LINES_PER_ORDER} * 37 AS offset
       FROM (SELECT n AS line_index, n / ${LINES_PER_ORDER} AS n FROM ${buildSeries(orderCount * LINES_PER_ORDER)})
     ) CROSS JOIN products ON products.rowid = 1 + ${lineProductIndex}`,
    `UPDATE orders SET (subtotal_cents, vat_cents, total_cents, commission_percent, commission_cents) = (
       SELECT sum(line_total_cents), sum(line_vat_cents), sum(line_total_cents + line_vat_cents),
         iif(status = 'draft', NULL, 5), iif(status = 'draft', 0, (sum(line_total_cents) + 10) / 20)
       FROM order_lines WHERE order_id = orders.id
     )`,

    `INSERT INTO events (id, customer_id, kind_id, occurred_at, text)
     SELECT ${buildId('n', ID_SALTS.event)}, ${buildId('customer_index', ID_SALTS.customer)}, event_kinds.id,
       ${buildHistoryInstant(eventCount)}, 'Discussed the new range and the next delivery.'
     FROM (SELECT n, ${buildRandom('n', 50, customerCount)} AS customer_index FROM ${buildSeries(eventCount)})
     CROSS JOIN event_kinds ON event_kinds.rowid = 1 + ${buildRandom('n', 51, 5)}`,
  ];
}
