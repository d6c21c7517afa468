import { calculateSum } from "../../collections.js";
import { mapLineLists } from "./pageLines.js";

function moveDown(page, distance) {
  const moveBox = (item) => ({ ...item, box: { ...item.box, y: item.box.y + distance } });
  const { lines, tables } = mapLineLists(page, (lineList) => lineList.map(moveBox));
  return {
    sheets: page.sheets.map(moveBox),
    lines,
    tables: tables.map((table) => ({ ...moveBox(table), cells: table.cells.map(moveBox) }))
  };
}

/** Joins the recognized sheets of one photo into a page, each below the one before it. */
export function stackSheets(pages) {
  const measureHeight = (upperPages) => calculateSum(upperPages, ({ height }) => height);
  const moved = pages.map((page, index) => moveDown(page, measureHeight(pages.slice(0, index))));
  return {
    width: Math.max(...pages.map(({ width }) => width)),
    height: measureHeight(pages),
    quarterTurnCount: pages[0].quarterTurnCount,
    sheets: moved.flatMap(({ sheets }) => sheets),
    lines: moved.flatMap(({ lines }) => lines),
    tables: moved.flatMap(({ tables }) => tables)
  };
}
