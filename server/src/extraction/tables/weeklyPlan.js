import { countMatches } from "../../collections.js";
import { alignDays } from "../dates/alignDays.js";
import { SCHOOL_DAYS_PER_WEEK, isWeekday } from "../grammar/weekdays.js";
import { containsCenterX } from "../text/boxes.js";
import { joinPassages } from "../text/passages.js";
import { groupCells } from "./cells.js";
import {
  UNREAD_DAY,
  countConsecutiveDays,
  isMonthRow,
  parseMonthCell,
  readDay,
  readWeekday
} from "./dayCell.js";
import { createDayDrafts } from "./dayDrafts.js";
import { getHeaderRole, readFields } from "./fieldRoles.js";
import { assignRowRoles } from "./rowRoles.js";

const MIN_DAY_COUNT = 3;
const MIN_FULL_DATE_COUNT = 2;
const MAX_UNLABELED_WEEK_COUNT = 2;

/** Splits a header cell into its day, on the first one or two rows, and the rows after it. */
function readHeader(cell) {
  const dayRowCount = cell.rows[1] && isWeekday(cell.rows[1].text) ? 2 : 1;
  const dayRows = cell.rows.slice(0, dayRowCount);
  const reading = dayRows.length > 0 ? readDay(joinPassages(dayRows, "")) : null;
  return { reading, titleRows: reading ? cell.rows.slice(dayRowCount) : [] };
}

function isWeekdayRow(row = []) {
  const weekdayCount = countMatches(row, (cell) => isWeekday(cell.text));
  return weekdayCount >= MIN_DAY_COUNT && weekdayCount > row.length / 2;
}

function isDateRow(row, index, rows) {
  const readings = row.flatMap((cell) => readHeader(cell).reading ?? []);
  if (readings.length < MIN_DAY_COUNT || isMonthRow(row)) return false;
  if (countConsecutiveDays(readings.map(({ day }) => day)) === 0) return false;
  const fullDateCount = countMatches(readings, ({ mention, weekday }) => mention || weekday);
  const isBesideWeekdays = isWeekdayRow(rows[index - 1]) || isWeekdayRow(rows[index + 1]);
  return fullDateCount >= MIN_FULL_DATE_COUNT || isBesideWeekdays;
}

/** Leading cells without a day are row labels, unless the week would then be short of Monday. */
function removeLabelCells(dateRow) {
  const firstDayIndex = dateRow.findIndex(
    (cell) => readHeader(cell).reading && !parseMonthCell(cell)
  );
  const maxLabelCount = Math.max(1, dateRow.length - SCHOOL_DAYS_PER_WEEK);
  return dateRow.slice(Math.min(firstDayIndex, maxLabelCount));
}

function extractWeek([dateRow, ...otherRows], weekdayRow, context) {
  const columns = removeLabelCells(dateRow);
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
  const bodyRows = otherRows.filter((row) => row !== weekdayRow);
  const fields = assignRowRoles(bodyRows, columns);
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
function isMonthCalendar(rows, dateRowIndexes) {
  const weekdayRow = rows.slice(0, dateRowIndexes[0]).find(isWeekdayRow);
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
  const dateRowIndexes = rows.flatMap((row, index) => (isDateRow(row, index, rows) ? [index] : []));
  if (dateRowIndexes.length === 0 || isMonthCalendar(rows, dateRowIndexes)) return null;
  const drafts = dateRowIndexes.flatMap((rowIndex, weekIndex) => {
    const weekdayRow = [rows[rowIndex + 1], rows[rowIndex - 1]].find(isWeekdayRow);
    return extractWeek(rows.slice(rowIndex, dateRowIndexes[weekIndex + 1]), weekdayRow, context);
  });
  return { drafts, usedCells: rows.flat() };
}
