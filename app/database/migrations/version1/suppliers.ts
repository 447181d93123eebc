export const SUPPLIER_SCHEMA = [
  `CREATE TABLE suppliers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    logo_path TEXT,
    address TEXT,
    vat_number TEXT,
    email TEXT,
    phone TEXT,
    product_count INTEGER NOT NULL DEFAULT 0,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,
];
