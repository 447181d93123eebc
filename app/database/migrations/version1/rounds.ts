export const ROUND_SCHEMA = [
  // `start_time` (HH:MM) and `interval_minutes` determine the times of stops that are added later.
  `CREATE TABLE rounds (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    date TEXT NOT NULL,
    start_time TEXT NOT NULL DEFAULT '09:00' CHECK (start_time GLOB '[0-2][0-9]:[0-5][0-9]' AND start_time < '24'),
    interval_minutes INTEGER NOT NULL DEFAULT 60 CHECK (interval_minutes > 0),
    created_at TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX rounds_by_date ON rounds (date)',
  // `planned_time` is HH:MM; `sort_index` orders stops that have equal times.
  `CREATE TABLE round_stops (
    id TEXT PRIMARY KEY,
    round_id TEXT NOT NULL REFERENCES rounds (id) ON DELETE CASCADE,
    customer_id TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
    planned_time TEXT NOT NULL CHECK (planned_time GLOB '[0-2][0-9]:[0-5][0-9]' AND planned_time < '24'),
    sort_index INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('planned', 'visited', 'skipped'))
  ) STRICT`,
  'CREATE INDEX round_stops_by_round ON round_stops (round_id, planned_time, sort_index)',
  'CREATE UNIQUE INDEX round_stops_by_customer ON round_stops (customer_id, round_id)',
];
