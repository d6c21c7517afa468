import { countMatches, splitSequence } from "../../collections.js";
import { containsDate } from "../grammar/dates.js";
import { isLabelOnly } from "../grammar/labels.js";
import { containsCenterX } from "../text/boxes.js";
import { joinWrappedLines } from "../text/paragraphs.js";
import { createPassage, joinRow } from "../text/passages.js";
import { sortInReadingOrder } from "../text/readingOrder.js";
import { joinRowFragments } from "../text/rows.js";
import { sharesRow } from "./cells.js";
import { parseMonthCell, readDay } from "./dayCell.js";

const MIN_DAY_LIST_LENGTH = 3;

function isDayList({ rows }) {
  const dayCount = countMatches(rows, (row) => readDay(row)?.remainder === "");
  return dayCount >= MIN_DAY_LIST_LENGTH && dayCount > rows.length / 2;
}

/** Without horizontal rules one cell lists all the days, so it absorbs the cells beside it. */
function mergeDayLists(cells) {
  const isBesideDayList = ([firstCell], cell) =>
    isDayList(firstCell) && sharesRow(firstCell, cell) && !isDayList(cell);
  const groups = splitSequence(cells, (group, cell) => !isBesideDayList(group, cell));
  return groups.map((group) => ({ ...group[0], lines: group.flatMap((cell) => cell.lines) }));
}

/** In an annual plan, the month is in the cell to the left of its dated lines, or above them. */
function findMonthCell(cell, monthCells) {
  return (
    monthCells.findLast((other) => sharesRow(other, cell) && other.box.x < cell.box.x) ??
    monthCells.findLast(
      (other) => other.rowIndex < cell.rowIndex && containsCenterX(other.box, cell.box)
    )
  );
}

/**
 * Returns the text of cells that hold no schedule of their own, as passages in reading order.
 * A month cell is repeated before each cell that it governs, and a label joins its value.
 */
export function flattenCells(cells) {
  const monthCells = cells.filter(parseMonthCell);
  const filledCells = mergeDayLists(
    cells.filter((cell) => cell.text !== "" && !monthCells.includes(cell))
  );
  const passages = [];
  let labelCell = null;
  for (const cell of filledCells) {
    const rows = sortInReadingOrder(joinRowFragments(cell.lines.map(createPassage)));
    if (labelCell && rows.length > 0 && sharesRow(labelCell, cell)) {
      rows[0] = { ...joinRow([labelCell, rows[0]]), box: rows[0].box };
    }
    labelCell = isLabelOnly(cell.text) ? cell : null;
    const monthCell = containsDate(cell.text) && findMonthCell(cell, monthCells);
    if (monthCell) passages.push(monthCell);
    passages.push(...(labelCell ? [cell] : rows));
  }
  return joinWrappedLines(passages);
}
