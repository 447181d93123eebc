export const ORDER_SCHEMA = [
  // No foreign key: a counter outlives its supplier, which a restored backup can bring back.
  `CREATE TABLE order_counters (
    supplier_id TEXT PRIMARY KEY,
    next_number INTEGER NOT NULL CHECK (next_number > 0)
  ) STRICT`,
  `CREATE TABLE orders (
    id TEXT PRIMARY KEY,
    number INTEGER NOT NULL CHECK (number > 0),
    customer_id TEXT NOT NULL REFERENCES customers (id),
    supplier_id TEXT NOT NULL REFERENCES suppliers (id),
    status TEXT NOT NULL CHECK (status IN ('draft', 'signed', 'sent', 'cancelled')),
    order_date TEXT NOT NULL,
    delivery_date TEXT,
    notes TEXT,
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    signature_path TEXT,
    signed_at TEXT,
    pdf_path TEXT,
    subtotal_cents INTEGER NOT NULL DEFAULT 0,
    vat_cents INTEGER NOT NULL DEFAULT 0,
    total_cents INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL,
    UNIQUE (supplier_id, number),
    CHECK (total_cents = subtotal_cents + vat_cents),
    CHECK ((signature_path IS NULL) = (signed_at IS NULL)),
    CHECK (status = 'cancelled' OR (status = 'draft') = (signed_at IS NULL))
  ) STRICT`,
  'CREATE INDEX orders_by_date ON orders (order_date, created_at)',
  'CREATE INDEX orders_by_status ON orders (status, order_date, created_at)',
  'CREATE INDEX orders_by_customer ON orders (customer_id, order_date, created_at, status, supplier_id)',
  `CREATE TABLE order_lines (
    id TEXT PRIMARY KEY,
    order_id TEXT NOT NULL REFERENCES orders (id) ON DELETE CASCADE,
    product_id TEXT NOT NULL REFERENCES products (id),
    sort_index INTEGER NOT NULL,
    code_snapshot TEXT NOT NULL,
    name_snapshot TEXT NOT NULL,
    unit_snapshot TEXT NOT NULL,
    unit_price_cents INTEGER NOT NULL CHECK (unit_price_cents >= 0),
    quantity REAL NOT NULL CHECK (quantity > 0 AND quantity <= 999999),
    discount_percent REAL NOT NULL CHECK (discount_percent BETWEEN 0 AND 100),
    vat_percent REAL NOT NULL CHECK (vat_percent >= 0 AND vat_percent < 100),
    line_total_cents INTEGER NOT NULL,
    line_vat_cents INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX order_lines_by_order ON order_lines (order_id, sort_index)',
  'CREATE INDEX order_lines_by_product ON order_lines (product_id, order_id)',
];
