import { calculateQuantile, findMaximum } from "../../../collections.js";
import { getCenterX, getSize, getWidth, uniteBounds } from "../raster/bounds.js";
import { classifyBullet, isRing } from "./classifyBullet.js";
import { isEleven, isFlaggedOne, isWaveDash } from "./punctuation.js";
import { measureExcessWeight } from "./thinStrokes.js";

// In text heights.
const MIN_BULLETED_LINE_WIDTH = 2;
const MIN_ENCLOSED_SIZE = 0.3;
const INK_LEVEL_QUANTILE = 0.03;

/** Returns the gray level of the line's darkest strokes: print on colored paper is gray. */
function measureInkLevel({ components }, { data, width }) {
  const levels = components.flatMap(({ runs }) =>
    runs.map((run) => data[run.y * width + Math.floor(getCenterX(run))])
  );
  return calculateQuantile(levels, INK_LEVEL_QUANTILE);
}

/** Returns the tokens of ①, ㊏ or ◎, which read as "(1)", "(土)" and "○", or null. */
function splitCircledGlyph(glyph, textHeight) {
  const ring = findMaximum(glyph.components, getSize);
  const components = glyph.components.filter((component) => component !== ring);
  if (components.length === 0 || !isRing(ring, textHeight)) return null;
  const bounds = uniteBounds(components);
  if (getSize(bounds) < MIN_ENCLOSED_SIZE * textHeight) return null;
  const isDoubleRing = components.length === 1 && isRing(components[0], getSize(bounds));
  if (isDoubleRing) return [{ text: "○" }];
  return [
    { text: "(" },
    { ...bounds, components, lineTop: bounds.top, isEnclosed: true },
    { text: ")" }
  ];
}

/**
 * Replaces each glyph among `tokens` that Tesseract cannot read with the `{ text }` of its shape.
 */
export function replaceMarks(tokens, { line, textHeight, page }) {
  const canHaveBullet = getWidth(line) > MIN_BULLETED_LINE_WIDTH * textHeight;
  const inkLevel = measureInkLevel(line, page);
  const glyphs = tokens.filter(({ text }) => !text);
  const isHeavy = measureExcessWeight(glyphs, textHeight) > 0;
  function classifyMark(glyph, previousToken) {
    const [component, ...others] = glyph.components;
    if (others.length > 0) return null;
    const index = glyphs.indexOf(glyph);
    const neighbors = [glyphs[index - 1], glyphs[index + 1]];
    if (neighbors.some((neighbor) => isEleven(glyph, neighbor, textHeight, page))) return "1";
    if (isHeavy && isFlaggedOne(glyph, textHeight)) return "1";
    if (isWaveDash(component, textHeight)) return "~";
    const startsPhrase = !previousToken || [" ", "●"].includes(previousToken.text);
    return startsPhrase && canHaveBullet
      ? classifyBullet(component, { textHeight, inkLevel }, page)
      : null;
  }

  const replaced = [];
  for (const token of tokens) {
    const text = token.text ?? classifyMark(token, replaced.at(-1));
    replaced.push(...(text ? [{ text }] : (splitCircledGlyph(token, textHeight) ?? [token])));
  }
  return replaced;
}
