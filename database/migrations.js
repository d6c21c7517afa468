// MIGRATIONS[n] takes the schema from user_version n to n + 1. Append only: installed apps have
// already run the existing entries.
export const MIGRATIONS = [
  `
  CREATE TABLE children (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    grade TEXT,
    grade_school_year INTEGER,
    class_name TEXT,
    sort_order INTEGER NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX children_by_sort_order ON children (sort_order);

  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    child_id TEXT REFERENCES children (id) ON DELETE SET NULL,
    page_paths TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'reading', 'review', 'done', 'failed')),
    error_code TEXT,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX scans_by_creation ON scans (created_at);
  CREATE INDEX scans_by_status ON scans (status, created_at);
  CREATE INDEX scans_by_child ON scans (child_id);

  CREATE TABLE events (
    id TEXT PRIMARY KEY,
    scan_id TEXT REFERENCES scans (id) ON DELETE SET NULL,
    child_id TEXT REFERENCES children (id) ON DELETE SET NULL,
    title TEXT NOT NULL,
    date TEXT NOT NULL,
    start_time TEXT,
    end_time TEXT,
    all_day INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('event', 'deadline', 'rainDate')),
    note TEXT NOT NULL,
    remind_enabled INTEGER NOT NULL,
    is_submitted INTEGER NOT NULL,
    notification_id TEXT,
    calendar_event_id TEXT,
    calendar_id TEXT,
    is_calendar_outdated INTEGER NOT NULL,
    title_key TEXT NOT NULL,
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX events_by_date ON events (date, start_time);
  CREATE INDEX events_by_child ON events (child_id, date, start_time);
  CREATE INDEX events_by_scan ON events (scan_id, date, start_time);
  CREATE INDEX events_by_title ON events (title_key, date);
  CREATE INDEX events_to_remind ON events (date, child_id)
    WHERE remind_enabled = 1 AND is_submitted = 0;
  CREATE INDEX events_with_notification ON events (notification_id)
    WHERE notification_id IS NOT NULL;
  CREATE INDEX events_with_outdated_entry ON events (date) WHERE is_calendar_outdated = 1;

  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    is_packed INTEGER NOT NULL,
    sort_order INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX items_by_event ON items (event_id, sort_order);
  `,
  `
  ALTER TABLE events ADD COLUMN dismissal_time TEXT;
  ALTER TABLE events ADD COLUMN advance_reminder_day_count INTEGER;
  ALTER TABLE events ADD COLUMN reading TEXT;
  ALTER TABLE events ADD COLUMN origin_scan_id TEXT REFERENCES scans (id) ON DELETE SET NULL;
  -- An event that is older than its scan was registered from another sheet, and then reissued.
  UPDATE events SET origin_scan_id = scan_id
    WHERE created_at >= (SELECT created_at FROM scans WHERE id = scan_id);
  CREATE INDEX events_by_origin ON events (origin_scan_id);
  `
];
