import { markDictionaryCharacters } from "../vocabulary/similarity.js";
import { EVENT_WORDS, ITEM_WORDS, findWords } from "../vocabulary/words.js";

// The recognizer has no ◆, ★ or □, and reads each as one or two ordinary characters.
const BULLET_BEFORE_DATE = /^[^\d\s(R【〜]{1,2} ?(?=\d{1,2} ?(?:[月/] ?\d|日))/;
const BULLET_BEFORE_SYMBOL = /^[^\d(]{1,2}(?=[〇○●◎◆■★☆] ?[^\d〇○])/;
const BULLET_LOOKALIKE =
  /^(?:[口ロ]{1,2}|[文支友女丈六央凛去多金令今全傘争命倒包画圏回還量息曽置@&%#$eoO0Q])/;
const DATE_PREFIX = /^(?:[明本翌前当]日|[今来]月|期間|日時|[至自~〜]|締切|〆切)/;
const ANGLE_BRACKET = /^[くぐ](?=.{2,14}[>〉》≫]$)/;
const MAX_BULLET_CONFIDENCE = 0.8;

function startsWithWord(text) {
  const listedWords = [...findWords(text, EVENT_WORDS), ...findWords(text, ITEM_WORDS)];
  const isKanjiWord = markDictionaryCharacters(text.slice(0, 6))[0] && !/^.[ぁ-ん]/.test(text);
  const startsAt = (position) => listedWords.some(({ index }) => index === position);
  return startsAt(0) || (isKanjiWord && !startsAt(1));
}

/** Returns the text of a recognized line, with a bullet that was read as a character restored. */
export function restoreBullet({ text, characterConfidences }) {
  const isDoubtful = characterConfidences[0] < MAX_BULLET_CONFIDENCE;
  if (BULLET_BEFORE_DATE.test(text) && !DATE_PREFIX.test(text)) {
    const isOneCharacter = text.match(BULLET_BEFORE_DATE)[0].trim().length === 1;
    if (isDoubtful && (isOneCharacter || !startsWithWord(text)))
      return text.replace(BULLET_BEFORE_DATE, "● ");
  }
  if (isDoubtful && BULLET_BEFORE_SYMBOL.test(text)) return text.replace(BULLET_BEFORE_SYMBOL, "");
  const isCheckBox = /^[口ロ]/.test(text) && !/^(?:ロ[ーッ]|口[座拭ふ])/.test(text);
  if (isCheckBox) return text.replace(BULLET_LOOKALIKE, "□");
  const isBullet = isDoubtful && text.length > 3 && !/^.[\d和]/.test(text) && !startsWithWord(text);
  return (isBullet ? text.replace(BULLET_LOOKALIKE, "●") : text).replace(ANGLE_BRACKET, "〈");
}
