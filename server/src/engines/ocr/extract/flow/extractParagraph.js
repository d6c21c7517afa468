import { findDates } from "../grammar/dates.js";
import { isItemList, parseItemList } from "../grammar/items.js";
import { parseLabel } from "../grammar/labels.js";
import { isSentence, removeBrackets, trimSymbols } from "../grammar/phrases.js";
import { findTimes } from "../grammar/times.js";
import { endsLikeEvent } from "../vocabulary/words.js";
import { extractDatedLine } from "./datedLine.js";
import { extractLabeledField } from "./labeledField.js";
import { extractProse } from "./prose.js";

const MAX_CAPTION_LENGTH = 20;

/** A dated row stays a row when only its ※ remark or its brackets hold a sentence. */
function isProse(text) {
  const [mainText] = removeBrackets(text).split(/(?<=.{4})※/);
  return isSentence(mainText);
}

function applyUndatedLine(passage, section, openLabel) {
  const text = trimSymbols(passage.text);
  if (openLabel?.name === "items" && (openLabel.value === "" || isItemList(text))) {
    section.addItems(parseItemList(passage.text), passage);
    section.openLabel = openLabel;
  } else if (findTimes(text).startTime) {
    section.setTimes(findTimes(text));
  } else if (text.length <= MAX_CAPTION_LENGTH && endsLikeEvent(removeBrackets(text))) {
    section.caption = { title: text, titlePassage: passage };
  }
  return [];
}

function selectAndExtract(passage, section, openLabel) {
  const label = parseLabel(passage.text);
  if (label) {
    section.openLabel = label;
    return extractLabeledField(label, passage, section);
  }
  if (isProse(passage.text)) return extractProse(passage, section);
  if (findDates(passage.text).length === 0) return applyUndatedLine(passage, section, openLabel);
  return extractDatedLine(passage, section);
}

/** Extracts the drafts of one paragraph or list row, and updates the section with them. */
export function extractParagraph(passage, section) {
  const { openLabel } = section;
  section.openLabel = null;
  const drafts = selectAndExtract(passage, section, openLabel);
  section.setEvents(drafts);
  return drafts;
}
