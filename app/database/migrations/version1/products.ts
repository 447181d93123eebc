export const PRODUCT_SCHEMA = [
  `CREATE TABLE products (
    id TEXT PRIMARY KEY,
    supplier_id TEXT NOT NULL REFERENCES suppliers (id) ON DELETE CASCADE,
    code TEXT NOT NULL CHECK (code <> ''),
    code_key TEXT NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    category TEXT,
    unit_price_cents INTEGER NOT NULL CHECK (unit_price_cents >= 0),
    unit TEXT NOT NULL,
    vat_percent REAL NOT NULL CHECK (vat_percent >= 0 AND vat_percent < 100),
    pack_size REAL CHECK (pack_size > 0),
    tech_sheet_path TEXT,
    is_archived INTEGER NOT NULL DEFAULT 0 CHECK (is_archived IN (0, 1)),
    search_text TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    UNIQUE (supplier_id, code_key)
  ) STRICT`,
  'CREATE INDEX products_by_name ON products (supplier_id, search_text, category) WHERE is_archived = 0',
  // The category leads and archived products are included, because analyses span all of them.
  'CREATE INDEX products_by_category ON products (category, supplier_id, is_archived, id)',
  'CREATE INDEX products_by_tech_sheet_path ON products (tech_sheet_path) WHERE tech_sheet_path IS NOT NULL',
  // source_key identifies the file that a bulk import read the image from, so that a second run skips it.
  `CREATE TABLE product_images (
    id TEXT PRIMARY KEY,
    product_id TEXT NOT NULL REFERENCES products (id) ON DELETE CASCADE,
    path TEXT NOT NULL,
    thumbnail_path TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    source_key TEXT
  ) STRICT`,
  'CREATE INDEX product_images_by_product ON product_images (product_id, sort_index)',
  'CREATE INDEX product_images_by_path ON product_images (path)',
  'CREATE INDEX product_images_by_thumbnail_path ON product_images (thumbnail_path)',
  // One row per supplier: how the columns of its last price list were mapped.
  `CREATE TABLE import_mappings (
    supplier_id TEXT PRIMARY KEY REFERENCES suppliers (id) ON DELETE CASCADE,
    mapping_json TEXT NOT NULL
  ) STRICT`,
];
