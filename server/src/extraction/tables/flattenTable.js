import { containsCenterX, sharesRow } from "../../document/structure/boxes.js";
import { containsDate } from "../../japanese/dates.js";
import { parseMonthHeading } from "../../japanese/headings.js";
import { isLabelOnly } from "../../japanese/labels.js";
import { alignDays } from "../dates/alignDays.js";
import { readCalendarGrid } from "./calendarGrid.js";
import { createDayBlocks } from "./createDayBlocks.js";
import { groupCells, parseMonthCell } from "./dayCell.js";
import { readDayTable } from "./dayTable.js";
import { readWeeklyPlan } from "./weeklyPlan.js";

// Each returns `{ runs, usedCells }`, or null when the table is not of its layout. A run is a list
// of days in calendar order, and a day is `{ reading, dayPassage, fieldRows }`: its reading for
// alignDays, its printed number, and for each of its rows a list of `{ cell, role, header }`.
const LAYOUT_READERS = [readWeeklyPlan, readCalendarGrid, readDayTable];

/** In an annual plan, the month is in the cell to the left of its dated lines, or above them. */
function findMonthCell(cell, monthCells) {
  return (
    monthCells.findLast((other) => sharesRow(other, cell) && other.box.x < cell.box.x) ??
    monthCells.findLast(
      (other) => other.rowIndex < cell.rowIndex && containsCenterX(other.box, cell.box)
    )
  );
}

/** Lists the text of cells that hold no schedule. A month is repeated before each of its cells. */
function listTextBlocks(cells) {
  const monthCells = cells.filter(parseMonthCell);
  return cells
    .filter((cell) => !parseMonthCell(cell))
    .flatMap((cell) => {
      const monthCell = containsDate(cell.text) && findMonthCell(cell, monthCells);
      const heading = monthCell && {
        ...monthCell,
        type: "heading",
        textSize: 1,
        hasGapAbove: true
      };
      return heading ? [heading, ...cell.blocks] : cell.blocks;
    });
}

/** "実施日 | 6/9" above "場所 | 校庭" lists the fields of one event, and no days. */
function isFieldTable(cells) {
  const [firstColumn, ...otherColumns] = groupCells(cells, "columnIndex");
  return otherColumns.length === 1 && firstColumn.every(({ text }) => isLabelOnly(text));
}

function readLayout(cells, page) {
  for (const readTable of isFieldTable(cells) ? [] : LAYOUT_READERS) {
    const layout = readTable(cells, page);
    if (layout) return layout;
  }
  return { runs: [], usedCells: [] };
}

/** Rewrites a table as the blocks of a list: a dated row for each event, followed by its fields. */
export function flattenTable({ cells }, section, page) {
  const titleMonths = cells
    .filter((cell) => cell.rowIndex === 0)
    .flatMap((cell) => parseMonthHeading(cell.text) ?? []);
  const headingMonth = titleMonths.length === 1 ? titleMonths[0] : section.month;
  const { runs, usedCells } = readLayout(cells, page);
  const days = runs.flatMap((run) => {
    const readings = run.map(({ reading }) => ({
      ...reading,
      headingMonth: reading.headingMonth ?? headingMonth
    }));
    return alignDays(readings, page).map((alignedDay, index) => ({ ...run[index], ...alignedDay }));
  });
  const usedCellSet = new Set(usedCells);
  const headingText = `${section.heading?.text ?? ""} ${page.title?.text ?? ""}`;
  return [
    ...createDayBlocks(days, headingText),
    ...listTextBlocks(cells.filter((cell) => !usedCellSet.has(cell)))
  ];
}
