import { parseLabel } from "../../../japanese/labels.js";
import { findWords } from "../../../japanese/words.js";
import { CERTAIN_CONFIDENCE, ILLEGIBLE_CONFIDENCE, LEGIBLE_CONFIDENCE } from "../../document.js";
import { applyRule, slicePassage } from "../../passages.js";
import { markDictionaryCharacters } from "./similarity.js";

// A ◆, ★ or □ that matches no template is left to Tesseract, which has none of them and reads each
// as one or two ordinary characters.

const MARK_RULES = [
  // "ロ水筒" and "ロスポーツ", but not ロープ, ロコモ or 口座
  [
    /(?<=^| )[口ロ]{1,2}(?![ーッ拭ふ]|[ァ-ヶ]{2}(?![ァ-ヶー]))(?=(.{2,12}))/g,
    (mark, rest) => (markDictionaryCharacters(mark + rest)[0] ? mark : "□")
  ],
  // "く持ち物>"
  [/^[くぐ](?=.{2,14}[>〉》≫]|持ってくる)/g, "〈"],
  // "ゅ水泳教室ゅ" for ♪水泳教室♪
  [/^[ゅょ》〉](?=[^ぁ-ん].|お.)|(?<=[ァ-ヶ一-龠う])[ゅょ]$/g, "♪"],
  // One bullet read twice: "の○遠足"
  [/^[^\d(]{1,2}(?=[〇○●◎◆■★☆] ?[^\d〇○])/g, ""],
  // A bullet read as one letter before a label: "マ日時 6月9日" for ▽
  [/^[ァ-ヶA-Za-z](?=(.+))/g, (letter, rest) => (parseLabel(rest) ? "●" : letter)],
  // A bullet read as a symbol
  [/^[$@&%#*]*[$@&%#]+[ッゃる]?/g, "●"]
];
// Characters that ★, ◆ and ■ are read as even with some confidence.
const BULLET_LOOKALIKE = /[文支友女丈六央凛去多金全傘争命倒包画圏回還量息曽置衣和哀太ぐりゆeoOQ]/;
// "全6月9日", but not 本日6月9日, 至6月9日 or a misread 1, as in l2月9日
const BULLET_BEFORE_DATE =
  /^(?![明本翌前当]日|[今来]月|期間|日時|[至自~〜]|[締〆]切)[^\d\s(R【lIj|]{1,2} ?(?=\d{1,2} ?(?:[月/] ?\d|日))/g;
// A legible る is the end of the verb on the line above.
const BULLET_AS_KANA = /^る+[ッマ]?(?=[ァ-ヶ一-龠お])/g;
const NO_WORD_START = /[●ッっゃゅょをんー]/;
const MAX_MARK_LENGTH = 3;
const MIN_MARKED_TEXT_LENGTH = 4;

/** Tells, for each character, whether it is doubtful and belongs to no word. */
function markStrayCharacters({ text, confidences }) {
  const isInWord = markDictionaryCharacters(text);
  for (const { word, index } of findWords(text)) {
    // The listed word wins over a dictionary word that overlaps it: 文|遠足, not 文遠|足.
    if (index === 1 && BULLET_LOOKALIKE.test(text[0])) isInWord[0] = false;
    isInWord.fill(true, index, index + word.length);
  }
  return confidences.map((confidence, index) => {
    const limit = BULLET_LOOKALIKE.test(text[index]) ? LEGIBLE_CONFIDENCE : ILLEGIBLE_CONFIDENCE;
    return confidence < limit && !isInWord[index] && !/[\d([【〈<「)」]/.test(text[index]);
  });
}

/** Replaces stray characters before a word with a bullet. */
function repairBullet(passage, isStray) {
  const { text } = passage;
  const length = isStray.findIndex((stray, index) => !stray && !NO_WORD_START.test(text[index]));
  const startsWord = BULLET_LOOKALIKE.test(text[0]) || /^[ァ-ヶ一-龠「]/.test(text.slice(length));
  const isBullet =
    length > 0 &&
    length <= MAX_MARK_LENGTH &&
    isStray.slice(0, length).includes(true) &&
    startsWord;
  return isBullet ? applyRule(passage, [new RegExp(`^.{${length}}`, "g"), "●"]) : passage;
}

/** Removes a stray character after a listed word: the closing mark of ■遠足■. */
function removeClosingMark(passage, isStray) {
  const { word, index } = findWords(passage.text).at(-1) ?? { word: "" };
  const isMark = isStray.at(-1) && index + word.length === isStray.length - 1;
  return isMark ? slicePassage(passage, 0, -1) : passage;
}

/** Restores the bullets, check boxes and brackets that were read as characters. */
export function repairMarks(line) {
  const passage = MARK_RULES.reduce(
    (result, rule) => applyRule(result, rule, CERTAIN_CONFIDENCE),
    line
  );
  const marked = [BULLET_BEFORE_DATE, BULLET_AS_KANA].reduce(
    (result, pattern) => applyRule(result, [pattern, "●"], LEGIBLE_CONFIDENCE),
    passage
  );
  if (marked.text.length < MIN_MARKED_TEXT_LENGTH) return marked;
  const isStray = markStrayCharacters(marked);
  return repairBullet(removeClosingMark(marked, isStray), isStray);
}
