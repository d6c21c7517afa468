export const MAX_PAGE_COUNT = 4;
export const MAX_PAGE_BYTES = 3 * 1024 * 1024;
export const MAX_PAGE_PIXELS = 25_000_000;
export const MAX_PDF_BYTES = 20 * 1024 * 1024;
/** The largest upload, plus room for the other fields and the multipart headers. */
export const MAX_REQUEST_BYTES = MAX_PDF_BYTES + 64 * 1024;

export const MAX_CANDIDATE_COUNT = 1000;
export const MAX_RANGE_DAYS = 7;

// Lengths are in Unicode code points.
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_ITEM_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

/** Review leaves a candidate under 0.7 unchecked, so this value makes the parent look at it. */
export const UNCERTAIN_CONFIDENCE = 0.6;

/** 52 kbit/s at the default timeout: a phone that its carrier throttles to 128 kbit/s passes. */
export const UPLOAD_STEP_BYTES = 64 * 1024;

export const TIMEOUTS = {
  /** From the request's first byte to its response. The app gives up after 45 s. */
  deadlineMs: 40_000,
  /** A read that started later than this would probably be cut off by the deadline. */
  queueTimeoutMs: 20_000,
  /** For each UPLOAD_STEP_BYTES of the body, which sets the minimum rate of an upload. */
  uploadTimeoutMs: 10_000
};
