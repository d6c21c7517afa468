import { normalizeLabel } from "./text";

// How a follow-up notice is worded decides what it may change in a saved event.

const ADDITION_PATTERN = /追加|ほかに|他に|加えて/;
const REPLACEMENT_PATTERN = /代わり|かわり|ではなく|不要|いりません/;
const DATE_CHANGE_PATTERN = /変更|延期|順延|延長|訂正/;
const UNNEEDED_CLAUSE_PATTERN = /[^。を]+(?=[はが](?:不要|いりません|必要ありません))/g;

/** Tells whether the items of `candidate` come on top of earlier ones, as in 帽子も持たせて. */
export function isItemAddition({ items, source }, lineTexts) {
  const text = [source?.text ?? "", ...lineTexts]
    .filter((line) => items.some((label) => line.includes(label)))
    .join("\n");
  const hasAdditionWord =
    ADDITION_PATTERN.test(text) || items.some((label) => text.includes(`${label}も`));
  return hasAdditionWord && !REPLACEMENT_PATTERN.test(text);
}

/** Returns the clauses that name what is not needed, as 遠足の水筒 in 遠足の水筒は不要です. */
export function findUnneededText(lineTexts) {
  return lineTexts.flatMap((line) => line.match(UNNEEDED_CLAUSE_PATTERN) ?? []).join("\n");
}

export function hasDateChangeWording({ source, title }) {
  return DATE_CHANGE_PATTERN.test(`${title} ${source?.text ?? ""}`);
}

/** Returns the dates that `candidate` replaces, as 6月18日 in 6月18日の参観は25日に変更します. */
export function listFormerDates({ source }, otherDates) {
  if (!DATE_CHANGE_PATTERN.test(source?.text ?? "")) return [];
  return otherDates.filter((other) => other.source.text === source.text).map(({ date }) => date);
}

/** Tells whether a `cancelled` row says that its event will take place on a later date. */
export function isPostponementNotice({ source }) {
  return /延期|順延/.test(source?.text ?? "");
}

/** Tells whether `day` is only a dismissal time, as a calendar prints for an ordinary day. */
export function isDismissalOnly({ title, items }) {
  const rest = normalizeLabel(title).replace(/\d{1,2}[:時](?:\d{1,2}分?)?/, "");
  return items.length === 0 && rest !== normalizeLabel(title) && /^(?:下校|降園)$/.test(rest);
}
