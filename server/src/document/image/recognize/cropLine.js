import { getCenterY, getHeight, getWidth, uniteBounds } from "../raster/bounds.js";
import { calculateMedian, splitSequence } from "../../../collections.js";
import { drawComponents } from "../raster/components.js";
import { createWhiteImage } from "../raster/grayImage.js";
import { splitCircledGlyph } from "./splitCircledGlyph.js";
import { splitDiagonalDate } from "./splitDiagonalDate.js";

/**
 * A stretch of a line that is read at one scale.
 * @typedef {{ image: import("../raster/grayImage.js").GrayImage, textHeight: number }} Phrase
 */

const INK_MARGIN = 2;
// In type sizes.
const DIGIT_HEIGHT = 0.72;
const MIN_ENLARGED_TEXT_HEIGHT = 42;
const MAX_OTHER_GLYPH_SHARE = 0.15;
// In text heights. Narrowing wide gaps saves time, and joins full-width digits into one number.
const MAX_CROPPED_GAP = 0.35;
const MIN_SPACE_WIDTH = 0.42;
const MAX_PUNCTUATION_WIDTH = 0.42;
const PUNCTUATION_BEARING = 0.7;
const MIN_CHARACTER_SIZE = 0.35;
const MAX_SMALL_GLYPH_HEIGHT = 0.74;
const MIN_LARGE_DIGIT_HEIGHT = 0.82;
const MAX_DIGIT_WIDTH = 0.83;
const TRACKING_RADIUS = 5;
const MAX_STRAIGHT_LINE_HEIGHT = 1.15;

/** Groups components that share pixel columns: a character, or a vertical part of one. */
function findGlyphs(components) {
  const sorted = components.toSorted((a, b) => a.left - b.left);
  const isNextGlyph = (group, next) => group.every(({ right }) => right <= next.left);
  return splitSequence(sorted, isNextGlyph).map((group) => ({
    ...uniteBounds(group),
    components: group
  }));
}

/** Follows a line that curves with the paper: returns its text height and its top at each glyph. */
function trackLine(line, glyphs) {
  const radius = TRACKING_RADIUS * getHeight(line);
  const windows = glyphs.map((glyph) =>
    uniteBounds(glyphs.filter((other) => Math.abs(other.left - glyph.left) < radius))
  );
  const textHeight = calculateMedian(windows.map(getHeight));
  if (getHeight(line) < MAX_STRAIGHT_LINE_HEIGHT * textHeight) {
    return { textHeight: getHeight(line), tops: glyphs.map(() => line.top) };
  }
  return {
    textHeight,
    tops: windows.map((window) => Math.round(getCenterY(window) - textHeight / 2))
  };
}

/** A narrow glyph sits in a full-width cell, so the gap beside it is not yet a space. */
function isSpaceBetween(previous, next, textHeight) {
  const getBearing = (glyph) => {
    const width = getWidth(glyph) / textHeight;
    return width < MAX_PUNCTUATION_WIDTH ? PUNCTUATION_BEARING : Math.max(0, (1 - width) / 2);
  };
  const gap = (next.left - previous.right) / textHeight;
  return gap - getBearing(previous) - getBearing(next) > MIN_SPACE_WIDTH;
}

