export const CUSTOMER_SCHEMA = [
  // `unit_x`, `unit_y` and `unit_z` are the pin on the unit sphere, for sorting by distance without math functions.
  `CREATE TABLE customers (
    id TEXT PRIMARY KEY,
    business_name TEXT NOT NULL CHECK (business_name <> ''),
    contact_name TEXT,
    address TEXT,
    postal_code TEXT,
    city TEXT,
    phone TEXT,
    email TEXT,
    vat_number TEXT,
    notes TEXT,
    lat REAL CHECK (lat BETWEEN -90 AND 90),
    lon REAL CHECK (lon BETWEEN -180 AND 180),
    is_pin_approximate INTEGER NOT NULL DEFAULT 0 CHECK (is_pin_approximate IN (0, 1)),
    unit_x REAL,
    unit_y REAL,
    unit_z REAL,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    CHECK ((lat IS NULL) = (lon IS NULL))
  ) STRICT`,
  'CREATE INDEX customers_by_name ON customers (search_text)',
];
