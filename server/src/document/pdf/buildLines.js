import { groupBounds, splitSequence } from "../../collections.js";
import {
  convertToBox,
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  uniteBounds
} from "../image/raster/bounds.js";

// In text sizes. Lines break at the same gap as in a photo.
const MAX_WORD_GAP = 1.45;
// Between runs that are not neighbors in the content, a wider gap separates two columns.
const MAX_RUN_GAP = 0.6;
const MIN_IMPLIED_SPACE_WIDTH = 0.42;
const MAX_LETTER_SPACING_DEVIATION = 0.1;
const MIN_ROW_OVERLAP = 0.75;
const MAX_COLUMN_OFFSET = 0.35;
const MAX_COLUMN_GAP = 0.3;
const MAX_RUBY_SIZE = 0.65;
const MAX_RUBY_GAP = 0.4;
const MIN_VERTICAL_GLYPH_COUNT = 3;
const MIN_WRAPPED_GLYPH_COUNT = 10;
const RUBY_TEXT = /^[\p{sc=Hira}\p{sc=Kana}ー]+$/u;
// A narrow column of days or weekdays is stacked like vertical text.
const DAY_COLUMN_TEXT = /^[\p{Nd}日月火水木金土]+$/u;
// PDFs map a glyph to any character that shares it: 月 to the radical ⽉, or ： to its vertical form.
const VARIANT_CHARACTER = /[\u2E80-\u2FDF\uFE10-\uFE48]/gu;
// NFKC does not fold these radicals.
const KANJI_BY_RADICAL = Object.fromEntries(
  "⺠民 ⻁虎 ⻄西 ⻑長 ⻘青 ⻝食 ⻣骨 ⻤鬼 ⻨麦 ⻩黄 ⻫斉 ⻭歯 ⻯竜 ⻲亀"
    .split(" ")
    .map((pair) => [...pair])
);

const joinTexts = (glyphs) => glyphs.map(({ text }) => text).join("");
const createRun = (glyphs) => ({ ...uniteBounds(glyphs), glyphs });

function areInRow(a, b, maxGap) {
  const [smaller, larger] = [getHeight(a), getHeight(b)].sort((first, second) => first - second);
  return (
    -getVerticalGap(a, b) >= MIN_ROW_OVERLAP * smaller && getHorizontalGap(a, b) < maxGap * larger
  );
}

function isBelow(upper, lower) {
  const size = getHeight(upper);
  return (
    Math.abs(getCenterX(upper) - getCenterX(lower)) < MAX_COLUMN_OFFSET * size &&
    getCenterY(lower) - getCenterY(upper) > size / 2 &&
    getVerticalGap(upper, lower) < MAX_COLUMN_GAP * size
  );
}

function findVerticalRuns(glyphs) {
  return splitSequence(glyphs, (run, next) => !isBelow(run.at(-1), next))
    .filter(
      (run) => run.length >= MIN_VERTICAL_GLYPH_COUNT && !DAY_COLUMN_TEXT.test(joinTexts(run))
    )
    .map(createRun);
}

/** Vertical text wraps to the left. Later stages join only horizontal lines, so join it here. */
function joinWrappedRuns(verticalRuns) {
  const isWrapped = (run, next) => {
    const size = getHeight(run.glyphs[0]);
    return (
      run.glyphs.length >= MIN_WRAPPED_GLYPH_COUNT &&
      run.glyphs.at(-1).text !== "。" &&
      run.bottom > next.bottom - size &&
      next.left < run.left &&
      getHorizontalGap(run, next) < MAX_WORD_GAP * size
    );
  };
  return splitSequence(verticalRuns, (group, next) => !isWrapped(group.at(-1), next)).map((group) =>
    createRun(group.flatMap((run) => run.glyphs))
  );
}

function findHorizontalRuns(glyphs) {
  const isNextRun = (run, next) =>
    !areInRow(run.at(-1), next, MAX_WORD_GAP) || next.right < run.at(-1).left;
  return splitSequence(glyphs, isNextRun).map(createRun);
}

/** Furigana is set at half size directly above its line. */
function findRubyRuns(glyphs) {
  const runs = findHorizontalRuns(glyphs);
  const isRubyOf = (ruby, base) =>
    getHeight(ruby) < MAX_RUBY_SIZE * getHeight(base) &&
    Math.abs(base.top - ruby.bottom) < MAX_RUBY_GAP * getHeight(base) &&
    getHorizontalGap(ruby, base) < 0;
  return runs.filter(
    (run) => RUBY_TEXT.test(joinTexts(run.glyphs)) && runs.some((base) => isRubyOf(run, base))
  );
}

function removeRuns(glyphs, runs) {
  const removedGlyphs = new Set(runs.flatMap((run) => run.glyphs));
  return glyphs.filter((glyph) => !removedGlyphs.has(glyph));
}

/** A tab leaves a gap but no space character. Letter spacing leaves several equal gaps. */
function joinWithSpaces(glyphs) {
  const gaps = glyphs.map((glyph, index) =>
    index === 0 ? NaN : (glyph.left - glyphs[index - 1].right) / getHeight(glyph)
  );
  const isLetterSpacing = (index) =>
    [index - 1, index + 1].some(
      (other) => Math.abs(gaps[other] - gaps[index]) < MAX_LETTER_SPACING_DEVIATION
    );
  const startsWord = ({ followsSpace }, index) =>
    followsSpace
      ? gaps[index] > 0
      : gaps[index] > MIN_IMPLIED_SPACE_WIDTH && !isLetterSpacing(index);
  return glyphs.map((glyph, index) => (startsWord(glyph, index) ? " " : "") + glyph.text).join("");
}

function createLine(bounds, printedText) {
  const text = printedText.replace(
    VARIANT_CHARACTER,
    (character) => KANJI_BY_RADICAL[character] ?? character.normalize("NFKC")
  );
  const characterConfidences = Array(text.length).fill(1);
  return { box: convertToBox(bounds), text, confidence: 1, characterConfidences };
}

/** Groups the glyphs of one cell, or of the page outside its tables, into recognized lines. */
export function buildLines(glyphs) {
  const verticalRuns = findVerticalRuns(glyphs);
  const horizontalGlyphs = removeRuns(glyphs, verticalRuns);
  const runs = findHorizontalRuns(removeRuns(horizontalGlyphs, findRubyRuns(horizontalGlyphs)));
  const rows = groupBounds(runs, (a, b) => areInRow(a, b, MAX_RUN_GAP)).map((group) =>
    group.flatMap((run) => run.glyphs).sort((a, b) => getCenterX(a) - getCenterX(b))
  );
  return [
    ...joinWrappedRuns(verticalRuns).map((run) => ({
      ...createLine(run, joinTexts(run.glyphs)),
      textHeight: getHeight(run.glyphs[0])
    })),
    ...rows.map((row) => createLine(uniteBounds(row), joinWithSpaces(row)))
  ];
}