/** Flyers print the digits of a date much larger than its 月 and 日; one scale cannot suit both. */
function splitAtEnlargedDigits(glyphs, textHeight) {
  const isSmall = (glyph) => getHeight(glyph) < MAX_SMALL_GLYPH_HEIGHT * textHeight;
  const isLargeDigit = (glyph) =>
    getHeight(glyph) > MIN_LARGE_DIGIT_HEIGHT * textHeight &&
    glyph.components.every((component) => getWidth(component) < MAX_DIGIT_WIDTH * textHeight);
  const characters = glyphs.filter(
    (glyph) =>
      getWidth(glyph) > MIN_CHARACTER_SIZE * textHeight &&
      getHeight(glyph) > MIN_CHARACTER_SIZE * textHeight
  );
  const otherCount = glyphs.filter((glyph) => !isSmall(glyph) && !isLargeDigit(glyph)).length;
  const hasTwoSizes =
    characters.filter(isSmall).length >= 2 &&
    characters.some(isLargeDigit) &&
    otherCount <= MAX_OTHER_GLYPH_SHARE * glyphs.length &&
    textHeight >= MIN_ENLARGED_TEXT_HEIGHT;
  if (!hasTwoSizes) return [{ glyphs, textHeight }];
  return splitSequence(glyphs, (group, next) => isSmall(group[0]) !== isSmall(next)).map(
    (group) => {
      const bounds = uniteBounds(group);
      return {
        glyphs: group.map((glyph) => ({ ...glyph, lineTop: bounds.top })),
        textHeight: Math.max(getHeight(bounds), Math.round(MIN_CHARACTER_SIZE * textHeight))
      };
    }
  );
}

function cropPhrase(page, { glyphs, textHeight }) {
  const maxGap = Math.round(MAX_CROPPED_GAP * textHeight);
  const shifts = [glyphs[0].left - INK_MARGIN];
  glyphs.slice(1).forEach((glyph, index) => {
    shifts.push(shifts[index] + Math.max(0, glyph.left - glyphs[index].right - maxGap));
  });
  const image = createWhiteImage(
    glyphs.at(-1).right + INK_MARGIN - shifts.at(-1),
    textHeight + 2 * INK_MARGIN
  );

  glyphs.forEach((glyph, index) => {
    // Copying up to the next glyph keeps thin strokes that are too faint to count as ink.
    const nextLeft = glyphs[index + 1]?.left ?? glyph.right + INK_MARGIN;
    const left = Math.max(0, glyph.left - INK_MARGIN);
    const right = Math.min(glyph.right + maxGap, nextLeft, page.width);
    const top = glyph.lineTop - INK_MARGIN;
    for (let y = Math.max(0, top); y < top + image.height; y++) {
      const row = page.data.subarray(y * page.width + left, y * page.width + right);
      image.data.set(row, (y - top) * image.width + left - shifts[index]);
    }
  });
  return { image, textHeight };
}

function cropLevelLine(page, line, characterSize = 0) {
  const glyphs = findGlyphs(line.components);
  const { textHeight, tops } = trackLine(line, glyphs);
  // A line of digits is lower than its type size, and full-width digits stand far apart.
  const typeSize = Math.min(Math.max(textHeight, characterSize), textHeight / DIGIT_HEIGHT);
  const spacedGlyphs = glyphs.flatMap((glyph, index) => {
    const token = { ...glyph, lineTop: tops[index] };
    const followsSpace = index > 0 && isSpaceBetween(glyphs[index - 1], glyph, typeSize);
    return followsSpace ? [{ text: " " }, token] : [token];
  });
  const tokens = spacedGlyphs.flatMap((token) =>
    token.text ? token : (splitCircledGlyph(page, token, textHeight) ?? token)
  );
  return splitSequence(tokens, (group, next) => group[0].text || next.text).flatMap((glyphs) => {
    const [first] = glyphs;
    if (first.text || first.image) return glyphs;
    if (first.isEnclosed) return cropPhrase(page, { glyphs, textHeight: getHeight(first) });
    return splitAtEnlargedDigits(glyphs, textHeight).map((phrase) => cropPhrase(page, phrase));
  });
}

/** Crops `components` alone, without the ink of others that lies between them. */
function cropComponents(components) {
  const bounds = uniteBounds(components);
  const image = drawComponents(components, {
    width: bounds.right + INK_MARGIN,
    height: bounds.bottom + INK_MARGIN
  });
  return cropLine(image, { ...bounds, components });
}

/**
 * Cuts a line into parts: phrases to recognize, and `{ text }` for the spaces and marks between.
 */
export function cropLine(page, line, characterSize = 0) {
  const dateSides = splitDiagonalDate(line);
  if (!dateSides) return cropLevelLine(page, line, characterSize);
  const [month, day] = dateSides.map(cropComponents);
  return [...month, { text: "/" }, ...day];
}
