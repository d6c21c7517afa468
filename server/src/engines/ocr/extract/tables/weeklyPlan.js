import { alignDays } from "../dates/alignDays.js";
import { isItemList } from "../grammar/items.js";
import { isWeekday } from "../grammar/weekdays.js";
import { getCenterX } from "../text/boxes.js";
import { joinPassages } from "../text/passages.js";
import { hasEventEnding } from "../vocabulary/words.js";
import { containsCenterX, groupCells } from "./cells.js";
import { UNREAD_DAY, parseMonthCell, readDay, readWeekday } from "./dayCell.js";
import { createDayDrafts } from "./dayDrafts.js";
import { getHeaderRole, readFields } from "./fieldRoles.js";

const MIN_DAY_COUNT = 3;
const MAX_UNLABELED_WEEK_COUNT = 2;

/** Splits a header cell into its day, on the first one or two rows, and the rows after it. */
function readHeader(cell) {
  const dayRowCount = cell.rows[1] && isWeekday(cell.rows[1].text) ? 2 : 1;
  const dayRows = cell.rows.slice(0, dayRowCount);
  const reading = dayRows.length > 0 ? readDay(joinPassages(dayRows, "")) : null;
  return { reading, titleRows: reading ? cell.rows.slice(dayRowCount) : [] };
}

function isWeekdayRow(row = []) {
  const weekdayCount = row.filter((cell) => isWeekday(cell.text)).length;
  return weekdayCount >= MIN_DAY_COUNT && weekdayCount * 2 > row.length;
}

function isDateRow(row, index, rows) {
  const readings = row.flatMap((cell) => readHeader(cell).reading ?? []);
  if (readings.length < MIN_DAY_COUNT || row.filter(parseMonthCell).length > 1) return false;
  const hasDates = readings.filter(({ mention, weekday }) => mention || weekday).length >= 2;
  const isBesideWeekdays = isWeekdayRow(rows[index - 1]) || isWeekdayRow(rows[index + 1]);
  const isConsecutive = readings.some(({ day }, at) => day - readings[at - 1]?.day === 1);
  return isConsecutive && (hasDates || isBesideWeekdays);
}

/** A row whose label is missing or unread is recognized by what its cells hold. */
function inferRole(cells, canBeTitle) {
  const texts = cells
    .filter((cell) => cell.text !== "")
    .map((cell) => joinPassages(cell.rows, " ").text);
  const holdsMostly = (predicate) => texts.filter(predicate).length * 2 > texts.length;
  if (holdsMostly(isItemList)) return "items";
  const isTitle = (text) => text.length > 2 && hasEventEnding(text);
  return canBeTitle && holdsMostly(isTitle) ? "title" : null;
}

function getRowRole(label, cells, index) {
  const role = getHeaderRole(label);
  if (role === null) return inferRole(cells, index === 0) ?? "ignored";
  // A 連絡 row often holds the events or the items; a 時刻 row holds dismissal times.
  if (role === "note") return inferRole(cells, true) ?? role;
  return role === "time" ? "ignored" : role;
}

function assignRoles(bodyRows, columns) {
  return bodyRows.flatMap((row, index) => {
    const dayCells = row.filter((cell) => getCenterX(cell.box) > columns[0].box.x);
    const label = row
      .filter((cell) => !dayCells.includes(cell))
      .map((cell) => cell.text)
      .join("");
    const role = getRowRole(label, dayCells, index);
    return dayCells.map((cell) => ({ cell, role }));
  });
}

function extractWeek([dateRow, ...otherRows], weekdayRow, context) {
  // Leading cells without a day are row labels, unless the week would then be short of Monday.
  const labelCount = dateRow.findIndex((cell) => readHeader(cell).reading && !parseMonthCell(cell));
  const columns = dateRow.slice(Math.min(labelCount, Math.max(1, dateRow.length - 5)));
  const headers = columns.map(readHeader);
  const readings = columns.map((column, index) => {
    const weekdayCell = weekdayRow?.find((cell) => containsCenterX(column.box, cell.box));
    const weekday = weekdayCell && readWeekday(weekdayCell);
    return {
      ...(headers[index].reading ?? UNREAD_DAY),
      ...weekday,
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
    const headerField = { cell: { ...column, rows: headers[index].titleRows }, role: "title" };
    const content = readFields([
      headerField,
      ...fields.filter(({ cell }) => containsCenterX(cell.box, column.box))
    ]);
    return createDayDrafts({
      day,
      ...content,
      passages: [column.rows[0], ...content.passages].filter(Boolean)
    });
  });
}

/** A month calendar also has rows of dates, but no column of labels before its weekdays. */
function isMonthCalendar(rows, dateIndexes) {
  const weekdayRow = rows.slice(0, dateIndexes[0]).find(isWeekdayRow);
  if (weekdayRow && isWeekday(weekdayRow[0].text)) return true;
  const countDays = (row) =>
    new Set(row.flatMap((cell) => readHeader(cell).reading?.day ?? [])).size;
  const weekCount = rows.filter((row) => countDays(row) >= MIN_DAY_COUNT).length;
  const isLabel = (cell) =>
    !/\d/.test(cell.text) && ["title", "items"].includes(getHeaderRole(cell.text));
  return weekCount > MAX_UNLABELED_WEEK_COUNT && !rows.some(([cell]) => isLabel(cell));
}

/** Extracts a timetable with one column a day, and labeled rows such as 行事 and 持ち物. */
export function extractWeeklyPlan(cells, context) {
  const rows = groupCells(cells, "rowIndex").filter((row) => row.length >= MIN_DAY_COUNT);
  const dateIndexes = rows.flatMap((row, index) => (isDateRow(row, index, rows) ? [index] : []));
  if (dateIndexes.length === 0 || isMonthCalendar(rows, dateIndexes)) return null;
  const drafts = dateIndexes.flatMap((rowIndex, weekIndex) => {
    const weekdayRow = [rows[rowIndex + 1], rows[rowIndex - 1]].find(isWeekdayRow);
    return extractWeek(rows.slice(rowIndex, dateIndexes[weekIndex + 1]), weekdayRow, context);
  });
  return { drafts, usedCells: rows.flat() };
}
