import { findMaximum } from "../collections.js";

// The share of a title's character pairs that a line must have: OCR misreads some of them.
const MIN_TITLE_SHARE = 0.6;
// In fractions of the page. An excerpt includes a date that is at most this far from its title.
const MAX_DATE_DISTANCE = 0.25;
// Plain text has no boxes; its lines count as this far apart.
const TEXT_LINE_DISTANCE = 0.1;

const normalizeText = (text) => text.normalize("NFKC").replace(/(?<!\d)\s|\s(?!\d)/g, "");

function listPairs(text) {
  if (text.length < 2) return [...text];
  return Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2));
}

/** Returns the lines that have the most of `title`, if that is enough of it. */
function findTitleLines(lines, title) {
  const pairs = listPairs(normalizeText(title));
  if (pairs.length === 0) return [];
  const shares = lines.map(
    ({ searchText }) => pairs.filter((pair) => searchText.includes(pair)).length / pairs.length
  );
  const minShare = Math.max(MIN_TITLE_SHARE, ...shares);
  return lines.filter((_, index) => shares[index] >= minShare);
}

/** Returns the lines with the month and day, or else those with the day alone. */
function findDateLines(lines, date) {
  if (!date) return [];
  const findLines = (pattern) => {
    const expression = new RegExp(`(?<![\\d:/月])0?${pattern}(?![\\d:/年月時円])`);
    return lines.filter(({ searchText }) => expression.test(searchText));
  };
  const fullDateLines = findLines(`${date.month}(?:月|がつ|/)0?${date.day}`);
  return fullDateLines.length > 0 ? fullDateLines : findLines(date.day);
}

function measureDistance(first, second) {
  const [a, b] = [first.boundingBox, second.boundingBox];
  if (!a) return TEXT_LINE_DISTANCE * Math.abs(first.lineIndex - second.lineIndex);
  const gapX = Math.max(0, a.x - b.x - b.width, b.x - a.x - a.width);
  const gapY = Math.max(0, a.y - b.y - b.height, b.y - a.y - a.height);
  // Lines of one row are in line, so a gap along a single axis counts less.
  return Math.max(gapX, gapY) / 2 + 4 * Math.min(gapX, gapY);
}

/** Returns the nearest title and date, or the only line that fits. An ambiguity gives none. */
function findSourceLines(lines, { date, title = "" }) {
  const titleLines = findTitleLines(lines, title);
  const dateLines = findDateLines(lines, date);
  const pairs = titleLines
    .flatMap((titleLine) => dateLines.map((dateLine) => [dateLine, titleLine]))
    .filter((pair) => measureDistance(...pair) <= MAX_DATE_DISTANCE);
  if (pairs.length > 0)
    return [...new Set(findMaximum(pairs, (pair) => -measureDistance(...pair)))];
  return [titleLines, dateLines].find(({ length }) => length === 1) ?? [];
}

function uniteBoxes(boxes) {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/**
 * Returns `locateSource({ date, title, source })`, which gives the source with the text and box of
 * the Document's lines that print the entry, or unchanged when they cannot be identified.
 */
export function createSourceLocator(document) {
  const allLines = document.pages.flatMap(({ pageIndex, lines }) =>
    lines.map((line, lineIndex) => ({
      ...line,
      pageIndex,
      lineIndex,
      searchText: normalizeText(line.text)
    }))
  );
  return function locateSource(entry) {
    const { pageIndex } = entry.source;
    const pageLines = allLines.filter((line) => line.pageIndex === pageIndex);
    const lines = findSourceLines(pageLines, entry);
    if (lines.length === 0) return entry.source;
    return {
      pageIndex,
      text: lines.map(({ text }) => text).join(" "),
      boundingBox: lines[0].boundingBox && uniteBoxes(lines.map((line) => line.boundingBox))
    };
  };
}
