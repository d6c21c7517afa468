import { MAX_NOTE_LENGTH, MIN_CONFIDENCE } from "../constants/limits";
import { doesAudienceExclude } from "./audience";
import { getPromotedGrade } from "./grades";
import { findDuplicateEvent } from "./savedMatch";
import { cleanSingleLineText, countCharacters } from "./text";
import { validateTimeRange } from "./validation";

const WARNING_REASONS = new Map([
  ["weekdayMismatch", "おたよりの曜日と日付が合いません。日付を確認してください"],
  ["pastDate", "すでに過ぎた日付です"],
  ["uncertainYear", "何年の予定かはっきりしません。日付を確認してください"],
  ["rangeTruncated", "期間が長いため、最初の7日分だけを表示しています"]
]);
const UNKNOWN_WARNING_REASON = "内容をおたよりと見比べてください";

/** Returns the sentences that say why the parent should check `row`; none when it is reliable. */
export function getFlagReasons(row) {
  const reasons = row.warnings.map((code) => WARNING_REASONS.get(code) ?? UNKNOWN_WARNING_REASON);
  if (!row.date) reasons.unshift("日付を読み取れませんでした。日付を選んでください");
  if (row.confidence < MIN_CONFIDENCE) {
    reasons.push("うまく読み取れていないかもしれません。おたよりと見比べてください");
  }
  return [...new Set(reasons)];
}

/** Tells whether `row` is clearly not for `child`, who can be null. */
export function isForOtherChild(row, child) {
  if (!child || !doesAudienceExclude(row.audience, child)) return false;

  // A March sheet may name either year's grade for an April event, and the new class is unknown.
  const grade = row.date && getPromotedGrade(child, row.date);
  return !grade || doesAudienceExclude(row.audience, { grade, className: null });
}

export function createBlankRow(key, childId) {
  return {
    key,
    date: null,
    startTime: null,
    endTime: null,
    title: "",
    items: [],
    note: "",
    kind: "event",
    audience: [],
    confidence: 1,
    warnings: [],
    source: null,
    childId,
    checked: true,
    updateEventId: null
  };
}

/** An end time with no start, or on the next morning, cannot be saved, so it goes in the note. */
function moveInvalidEndTimeToNote(row) {
  if (validateTimeRange(row) === null) return row;
  const note = `${row.note}\n終了 ${row.endTime}`.trim();
  const isWithinLimit = countCharacters(note) <= MAX_NOTE_LENGTH;
  return { ...row, endTime: null, note: isWithinLimit ? note : row.note };
}

/** Returns a row for each candidate, checked unless it is flagged, saved or for another child. */
export function createReviewRows(candidates, { childId, children, savedEvents }) {
  const child = children.find(({ id }) => id === childId);

  return candidates.map((candidate, index) => {
    const row = moveInvalidEndTimeToNote({
      ...createBlankRow(`candidate-${index}`, childId),
      ...candidate,
      note: candidate.note ?? ""
    });
    const checked =
      getFlagReasons(row).length === 0 &&
      !isForOtherChild(row, child) &&
      !findDuplicateEvent(row, savedEvents);
    return { ...row, checked };
  });
}

/** Returns the input that Register saves for `row`, which validateEvent accepts too. */
export function toEventInput(row) {
  return {
    title: row.title,
    date: row.date,
    allDay: !row.startTime && !row.endTime,
    startTime: row.startTime,
    endTime: row.endTime,
    childId: row.childId,
    kind: row.kind,
    note: row.note ?? "",
    items: row.items.filter(cleanSingleLineText).map((label) => ({ label }))
  };
}
