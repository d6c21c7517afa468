import { getSharedWidth } from "../../structure/boxes.js";
import { compareLines, getMeanConfidence, listLines, mapLineLists } from "../pageLines.js";
import { hasHigherScore, scoreLine } from "../recognize/scoreLine.js";
import { joinPhrases } from "./joinPhrases.js";
import { areOverlapping, getArea, measureOverlap } from "./lineOverlap.js";

const MIN_KEPT_CONFIDENCE = 0.75;
const MIN_SHARE_IN_CELL = 0.9;

/** Replacing a legible line by a part of it could lose the month of a date. */
function isTruncated(oldLine, line) {
  const { width, height } = oldLine.box;
  const sharedWidth = getSharedWidth(oldLine.box, line.box);
  return getMeanConfidence(oldLine) >= MIN_KEPT_CONFIDENCE && width - sharedWidth > height;
}

/** The gray page still has its rules, and a piece of one beside a line is read as 1. */
function includesRule(oldLine, line) {
  return (
    line.text.startsWith(`1${oldLine.text.slice(0, 2)}`) ||
    line.text.endsWith(`${oldLine.text.slice(-2)}1`)
  );
}

function canReplaceLines(line, pageLines) {
  const oldLines = pageLines.filter((other) => areOverlapping(line, other));
  return (
    hasHigherScore(line, oldLines) &&
    !oldLines.some((oldLine) => isTruncated(oldLine, line) || includesRule(oldLine, line))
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
    !findCellBox(line) && page.tables.some((table) => areOverlapping(table, line));
  const phrases = displayLines.filter((line) => scoreLine(line) > 0 && !crossesRule(line));
  const areInSameCell = (a, b) => findCellBox(a) === findCellBox(b);
  const newLines = joinPhrases(phrases, areInSameCell).filter((line) =>
    canReplaceLines(line, pageLines)
  );

  return mapLineLists(page, (lines, cell) => {
    const keptLines = lines.filter(
      (line) => !newLines.some((newLine) => areOverlapping(line, newLine))
    );
    const addedLines = newLines.filter((newLine) => findCellBox(newLine) === cell?.box);
    return addedLines.length > 0 ? [...keptLines, ...addedLines].sort(compareLines) : keptLines;
  });
}
