import { VARIANT_WORD, getBaseName } from "../japanese/eventNames.js";
import { THRESHOLDS } from "./weights.js";

// "短縮日課", "5時間授業", "通常保育": a note, when the same row has an event.
const TIMETABLE =
  /^(?:全校|全学年)?(?:[A-Z月火水木金]曜?|短縮|特別|通常|平常)(?:日課|時程)$|^.時間(?:.業)?$|^[通平]常(?:登[校園]|授業|保育)$|^給食(?:なし|あり)$/;
const HANDING_IN = /提出|締|〆|返却|集金|支払|申/;
// "2学期" and "第3回" have a digit, but make no variant of an event.
const ORDINAL = /第?\d学期|第\d+回/;
const MIN_SHARED_LENGTH = 2;
const MIN_SHARED_ENDING_LENGTH = 5;
// Bounds the comparisons on a page that has many entries on one day.
const MAX_COMPARED_ENTRY_COUNT = 20;

const getStatement = (entry) => entry.mentions[0].statement;

/** Sheets use several words for a day off and for a checkup. */
const getComparedName = (name) =>
  getBaseName(name)
    .replace(/お休み|休[園校所業]日?/, "休み")
    .replace("検診", "健診")
    .replace(/の?予備日/, "");

/** 秋の遠足 is 遠足, but 運動会練習 is not 運動会. */
function isSameName(first, second) {
  const [shorter, longer] = [first, second]
    .map(getComparedName)
    .sort((a, b) => a.length - b.length);
  // The start of a line is where a bullet is misread as a character.
  if (
    shorter.length >= MIN_SHARED_ENDING_LENGTH &&
    longer.endsWith(shorter.slice(-MIN_SHARED_ENDING_LENGTH))
  )
    return true;
  if (shorter.length < MIN_SHARED_LENGTH || !longer.includes(shorter)) return false;
  return !VARIANT_WORD.test(longer.replace(shorter, "").replace(ORDINAL, ""));
}

/** Tells whether `entry` only says more about `target`, which has at least its score. */
function describesSameEvent(entry, target) {
  const [statement, targetStatement] = [entry, target].map(getStatement);
  const [title, targetTitle] = [entry, target].map(({ titles }) => titles[0]);
  if (statement.paragraph === targetStatement.paragraph && statement.type === "line") {
    return (
      title.title === targetTitle.title ||
      TIMETABLE.test(title.title) ||
      !title.features.some((feature) => feature === "row")
    );
  }
  const hasOtherAudience =
    entry.audience.length > 0 &&
    target.audience.length > 0 &&
    String(entry.audience) !== String(target.audience);
  if (hasOtherAudience) return false;
  const listNames = ({ titles, kind }) =>
    titles
      .filter(
        (other, index) =>
          index === 0 ||
          (kind === "event" &&
            other.features.includes("sentence") &&
            other.score >= THRESHOLDS.candidate)
      )
      .map(({ name }) => name);
  if (
    entry.kind === target.kind ||
    (entry.kind !== "rainDate" &&
      HANDING_IN.test(targetTitle.title) &&
      HANDING_IN.test(title.title))
  ) {
    const targetNames = listNames(target);
    if (listNames(entry).some((name) => targetNames.some((other) => isSameName(name, other))))
      return true;
  }
  // A sentence that names no event of its own is about the event of that day.
  const namesNoEvent =
    entry.score < THRESHOLDS.checked || title.features.includes("requestedItems");
  return (
    statement.type === "sentence" &&
    entry.kind === "event" &&
    !entry.isCancelled &&
    entry.doubts.every((doubt) => doubt === "bareDay") &&
    namesNoEvent &&
    target.kind === "event" &&
    target.score >= THRESHOLDS.candidate
  );
}

function mergeInto(target, entry) {
  const [{ title }] = entry.titles;
  target.mentions.push(...entry.mentions);
  target.remarks = [...target.remarks, ...entry.remarks, ...(TIMETABLE.test(title) ? [title] : [])];
  target.isCancelled ||= entry.isCancelled;
  target.dismissalTime ??= entry.dismissalTime;
  if (!target.startTime)
    Object.assign(target, { startTime: entry.startTime, endTime: entry.endTime });
}

/** A schedule's own wording wins over that of a sentence, and an event over a timetable. */
function getPriority({ score, titles: [{ title, features }] }) {
  if (TIMETABLE.test(title)) return THRESHOLDS.candidate;
  return score + (features.includes("row") && score >= THRESHOLDS.checked ? 100 : 0);
}

/**
 * Merges the entries that describe one event, such as a schedule's row and the paragraph about it.
 * Returns the remaining entries in their order.
 */
export function mergeEntries(entries) {
  const targetsByDay = new Map();
  const mergedEntries = new Set();
  for (const entry of entries.toSorted((a, b) => getPriority(b) - getPriority(a))) {
    const key = entry.day.firstDay?.getTime();
    const targets = targetsByDay.get(key) ?? [];
    const isWithin = ({ day }) =>
      entry.day.lastDay <= day.lastDay || entry.score < THRESHOLDS.candidate;
    const target = targets.find((other) => isWithin(other) && describesSameEvent(entry, other));
    if (target) {
      mergeInto(target, entry);
      mergedEntries.add(entry);
    } else if (targets.length < MAX_COMPARED_ENTRY_COUNT) {
      targetsByDay.set(key, [...targets, entry]);
    }
  }
  return entries.filter((entry) => !mergedEntries.has(entry));
}
