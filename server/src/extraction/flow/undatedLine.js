import { CERTAINTY, createDrafts } from "../drafts.js";
import { parseActivities } from "../grammar/activities.js";
import { getHeadingTopic } from "../grammar/headings.js";
import { isItemList, parseItemList } from "../grammar/items.js";
import { trimSymbols } from "../grammar/phrases.js";
import { findTimes } from "../grammar/times.js";
import { isEventName } from "../grammar/titles.js";
import { getBottom, isDirectlyBelow, uniteBoxes } from "../text/boxes.js";
import { joinPassages } from "../text/passages.js";

const MAX_CAPTION_LENGTH = 20;
const MAX_LIST_GAP_IN_LINE_HEIGHTS = 3;
const MIN_INDENT_IN_LINE_HEIGHTS = 2;

/** Tells whether `box` is beside or just under the list that has been read so far. */
function isNearList(listBox, box) {
  const margin = MAX_LIST_GAP_IN_LINE_HEIGHTS * box.height;
  return box.y > listBox.y - margin && box.y < getBottom(listBox) + margin;
}

function continuesItemList(passage, { label, datedLine }) {
  if (label?.name === "items" && label.value === "") return isNearList(label.box, passage.box);
  const isAfterDate = datedLine?.hasTitle && isDirectlyBelow(datedLine.lastBox, passage.box);
  return (label?.name === "items" || isAfterDate) && isItemList(passage.text);
}

/** A list prints a day's title under a lone date, or its second event under its first. */
function extractFollowingEvents(passage, section) {
  const { datedLine } = section.carryOver;
  if (!datedLine) return [];
  const isTitle = section.awaitsTitleAt(passage.box);
  if (!isTitle && !isDirectlyBelow(datedLine.lastBox, passage.box)) return [];
  const indent = passage.box.x - datedLine.passage.box.x;
  const isIndented = indent > MIN_INDENT_IN_LINE_HEIGHTS * passage.box.height;
  const source = joinPassages([datedLine.passage, passage], " ");
  return parseActivities([passage.text])
    .activities.filter(({ title }) => isTitle || (isIndented && isEventName(title)))
    .flatMap((activity) =>
      createDrafts(datedLine.mention, source, {
        ...activity,
        month: section.month,
        certainty: CERTAINTY.medium
      })
    );
}

/** Reads a line with no date, label or sentence. Returns its `drafts` and its `carryOver`. */
export function readUndatedLine(passage, section) {
  const { label, datedLine } = section.carryOver;
  const extendedCarryOver = {
    label: label && { ...label, box: uniteBoxes([label.box, passage.box]) },
    datedLine: datedLine && { ...datedLine, lastBox: passage.box }
  };
  if (continuesItemList(passage, section.carryOver)) {
    section.addItems(parseItemList(passage.text), passage);
    return { drafts: [], carryOver: extendedCarryOver };
  }
  const drafts = label ? [] : extractFollowingEvents(passage, section);
  if (drafts.length > 0) {
    return { drafts, carryOver: { datedLine: { ...extendedCarryOver.datedLine, hasTitle: true } } };
  }
  const times = findTimes(passage.text);
  if (times.startTime) {
    if (datedLine || label || section.getSectionTopic()) section.setTimes(times);
    return { drafts, carryOver: extendedCarryOver };
  }
  const text = trimSymbols(passage.text);
  const isCaption = text.length <= MAX_CAPTION_LENGTH && getHeadingTopic(text) !== null;
  return { drafts, carryOver: isCaption ? { caption: { ...passage, text } } : {} };
}
