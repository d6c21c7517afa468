import { calculateMedian, countMatches, splitSequence } from "../../collections.js";
import { isDateOnly } from "../../japanese/dates.js";
import { LEGIBLE_CONFIDENCE } from "../document.js";
import { applyRule, joinPassages, joinRow } from "../passages.js";
import { groupByRow, sharesRow } from "./boxes.js";
import { classifyParagraphs } from "./headings.js";
import { joinWrappedLines } from "./paragraphs.js";
import { sortInReadingOrder } from "./readingOrder.js";
import { joinWeekdayColumns } from "./rows.js";
import { findUnruledTables } from "./unruledTables.js";

// A year planner has about 1,500 cells. Anything larger is graph paper or a pattern.
const MAX_CELL_COUNT = 2000;
const MIN_DAY_LIST_LENGTH = 3;
// Columns of the month, the day and the weekday: "6 9 水"
const DATE_COLUMNS_RULE = [/^(\d\d?) (\d\d?) ?([日月火水木金土])(?= |\d)/g, "$1月$2日($3)"];
const EMPTY_PASSAGE = { text: "", confidences: [], boundingBox: null, isLayoutUncertain: false };
// What a frame or a picture is read as.
const SHORT_NON_WORD = /^(?:[^\d。〃一-龠]{1,3}|[A-Za-z ?.、]{1,6})$/;

const isText = ({ text, confidences }) =>
  !SHORT_NON_WORD.test(text) || Math.min(...confidences) >= LEGIBLE_CONFIDENCE;

/** Turns whole lines, and any tables among them, into blocks. They are already in reading order. */
export function buildTextBlocks(lines, bodyLineHeight = 1) {
  return classifyParagraphs(joinWrappedLines(lines, bodyLineHeight), bodyLineHeight);
}

const isDayList = ({ lines }) =>
  countMatches(groupByRow(lines), ([{ text }]) => isDateOnly(text) || /^\d\d?$/.test(text)) >=
  MIN_DAY_LIST_LENGTH;

const joinDayRows = (cells) =>
  groupByRow(cells.flatMap(({ lines }) => lines)).map((row) =>
    applyRule(joinRow(row), DATE_COLUMNS_RULE)
  );

/**
 * Without horizontal rules one cell lists many days, so it absorbs the cells beside it. So do the
 * shorter lists in the same column.
 */
function mergeDayLists(cells) {
  const dayLists = cells.filter(isDayList);
  const isMerged = (cell) =>
    dayLists.includes(cell) ||
    countMatches(dayLists, ({ columnIndex }) => columnIndex === cell.columnIndex) > 1;
  const groups = splitSequence(
    cells,
    ([first], cell) => !sharesRow(first, cell) || !isMerged(first)
  );
  return groups.map((group) => ({
    ...group[0],
    lines: group.length > 1 ? joinDayRows(group) : group[0].lines
  }));
}

function buildCell({ lines, ...cell }, bodyLineHeight) {
  const rows = groupByRow(lines).map(joinRow);
  const passage = rows.length > 0 ? applyRule(joinPassages(rows, ""), [/ /g, ""]) : EMPTY_PASSAGE;
  const blocks = buildTextBlocks(sortInReadingOrder(lines.filter(isText)), bodyLineHeight);
  return { ...passage, ...cell, rows, blocks };
}

function buildTable({ box, cells }, bodyLineHeight) {
  const sortedCells = cells.toSorted(
    (a, b) => a.rowIndex - b.rowIndex || a.columnIndex - b.columnIndex
  );
  return {
    type: "table",
    box,
    cells: mergeDayLists(sortedCells).map((cell) => buildCell(cell, bodyLineHeight))
  };
}

/** Turns the `lines` (passages) and the `ruledTables` of a page into blocks in reading order. */
export function buildBlocks(lines, ruledTables) {
  const bodyLineHeight = calculateMedian(lines.map(({ lineHeight }) => lineHeight)) ?? Infinity;
  const unruled = findUnruledTables(lines);
  const tables = [...ruledTables, ...unruled.tables]
    .filter(({ cells }) => cells.length <= MAX_CELL_COUNT)
    .map((table) => buildTable(table, bodyLineHeight));
  const rows = joinWeekdayColumns(unruled.lines.filter(isText));
  return buildTextBlocks(sortInReadingOrder([...rows, ...tables]), bodyLineHeight);
}
