import { isWeekday } from "../grammar/weekdays.js";
import { assignColumnRoles } from "./columnRoles.js";
import { UNREAD_DAY, readDay, readWeekday } from "./dayCell.js";
import { findWeekdayCell } from "./dayColumns.js";
import { getContentCells, listMonthMarkers } from "./panels.js";

/**
 * A weekday that is in no narrow cell to the right of its day may be the row's first other cell.
 */
function findLeadingWeekdayCell([firstCell]) {
  return firstCell?.text.length === 1 && isWeekday(firstCell.text) ? firstCell : undefined;
}

/** Returns the reading of a row for alignDays. `monthMarker` is the nearest one at or above it. */
function createRowReading({ dayCell, weekdayCell, monthMarker }, context) {
  const printedDay = readDay(dayCell) ?? UNREAD_DAY;
  // A month on the day's own row is as good as one in the day cell.
  const rowMonth = monthMarker?.rowIndex === dayCell.rowIndex ? monthMarker.month : null;
  return {
    ...printedDay,
    ...(weekdayCell && readWeekday(weekdayCell)),
    month: printedDay.month ?? rowMonth,
    headingMonth: monthMarker?.month ?? context.month,
    step: 1,
    // A blank day cell either continues the day above it or has a number that was not read.
    mayRepeat: dayCell.text === "" && !weekdayCell
  };
}

/** Returns `{ dayCell, weekdayCell, reading, fields }` for each day of a panel. */
export function readDayRows(panel, context) {
  const monthMarkers = listMonthMarkers(panel);
  return panel.dayCells.map((dayCell) => {
    const contentCells = getContentCells(dayCell, panel);
    const weekdayCell =
      findWeekdayCell(dayCell, panel.cells) ?? findLeadingWeekdayCell(contentCells);
    const monthMarker = monthMarkers.findLast(({ rowIndex }) => rowIndex <= dayCell.rowIndex);
    const fieldCells = contentCells.filter((cell) => cell !== weekdayCell);
    return {
      dayCell,
      weekdayCell,
      reading: createRowReading({ dayCell, weekdayCell, monthMarker }, context),
      fields: assignColumnRoles(fieldCells, dayCell, panel)
    };
  });
}
