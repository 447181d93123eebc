export const SUPPLIER_SCHEMA = [
  `CREATE TABLE suppliers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    logo_path TEXT,
    address TEXT,
    vat_number TEXT,
    email TEXT,
    phone TEXT,
    commission_percent REAL CHECK (commission_percent BETWEEN 0 AND 100),
    product_count INTEGER NOT NULL DEFAULT 0,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,
];
