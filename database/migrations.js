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
  CREATE INDEX events_by_reading_date ON events (reading ->> 'date') WHERE reading IS NOT NULL;
  CREATE INDEX events_to_submit ON events (date, start_time)
    WHERE kind = 'deadline' AND is_submitted = 0;

  ALTER TABLE children ADD COLUMN class_school_year INTEGER;

  ALTER TABLE scans ADD COLUMN title TEXT;
  ALTER TABLE scans ADD COLUMN is_pinned INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE scans ADD COLUMN batch_index INTEGER;
  ALTER TABLE scans ADD COLUMN quarter_turn_counts TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE scans ADD COLUMN pdf_path TEXT;
  ALTER TABLE scans ADD COLUMN pdf_first_page_index INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE scans ADD COLUMN pdf_page_count INTEGER;
  ALTER TABLE scans ADD COLUMN search_text TEXT NOT NULL DEFAULT '';
  ALTER TABLE scans ADD COLUMN text TEXT NOT NULL DEFAULT '';
  -- The capture screen used to resume the newest scan, if it was unfinished.
  UPDATE scans SET batch_index = 0 WHERE status != 'done'
    AND id = (SELECT id FROM scans ORDER BY created_at DESC, rowid DESC LIMIT 1);
  DROP INDEX scans_by_creation;
  DROP INDEX scans_by_child;
  CREATE INDEX scans_in_library ON scans (status != 'done', is_pinned, created_at);
  CREATE INDEX scans_by_child ON scans (child_id, status != 'done', is_pinned, created_at);
  CREATE INDEX scans_in_batch ON scans (batch_index) WHERE batch_index IS NOT NULL;

  -- Events whose calendar entry has yet to be looked up. Version 1 wrote no mark into its entries.
  CREATE TABLE calendar_relinks (
    event_id TEXT PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
    unmarked_entry TEXT
  ) STRICT;
  INSERT INTO calendar_relinks
    SELECT id, json_object(
      'calendarId', calendar_id,
      'title', coalesce((SELECT name || '：' FROM children WHERE id = child_id), '') || title
        || iif(kind = 'rainDate' AND instr(title, '予備日') = 0, '（予備日）', ''),
      'date', date,
      'startTime', start_time
    )
    FROM events WHERE calendar_event_id IS NOT NULL;

  -- Calendar entries of deleted events, kept until they have been removed.
  CREATE TABLE calendar_removals (event_id TEXT PRIMARY KEY, reference TEXT NOT NULL) STRICT;

  CREATE TABLE weekly_items (
    id TEXT PRIMARY KEY,
    child_id TEXT REFERENCES children (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    weekdays TEXT NOT NULL
  ) STRICT;
  CREATE INDEX weekly_items_by_child ON weekly_items (child_id);

  CREATE TABLE pauses (
    id TEXT PRIMARY KEY,
    child_id TEXT REFERENCES children (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    start_date TEXT NOT NULL,
    end_date TEXT NOT NULL
  ) STRICT;
  CREATE INDEX pauses_by_child ON pauses (child_id);

  CREATE TABLE one_off_items (
    id TEXT PRIMARY KEY,
    child_id TEXT REFERENCES children (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    label TEXT NOT NULL
  ) STRICT;
  CREATE INDEX one_off_items_by_date ON one_off_items (date);
  CREATE INDEX one_off_items_by_child ON one_off_items (child_id);

  -- item_id names a weekly item, a one-off item, or an outing's item on its rain date.
  CREATE TABLE packed_marks (
    date TEXT NOT NULL,
    item_id TEXT NOT NULL,
    PRIMARY KEY (date, item_id)
  ) STRICT, WITHOUT ROWID;

  -- What the last sync left pending, from which the next one tells what has been delivered.
  CREATE TABLE scheduled_reminders (
    id TEXT PRIMARY KEY,
    fire_at INTEGER NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  `
];
