import { removeAudience } from "./grammar/audience.js";
import { VARIANT_WORD } from "./grammar/titles.js";

// The end of "申込書の提出" and "遠足申込締切"
const DEADLINE_SUFFIX = /の?(?:申し?込み?)?(?:締め?切り?|〆切|提出|回答|申し込み)$/;
// "2学期" and "第3回" have a digit, but make no variant of an event.
const ORDINAL = /第?\d学期|第\d+回/;
const MIN_SHARED_LENGTH = 2;
// Bounds the comparisons on a page that has many entries on one day.
const MAX_COMPARED_ENTRY_COUNT = 20;

const getDayKey = ({ date }) => `${date.month}/${date.day}`;
const getBaseTitle = ({ title }) => title.replace(DEADLINE_SUFFIX, "");

function isSameEvent(first, second) {
  if (first.kind !== second.kind || first.source.text === second.source.text) return false;
  const [shorter, longer] = [first, second].map(getBaseTitle).sort((a, b) => a.length - b.length);
  if (shorter.length < MIN_SHARED_LENGTH || !longer.includes(shorter)) return false;
  const extraText = removeAudience(longer.replace(shorter, "")).replace(ORDINAL, "");
  return !VARIANT_WORD.test(extraText);
}

/** Returns the most confident entries of each day, in descending order of confidence. */
function groupByDay(entries) {
  const entriesByDay = new Map();
  for (const entry of entries.toSorted((a, b) => b.confidence - a.confidence)) {
    const dayEntries = entriesByDay.get(getDayKey(entry)) ?? [];
    if (dayEntries.length < MAX_COMPARED_ENTRY_COUNT) dayEntries.push(entry);
    entriesByDay.set(getDayKey(entry), dayEntries);
  }
  return entriesByDay;
}

/**
 * Gives one title to an event that is printed twice in different words, such as 秋の遠足 in a table
 * and 遠足 in an article, so that the shared steps merge the two. The more confident title wins.
 */
export function unifyTitles(entries) {
  const entriesByDay = groupByDay(entries);
  return entries.map((entry) => {
    if (entry.endDate) return entry;
    const dayEntries = entriesByDay.get(getDayKey(entry));
    const bestEntry = dayEntries.find((other) => other === entry || isSameEvent(other, entry));
    return bestEntry ? { ...entry, title: bestEntry.title } : entry;
  });
}
