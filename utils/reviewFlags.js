import { MIN_CONFIDENCE } from "../constants/limits";
import { doesAudienceExclude } from "./audience";
import { getPromotedGrade } from "./grades";
import { getHolidayName } from "./holidays";
import { isDismissalOnly } from "./reviewWording";
import { normalizeLabel } from "./text";

// A flag's `topic` fits a closed row, and its `message` is shown when the row is open.
const FLAGS = {
  noDate: { topic: "日付", message: "日付を読み取れませんでした。日付を選んでください" },
  pastDate: { topic: "過ぎた日付", message: "すでに過ぎた日付です" },
  lowConfidence: { topic: "内容", message: "おたよりと見比べてください" }
};
const WARNING_FLAGS = new Map([
  [
    "weekdayMismatch",
    { topic: "曜日", message: "おたよりの曜日と日付が合いません。日付を確認してください" }
  ],
  [
    "uncertainYear",
    { topic: "年", message: "何年の予定かはっきりしません。日付を確認してください" }
  ],
  ["rangeTruncated", { topic: "期間", message: "期間が長いため、最初の7日分だけを表示しています" }],
  ["cancelled", { topic: "中止・延期", message: "おたよりに中止か延期と書かれています" }]
]);

const CLOSURE_PATTERN = /\(.*?\)|祝日|休園日?|休校日?|休業日?|お?休み|[・、]/g;
const HOLIDAY_TITLE_PATTERN = /^(?:.+の[日ひ]|.*記念日?|天皇誕生日|元[日旦]|.*休日|)$/;

/** Returns the reasons why the parent should check `row`, which is to be saved on `dates`. */
export function listFlags(row, dates, today) {
  const flags = [
    !row.date && !row.isAddedByParent && FLAGS.noDate,
    dates[0] < today && FLAGS.pastDate,
    ...row.warnings.map((code) => WARNING_FLAGS.get(code) ?? FLAGS.lowConfidence),
    row.confidence < MIN_CONFIDENCE && FLAGS.lowConfidence
  ];
  return [...new Set(flags.filter(Boolean))];
}

/** Tells whether `row` is clearly not for `child`, who can be null. */
export function isForOtherChild(row, child) {
  if (!child || !doesAudienceExclude(row.audience, child)) return false;

  // A March sheet may name either year's grade for an April event, and the new class is unknown.
  const grade = row.date && getPromotedGrade(child, row.date);
  return !grade || doesAudienceExclude(row.audience, { grade, className: null });
}

/** Tells whether `day` only names a national holiday. A sports day on a holiday is an event. */
export function isHolidayName({ date, title, items, startTime }) {
  if (!getHolidayName(date) || !title || items.length > 0 || startTime) return false;
  return HOLIDAY_TITLE_PATTERN.test(normalizeLabel(title).replace(CLOSURE_PATTERN, ""));
}

/**
 * Returns the folded group that `row` is listed in on the sheet of `child`, or null. It depends on
 * what was read, so a row stays where it is while the parent edits it.
 */
export function getFoldGroup(row, child, today) {
  if (row.isAddedByParent) return null;
  if (isForOtherChild({ audience: row.audience, date: row.readings[0]?.date }, child)) {
    return "otherAudience";
  }
  const isPastOrHoliday = (day) => day.date !== null && (day.date < today || isHolidayName(day));
  if (row.readings.every(isPastOrHoliday)) return "pastOrHoliday";
  return row.readings.every(isDismissalOnly) ? "dismissalOnly" : null;
}
