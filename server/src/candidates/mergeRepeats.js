import { UNCERTAIN_CONFIDENCE } from "../limits.js";
import { getComparisonKey, joinNotes, removeRepeatedTexts } from "./text.js";

const getAudienceKey = ({ audience }) => audience.map(getComparisonKey).sort().join();

/** Rows for different classes stay separate, because their items and times differ. */
export function haveSameAudience(first, second) {
  const audienceKeys = [first, second].map(getAudienceKey);
  return audienceKeys.includes("") || audienceKeys[0] === audienceKeys[1];
}

function mergePair(first, second) {
  const [primary, secondary] =
    second.confidence > first.confidence ? [second, first] : [first, second];
  const timed = [primary, secondary]
    .filter(({ startTime }) => startTime)
    .sort((a, b) => a.startTime.localeCompare(b.startTime));
  const hasTimeConflict = timed.length === 2 && timed[0].startTime !== timed[1].startTime;
  return {
    ...primary,
    items: removeRepeatedTexts([...first.items, ...second.items]),
    titleSuggestions: removeRepeatedTexts([
      ...primary.titleSuggestions,
      ...secondary.titleSuggestions
    ]),
    itemSuggestions: removeRepeatedTexts([
      ...primary.itemSuggestions,
      ...secondary.itemSuggestions
    ]),
    dismissalTime: primary.dismissalTime ?? secondary.dismissalTime,
    confidence: Math.min(primary.confidence, hasTimeConflict ? UNCERTAIN_CONFIDENCE : 1),
    startTime: timed[0]?.startTime ?? null,
    endTime: timed.find(({ endTime }) => endTime)?.endTime ?? null,
    note: joinNotes([first.note, second.note]),
    audience: primary.audience.length > 0 ? primary.audience : secondary.audience,
    warnings: [...new Set([...first.warnings, ...second.warnings])]
  };
}

/** Merges candidates with the same date and title, such as a table row and the prose about it. */
export function mergeRepeats(candidates) {
  const groupsByKey = new Map();
  for (const candidate of candidates) {
    const key = `${candidate.date} ${getComparisonKey(candidate.title)}`;
    const group = groupsByKey.get(key) ?? [];
    const index = group.findIndex((other) => haveSameAudience(other, candidate));
    if (index === -1) group.push(candidate);
    else group[index] = mergePair(group[index], candidate);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].flat();
}
