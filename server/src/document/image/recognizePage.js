import { calculateMedian, calculateSum, findMaximum, splitSequence } from "../../collections.js";

// Normalization makes lines horizontal, so a page that is not upright is most likely upside down.
const QUARTER_TURN_COUNTS = [0, 2, 1, 3];
const PROBE_LINE_COUNT = 6;
// Fewer characters than this can be legible by chance.
const MIN_PROBE_CHARACTER_COUNT = 6;
const HEIGHT_DEVIATION_WEIGHT = 2;
// Lengths are in line heights, which is about a character each.
const IDEAL_PROBE_LENGTH = 8;
const MAX_BATCH_LENGTH = 12;
// Legibility is the share of letters that are read with LEGIBLE_CONFIDENCE.
const UPRIGHT_LEGIBILITY = 0.6;
const MIN_SHEET_LEGIBILITY = 0.25;
const LEGIBLE_CONFIDENCE = 0.85;
const MIN_LINE_CONFIDENCE = 0.45;

const getLength = ({ box }) => box.width / box.height;

function listLines({ lines, tables }) {
  return [...lines, ...tables.flatMap((table) => table.cells.flatMap((cell) => cell.lines))];
}

function mapLineLists(page, mapLines) {
  const mapCell = (cell) => ({ ...cell, lines: mapLines(cell.lines) });
  const tables = page.tables.map((table) => ({ ...table, cells: table.cells.map(mapCell) }));
  return { ...page, lines: mapLines(page.lines), tables };
}

/** Spreads `lines` over the workers, longest first so that they finish together. */
async function recognizeLines(lines, runTask) {
  const batches = splitSequence(
    lines.toSorted((a, b) => getLength(b) - getLength(a)),
    (batch, next) =>
      calculateSum([...batch, next], (line) => getLength(line) + 1) > MAX_BATCH_LENGTH
  );
  const results = await Promise.all(batches.map((batch) => runTask("recognizeLines", batch)));
  return new Map(
    batches.flatMap((batch, batchIndex) =>
      batch.map((line, index) => [line, results[batchIndex][index]])
    )
  );
}

/** Returns the share of letters read with confidence. Digits can be read upside down too. */
function measureLegibility(results) {
  const characters = results
    .flatMap(({ text, characterConfidences }) =>
      characterConfidences.map((confidence, index) => ({ text: text[index], confidence }))
    )
    .filter(({ text }) => /\p{L}/u.test(text));
  const legible = characters.filter(({ confidence }) => confidence >= LEGIBLE_CONFIDENCE);
  return legible.length / Math.max(MIN_PROBE_CHARACTER_COUNT, characters.length);
}

/** Puts short lines of body text first: a row of clip art has another height. */
function sortForProbing(lines) {
  const bodyHeight = calculateMedian(lines.map(({ box }) => box.height));
  const getDeviation = (line) =>
    Math.abs(Math.log(getLength(line) / IDEAL_PROBE_LENGTH)) +
    HEIGHT_DEVIATION_WEIGHT * Math.abs(Math.log(line.box.height / bodyHeight));
  return lines.toSorted((a, b) => getDeviation(a) - getDeviation(b));
}

/** Analyzes the page in one orientation, and reads a few of its lines to score that orientation. */
async function probeOrientation(jpeg, quarterTurnCount, runTask) {
  const page = await runTask("analyzePage", { jpeg, quarterTurnCount });
  const lines = sortForProbing(listLines(page));
  const results = await recognizeLines(lines.slice(0, PROBE_LINE_COUNT), runTask);
  const legibility = measureLegibility([...results.values()]);
  return { page, results, remainingLines: lines.slice(PROBE_LINE_COUNT), legibility };
}

async function findUprightPage(jpeg, runTask) {
  const probes = [];
  for (const quarterTurnCount of QUARTER_TURN_COUNTS) {
    const probe = await probeOrientation(jpeg, quarterTurnCount, runTask);
    probes.push(probe);
    if (probe.legibility >= UPRIGHT_LEGIBILITY || probe.results.size === 0) break;
  }
  return findMaximum(probes, ({ legibility }) => legibility);
}

/** Pieces of pictures are read as a few characters, none with any confidence. */
function isText({ text, characterConfidences }) {
  return (
    text.trim() !== "" &&
    calculateSum(characterConfidences, Number) / text.length >= MIN_LINE_CONFIDENCE
  );
}

/**
 * Returns the text of an uploaded page: its `tables` and the `lines` outside them, with boxes in
 * pixels of the normalized page. `runTask(name, input)` runs an export of worker.js.
 */
export async function recognizePage(jpeg, runTask) {
  const { page, results, remainingLines, legibility } = await findUprightPage(jpeg, runTask);
  if (legibility < MIN_SHEET_LEGIBILITY) {
    return { ...page, quarterTurnCount: 0, lines: [], tables: [] };
  }

  const allResults = new Map([...results, ...(await recognizeLines(remainingLines, runTask))]);
  return mapLineLists(page, (lines) =>
    lines.map((line) => ({ box: line.box, ...allResults.get(line) })).filter(isText)
  );
}
