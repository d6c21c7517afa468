import { findUnruledTables } from "../tables/unruledTables.js";
import { joinWrappedLines } from "./paragraphs.js";
import { createPassage } from "./passages.js";
import { sortInReadingOrder } from "./readingOrder.js";
import { joinRowFragments } from "./rows.js";

// "1/2" in the footer is not 2 January.
const PAGE_NUMBER = /^\d ?\/ ?\d$/;
const FOOTER_TOP_RATIO = 0.9;

/** Returns the page's paragraphs (passages) and tables (`{ table, box }`) in reading order. */
export function listBlocks(page) {
  const isPageNumber = ({ text, box }) =>
    PAGE_NUMBER.test(text) && box.y > page.height * FOOTER_TOP_RATIO;
  const unruled = findUnruledTables(page.lines.filter((line) => !isPageNumber(line)));
  const rows = joinRowFragments(unruled.lines.map(createPassage));
  const tables = [...page.tables, ...unruled.tables].map((table) => ({ table, box: table.box }));
  return joinWrappedLines(sortInReadingOrder([...rows, ...tables]));
}
