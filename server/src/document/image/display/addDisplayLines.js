import { compareLines, getMeanConfidence, listLines, mapLineLists } from "../pageLines.js";
import { outscores, scoreLine } from "../recognize/scoreLine.js";
import { joinPhrases } from "./joinPhrases.js";
import { areRivals, getArea, measureOverlap } from "./rivalLines.js";

const MIN_KEPT_CONFIDENCE = 0.75;
const MIN_SHARE_IN_CELL = 0.9;

/** Replacing a legible line by a part of it could lose the month of a date. */
function isTruncated(rival, line) {
  const { x, width, height } = rival.box;
  const sharedWidth = Math.min(x + width, line.box.x + line.box.width) - Math.max(x, line.box.x);
  return getMeanConfidence(rival) >= MIN_KEPT_CONFIDENCE && width - sharedWidth > height;
}

/** The gray page still has its rules, and a piece of one beside a line is read as 1. */
function includesRule(rival, line) {
  return (
    line.text.startsWith(`1${rival.text.slice(0, 2)}`) ||
    line.text.endsWith(`${rival.text.slice(-2)}1`)
  );
}

function canReplaceRivals(line, pageLines) {
  const rivals = pageLines.filter((other) => areRivals(line, other));
  return (
    outscores(line, rivals) &&
    !rivals.some((rival) => isTruncated(rival, line) || includesRule(rival, line))
  );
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
  const phrases = displayLines.filter((line) => scoreLine(line) > 0 && !crossesRule(line));
  const areInSameCell = (a, b) => findCellBox(a) === findCellBox(b);
  const winners = joinPhrases(phrases, areInSameCell).filter((line) =>
    canReplaceRivals(line, pageLines)
  );

  return mapLineLists(page, (lines, cell) => {
    const keptLines = lines.filter((line) => !winners.some((winner) => areRivals(line, winner)));
    const addedLines = winners.filter((winner) => findCellBox(winner) === cell?.box);
    return addedLines.length > 0 ? [...keptLines, ...addedLines].sort(compareLines) : keptLines;
  });
}
