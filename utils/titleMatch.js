import { distance } from "fastest-levenshtein";
import { normalizeLabel } from "./text";

const CHANGE_WORD = "(?:日程|日時|日にち|時間|時刻)?の?(?:変更|延期|訂正)(?:後|あり|分)?";
const CHANGE_MARKER_PATTERN = new RegExp(
  `[(【\\[<〈《]${CHANGE_WORD}[)】\\]>〉》]|(?<=.)[の※]?${CHANGE_WORD}(?:について|のお知らせ)?$`,
  "g"
);
const CHARACTERS_PER_MISREADING = 4;

/** Returns the form in which titles are compared. 授業参観(変更) has the key of 授業参観. */
export function getTitleKey(title) {
  const label = normalizeLabel(title);
  return label.replace(CHANGE_MARKER_PATTERN, "") || label;
}

export function hasChangeMarker(title) {
  return getTitleKey(title) !== normalizeLabel(title);
}

/** Tells whether two titles could be one, shortened or misread (発育測定 and 発音測定). */
export function areTitlesSimilar(firstTitle, secondTitle) {
  const [shorterKey, longerKey] = [firstTitle, secondTitle]
    .map(getTitleKey)
    .sort((first, second) => first.length - second.length);
  if (shorterKey.length < 2) return false;
  const maxDistance = Math.max(1, Math.floor(longerKey.length / CHARACTERS_PER_MISREADING));
  return longerKey.includes(shorterKey) || distance(shorterKey, longerKey) <= maxDistance;
}
