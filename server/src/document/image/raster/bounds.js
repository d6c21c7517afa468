/**
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Bounds
 * Pixels; `right` and `bottom` are exclusive.
 */

export const getWidth = (bounds) => bounds.right - bounds.left;
export const getHeight = (bounds) => bounds.bottom - bounds.top;
export const getSize = (bounds) => Math.max(getWidth(bounds), getHeight(bounds));
export const getCenterX = (bounds) => (bounds.left + bounds.right) / 2;
export const getCenterY = (bounds) => (bounds.top + bounds.bottom) / 2;

/** Negative when the bounds overlap. */
export const getHorizontalGap = (a, b) => Math.max(a.left, b.left) - Math.min(a.right, b.right);
export const getVerticalGap = (a, b) => Math.max(a.top, b.top) - Math.min(a.bottom, b.bottom);

export function containsCenter(outer, inner) {
  const x = getCenterX(inner);
  const y = getCenterY(inner);
  return x >= outer.left && x < outer.right && y >= outer.top && y < outer.bottom;
}

export function uniteBounds(boundsList) {
  const union = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of boundsList) {
    union.left = Math.min(union.left, left);
    union.top = Math.min(union.top, top);
    union.right = Math.max(union.right, right);
    union.bottom = Math.max(union.bottom, bottom);
  }
  return union;
}

export function transposeBounds({ left, top, right, bottom }) {
  return { left: top, top: left, right: bottom, bottom: right };
}

export function convertToBox({ left, top, right, bottom }) {
  const x = Math.round(left);
  const y = Math.round(top);
  return { x, y, width: Math.round(right) - x, height: Math.round(bottom) - y };
}
