import { splitItemLabels } from "./itemLabels";
import { getBoxArea, getOverlapArea } from "./pageBoxes";
import { normalizeLabel } from "./text";

// A mark is where a row or one of the response's `otherDates` is printed. Like a line, it has a
// `pageIndex`, a `text`, and a `boundingBox` that is null for text input.

const MIN_OVERLAP_RATIO = 0.5;
const WORD_PATTERN = /[\p{L}\p{N}]/u;
// Punctuation within a phrase, as in 入学式・始業式, 1,850円 and 9:00.
const CONNECTOR_PATTERN = /^[・、,，.．:：/／~〜～-]?$/;

export function isMarkOnLine(mark, line) {
  if (mark.pageIndex !== line.pageIndex) return false;
  if (mark.boundingBox && line.boundingBox) {
    const smallerArea = Math.min(getBoxArea(mark.boundingBox), getBoxArea(line.boundingBox));
    return getOverlapArea(mark.boundingBox, line.boundingBox) > MIN_OVERLAP_RATIO * smallerArea;
  }
  const [markText, lineText] = [mark.text, line.text].map(normalizeLabel);
  return markText !== "" && (lineText.includes(markText) || markText.includes(lineText));
}

/** The `state` is "chosen" (to be saved, or saved already), "unchosen" or "folded". */
function getMarkState({ isChecked, isRegistered, foldGroup, offer }) {
  if (isChecked || isRegistered || offer) return "chosen";
  return foldGroup ? "folded" : "unchosen";
}

function listRowMarks({ row, status }) {
  if (!row.source) return [];
  // The days of a range share one box, unless a table prints each on its own line.
  const sources = row.readings.map(({ pageIndex, boundingBox }) =>
    JSON.stringify({ pageIndex, boundingBox })
  );
  return [...new Set(sources)].map((source) => ({
    ...JSON.parse(source),
    text: row.source.text,
    rowKey: row.key,
    state: getMarkState(status)
  }));
}

/** An element of `otherDates` that has no row yet gives a mark with an `otherDate`. */
export function listMarks(entries, otherDates) {
  const rowKeys = new Set(entries.map(({ row }) => row.key));
  const otherMarks = otherDates
    .map((otherDate, index) => ({
      ...otherDate.source,
      rowKey: `other-date-${index}`,
      state: "unchosen",
      otherDate
    }))
    .filter(({ rowKey }) => !rowKeys.has(rowKey));
  return [...entries.flatMap(listRowMarks), ...otherMarks];
}

export function countUnchosenDates(marks) {
  return new Set(marks.filter(({ state }) => state === "unchosen").map(({ rowKey }) => rowKey))
    .size;
}

/** Returns the lines of a page. A source that is on none becomes a line, so it can be reached. */
export function listPageLines({ pages, candidates, otherDates }, pageIndex) {
  const lines = pages[pageIndex].lines
    .map((line) => ({ ...line, pageIndex, text: line.words.join("") }))
    .filter(({ text }) => text.trim());
  for (const { source } of [...candidates, ...otherDates]) {
    const isOnPage = source?.pageIndex === pageIndex && source.text.trim() !== "";
    if (isOnPage && !lines.some((line) => isMarkOnLine(source, line))) {
      lines.push({ ...source, words: source.text.split(/(\s+)/) });
    }
  }
  return lines;
}

/** Returns the mark that a tap on `line` means. A date that is not chosen and covers it comes first. */
export function findLineMark(marks, line) {
  const lineMarks = marks.filter((mark) => isMarkOnLine(mark, line));
  const isCovering = ({ boundingBox }) =>
    !boundingBox || !line.boundingBox || getBoxArea(boundingBox) >= getBoxArea(line.boundingBox);
  return lineMarks.find((mark) => mark.state === "unchosen" && isCovering(mark)) ?? lineMarks[0];
}

/** Returns the mark of the nearest line that has one, at or before `lineIndex` in reading order. */
export function findNearestMark(marks, lines, lineIndex) {
  for (let index = lineIndex; index >= 0; index--) {
    const mark = findLineMark(marks, lines[index]);
    if (mark) return mark;
  }
  return undefined;
}

/** Returns the words of a page in reading order, each with the punctuation before it as `gap`. */
export function listPageWords(lines) {
  const words = [];
  let gap = "";
  lines.forEach((line, lineIndex) => {
    for (const text of line.words) {
      const isWord = WORD_PATTERN.test(text);
      if (isWord) words.push({ text, gap, lineIndex, index: words.length });
      gap = isWord ? "" : gap + text;
    }
  });
  return words;
}

/** Joins `words`, which are in reading order, into the phrases that they form on the page. */
function joinAdjacentWords(words) {
  const phrases = [];
  let previousIndex = null;
  for (const { text, gap, index } of words) {
    const isAdjacent = previousIndex === index - 1 && CONNECTOR_PATTERN.test(gap);
    phrases.push(isAdjacent ? phrases.pop() + gap + text : text);
    previousIndex = index;
  }
  return phrases;
}

export function joinTitleWords(words) {
  return joinAdjacentWords(words).join("");
}

/** セロハン and テープ are one item, and words that are apart or listed with 、 are several. */
export function joinItemWords(words) {
  return joinAdjacentWords(words).flatMap(splitItemLabels);
}
