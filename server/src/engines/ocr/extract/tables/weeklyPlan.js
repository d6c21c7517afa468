import { alignDays } from "../dates/alignDays.js";
import { isItemList } from "../grammar/items.js";
import { parseWeekday } from "../grammar/weekdays.js";
import { endsLikeEvent } from "../vocabulary/words.js";
import { containsCenterX, groupCells } from "./cells.js";
import { UNREAD_DAY, readDay, readWeekday } from "./dayCell.js";
import { createDayDrafts } from "./dayDrafts.js";
import { getHeaderRole, readFields } from "./fieldRoles.js";

const MIN_DAY_COUNT = 3;
const MAX_REMAINDER_LENGTH = 2;

function isDayHeader(cell) {
  const reading = readDay(cell);
  return reading !== null && reading.remainder.length <= MAX_REMAINDER_LENGTH;
}

const isWeekdayRow = (row) =>
  row?.filter((cell) => parseWeekday(cell.text) !== null).length >= MIN_DAY_COUNT;

function isDateRow(row, index, rows) {
  const dayCells = row.filter(isDayHeader);
  const hasDates =
    dayCells.filter((cell) => readDay(cell).mention || readDay(cell).weekday).length >= 2;
  const isBesideWeekdays = isWeekdayRow(rows[index - 1]) || isWeekdayRow(rows[index + 1]);
  const days = dayCells.map((cell) => readDay(cell).day);
  const isAscending = days.filter((day, dayIndex) => day - days[dayIndex - 1] === 1).length >= 1;
  return dayCells.length >= MIN_DAY_COUNT && isAscending && (hasDates || isBesideWeekdays);
}

/** A row whose label is missing or unread is recognized by what its cells hold. */
function inferRole(cells, isFirstRow) {
  const texts = cells.map((cell) => cell.rows.map((row) => row.text).join(" ")).filter(Boolean);
  const holdsMostly = (predicate) => texts.filter(predicate).length * 2 > texts.length;
  if (holdsMostly(isItemList)) return "items";
  return isFirstRow && holdsMostly((text) => text.length > 2 && endsLikeEvent(text))
    ? "title"
    : "ignored";
}

function assignRoles(bodyRows, columns) {
  return bodyRows.flatMap((row, index) => {
    const dayCells = row.filter((cell) => cell.box.x + cell.box.width / 2 > columns[0].box.x);
    const label = row
      .filter((cell) => !dayCells.includes(cell))
      .map((cell) => cell.text)
      .join("");
    const role = getHeaderRole(label) ?? inferRole(dayCells, index === 0);
    return dayCells.map((cell) => ({ cell, role: role === "time" ? "ignored" : role }));
  });
}

function extractWeek([dateRow, ...otherRows], weekdayRow, context) {
  const hasLabelColumn = !isDayHeader(dateRow[0]);
  const columns = dateRow.slice(hasLabelColumn ? 1 : 0);
  const readings = columns.map((column) => {
    const weekdayCell = weekdayRow?.find((cell) => containsCenterX(column.box, cell.box));
    const reading = readDay(column) ?? UNREAD_DAY;
    return {
      ...reading,
      ...(weekdayCell && readWeekday(weekdayCell)),
      step: 1,
      headingMonth: context.month
    };
  });
  const fields = assignRoles(
    otherRows.filter((row) => row !== weekdayRow),
    columns
  );
  return alignDays(readings, context).flatMap((day, index) => {
    const column = columns[index];
    const content = readFields(fields.filter(({ cell }) => containsCenterX(cell.box, column.box)));
    return createDayDrafts({ day, ...content, passages: [...column.rows, ...content.passages] });
  });
}

/** Extracts a timetable with one column a day, and labeled rows such as 行事 and 持ち物. */
export function extractWeeklyPlan(cells, context) {
  const rows = groupCells(cells, "rowIndex").filter((row) => row.length >= MIN_DAY_COUNT);
  const dateIndexes = rows.flatMap((row, index) => (isDateRow(row, index, rows) ? [index] : []));
  const hasLabels = rows.some(([cell]) => getHeaderRole(cell.text) !== null && !readDay(cell));
  if (dateIndexes.length === 0 || (!hasLabels && (isWeekdayRow(rows[0]) || dateIndexes.length > 2)))
    return null;
  const drafts = dateIndexes.flatMap((rowIndex, weekIndex) => {
    const weekdayRow = [rows[rowIndex + 1], rows[rowIndex - 1]].find(isWeekdayRow);
    return extractWeek(rows.slice(rowIndex, dateIndexes[weekIndex + 1]), weekdayRow, context);
  });
  return { drafts, usedCells: rows.flat() };
}
