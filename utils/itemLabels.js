import { getItemKey } from "./itemKeys";
import { cleanSingleLineText } from "./text";

// A separator inside brackets or between digits belongs to the label: 水筒（お茶、水）, 1,000円.
const LABEL_PATTERN = /(?:[(（「][^)）」]*[)）」]|[\d０-９][,，][\d０-９]{3}|[^、､,，・･\n])+/g;

/** Returns the labels in a typed list such as 上履き、体操服. */
export function splitItemLabels(text) {
  return (text.match(LABEL_PATTERN) ?? []).map(cleanSingleLineText).filter(Boolean);
}

/** Returns the `labels` that none of `items` has, without repeats. */
export function listMissingLabels(items, labels) {
  const knownKeys = new Set(items.map((item) => getItemKey(item.label)));
  return labels.filter((label) => {
    const key = getItemKey(label);
    const isMissing = !knownKeys.has(key);
    knownKeys.add(key);
    return isMissing;
  });
}
