import { calculateSum, findMaximum } from "./image/collections.js";

const PROBE_LINE_COUNT = 4;
const UPRIGHT_CONFIDENCE = 0.75;
const MIN_PAGE_CONFIDENCE = 0.5;

const listLines = (page) => [
  ...page.lines,
  ...page.tables.flatMap((table) => table.cells.flatMap((cell) => cell.lines))
];

export async function recognizePage(jpeg, runTask) {
  const attempts = [];
  for (const quarterTurnCount of [0, 2, 1, 3]) {
    const layout = await runTask("analyzePage", { jpeg, quarterTurnCount });
    const results = new Map();
    const recognizeLines = (lines) =>
      Promise.all(
        lines
          .filter((line) => !results.has(line))
          .map(async (line) => results.set(line, await runTask("recognizeLine", line)))
      );
    const getDistance = ({ box }) => Math.abs(Math.log(box.width / box.height / 10));
    await recognizeLines(
      listLines(layout)
        .sort((a, b) => getDistance(a) - getDistance(b))
        .slice(0, PROBE_LINE_COUNT)
    );
    const confidences = [...results.values()].flatMap((result) => result.characterConfidences);
    const confidence = calculateSum(confidences, Number) / (confidences.length || 1);
    attempts.push({ layout, results, recognizeLines, confidence });
    if (process.env.DBG) console.log(quarterTurnCount, confidence);
    if (confidence >= UPRIGHT_CONFIDENCE || results.size === 0) break;
  }
  const { layout, results, recognizeLines, confidence } = findMaximum(
    attempts,
    (attempt) => attempt.confidence
  );
  if (confidence < MIN_PAGE_CONFIDENCE) return { ...layout, lines: [], tables: [] };
  await recognizeLines(listLines(layout).sort((a, b) => b.box.width - a.box.width));
  const getTextLines = (lines) =>
    lines.map((line) => ({ box: line.box, ...results.get(line) })).filter((line) => line.text);
  return {
    ...layout,
    lines: getTextLines(layout.lines),
    tables: layout.tables.map((table) => ({
      ...table,
      cells: table.cells.map((cell) => ({ ...cell, lines: getTextLines(cell.lines) }))
    }))
  };
}
