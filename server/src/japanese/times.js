import { maskSpans } from "./sentences.js";

// "9:30", "午後1時半", but not 5時間.
const CLOCK = String.raw`(?:午[前後]|[AP]M ?|朝|夕方|夜)?(?<!\d)(?:2[0-3]|[01]?\d)(?::[0-5]\d|時(?![間限])(?:[0-5]?\d分|半)?)`;
const CLOCK_PARTS =
  /(?<period>午[前後]|[AP]M|朝|夕方|夜)? ?(?<hour>\d{1,2})[:時](?<minute>\d{1,2}|半)?/;
const APPROXIMATELY = "(?:頃|ごろ|[くぐ]らい)?";
// Words that make a clock time something other than the start of an event: "完全下校", "受付開始".
// 給食終了 is a title.
const OTHER_TIME_WORD =
  "(?:完全|一斉|最終|全校|全学年)?(?:下校|降園|解散|受付|開場|(?<!給食)終了|帰着|帰校|お迎え|応対|対応)(?:予定|目安|時刻|時間|開始){0,2}";
const DISMISSAL_WORD = /下校|降園|お迎え/;
// "下校は", "〜"
const PREFIX = `(?<prefix>${OTHER_TIME_WORD}(?:[はが]、?|[: (を】])?|〜)`;
// In "10:20→10:00", the second time holds.
const START = `(?:${CLOCK}→)?(?<start>${CLOCK})${APPROXIMATELY}`;
// "〜11:00頃まで", or an open "から"
const END = `(?:(?:〜|から|より|-)(?:(?<end>${CLOCK})${APPROXIMATELY}(?:まで)?)?)`;
// "に下校", "まで". A word between two times belongs to the second, unless it touches only the first.
const SUFFIX = `(?<suffix>${OTHER_TIME_WORD}(?= )| ?[にの]?${OTHER_TIME_WORD}(?![: (]?\\d{1,2}[:時])|まで(?!に(?:登[園校]|集|お?[越来集]))|の?時点|現在|以降)`;
const START_WORD = "(?:集合|開始|開[演会式]|出発|スタート)";
const TIME_EXPRESSION = new RegExp(`${PREFIX}?${START}${END}?${SUFFIX}?${START_WORD}?`, "g");
// "3・4校時", "5時間目"
const CLASS_PERIOD = /(?:[\d①-⑥][・、〜]?){1,4}(?:校時|時間目|時限目?|限目)/g;
// Most text has no time, and this test is much faster than the full patterns.
const TIME_HINT = /[\d①-⑥][:時校限]/;
// Without 午前 or 午後, an hour up to this one is in the afternoon.
const LAST_AFTERNOON_HOUR = 5;

const NO_TIMES = { startTime: null, endTime: null };

/** Converts a match of CLOCK to HH:mm. */
function parseClock(text, isAfternoonImplied = false) {
  const { period, hour, minute = "0" } = text.match(CLOCK_PARTS).groups;
  const isAfternoon = period
    ? ["午後", "PM", "夕方", "夜"].includes(period)
    : isAfternoonImplied || Number(hour) <= LAST_AFTERNOON_HOUR;
  const hours = Number(hour) + (isAfternoon && Number(hour) < 12 ? 12 : 0);
  return `${String(hours).padStart(2, "0")}:${minute.replace("半", "30").padStart(2, "0")}`;
}

const matchTimes = (text) => (TIME_HINT.test(text) ? [...text.matchAll(TIME_EXPRESSION)] : []);

function isStartTime({ groups }) {
  return !groups.prefix && (!groups.suffix || groups.end !== undefined);
}

/** Returns the first start time in the text, with its end. Dismissal times are not start times. */
export function findTimes(text) {
  const match = matchTimes(text).find(isStartTime);
  if (!match) return NO_TIMES;
  const startTime = parseClock(match.groups.start);
  if (!match.groups.end) return { startTime, endTime: null };
  const endTime = parseClock(match.groups.end, startTime >= "12:00");
  return { startTime, endTime: endTime > startTime ? endTime : null };
}

export const containsStartTime = (text) => findTimes(text).startTime !== null;

/** Returns the printed times that are not a start time, such as 13:40下校. */
export function findOtherTimes(text) {
  return matchTimes(text)
    .filter((match) => !isStartTime(match))
    .map((match) => match[0]);
}

/** Returns the first 下校, 降園 or お迎え time in the text, or null. */
export function findDismissalTime(text) {
  const match = matchTimes(text).find(({ groups }) =>
    DISMISSAL_WORD.test(`${groups.prefix}${groups.suffix}`)
  );
  return match ? parseClock(match.groups.start) : null;
}

/** Returns the `start` and `end` of each clock time and class period. */
export function findTimeSpans(text) {
  if (!TIME_HINT.test(text)) return [];
  return [...text.matchAll(TIME_EXPRESSION), ...text.matchAll(CLASS_PERIOD)].map(
    ({ 0: time, index }) => ({ start: index, end: index + time.length })
  );
}

export const removeTimes = (text) => maskSpans(text, findTimeSpans(text), " ");
