import { containsCenter, getHeight, getSize, getWidth } from "../image/bounds.js";
import { estimateCharacterSize, findComponents, getDensity } from "../image/components.js";
import { buildTable } from "./buildTable.js";
import { findLines } from "./findLines.js";
import { eraseRules, findRuleGroups } from "./findRules.js";

const getArea = (bounds) => getWidth(bounds) * getHeight(bounds);

export function findLayout(pageImage) {
  const characterSize = estimateCharacterSize(findComponents(pageImage));
  if (characterSize === null) return { image: pageImage, lines: [], tables: [] };

  const ruleGroups = findRuleGroups(pageImage, characterSize);
  const tables = ruleGroups.map((rules) => buildTable(rules, characterSize)).filter(Boolean);
  const image = eraseRules(pageImage, ruleGroups.flat());
  const barriers = ruleGroups.flat().filter((rule) => rule.isVertical);

  const cells = tables.flatMap((table) => table.cells).sort((a, b) => getArea(a) - getArea(b));
  const componentsByCell = new Map([undefined, ...cells].map((cell) => [cell, []]));
  for (const component of findComponents(image)) {
    if (
      getSize(component) > 3 * characterSize &&
      (getDensity(component) < 0.2 || getHeight(component) > 220)
    )
      continue;
    componentsByCell.get(cells.find((cell) => containsCenter(cell, component))).push(component);
  }
  const findCellLines = (cell) =>
    findLines(componentsByCell.get(cell), characterSize, cell ? [] : barriers).sort(
      (a, b) => a.top - b.top
    );
  return {
    image,
    characterSize,
    lines: findCellLines(undefined),
    tables: tables.map((table) => ({
      ...table,
      cells: table.cells.map((cell) => ({ ...cell, lines: findCellLines(cell) }))
    }))
  };
}
