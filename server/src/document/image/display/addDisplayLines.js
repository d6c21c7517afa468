import { compareLines, getMeanConfidence, listLines, mapLineLists } from "../pageLines.js";
import { outscores } from "../recognize/scoreLine.js";
import { areRivals, getArea, measureOverlap } from "./rivalLines.js";

const MIN_KEPT_CONFIDENCE = 0.75;
const MIN_SHARE_IN_CELL = 0.9;

/** Replacing a legible line by a part of it could lose the month of a date. */
function isTruncated(rival, line) {
  const { x, width, height } = rival.box;
  const sharedWidth = Math.min(x + width, line.box.x + line.box.width) - Math.max(x, line.box.x);
  return getMeanConfidence(rival) >= MIN_KEPT_CONFIDENCE && width - sharedWidth > height;
}

function canReplaceRivals(line, pageLines) {
  const rivals = pageLines.filter((other) => areRivals(line, other));
  return outscores(line, rivals) && !rivals.some((rival) => isTruncated(rival, line));
}

/** Adds the recognized `displayLines` to `page`, in place of the lines that read the same print worse. */
export function addDisplayLines(page, displayLines) {
  const pageLines = listLines(page);
  // Smallest first, so that a table inside a cell keeps its own text.
  const cells = page.tables
    .flatMap((table) => table.cells)
    .sort((a, b) => getArea(a.box) - getArea(b.box));
  const findCellBox = ({ box }) =>
    cells.find((cell) => measureOverlap(cell.box, box) >= MIN_SHARE_IN_CELL * getArea(box))?.box;
  const crossesRule = (line) =>
    !findCellBox(line) && page.tables.some((table) => areRivals(table, line));
  const winners = displayLines.filter(
    (line) => !crossesRule(line) && canReplaceRivals(line, pageLines)
  );

  return mapLineLists(page, (lines, cell) => {
    const keptLines = lines.filter((line) => !winners.some((winner) => areRivals(line, winner)));
    const addedLines = winners.filter((winner) => findCellBox(winner) === cell?.box);
    return addedLines.length > 0 ? [...keptLines, ...addedLines].sort(compareLines) : keptLines;
  });
}
