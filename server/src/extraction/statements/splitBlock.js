import { slicePassage, trimPassage } from "../../document/passages.js";
import { LEADING_PARTICLE } from "../../document/structure/paragraphs.js";
import { findInlineLabels } from "../../japanese/labels.js";
import { maskDatesAndTimes, maskWords } from "../../japanese/nounPhrases.js";
import { findSentences, hasPredicate, removeBrackets } from "../../japanese/sentences.js";

// "9日(水) 遠足 お弁当を持たせてください。": a date, a title, a gap, and only then a sentence.
const ROW_BEFORE_SENTENCE =
  /^.{0,3}?§+〜? ?(?:¤+ ?)?[^ §、。はをにがのかまでよ¤][^ §、。をは]{1,20} (?:¤+ )?(?=.)/;
// "申込は6月9日まで", "準備は6月9日9時より。": a sentence without its verb.
const TERSE_SENTENCE = /[はを]、? ?§+(?:[^〜]{0,8}まで|.*。$)/;
const REMARK_MARK = /(?<=[^(【]{3})(?<!\([^()]{0,40})[※*]|(?<=\))(?:なお|また)、/g;

const splitAt = (passage, offsets) =>
  [0, ...offsets]
    .map((start, index) => trimPassage(slicePassage(passage, start, offsets[index])))
    .filter(({ text }) => text !== "");

/** Tells a sentence from a row of a list. */
export function isProse(text, maskedText = maskDatesAndTimes(text)) {
  const afterDate = maskedText.match(/§+ ?¤*(.*)/)?.[1] ?? "";
  return (
    hasPredicate(text) ||
    /[^ぁ-ん]は(?:、|.{6,}。$)/.test(removeBrackets(text)) ||
    TERSE_SENTENCE.test(maskedText) ||
    LEADING_PARTICLE.test(maskWords(afterDate))
  );
}

/** Cuts a paragraph into sentences, and those before each label and each remark. */
export function splitBlock(block) {
  const sentenceStarts = findSentences(block.text).map(({ start }) => start);
  return splitAt(block, sentenceStarts.slice(1)).flatMap((sentence) => {
    const { text } = sentence;
    const remarkStarts = [...text.matchAll(REMARK_MARK)].map(({ index }) => index);
    const row = hasPredicate(text) && maskDatesAndTimes(text).match(ROW_BEFORE_SENTENCE)?.[0];
    const rowEnds = row && !hasPredicate(row) ? [row.length] : [];
    const offsets = [...findInlineLabels(text), ...remarkStarts, ...rowEnds];
    return splitAt(
      sentence,
      [...new Set(offsets)].sort((a, b) => a - b)
    );
  });
}
