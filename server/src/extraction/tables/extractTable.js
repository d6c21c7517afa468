import { parseMonthHeading } from "../grammar/headings.js";
import { extractCalendarGrid } from "./calendarGrid.js";
import { prepareCells } from "./cells.js";
import { extractDayTable } from "./dayTable.js";
import { flattenCells } from "./textCells.js";
import { extractWeeklyPlan } from "./weeklyPlan.js";

// A year planner has about 1,500 cells. Anything larger is graph paper or a pattern.
const MAX_CELL_COUNT = 2000;
// Each returns `{ drafts, usedCells }`, or null when the table is not of its layout.
const TABLE_EXTRACTORS = [extractWeeklyPlan, extractCalendarGrid, extractDayTable];

/**
 * Returns the `drafts` of a table, and as `passages` the text that no layout accounts for.
 * `context` is the page's, with the `month` and the `topic` of the section that the table is in.
 */
export function extractTable(table, context) {
  if (table.cells.length > MAX_CELL_COUNT) return { drafts: [], passages: [] };
  const cells = prepareCells(table);
  const titleMonths = cells
    .filter((cell) => cell.rowIndex === 0)
    .flatMap((cell) => parseMonthHeading(cell.text) ?? []);
  const tableContext = titleMonths.length === 1 ? { ...context, month: titleMonths[0] } : context;
  for (const extractLayout of TABLE_EXTRACTORS) {
    const result = extractLayout(cells, tableContext);
    if (!result) continue;
    const usedCells = new Set(result.usedCells);
    return {
      drafts: result.drafts,
      passages: flattenCells(cells.filter((cell) => !usedCells.has(cell)))
    };
  }
  return { drafts: [], passages: flattenCells(cells) };
}
