import { calculateQuantile, countMatches } from "../../../collections.js";
import { isWordFrame } from "../layout/frames.js";
import {
  containsCenter,
  getHeight,
  getHorizontalGap,
  getVerticalGap,
  getWidth
} from "../raster/bounds.js";
import { findLevelEdges, getMedianY, measureInk, traceBottomEdge, traceTopEdge } from "./edges.js";

/**
 * @typedef {object} Emphasis
 * @property {"underline" | "box" | "highlight"} type A highlight is light text on a dark strip.
 * @property {import("./edges.js").EdgePoint[]} bottomEdge
 * @property {import("./edges.js").EdgePoint[]} [topEdge] Of the same pixel columns.
 * @property {number} thickness Of the line, in pixels.
 */

// In character sizes.
const MIN_LENGTH = 1.8;
const MAX_HEIGHT = 1.8;
const MAX_THICKNESS = 0.3;
const MIN_BOX_HEIGHT = 0.9;
const MAX_TEXT_DISTANCE = 0.6;
const MAX_HEADING_HEIGHT = 8;
const MAX_TOUCHING_TEXT_LENGTH = 3.5;
// In heights of the text beside it. No stroke of a character is this long.
const MIN_RELATIVE_LENGTH = 1.5;
// Most columns of a line can touch a character, which makes them deeper.
const THICKNESS_QUANTILE = 0.3;
const MIN_INK_RATIO = 0.55;
// Pixels at each end of a line, where it fades.
const END_LENGTH = 2;
// Shares of the pixel columns.
const MIN_LEVEL_TOP_SHARE = 0.9;
const MIN_TEXT_SHARE = 0.35;
const MIN_SOLID_SHARE = 0.06;

const measureThickness = (edge) =>
  calculateQuantile(
    edge.map(({ depth }) => depth),
    THICKNESS_QUANTILE
  );

/** Blur joins the strokes of two characters, but by paler ink. */
function isEvenlyInked(edge, image) {
  const inks = edge.slice(END_LENGTH, -END_LENGTH).map((point) => measureInk(image, point));
  return Math.min(...inks) > MIN_INK_RATIO * calculateQuantile(inks, THICKNESS_QUANTILE);
}

/** Tells the strokes of a heading, or of a few characters that touch, by the text beside them. */
function isPartOfText(edge, component, { components, characterSize }) {
  const neighbors = components.filter(
    (other) =>
      getHeight(other) <= MAX_HEADING_HEIGHT * characterSize &&
      !containsCenter(other, component) &&
      getVerticalGap(other, component) < 0 &&
      getHorizontalGap(other, component) < getHeight(other)
  );
  const isOnBaseline = neighbors.some(({ bottom }) => bottom > getMedianY(edge));
  return (
    (isOnBaseline && edge.length < MAX_TOUCHING_TEXT_LENGTH * characterSize) ||
    [component, ...neighbors].some((text) => edge.length < MIN_RELATIVE_LENGTH * getHeight(text))
  );
}

function hasTextAbove(edge, thickness, { image, inkThreshold, characterSize }) {
  const hasInkAbove = ({ x, y }) => {
    for (let gap = 1; gap < MAX_TEXT_DISTANCE * characterSize; gap++) {
      if (image.data[(y - thickness - gap) * image.width + x] < inkThreshold) return true;
    }
    return false;
  };
  return countMatches(edge, hasInkAbove) >= MIN_TEXT_SHARE * edge.length;
}

function isBoxTop(topEdge, bottomEdge, characterSize) {
  return (
    getMedianY(bottomEdge) - getMedianY(topEdge) > MIN_BOX_HEIGHT * characterSize &&
    findLevelEdges(topEdge, characterSize).some(
      ({ length }) => length > MIN_LEVEL_TOP_SHARE * topEdge.length
    )
  );
}

/** The fill of a highlight reaches from top to bottom between its characters. */
function isFilled(topEdge, bottomEdge) {
  const margin = Math.round((getMedianY(bottomEdge) - getMedianY(topEdge)) / 2);
  const isSolid = ({ y, depth }, index) => y + depth > bottomEdge[margin + index].y;
  const innerEdge = topEdge.slice(margin, -margin);
  return countMatches(innerEdge, isSolid) >= MIN_SOLID_SHARE * innerEdge.length;
}

/** @returns {Emphasis | null} */
function describeEmphasis(bottomEdge, component, page) {
  const start = bottomEdge[0].x - component.left;
  const topEdge = traceTopEdge(component).slice(start, start + bottomEdge.length);
  const thickness = measureThickness(bottomEdge);
  const isThin = thickness <= MAX_THICKNESS * page.characterSize;
  if (isBoxTop(topEdge, bottomEdge, page.characterSize)) {
    if (isFilled(topEdge, bottomEdge)) return { type: "highlight", bottomEdge, topEdge, thickness };
    return isThin && !isWordFrame(component)
      ? { type: "box", bottomEdge, topEdge, thickness }
      : null;
  }
  const isUnderline =
    isThin && isEvenlyInked(bottomEdge, page.image) && hasTextAbove(bottomEdge, thickness, page);
  return isUnderline ? { type: "underline", bottomEdge, thickness } : null;
}

/**
 * Finds the underlines, boxes and highlights of body text, each by the level bottom edge of a
 * component. `page` is `{ image, inkThreshold, components, characterSize }`.
 *
 * @returns {Emphasis[]}
 */
export function findEmphases(page) {
  const { components, characterSize } = page;
  const minLength = MIN_LENGTH * characterSize;
  const isCandidate = (component) =>
    getWidth(component) >= minLength && getHeight(component) <= MAX_HEIGHT * characterSize;
  return components.filter(isCandidate).flatMap((component) =>
    findLevelEdges(traceBottomEdge(component), characterSize)
      .filter((edge) => edge.length >= minLength && !isPartOfText(edge, component, page))
      .flatMap((edge) => describeEmphasis(edge, component, page) ?? [])
  );
}
