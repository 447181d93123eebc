export const EVENT_SCHEMA = [
  // `built_in_key` selects the translated name of a built-in kind until `is_renamed`; it is NULL for the agent's own.
  `CREATE TABLE event_kinds (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    built_in_key TEXT UNIQUE,
    is_renamed INTEGER NOT NULL DEFAULT 0 CHECK (is_renamed IN (0, 1))
  ) STRICT`,
  `INSERT INTO event_kinds (id, name, built_in_key) VALUES
    ('00000000-0000-4000-8000-000000000001', 'Direct visit', 'directVisit'),
    ('00000000-0000-4000-8000-000000000002', 'Phone call', 'phoneCall'),
    ('00000000-0000-4000-8000-000000000003', 'Mailing', 'mailing'),
    ('00000000-0000-4000-8000-000000000004', 'Trade-fair contact', 'tradeFairContact'),
    ('00000000-0000-4000-8000-000000000005', 'Home visit', 'homeVisit')`,
  `CREATE TABLE events (
    id TEXT PRIMARY KEY,
    customer_id TEXT NOT NULL REFERENCES customers (id) ON DELETE CASCADE,
    kind_id TEXT NOT NULL REFERENCES event_kinds (id),
    occurred_at TEXT NOT NULL,
    text TEXT,
    reminder_at TEXT,
    notification_id TEXT
  ) STRICT`,
  'CREATE INDEX events_by_customer ON events (customer_id, occurred_at)',
  'CREATE INDEX events_by_kind ON events (kind_id, occurred_at, customer_id)',
  'CREATE INDEX events_by_reminder ON events (reminder_at) WHERE reminder_at IS NOT NULL',
  'CREATE INDEX events_by_notification ON events (notification_id) WHERE notification_id IS NOT NULL',
  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('image', 'video', 'audio')),
    path TEXT NOT NULL,
    thumbnail_path TEXT,
    duration_sec INTEGER CHECK (duration_sec >= 0),
    sort_index INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX attachments_by_event ON attachments (event_id, sort_index)',
  'CREATE INDEX attachments_by_path ON attachments (path)',
  'CREATE INDEX attachments_by_thumbnail_path ON attachments (thumbnail_path)',
  // The input of an open event form. `id` is the id that the event has, or will have once it is saved.
  `CREATE TABLE event_drafts (
    id TEXT PRIMARY KEY,
    customer_id TEXT REFERENCES customers (id) ON DELETE CASCADE,
    kind_id TEXT NOT NULL REFERENCES event_kinds (id) ON DELETE CASCADE,
    occurred_at TEXT NOT NULL,
    text TEXT,
    reminder_at TEXT
  ) STRICT`,
  `CREATE TABLE event_draft_attachments (
    id TEXT PRIMARY KEY,
    event_id TEXT NOT NULL REFERENCES event_drafts (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('image', 'video', 'audio')),
    path TEXT NOT NULL,
    thumbnail_path TEXT,
    duration_sec INTEGER CHECK (duration_sec >= 0),
    sort_index INTEGER NOT NULL
  ) STRICT`,
];
