import { calculateMedian, calculateSum, findMaximum, splitSequence } from "../../collections.js";
import { addDisplayLines } from "./display/addDisplayLines.js";
import { removeFalseTables } from "./removeFalseTables.js";
import { getMeanConfidence, listLines, mapLineLists } from "./pageLines.js";
import { removeTimestamps } from "./screenshots.js";
import { stackSheets } from "./stackSheets.js";

// Normalization makes lines horizontal, so a page that is not upright is most likely upside down.
const QUARTER_TURN_COUNTS = [0, 2, 1, 3];
const PROBE_LINE_COUNT = 6;
const EXTRA_LINE_COUNT = 24;
// Fewer characters than this can be legible by chance.
const MIN_PROBE_CHARACTER_COUNT = 6;
const HEIGHT_DEVIATION_WEIGHT = 2;
// Lengths are in line heights, which is about a character each.
const IDEAL_PROBE_LENGTH = 8;
const MAX_BATCH_LENGTH = 12;
const MIN_HEADING_LENGTH = 3;
// Pixels.
const MIN_HEADING_HEIGHT = 40;
// Legibility is the share of letters that are read with LEGIBLE_CONFIDENCE.
const UPRIGHT_LEGIBILITY = 0.6;
const MIN_DECISIVE_LEGIBILITY = 0.3;
const MIN_SHEET_LEGIBILITY = 0.12;
const LEGIBLE_CONFIDENCE = 0.85;
const MIN_LINE_CONFIDENCE = 0.45;
const MIN_CHARACTER_CONFIDENCE = 0.3;

// An inverted 1, 2 or 5 is read with confidence as a capital: L, Z, S.
const PROBE_LETTER = /[ぁ-んァ-ヶ一-龠a-z]/;

const getLength = ({ box }) => box.width / box.height;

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
    .filter(({ text }) => PROBE_LETTER.test(text));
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

/** Reads `lineCount` more lines of a page in one orientation, to score that orientation. */
async function probePage({ page, results: knownResults = new Map() }, lineCount, runTask) {
  const lines = sortForProbing(listLines(page)).filter((line) => !knownResults.has(line));
  const newResults = await recognizeLines(lines.slice(0, lineCount), runTask);
  const results = new Map([...knownResults, ...newResults]);
  return { page, results, legibility: measureLegibility([...results.values()]) };
}

const findMostLegible = (probes) => findMaximum(probes, ({ legibility }) => legibility);

async function findUprightPage(sheet, runTask) {
  const probes = [];
  for (const quarterTurnCount of QUARTER_TURN_COUNTS) {
    const page = await runTask("analyzePage", { ...sheet, quarterTurnCount });
    const probe = await probePage({ page }, PROBE_LINE_COUNT, runTask);
    probes.push(probe);
    if (probe.legibility >= UPRIGHT_LEGIBILITY || probe.results.size === 0) break;
  }
  const bestProbe = findMostLegible(probes);
  if (bestProbe.legibility >= MIN_DECISIVE_LEGIBILITY || probes.length === 1) return bestProbe;
  // The first lines may all have been clock times, or pieces of a photograph.
  const [upright, inverted, ...sideways] = probes;
  const widerProbes = [upright, inverted].map((probe) =>
    probePage(probe, EXTRA_LINE_COUNT, runTask)
  );
  return findMostLegible([...(await Promise.all(widerProbes)), ...sideways]);
}

/** Pieces of pictures are read as a few characters, none with any confidence. */
const isText = (line) => line.text.trim() !== "" && getMeanConfidence(line) >= MIN_LINE_CONFIDENCE;

/** Replaces the `parts` of an analyzed page's lines with their text, and drops what is not text. */
export async function recognizePageLines(page, runTask, knownResults = new Map()) {
  const unreadLines = listLines(page).filter((line) => !knownResults.has(line));
  const results = new Map([...knownResults, ...(await recognizeLines(unreadLines, runTask))]);
  const addText = (line) => {
    const { parts: _, ...layout } = line;
    return { ...layout, ...results.get(line) };
  };
  return mapLineLists(page, (lines) => lines.map(addText).filter(isText));
}

const isLegible = (line) =>
  getMeanConfidence(line) >= LEGIBLE_CONFIDENCE && line.confidence >= MIN_CHARACTER_CONFIDENCE;

/** Adds display text to the recognized `page`, when it has artwork or an illegible heading. */
async function recognizeDisplayText(page, { jpeg, analyzedPage }, runTask) {
  const knownBoxes = listLines(page)
    .filter(isLegible)
    .map(({ box }) => box);
  const isIllegibleHeading = (line) =>
    line.box.height >= MIN_HEADING_HEIGHT &&
    getLength(line) >= MIN_HEADING_LENGTH &&
    !knownBoxes.includes(line.box);
  if (!page.isIllustrated && !listLines(analyzedPage).some(isIllegibleHeading)) return page;

  const lines = await runTask("analyzeDisplayText", { jpeg, sheet: page.sheets[0], knownBoxes });
  const display = await recognizePageLines({ lines, tables: [] }, runTask);
  return addDisplayLines(page, display.lines);
}

async function recognizeSheet(sheet, runTask) {
  const { page, results, legibility } = await findUprightPage(sheet, runTask);
  if (legibility < MIN_SHEET_LEGIBILITY) {
    return { ...page, quarterTurnCount: 0, lines: [], tables: [] };
  }
  const bodyPage = removeFalseTables(await recognizePageLines(page, runTask, results));
  const recognizedPage = await recognizeDisplayText(
    bodyPage,
    { ...sheet, analyzedPage: page },
    runTask
  );
  return page.isScreenshot ? removeTimestamps(recognizedPage) : recognizedPage;
}

/**
 * Returns the text of an uploaded page: its `tables` and the `lines` outside them, with boxes in
 * pixels of the normalized page. `runTask(name, input)` runs an export of worker.js.
 */
export async function recognizePage(jpeg, runTask) {
  const first = await recognizeSheet({ jpeg, sheetIndex: 0 }, runTask);
  const others = Array.from({ length: first.sheetCount - 1 }, (_, index) =>
    recognizeSheet({ jpeg, sheetIndex: index + 1 }, runTask)
  );
  return stackSheets([first, ...(await Promise.all(others))]);
}
