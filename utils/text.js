import { countGraphemes } from "unicode-segmenter/grapheme";

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Counts grapheme clusters, so an emoji or a kanji with a variation selector is one character. */
export function countCharacters(text) {
  return countGraphemes(text);
}

/** Trims `text`, and removes control characters and lone surrogates, which SQLite cannot store. */
export function cleanMultilineText(text) {
  return text
    .replace(/\r\n?/g, "\n")
    .replace(/\t/g, " ")
    .replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, "")
    .trim();
}

export function cleanSingleLineText(text) {
  return cleanMultilineText(text).replace(/\n+/g, " ");
}

/** Returns the form in which titles and item labels are compared: NFKC without whitespace. */
export function normalizeLabel(text) {
  return text.normalize("NFKC").replace(/\s/g, "");
}

/** Like normalizeLabel, and also folds letter case and katakana to hiragana. */
export function normalizeForSearch(text) {
  return normalizeLabel(text)
    .toLowerCase()
    .replace(/[ァ-ヶヽヾ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
    );
}
