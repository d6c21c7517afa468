import { haveSameAudience } from "../candidates/mergeRepeats.js";
import { countMatches } from "../collections.js";
import { CLOSURE, TIMETABLE, VARIANT_WORD, getBaseName } from "../japanese/eventNames.js";
import { SUBJECT } from "../japanese/rows.js";
import { getTitle } from "./createEntries.js";
import { hasFeature } from "./scoring.js";
import { THRESHOLDS } from "./thresholds.js";

// "2学期", "第3回" and "6月生まれ" have a digit, but make no variant of an event.
const ORDINAL = /第?\d学期|第\d+回|\d+月生まれ/;
// "説明会2回目"
const SESSION_NUMBER = /\d(?=(?:回目|次)?$)/;
const MIN_SHARED_LENGTH = 2;
const MIN_SHARED_ENDING_LENGTH = 5;
const MIN_MISREAD_RATIO = 0.7;
const MIN_SIMILAR_RATIO = 0.4;
const ROW_PRIORITY = 1;
// Bounds the comparisons on a page that has many entries on one day.
const MAX_COMPARED_ENTRY_COUNT = 20;

const getStatement = (entry) => entry.mentions[0].statement;

/** Sheets use several words for a day off, a checkup and the first day of a term. */
const getComparedName = (name) =>
  getBaseName(name)
    .replace(/お休み|休[園校所業]日?/, "休み")
    .replace(/\d?[学前後]期開始/, "始業式")
    .replace("検診", "健診")
    .replace(/の?予備日/, "");

/** 秋の遠足 is 遠足, but 運動会練習 is not 運動会. */
function isSameName(first, second) {
  const sessionNumbers = [first, second].flatMap((name) => name.match(SESSION_NUMBER) ?? []);
  if (new Set(sessionNumbers).size > 1) return false;
  const [shorter, longer] = [first, second]
    .map(getComparedName)
    .sort((a, b) => a.length - b.length);
  // The start of a line is where a bullet is misread as a character.
  const ending = shorter.slice(-MIN_SHARED_ENDING_LENGTH);
  if (ending.length === MIN_SHARED_ENDING_LENGTH && longer.endsWith(ending)) return true;
  if (shorter.length < MIN_SHARED_LENGTH || !longer.includes(shorter)) return false;
  return !VARIANT_WORD.test(longer.replace(shorter, "").replace(ORDINAL, ""));
}

/** Returns the share of the longer title's characters that the other title has too. */
function getSharedRatio(...entries) {
  const [shorter, longer] = entries
    .map((entry) => getBaseName(getTitle(entry)))
    .sort((a, b) => a.length - b.length);
  return countMatches([...longer], (character) => shorter.includes(character)) / longer.length;
}

/** OCR misreads a bullet or a character of a name, and differently each time. */
const isMisreadCopy = (entry, target) =>
  hasFeature(entry.titles[0], "partlyIllegible") &&
  getSharedRatio(entry, target) >= MIN_MISREAD_RATIO;

/** A calendar and the article beside it may word one event differently, or name two similar ones. */
const isSimilarElsewhere = (entry, target) =>
  hasFeature(entry.titles[0], "inTable") !== hasFeature(target.titles[0], "inTable") &&
  entry.kind === target.kind &&
  getSharedRatio(entry, target) >= MIN_SIMILAR_RATIO;

/** An event also goes by the other likely names in its sentence. */
function listAliases({ kind, titles: [best, ...others] }) {
  const isAlias = ({ features, probability }) =>
    kind === "event" && features.includes("ownPhrase") && probability >= THRESHOLDS.alias;
  return [best, ...others.filter(isAlias)].map(({ name }) => name);
}

function haveSameName(entry, target) {
  if (entry.kind !== target.kind) return false;
  return listAliases(entry).some((name) =>
    listAliases(target).some((other) => isSameName(name, other))
  );
}

