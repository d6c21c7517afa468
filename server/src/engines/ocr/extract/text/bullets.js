import { markDictionaryCharacters } from "../vocabulary/similarity.js";
import { findListedWords } from "../vocabulary/words.js";
import { LEGIBLE_CONFIDENCE } from "./legibility.js";

// The recognizer has no ◆, ★ or □, and reads each as one or two ordinary characters.
const BULLET_BEFORE_DATE = /^[^\d\s(R【〜]{1,2} ?(?=\d{1,2} ?(?:[月/] ?\d|日))/;
const BULLET_BEFORE_SYMBOL = /^[^\d(]{1,2}(?=[〇○●◎◆■★☆] ?[^\d〇○])/;
const BULLET_LOOKALIKE =
  /^(?!全[学校員園])[文支友女丈六央凛去多金令今全傘争命倒包画圏回還量息曽置@&%#$eoOQ][^\d和].{2}/;
const DATE_PREFIX = /^(?:[明本翌前当]日|[今来]月|期間|日時|[至自~〜]|締切|〆切)/;
const ANGLE_BRACKET = /^[くぐ](?=.{2,14}[>〉》≫]$)/;
const ENCLOSED_HEADING = /^[●○□][^ ]{2,24}[文支友女央画昌時圏国回量廊金多](?= |$)/;
const MUSICAL_NOTES = /^[ゅょ]([ァ-ヶ一-龠][^、。]{1,14}?)[ゅょ]?$/;
const CHECK_BOX = /^(?!ロ[ーッ]|口[座拭ふ])[口ロ]{1,2}/;

function startsWithWord(text) {
  const listedWords = findListedWords(text);
  const isKanjiWord = markDictionaryCharacters(text.slice(0, 6))[0] && !/^.[ぁ-ん]/.test(text);
  const startsAt = (position) => listedWords.some(({ index }) => index === position);
  return startsAt(0) || (isKanjiWord && !startsAt(1));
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
  const { characterConfidences } = line;
  const text = removeClosingMark(line);
  if (CHECK_BOX.test(text)) return text.replace(CHECK_BOX, "□");
  if (MUSICAL_NOTES.test(text)) return text.replace(MUSICAL_NOTES, "♪$1");
  if (ANGLE_BRACKET.test(text)) return text.replace(ANGLE_BRACKET, "〈");
  if (characterConfidences[0] >= LEGIBLE_CONFIDENCE) return text;
  if (isBulletBeforeDate(text)) return text.replace(BULLET_BEFORE_DATE, "● ");
  if (BULLET_BEFORE_SYMBOL.test(text)) return text.replace(BULLET_BEFORE_SYMBOL, "");
  return BULLET_LOOKALIKE.test(text) && !startsWithWord(text) ? `●${text.slice(1)}` : text;
}
