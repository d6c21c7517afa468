/**
 * A Document is what a photo, a PDF or a plain text says, in reading order. It is plain data, so
 * it can pass between threads.
 *
 * @typedef {object} Document
 * @property {DocumentPage[]} pages One for each sheet. Two sheets in one photo share a `pageIndex`.
 *
 * @typedef {object} DocumentPage
 * @property {number} pageIndex The index of the uploaded page.
 * @property {number} quarterTurnCount Clockwise turns that make the uploaded page upright.
 * @property {number[] | null} homography From a Box to fractions of the uploaded page.
 * @property {{ text: string, boundingBox: BoundingBox | null }[]} lines All the printed lines.
 * @property {(TextBlock | Table)[]} blocks
 *
 * @typedef {object} Box `{ x, y, width, height }` in pixels of the flattened page.
 * @typedef {object} BoundingBox `{ x, y, width, height }` in fractions of the uploaded page.
 */
import { transformBox } from "./image/raster/homography.js";

const clampFraction = (value) => Math.min(1, Math.max(0, value));

/** Converts a Box of `page` to a BoundingBox. Plain text has neither, and gives null. */
export function getBoundingBox(box, { homography }) {
  if (!box || !homography) return null;
  const { x, y, width, height } = transformBox(homography, box);
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(clampFraction);
  return { x: left, y: top, width: right - left, height: bottom - top };
}
