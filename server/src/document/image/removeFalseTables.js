import { countMatches } from "../../collections.js";
import { listLines } from "./pageLines.js";

const MIN_FILLED_CELL_COUNT = 3;

/** A frame with a tab, or a drawing, also has a grid of rules. Its lines join those of the page. */
export function removeFalseTables(page) {
  const isTable = ({ cells }) =>
    countMatches(cells, ({ lines }) => lines.length > 0) >= MIN_FILLED_CELL_COUNT;
  const frames = page.tables.filter((table) => !isTable(table));
  return {
    ...page,
    lines: listLines({ lines: page.lines, tables: frames }),
    tables: page.tables.filter(isTable)
  };
}
