import { markDictionaryCharacters } from "../vocabulary/similarity.js";
import { findListedWords } from "../vocabulary/words.js";
import { LEGIBLE_CONFIDENCE } from "./legibility.js";

// The recognizer has no ◆, ★ or □, and reads each as one or two ordinary characters.

// "全6月9日"
const BULLET_BEFORE_DATE = /^[^\d\s(R【〜]{1,2} ?(?=\d{1,2} ?(?:[月/] ?\d|日))/;
// Words before a date that are no bullet: "本日", "至"
const DATE_PREFIX = /^(?:[明本翌前当]日|[今来]月|期間|日時|[至自~〜]|締切|〆切)/;
// One bullet read twice: "の○遠足"
const BULLET_BEFORE_SYMBOL = /^[^\d(]{1,2}(?=[〇○●◎◆■★☆] ?[^\d〇○])/;
// A character that ★, ◆ or ■ is often read as: "文遠足です", but not the 全 of 全校.
const MISREAD_BULLET =
  /^(?!全[学校員園])[文支友女丈六央凛去多金令今全傘争命倒包画圏回還量息曽置@&%#$eoOQ][^\d和].{2}/;
// "く持ち物>"
const MISREAD_ANGLE_BRACKET = /^[くぐ](?=.{2,14}[>〉》≫]$)/;
// "●遠足画" for ■遠足■
const ENCLOSED_HEADING = /^[●○□][^ ]{2,24}[文支友女央画昌時圏国回量廊金多](?= |$)/;
// "ゅ水泳教室ゅ" for ♪水泳教室♪
const MISREAD_MUSICAL_NOTES = /^[ゅょ]([ァ-ヶ一-龠][^、。]{1,14}?)[ゅょ]?$/;
// "ロ水筒", but not ロープ or 口座.
const MISREAD_CHECK_BOX = /^(?!ロ[ーッ]|口[座拭ふ])[口ロ]{1,2}/;
const HIRAGANA_AS_SECOND_CHARACTER = /^.[ぁ-ん]/;
// Enough text for the dictionary to find the first word.
const FIRST_WORD_SEARCH_LENGTH = 6;

/** Tells whether the first character belongs to a word, and so is no misread bullet. */
function startsWithWord(text) {
  const listedIndexes = findListedWords(text).map(({ index }) => index);
  if (listedIndexes.includes(0)) return true;
  if (listedIndexes.includes(1) || HIRAGANA_AS_SECOND_CHARACTER.test(text)) return false;
  return markDictionaryCharacters(text.slice(0, FIRST_WORD_SEARCH_LENGTH))[0];
}

function isBulletBeforeDate(text) {
  const bullet = text.match(BULLET_BEFORE_DATE)?.[0].trim();
  return (
    bullet !== undefined &&
    !DATE_PREFIX.test(text) &&
    (bullet.length === 1 || !startsWithWord(text))
  );
}

/** A heading between two marks, such as ■遠足■, often has the second one read as a character. */
function removeClosingMark({ text, characterConfidences }) {
  const [heading] = text.match(ENCLOSED_HEADING) ?? [];
  const isMark =
    heading &&
    characterConfidences[heading.length - 1] < LEGIBLE_CONFIDENCE &&
    !markDictionaryCharacters(heading).at(-1);
  return isMark ? heading.slice(0, -1) : text;
}

/** Returns the text of a recognized line, with a bullet that was read as a character restored. */
export function restoreBullet(line) {
  const text = removeClosingMark(line);
  if (MISREAD_CHECK_BOX.test(text)) return text.replace(MISREAD_CHECK_BOX, "□");
  if (MISREAD_MUSICAL_NOTES.test(text)) return text.replace(MISREAD_MUSICAL_NOTES, "♪$1");
  if (MISREAD_ANGLE_BRACKET.test(text)) return text.replace(MISREAD_ANGLE_BRACKET, "〈");
  if (line.characterConfidences[0] >= LEGIBLE_CONFIDENCE) return text;
  if (isBulletBeforeDate(text)) return text.replace(BULLET_BEFORE_DATE, "● ");
  if (BULLET_BEFORE_SYMBOL.test(text)) return text.replace(BULLET_BEFORE_SYMBOL, "");
  return MISREAD_BULLET.test(text) && !startsWithWord(text) ? `●${text.slice(1)}` : text;
}
