import { normalizeForSearch } from "./text";

// Schools write these in kana for the lower grades, or under a regional name.
const SPELLING_GROUPS = [
  ["上履き", "上履", "上ばき", "うわばき", "上靴", "上ぐつ", "うわぐつ"],
  ["体操服", "体操着", "体育着", "たいそうふく", "たいそうぎ"],
  ["水筒", "すいとう", "水とう"],
  ["給食袋", "給食ぶくろ", "きゅうしょくぶくろ"],
  ["お昼寝布団", "お昼寝ふとん", "おひるねふとん", "昼寝布団", "午睡布団"],
  ["お弁当", "弁当", "おべんとう", "べんとう"]
];

const KEYS_BY_SPELLING = new Map(
  SPELLING_GROUPS.flatMap((spellings) => spellings.map((spelling) => [spelling, spellings[0]]))
);

/** Returns a key that is equal for labels of the same item, such as 上履き and うわばき. */
export function getItemKey(label) {
  const spelling = normalizeForSearch(label);
  return KEYS_BY_SPELLING.get(spelling) ?? spelling;
}

/** Returns the one of `items` that is the same item as `label`, or undefined. */
export function findItem(items, label) {
  const key = getItemKey(label);
  return items.find((item) => getItemKey(item.label) === key);
}

/** Keeps the first of the items that have the same key. */
export function removeRepeatedItems(items) {
  const keys = items.map((item) => getItemKey(item.label));
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}