/** A sentence that names no event of its own is about the event of its day. */
function isUnnamedSentence(entry) {
  const { kind, isDoubtful, doubts, isCancelled, titles } = entry;
  const namesNoEvent =
    isDoubtful ||
    hasFeature(titles[0], "requested", "itemList", "dismissal") ||
    (hasFeature(titles[0], "heading") && SUBJECT.test(titles[0].name));
  const isCurrent = !isCancelled && doubts.length === 0;
  return getStatement(entry).type === "sentence" && kind === "event" && namesNoEvent && isCurrent;
}

/** Tells whether `entry` only says more about `target`, which has at least its priority. */
function describesSameEvent(entry, target) {
  const { type, paragraph, section } = getStatement(entry);
  const title = getTitle(entry);
  // One row lists different events, however alike their names are.
  if (type === "line" && paragraph === getStatement(target).paragraph) {
    return title === getTitle(target) || TIMETABLE.test(title);
  }
  // A reply slip repeats the letter above it.
  if (section.isReplySlip) return entry.kind === target.kind;
  if (!haveSameAudience(entry, target)) return false;
  return (
    haveSameName(entry, target) ||
    isMisreadCopy(entry, target) ||
    (target.kind === "event" && isUnnamedSentence(entry))
  );
}

function mergeInto(target, entry) {
  const title = getTitle(entry);
  target.mentions.push(...entry.mentions);
  target.remarks.push(...entry.remarks, ...(TIMETABLE.test(title) ? [title] : []));
  // The sentence that explains a change of date is not about an event on the old day.
  if (
    entry.doubts.includes("superseded") &&
    getStatement(target).type === "sentence" &&
    isSameName(title, getTitle(target))
  )
    target.isCandidate = false;
  target.isCancelled ||= entry.isCancelled;
  target.dismissalTime ??= entry.dismissalTime;
  if (target.startTime || CLOSURE.test(getTitle(target))) return;
  target.startTime = entry.startTime;
  target.endTime = entry.endTime;
}

/** A schedule's own wording wins over that of a sentence, and an event over a timetable. */
function getPriority(entry) {
  const { confidence, isCandidate, isDoubtful } = entry;
  const [{ title, features }] = entry.titles;
  if (!isCandidate) return -1;
  if (TIMETABLE.test(title) || getStatement(entry).section.isReplySlip) return 0;
  return confidence + (features.includes("row") && !isDoubtful ? ROW_PRIORITY : 0);
}

/**
 * Merges the entries that describe one event, such as a schedule's row and the paragraph about it.
 * Returns the remaining entries in their order. An entry that only resembles a table's entry
 * remains, with `mayBeDuplicate` set.
 */
export function mergeEntries(entries) {
  const targetsByDay = new Map();
  const mergedEntries = new Set();
  for (const entry of entries.toSorted((a, b) => getPriority(b) - getPriority(a))) {
    const key = entry.day.firstDay?.getTime();
    const targets = targetsByDay.get(key) ?? [];
    const isWithin = ({ day }) => entry.day.lastDay <= day.lastDay || !entry.isCandidate;
    const target = targets.find((other) => isWithin(other) && describesSameEvent(entry, other));
    if (target) {
      mergeInto(target, entry);
      mergedEntries.add(entry);
    } else if (targets.length < MAX_COMPARED_ENTRY_COUNT) {
      for (const other of targets.filter((candidate) => isSimilarElsewhere(entry, candidate)))
        (hasFeature(entry.titles[0], "inTable") ? other : entry).mayBeDuplicate = true;
      // A range that starts like a row, such as 面談(1), would repeat it under another title.
      entry.mayBeDuplicate ||= targets.some(
        (other) => getTitle(entry) !== getTitle(other) && describesSameEvent(entry, other)
      );
      targetsByDay.set(key, [...targets, entry]);
    }
  }
  return entries.filter((entry) => !mergedEntries.has(entry));
}
