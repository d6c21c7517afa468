import { alignDays } from "../dates/alignDays.js";
import { isSentence } from "../grammar/phrases.js";
import { parseWeekday } from "../grammar/weekdays.js";
import { getMedian, getRight } from "../text/boxes.js";
import { containsCenterX, createRows, getLegibleRows, groupCells } from "./cells.js";
import { UNREAD_DAY, readDay } from "./dayCell.js";
import { createDayDrafts } from "./dayDrafts.js";
import { joinTitleRows } from "./wrappedCell.js";

const MIN_COLUMN_COUNT = 5;
const MIN_WEEKDAY_COUNT = 3;
const MAX_DAY_CELL_COLUMNS = 2.5;
const NUMBER_AND_TITLE = /^(\d{1,2})(?: |(?=[^\d\s年時:・/〜月日校学歳(.、]{2}))(.+)/;

/** Returns the cells of a header row with their weekdays, which most of the cells must confirm. */
function readWeekdayHeader(row) {
  const medianWidth = getMedian(row.map((cell) => cell.box.width));
  const cells = row.filter((cell) => cell.box.width > medianWidth / 3);
  const firstWeekdays = cells.flatMap((cell, index) => {
    const weekday = parseWeekday(cell.text.replace(/[A-Za-z.]{3,}/, ""));
    return weekday === null ? [] : [(weekday - index + 14) % 7];
  });
  const firstWeekday = getMedian(firstWeekdays);
  const agreeingCount = firstWeekdays.filter((weekday) => weekday === firstWeekday).length;
  if (cells.length < MIN_COLUMN_COUNT || cells.length > 8 || agreeingCount * 2 <= cells.length)
    return null;
  return cells.map((cell, index) => ({ ...cell, weekday: (firstWeekday + index) % 7 }));
}

/** Separates the day number from the rows of a day's cell. */
function readDayRows(rows) {
  if (rows.length === 0) return { reading: UNREAD_DAY, titleRows: [] };
  const [firstRow, ...otherRows] = rows;
  const [, number, title] = firstRow.text.match(NUMBER_AND_TITLE) ?? [];
  const reading = readDay(firstRow) ?? (number && readDay({ ...firstRow, text: number }));
  if (!reading)
    return { reading: UNREAD_DAY, titleRows: firstRow.text.length <= 2 ? otherRows : rows };
  const remainder = reading.remainder || (reading.mention ? "" : title?.replace(/^\d$/, ""));
  return {
    reading,
    titleRows: remainder ? [{ ...firstRow, text: remainder }, ...otherRows] : otherRows
  };
}

/** A header printed white on black is unread, but weeks of consecutive numbers still show a grid. */
function findUnlabeledColumns(rows) {
  const weekRows = rows.filter((row) => {
    const days = row.map((cell) => readDayRows(cell.rows).reading.day);
    const consecutiveCount = days.filter(
      (day, index) => days[index - 1] && day === days[index - 1] + 1
    ).length;
    return row.length >= MIN_COLUMN_COUNT && row.length <= 7 && consecutiveCount >= 3;
  });
  return weekRows.length >= 2
    ? weekRows.reduce((best, row) => (row.length > best.length ? row : best))
    : null;
}

/** A line that crosses a column border belongs to a callout, not to a day. */
function getColumnLines(cells, column) {
  const tolerance = column.box.width / 10;
  return cells
    .flatMap((cell) => cell.lines)
    .filter(({ box }) => containsCenterX(column.box, box))
    .filter(
      ({ box }) =>
        box.x > column.box.x - tolerance && getRight(box) < getRight(column.box) + tolerance
    );
}

/** Joins table rows into weeks: a row without day numbers continues the week above it. */
function groupWeeks(rows, columns) {
  const weeks = [];
  for (const row of rows) {
    const numberCount = columns.filter(
      (column) => readDayRows(createRows(getColumnLines(row, column))).reading.day !== null
    ).length;
    if (weeks.length === 0 || numberCount >= 2 || (numberCount === 1 && row === rows.at(-1)))
      weeks.push([]);
    weeks.at(-1).push(...row);
  }
  return weeks;
}

/** Extracts a month calendar with a weekday header and five to seven columns. */
export function extractCalendarGrid(cells, context) {
  const rows = groupCells(cells, "rowIndex");
  const headerIndex = rows.findIndex(readWeekdayHeader);
  const columns =
    headerIndex === -1 ? findUnlabeledColumns(rows) : readWeekdayHeader(rows[headerIndex]);
  if (!columns) return null;
  const maxWidth = MAX_DAY_CELL_COLUMNS * getMedian(columns.map((column) => column.box.width));
  const isNoteCell = (cell) => cell.box.width > maxWidth && isSentence(cell.text);
  const bodyRows = rows
    .slice(headerIndex + 1)
    .map((row) => row.filter((cell) => !isNoteCell(cell)))
    .filter((row) => row.length >= MIN_WEEKDAY_COUNT);
  const days = groupWeeks(bodyRows, columns).flatMap((week) =>
    columns.map((column, index) => {
      const dayRows = createRows(getColumnLines(week, column));
      const { reading, titleRows } = readDayRows(dayRows);
      const step = index === 0 ? Math.max(1, 8 - columns.length) : 1;
      const weekday = column.weekday ?? reading.weekday;
      return {
        column,
        dayRows,
        titleRows,
        reading: { ...reading, weekday, weekdayConfidence: 0, step, headingMonth: context.month }
      };
    })
  );
  if (days.filter(({ reading }) => reading.day !== null).length < MIN_COLUMN_COUNT) return null;
  const alignedDays = alignDays(
    days.map((day) => day.reading),
    context
  );
  const drafts = days.flatMap(({ column, dayRows, titleRows }, index) =>
    createDayDrafts({
      day: alignedDays[index],
      titleTexts: joinTitleRows(getLegibleRows(titleRows), column.box),
      passages: dayRows
    })
  );
  return { drafts, usedCells: [...(rows[headerIndex] ?? []), ...bodyRows.flat()] };
}
