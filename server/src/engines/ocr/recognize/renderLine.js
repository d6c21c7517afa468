import { getHeight, getWidth, uniteBounds } from "../image/bounds.js";
import { splitSequence } from "../image/collections.js";
import { createWhiteImage, resizeImage } from "../image/grayImage.js";
const P = (k, d) => Number(process.env[k] ?? d);
const NETWORK_INPUT_HEIGHT = 48;
const TEXT_HEIGHT = P("TH", 34);
const SIDE_PADDING = P("PAD", 6);
const WIDTH_SCALE = P("WS", 1);
const MAX_RENDERED_GAP = P("GAP", 0.35);
const MIN_SPACE_GAP = P("SP", 0.7);
const INK_MARGIN = 2;

function findGlyphs(components) {
  const sorted = components.toSorted((a, b) => a.left - b.left);
  return splitSequence(sorted, (group, next) => group.every(({ right }) => right <= next.left)).map(
    (group) => ({ ...uniteBounds(group), components: group })
  );
}

function renderPhrase(page, glyphs, line) {
  const textHeight = getHeight(line);
  const strip = createWhiteImage(
    getWidth(uniteBounds(glyphs)) + 2 * INK_MARGIN,
    textHeight + 2 * INK_MARGIN
  );
  let shift = glyphs[0].left - INK_MARGIN;
  let darkest = 255;
  glyphs.forEach((glyph, index) => {
    if (index > 0)
      shift += Math.max(
        0,
        glyph.left - glyphs[index - 1].right - Math.round(MAX_RENDERED_GAP * textHeight)
      );
    for (const component of glyph.components)
      for (const run of component.runs)
        for (
          let y = Math.max(0, run.y - INK_MARGIN);
          y <= Math.min(page.height - 1, run.y + INK_MARGIN);
          y++
        )
          for (let x = run.left - INK_MARGIN; x < run.right + INK_MARGIN; x++) {
            const value = page.data[y * page.width + x];
            strip.data[(y - line.top + INK_MARGIN) * strip.width + x - shift] = value;
            if (value < darkest) darkest = value;
          }
  });
  const usedWidth = glyphs.at(-1).right + INK_MARGIN - shift;
  const scale = TEXT_HEIGHT / textHeight;
  const scaled = resizeImage(strip, strip.width * scale * WIDTH_SCALE, strip.height * scale);
  const width = Math.min(scaled.width, Math.round(usedWidth * scale * WIDTH_SCALE));
  const output = createWhiteImage(width + 2 * SIDE_PADDING, NETWORK_INPUT_HEIGHT);
  const top = Math.floor((NETWORK_INPUT_HEIGHT - scaled.height) / 2);
  for (let y = Math.max(0, -top); y < Math.min(scaled.height, NETWORK_INPUT_HEIGHT - top); y++)
    for (let x = 0; x < width; x++)
      output.data[(y + top) * output.width + x + SIDE_PADDING] = Math.max(
        0,
        Math.min(255, ((scaled.data[y * scaled.width + x] - darkest) * 255) / (240 - darkest))
      );
  return output;
}

export function renderLine(page, line) {
  const height = getHeight(line);
  const getBearing = (glyph) => (getWidth(glyph) < 0.45 * height ? 0.3 * height : 0);
  const isSpace = (glyphs, next) =>
    next.left - glyphs.at(-1).right - getBearing(glyphs.at(-1)) - getBearing(next) >
    MIN_SPACE_GAP * height;
  return splitSequence(findGlyphs(line.components), isSpace).map((glyphs) =>
    renderPhrase(page, glyphs, line)
  );
}
