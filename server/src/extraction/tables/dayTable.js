import { calculateMedian } from "../../collections.js";
import { sharesRow } from "../../document/structure/boxes.js";
import { isWeekday } from "../../japanese/weekdays.js";
import { UNREAD_DAY, groupCells, readDay, readWeekday } from "./dayCell.js";
import { findDayColumns, findWeekdayCell } from "./dayColumns.js";
import { findPanels, getContentCells, getHeaderCells, listMonthMarkers } from "./panels.js";
import { assignColumnRoles } from "./columnRoles.js";

// A cell this short is a mark or a class name, and not worth reading as prose.
const MAX_MARK_LENGTH = 6;
const MIN_MONTH_LENGTH = 28;

/** Returns the cell that a ditto mark repeats, and any other cell as it is. */
function resolveDitto(cell, cells) {
  if (cell.text !== "〃") return cell;
  const isAbove = (other) =>
    other.columnIndex === cell.columnIndex && other.rowIndex < cell.rowIndex;
  return cells.findLast((other) => isAbove(other) && other.text !== "〃") ?? cell;
}

/** Returns the reading of a row for alignDays. `monthMarker` is the nearest one at or above it. */
function createRowReading(dayCell, weekdayCell, monthMarker) {
  const printedDay = readDay(dayCell) ?? UNREAD_DAY;
  // A month on the day's own row is as good as one in the day cell.
  const rowMonth = monthMarker?.rowIndex === dayCell.rowIndex ? monthMarker.month : null;
  return {
    ...printedDay,
    ...(weekdayCell && readWeekday(weekdayCell)),
    month: printedDay.month ?? rowMonth,
    headingMonth: monthMarker?.month,
    isMonthGuessed: monthMarker?.isGuessed,
    step: 1,
    // A blank day cell either continues the day above it or has a number that was not read.
    mayRepeat: dayCell.text === "" && !weekdayCell
  };
}

/** A day cell merged over several rows has one group of fields, and of events, for each row. */
function splitFieldRows(fields) {
  const titleCells = fields.filter(({ role }) => role === "title").map(({ cell }) => cell);
  if (titleCells.length === 0) return [fields];
  return groupCells(titleCells, "rowIndex").map(([titleCell]) =>
    fields.filter(({ cell }) => sharesRow(cell, titleCell))
  );
}

function readPanel(panel) {
  const monthMarkers = listMonthMarkers(panel);
  const headerCells = getHeaderCells(panel);
  const lineHeight = calculateMedian(panel.dayCells.flatMap((cell) => cell.lineHeight ?? []));
  const days = panel.dayCells.map((dayCell) => {
    const contentCells = getContentCells(dayCell, panel);
    // In a planner the weekday is not beside the day, but is the first cell of its month.
    const leadingCell = contentCells.slice(0, 1).find(({ text }) => isWeekday(text));
    const weekdayCell = findWeekdayCell(dayCell, panel.cells) ?? leadingCell;
    const monthMarker = monthMarkers.findLast(({ rowIndex }) => rowIndex <= dayCell.rowIndex);
    const fields = assignColumnRoles(
      contentCells.filter((cell) => cell !== weekdayCell),
      dayCell,
      headerCells,
      lineHeight
    );
    return {
      reading: createRowReading(dayCell, weekdayCell, monthMarker),
      dayPassage: dayCell,
      fieldRows: splitFieldRows(
        fields.map((field) => ({ ...field, cell: resolveDitto(field.cell, panel.cells) }))
      ),
      // A cell without a role is left to be read as prose.
      usedCells: [
        dayCell,
        weekdayCell,
        ...fields.filter(({ role }) => role).map(({ cell }) => cell)
      ],
      isBlank: contentCells.every(({ text }) => text === "")
    };
  });
  // A planner has a row for the 31st in every month.
  return days.filter(({ reading, isBlank }) => !isBlank || !(reading.day > MIN_MONTH_LENGTH));
}

/** Reads a table with one row a day: 日 | 曜 | 行事 | 持ち物, or 日にち | 行事 | 時間. */
export function readDayTable(cells) {
  const dayColumns = findDayColumns(cells);
  if (dayColumns.length === 0) return null;
  const panels = findPanels(cells, dayColumns);
  const days = panels.flatMap(readPanel);
  const headerCells = panels
    .flatMap(getHeaderCells)
    .filter(({ text }) => text.length <= MAX_MARK_LENGTH);
  return {
    days,
    usedCells: [...dayColumns.flat(), ...headerCells, ...days.flatMap((day) => day.usedCells)]
  };
}
