// Lengths count grapheme clusters; see countCharacters.
export const MAX_TITLE_LENGTH = 60;
export const MAX_ITEM_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CHILD_NAME_LENGTH = 20;
export const MAX_CLASS_NAME_LENGTH = 20;

export const MAX_CHILD_COUNT = 10;
export const MAX_PAGE_COUNT = 4;

// iOS keeps at most 64 pending notifications.
export const MAX_REMINDER_COUNT = 60;
export const REMINDER_MINUTE_STEP = 5;
export const ADVANCE_REMINDER_DAY_COUNTS = [3, 7];

export const MIN_CONFIDENCE = 0.7;
export const MOVED_EVENT_DAY_COUNT = 30;
export const RAIN_DATE_DAY_COUNT = 60;

// The largest file and entry count that a ZIP can have without the ZIP64 extension.
export const MAX_BACKUP_SIZE = 2 ** 32 - 2;
export const MAX_BACKUP_ENTRY_COUNT = 2 ** 16 - 2;
// The manifest and each photo are held in memory whole, one at a time.
export const MAX_BACKUP_ENTRY_SIZE = 32 * 2 ** 20;
