import { containsDate, findDates } from "../grammar/dates.js";
import { parseLabel } from "../grammar/labels.js";
import { isSentence, startsWithParticle } from "../grammar/phrases.js";
import { isEventName } from "../grammar/titles.js";
import { extractDatedLine } from "./datedLine.js";
import { extractLabeledField } from "./labeledField.js";
import { extractProse } from "./prose.js";
import { readUndatedLine } from "./undatedLine.js";

const BRACKETED_TEXT = /\([^()]{0,80}\)/g;
// A mark that starts a remark, and is not the bullet of its line: "9日 遠足※"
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

/**
 * A label alone on its line has its value on the next. Item lists can run longer, see undatedLine.
 */
function continueLabel({ text }, { label }) {
  const awaitsValue = label?.value === "" && !["items", "other"].includes(label.name);
  return awaitsValue && !isProse(text) ? { ...label, value: text } : null;
}

// Each reader returns `{ drafts, carryOver }`; see Section for the fields of `carryOver`.

function readLabeledLine(label, passage, section) {
  const caption = label.value === "" ? section.carryOver.caption : undefined;
  return {
    drafts: extractLabeledField(label, passage, section),
    carryOver: { label: { ...label, box: passage.box }, caption }
  };
}

function readDatedLine(passage, section) {
  const [mention] = findDates(passage.text);
  const drafts = extractDatedLine(passage, section).filter(
    ({ title }) => !section.listsBirthdays || isEventName(title)
  );
  section.datedRows.push(drafts);
  section.advanceMonth(mention.spans.at(-1).date.month);
  const datedLine = { mention, passage, lastBox: passage.box, hasTitle: drafts.length > 0 };
  // A caption that titled this date also titles the dates under it.
  const { caption } = section.carryOver;
  const usesCaption = drafts[0]?.titlePassage === caption;
  return { drafts, carryOver: { datedLine, caption: usesCaption ? caption : undefined } };
}

function readParagraph(passage, section) {
  const label = parseLabel(passage.text) ?? continueLabel(passage, section.carryOver);
  if (label) return readLabeledLine(label, passage, section);
  if (isProse(passage.text)) return { drafts: extractProse(passage, section), carryOver: {} };
  if (containsDate(passage.text)) return readDatedLine(passage, section);
  return readUndatedLine(passage, section);
}

/** Extracts the drafts of one paragraph or list row, and updates the section with them. */
export function extractParagraph(passage, section) {
  const { drafts, carryOver } = readParagraph(passage, section);
  section.carryOver = carryOver;
  section.setEvents(drafts);
  return drafts;
}
