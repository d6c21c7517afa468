import { containsCenter, getHeight, getSize, getWidth } from "../raster/bounds.js";
import { calculateSum } from "../../../collections.js";
import { estimateCharacterSize, findComponents, getDensity } from "../raster/components.js";
import { buildTable } from "./buildTable.js";
import { findLines } from "./findLines.js";
import { eraseRules, findRuleGroups } from "./findRules.js";
import { findFolds, removeFolds } from "./folds.js";
import { isFrameCorner, isWordFrame, listFreeEnds } from "./frames.js";
import { markUncertainRows } from "./markUncertainRows.js";

// Pixels of area for each pixel of character size: noise is smaller than the dot of a colon.
const MIN_GLYPH_AREA_PER_SIZE = 0.16;
// In character sizes. Display type is larger, but denser than a frame or a line drawing.
const MAX_BODY_GLYPH_SIZE = 2;
const MAX_GLYPH_ASPECT_RATIO = 7;
const MIN_DISPLAY_TYPE_DENSITY = 0.14;
const MAX_DISPLAY_TYPE_HEIGHT = 240;
// A dense sheet has about 55,000 runs of ink; a photo of gravel or fabric has several times more.
const MAX_SHEET_RUN_COUNT = 180_000;

const getArea = (bounds) => getWidth(bounds) * getHeight(bounds);

/** Tells a character, or several that touch, from noise, a border or a picture. */
function isGlyph(component, characterSize) {
  if (getSize(component) <= MAX_BODY_GLYPH_SIZE * characterSize) {
    return component.area >= MIN_GLYPH_AREA_PER_SIZE * characterSize;
  }
  const maxHeight = Math.min(MAX_DISPLAY_TYPE_HEIGHT, MAX_GLYPH_ASPECT_RATIO * getWidth(component));
  return (
    getHeight(component) <= maxHeight &&
    getDensity(component) >= MIN_DISPLAY_TYPE_DENSITY &&
    !isWordFrame(component)
  );
}

/**
 * Returns the page's `image` without the lines of its folds, and the `ruleGroups` of that image.
 */
function findPrintedRules({ image: foldedImage, inkThreshold }, components, characterSize) {
  const ruleGroups = findRuleGroups(
    { image: foldedImage, inkThreshold },
    components,
    characterSize
  );
  const folds = findFolds(ruleGroups.flat(), foldedImage);
  if (folds.horizontal.length + folds.vertical.length === 0) {
    return { image: foldedImage, ruleGroups };
  }
  const image = removeFolds(foldedImage, folds);
  return {
    image,
    ruleGroups: findRuleGroups(
      { image, inkThreshold },
      findComponents(image, inkThreshold),
      characterSize
    )
  };
}

/**
 * Finds the ruled `tables` of a normalized page, the lines of text in each cell, and the `lines`
 * outside tables. The returned `image` has its rules erased.
 */
export function findLayout(page) {
  const pageComponents = findComponents(page.image, page.inkThreshold);
  const characterSize = page.characterSize ?? estimateCharacterSize(pageComponents);
  const runCount = calculateSum(pageComponents, ({ runs }) => runs.length);
  if (characterSize === null || runCount > MAX_SHEET_RUN_COUNT) {
    return { image: page.image, lines: [], tables: [] };
  }

  const { image: unfoldedImage, ruleGroups } = findPrintedRules(
    page,
    pageComponents,
    characterSize
  );
  const tables = ruleGroups.map((rules) => buildTable(rules, characterSize)).filter(Boolean);
  const image = eraseRules(unfoldedImage, ruleGroups.flat());

  // Smallest first, so that a table inside a cell keeps its own text.
  const cells = tables.flatMap((table) => table.cells).sort((a, b) => getArea(a) - getArea(b));
  const freeEnds = listFreeEnds(ruleGroups.flat());
  const looseComponents = [];
  const componentsByCell = new Map(cells.map((cell) => [cell, []]));
  for (const component of findComponents(image, page.inkThreshold)) {
    if (!isGlyph(component, characterSize) || isFrameCorner(component, freeEnds)) continue;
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
    characterSize,
    lines: findLines(looseComponents, characterSize, verticalRules),
    tables: tables.map((table) => markUncertainRows({ ...table, cells: table.cells.map(addLines) }))
  };
}
