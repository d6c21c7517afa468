import { findDates } from "../grammar/dates.js";
import { parseLabel } from "../grammar/labels.js";
import { isSentence, startsWithParticle } from "../grammar/phrases.js";
import { isEventName } from "../grammar/titles.js";
import { extractDatedLine } from "./datedLine.js";
import { extractLabeledField } from "./labeledField.js";
import { extractProse } from "./prose.js";
import { extractUndatedLine } from "./undatedLine.js";

const BRACKETED_TEXT = /\([^()]{0,80}\)/g;

const REMARK_MARK = /(?<=.{4})[※*]/;
// "9日(水) 遠足 お弁当を持たせてください。": a date, a title, a gap, and only then a sentence.
const ROW_WITH_SENTENCE =
  /^.{0,2}[\d月日/]{2,6}(?:\(.\))? ?[^ 、。はをにがのか〜ま][^ 、。をは]{1,14} /;
// "申込は6月9日まで": a sentence without its verb.
const TERSE_DEADLINE = /は、? ?\d[^〜]{2,12}まで/;

/** A dated row stays a row when only a remark after its title holds a sentence. */
function isProse(text) {
  const mentions = findDates(text);
  if (mentions.length === 1 && ROW_WITH_SENTENCE.test(text)) return false;
  const [mainText] = text.replace(BRACKETED_TEXT, "").split(REMARK_MARK);
  if (TERSE_DEADLINE.test(mainText) && mentions.length === 1) return true;
  return (
    isSentence(mainText) || (mentions.length > 0 && startsWithParticle(text.slice(mentions[0].end)))
  );
}

/** A label alone on its line has its value on the next. Item lists can run longer, see undatedLine. */
function continueLabel({ text }, { label }) {
  const awaitsValue = label?.value === "" && !["items", "other"].includes(label.name);
  return awaitsValue && !isProse(text) ? { ...label, value: text } : null;
}

function selectAndExtract(passage, section) {
  const label = parseLabel(passage.text) ?? continueLabel(passage, section.previous);
  if (label) {
    const caption = label.value === "" ? section.previous.caption : undefined;
    return {
      drafts: extractLabeledField(label, passage, section),
      open: { label: { ...label, box: passage.box }, caption }
    };
  }
  if (isProse(passage.text)) return { drafts: extractProse(passage, section), open: {} };
  const [mention] = findDates(passage.text);
  if (!mention) return extractUndatedLine(passage, section);
  const drafts = extractDatedLine(passage, section).filter(
    ({ title }) => !section.listsBirthdays || isEventName(title)
  );
  section.datedRows.push(drafts);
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
