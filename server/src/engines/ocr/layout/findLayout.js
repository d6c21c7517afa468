import { containsCenter, getHeight, getSize, getWidth } from "../image/bounds.js";
import { calculateSum } from "../image/collections.js";
import { estimateCharacterSize, findComponents, getDensity } from "../image/components.js";
import { buildTable } from "./buildTable.js";
import { findLines } from "./findLines.js";
import { eraseRules, findRuleGroups } from "./findRules.js";

const MIN_GLYPH_AREA = 5;
// In character sizes. Display type is larger, but much denser than a frame or a line drawing.
const MAX_SPARSE_GLYPH_SIZE = 3;
const MAX_NARROW_GLYPH_HEIGHT = 2;
const MAX_GLYPH_ASPECT_RATIO = 7;
const MIN_DISPLAY_TYPE_DENSITY = 0.25;
const MAX_DISPLAY_TYPE_SIZE = 240;

// A dense sheet has about 55,000 runs of ink; a photo of gravel or fabric has several times more.
const MAX_SHEET_RUN_COUNT = 180_000;

const getArea = (bounds) => getWidth(bounds) * getHeight(bounds);

function isDrawing(component, characterSize) {
  const isBorder =
    getHeight(component) > MAX_GLYPH_ASPECT_RATIO * getWidth(component) &&
    getHeight(component) > MAX_NARROW_GLYPH_HEIGHT * characterSize;
  return (
    isBorder ||
    (getSize(component) > MAX_SPARSE_GLYPH_SIZE * characterSize &&
      (getDensity(component) < MIN_DISPLAY_TYPE_DENSITY ||
        getHeight(component) > MAX_DISPLAY_TYPE_SIZE))
  );
}

/**
 * Finds the ruled `tables` of a normalized page, the lines of text in each cell, and the `lines`
 * outside tables. The returned `image` has its rules erased.
 */
export function findLayout(page) {
  const pageComponents = findComponents(page.image, page.inkThreshold);
  const characterSize = estimateCharacterSize(pageComponents);
  const runCount = calculateSum(pageComponents, ({ runs }) => runs.length);
  if (characterSize === null || runCount > MAX_SHEET_RUN_COUNT)
    return { image: page.image, lines: [], tables: [] };

  const ruleGroups = findRuleGroups(page, pageComponents, characterSize);
  const tables = ruleGroups.map((rules) => buildTable(rules, characterSize)).filter(Boolean);
  const image = eraseRules(page.image, ruleGroups.flat());

  // Smallest first, so that a table inside a cell keeps its own text.
  const cells = tables.flatMap((table) => table.cells).sort((a, b) => getArea(a) - getArea(b));
  const looseComponents = [];
  const componentsByCell = new Map(cells.map((cell) => [cell, []]));
  for (const component of findComponents(image, page.inkThreshold)) {
    if (component.area < MIN_GLYPH_AREA || isDrawing(component, characterSize)) continue;
    const cell = cells.find((candidate) => containsCenter(candidate, component));
    (cell ? componentsByCell.get(cell) : looseComponents).push(component);
  }

  const verticalRules = ruleGroups.flat().filter((rule) => rule.isVertical);
  const addLines = (cell) => ({
    ...cell,
    lines: findLines(componentsByCell.get(cell), characterSize, verticalRules)
  });
  return {
    image,
    lines: findLines(looseComponents, characterSize, verticalRules),
    tables: tables.map((table) => ({ ...table, cells: table.cells.map(addLines) }))
  };
}
