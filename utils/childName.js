import { cleanSingleLineText, normalizeLabel } from "./text";

// These label the filter chips beside the children's own.
const RESERVED_NAMES = ["未設定", "すべて"];

/**
 * Returns the message for a name that could not be told from another chip, else null. `children`
 * are the saved ones; a child among them may keep the name that it has.
 */
export function validateChildName({ id, name }, children) {
  const nameKey = normalizeLabel(cleanSingleLineText(name));
  const sameNameChildren = children.filter((child) => normalizeLabel(child.name) === nameKey);
  if (sameNameChildren.some((child) => child.id === id)) return null;
  if (RESERVED_NAMES.includes(nameKey)) return `「${nameKey}」以外の名前にしてください`;
  return sameNameChildren.length > 0 ? "ほかのお子さまと違う名前にしてください" : null;
}
