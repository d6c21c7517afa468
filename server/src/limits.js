export const MAX_PAGE_COUNT = 4;
export const MAX_PAGE_BYTES = 3 * 1024 * 1024;
export const MAX_PAGE_PIXELS = 25_000_000;

export const MAX_CANDIDATE_COUNT = 1000;
export const MAX_RANGE_DAYS = 7;

// Lengths are in Unicode code points.
export const MAX_TITLE_LENGTH = 60;
export const MAX_ITEM_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

/** Review leaves a candidate under 0.7 unchecked, so this value makes the parent look at it. */
export const UNCERTAIN_CONFIDENCE = 0.6;
