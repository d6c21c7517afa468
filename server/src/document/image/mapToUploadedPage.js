import { uniteBounds } from "./raster/bounds.js";
import { transformPoint } from "./raster/homography.js";
import { mapToBentImage } from "./raster/shiftField.js";

// The sides of a box are curves on a bent sheet, so its corners alone would not bound it.
const SIDE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

const clampFraction = (value) => Math.min(1, Math.max(0, value));

const mapPoint = (mapping, point) =>
  transformPoint(mapping.homography, mapToBentImage(mapping, point));

/** Converts a `box` in pixels of a recognized `page` to fractions of the uploaded image. */
export function mapToUploadedPage({ sheets }, box) {
  const sheet = sheets.findLast(({ box: { y } }) => y <= box.y + box.height / 2) ?? sheets[0];
  const points = SIDE_FRACTIONS.flatMap((fractionX) =>
    SIDE_FRACTIONS.map((fractionY) =>
      mapPoint(sheet.mapping, {
        x: box.x + fractionX * box.width,
        y: box.y + fractionY * box.height - sheet.box.y
      })
    )
  );
  const bounds = uniteBounds(points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
  const [x, y, right, bottom] = [bounds.left, bounds.top, bounds.right, bounds.bottom].map(
    clampFraction
  );
  return { x, y, width: right - x, height: bottom - y };
}
