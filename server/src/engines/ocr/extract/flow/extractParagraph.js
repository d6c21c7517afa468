import { findDates } from "../grammar/dates.js";
import { parseLabel } from "../grammar/labels.js";
import { isSentence, maskWords } from "../grammar/phrases.js";
import { extractDatedLine } from "./datedLine.js";
import { extractLabeledField } from "./labeledField.js";
import { extractProse } from "./prose.js";
import { extractUndatedLine } from "./undatedLine.js";

const BRACKETED_TEXT = /\([^()]{0,80}\)/g;
const PARTICLE_AFTER_DATE = /^(?:の|を|[には][^ぁ-ん]|までに)/;
const REMARK_MARK = /(?<=.{4})[※*]/;
// "9日(水) 遠足 お弁当を持たせてください。": a date, a title, a gap, and only then a sentence.
const ROW_WITH_SENTENCE =
  /^.{0,2}[\d月日/]{2,6}(?:\(.\))? ?[^ 、。はをにがのか〜ま][^ 、。をは]{1,14} /;

/** A dated row stays a row when only a remark after its title holds a sentence. */
function isProse(text) {
  const mentions = findDates(text);
  if (mentions.length === 1 && ROW_WITH_SENTENCE.test(text)) return false;
  const [mainText] = text.replace(BRACKETED_TEXT, "").split(REMARK_MARK);
  const isInClause = (mention) => PARTICLE_AFTER_DATE.test(maskWords(text.slice(mention.end)));
  return isSentence(mainText) || (mentions.length > 0 && isInClause(mentions[0]));
}

function selectAndExtract(passage, section) {
  const label = parseLabel(passage.text);
  if (label) {
    const caption = label.value === "" ? section.previous.caption : undefined;
    return { drafts: extractLabeledField(label, passage, section), open: { label, caption } };
  }
  if (isProse(passage.text)) return { drafts: extractProse(passage, section), open: {} };
  const [mention] = findDates(passage.text);
  if (!mention) return extractUndatedLine(passage, section);
  const drafts = extractDatedLine(passage, section);
  section.advanceMonth(mention.spans.at(-1).date.month);
  const datedLine = { mention, passage, lastBox: passage.box, hasTitle: drafts.length > 0 };
  const usesCaption = drafts[0]?.titlePassage === section.previous.caption;
  return {
    drafts,
    open: { datedLine, caption: usesCaption ? section.previous.caption : undefined }
  };
}

/** Extracts the drafts of one paragraph or list row, and updates the section with them. */
export function extractParagraph(passage, section) {
  const { drafts, open } = selectAndExtract(passage, section);
  section.previous = open;
  section.setEvents(drafts);
  return drafts;
}
