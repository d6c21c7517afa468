/** @typedef {number[]} Homography A 3 × 3 projective transform, row by row. */

export function createScaling(scaleX, scaleY) {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

export function createTranslation(x, y) {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

/** Returns the adjugate, which is the inverse because a homography's scale does not matter. */
export function invertHomography([a, b, c, d, e, f, g, h, i]) {
  return [
    ...[e * i - f * h, c * h - b * i, b * f - c * e],
    ...[f * g - d * i, a * i - c * g, c * d - a * f],
    ...[d * h - e * g, b * g - a * h, a * e - b * d]
  ];
}

/** Returns the homography that applies `inner` and then `outer`. */
export function composeHomographies(outer, inner) {
  return outer.map((_, index) => {
    const column = index % 3;
    const row = index - column;
    return (
      outer[row] * inner[column] +
      outer[row + 1] * inner[column + 3] +
      outer[row + 2] * inner[column + 6]
    );
  });
}

export function transformPoint([a, b, c, d, e, f, g, h, i], { x, y }) {
  const weight = g * x + h * y + i;
  return { x: (a * x + b * y + c) / weight, y: (d * x + e * y + f) / weight };
}

/** Returns the axis-aligned bounds of the transformed `box`. */
export function transformBox(homography, { x, y, width, height }) {
  const corners = [
    { x, y },
    { x: x + width, y },
    { x, y: y + height },
    { x: x + width, y: y + height }
  ].map((corner) => transformPoint(homography, corner));
  const xs = corners.map((corner) => corner.x);
  const ys = corners.map((corner) => corner.y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return { x: left, y: top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}
