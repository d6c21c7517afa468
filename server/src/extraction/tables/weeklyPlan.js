import { setDay } from "date-fns";
import { countMatches } from "../../collections.js";
import { joinPassages } from "../../document/passages.js";
import { containsCenterX } from "../../document/structure/boxes.js";
import { getHeaderRole } from "../../japanese/tableHeaders.js";
import { SCHOOL_DAYS_PER_WEEK, isWeekday, parseWeekday } from "../../japanese/weekdays.js";
import {
  UNREAD_DAY,
  countConsecutiveDays,
  groupCells,
  isMonthRow,
  parseMonthCell,
  readDay,
  readWeekday
} from "./dayCell.js";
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
  const fullDateCount = countMatches(readings, ({ expression, weekday }) => expression || weekday);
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

function readWeek([dateRow, ...otherRows], weekdayRow) {
  const columns = removeLabelCells(dateRow);
  const fields = assignRowRoles(
    otherRows.filter((row) => row !== weekdayRow),
    columns
  );
  return columns.map((column) => {
    const { reading, titleRows } = readHeader(column);
    const weekdayCell = weekdayRow?.find((cell) => containsCenterX(column.box, cell.box));
    const headerField = { cell: { ...column, rows: titleRows }, role: "title" };
    const ownFields = fields.filter(({ cell }) => containsCenterX(cell.box, column.box));
    return {
      reading: {
        ...(reading ?? UNREAD_DAY),
        ...(weekdayCell && readWeekday(weekdayCell)),
        step: 1
      },
      dayPassage: column,
      fieldRows: [[headerField, ...ownFields]]
    };
  });
}

/** A timetable may head its columns with weekdays only, and print the week's dates in its title. */
function readUndatedWeek(rows, { weekDay }) {
  const headerIndex = rows.findIndex(isWeekdayRow);
  if (!weekDay || headerIndex === -1 || isWeekday(rows[headerIndex][0].text)) return null;
  const columns = rows[headerIndex].filter((cell) => isWeekday(cell.text));
  const fields = assignRowRoles(rows.slice(headerIndex + 1), columns);
  const days = columns.map((column) => {
    const date = setDay(weekDay, parseWeekday(column.text), { weekStartsOn: 1 });
    return {
      reading: {
        ...UNREAD_DAY,
        month: date.getMonth() + 1,
        day: date.getDate(),
        ...readWeekday(column),
        step: 1
      },
      dayPassage: column,
      fieldRows: [fields.filter(({ cell }) => containsCenterX(cell.box, column.box))]
    };
  });
  return { runs: [days], usedCells: rows.flat() };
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

/** Reads a timetable with one column a day, and labeled rows such as 行事 and 持ち物. */
export function readWeeklyPlan(cells, page) {
  const rows = groupCells(cells, "rowIndex").filter((row) => row.length >= MIN_DAY_COUNT);
  const dateRowIndexes = rows.flatMap((row, index) => (isDateRow(row, index, rows) ? [index] : []));
  if (dateRowIndexes.length === 0) return readUndatedWeek(rows, page);
  if (isMonthCalendar(rows, dateRowIndexes)) return null;
  const runs = dateRowIndexes.map((rowIndex, weekIndex) => {
    const weekdayRow = [rows[rowIndex + 1], rows[rowIndex - 1]].find(isWeekdayRow);
    return readWeek(rows.slice(rowIndex, dateRowIndexes[weekIndex + 1]), weekdayRow);
  });
  return { runs, usedCells: rows.flat() };
}
