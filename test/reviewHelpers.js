import { createReviewRows } from "../utils/review";
import { getAnswerPatch, getReviewEntries } from "../utils/reviewStatus";
import { createCandidate, createEvent } from "./factories";

export function createRows(candidates, { childId = null, otherDates = [], pages = [] } = {}) {
  return createReviewRows(
    { candidates: candidates.map(createCandidate), otherDates, pages },
    childId
  );
}

export function createReading(overrides) {
  return { ...createRows([{}])[0].readings[0], ...overrides };
}

/** Returns an event that was registered as `readFields` were read, and then got `edits`. */
export function createScannedEvent({ items = [], ...readFields } = {}, edits = {}) {
  const reading = createReading({ items, ...readFields });
  return createEvent({ ...readFields, labels: items, reading, ...edits });
}

/** Returns `fields` for each of the `days` of May 2027. */
export function createMayDays(days, fields) {
  return days.map((day) => ({ date: `2027-05-${String(day).padStart(2, "0")}`, ...fields }));
}

/**
 * Returns Review's entries for `candidates` on 2027-05-10. `edits` has the parent's change to each
 * row, and `answer` is the answer to every offer.
 */
export function reviewCandidates(candidates, { edits = [], answer, ...options } = {}) {
  const context = { childId: null, children: [], savedEvents: [], today: "2027-05-10", ...options };
  const rows = createRows(candidates, context).map((row, index) => ({ ...row, ...edits[index] }));
  const entries = getReviewEntries(rows, context);
  if (answer === undefined) return entries;

  const answeredRows = entries.map(({ row, status }) =>
    status.offer ? { ...row, ...getAnswerPatch(status, answer) } : row
  );
  return getReviewEntries(answeredRows, context);
}
