import { removeAudience } from "./grammar/audience.js";
import { VARIANT_WORD } from "./grammar/titles.js";

const DEADLINE_SUFFIX = /の?(?:申し?込み?)?(?:締め?切り?|〆切|提出|回答|申し込み)$/;

const TERM = /第?\d学期|第\d+回/;

const MAX_COMPARED_ENTRY_COUNT = 20;

const getDayKey = ({ date }) => `${date.month}/${date.day}`;
const getCore = (entry) => entry.title.replace(DEADLINE_SUFFIX, "");

function isSameOccasion(first, second) {
  if (first.kind !== second.kind || first.source.text === second.source.text) return false;
  const [shorter, longer] = [getCore(first), getCore(second)].sort((a, b) => a.length - b.length);
  return (
    shorter.length >= 2 &&
    longer.includes(shorter) &&
    !VARIANT_WORD.test(removeAudience(longer.replace(shorter, "")).replace(TERM, ""))
  );
}

/**
 * Gives one title to an event that is printed twice in different words, such as 秋の遠足 in a table
 * and 遠足 in an article, so that the shared steps merge the two. The more confident title wins.
 */
export function unifyTitles(entries) {
  const entriesByDay = new Map();
  for (const entry of entries.toSorted((a, b) => b.confidence - a.confidence)) {
    const dayEntries = entriesByDay.get(getDayKey(entry)) ?? [];
    if (dayEntries.length < MAX_COMPARED_ENTRY_COUNT)
      entriesByDay.set(getDayKey(entry), [...dayEntries, entry]);
  }
  return entries.map((entry) => {
    const twin = entriesByDay
      .get(getDayKey(entry))
      .find((other) => other === entry || isSameOccasion(other, entry));
    return twin && !entry.endDate ? { ...entry, title: twin.title } : entry;
  });
}
