import { countMatches } from "../../../collections.js";
import { closeImage, createThumbnail, THUMBNAIL_SCALE } from "../raster/grayImage.js";
import { findQuadrilaterals } from "./findQuadrilaterals.js";
import { hasTextOutside } from "./hasTextOutside.js";
import { containsPoint, getCenter, getDistanceBeyond, listSides, moveSides } from "./polygons.js";

// Lengths are in thumbnail pixels.
const TEXT_KERNEL_SIZE = 5;
const EDGE_SAMPLE_COUNT = 24;
const EDGE_SAMPLE_DISTANCE = 4;
// Keeps slivers of the desk out of the page.
const EDGE_INSET = 3;
const MAX_BACKGROUND_BRIGHTNESS_RATIO = 0.97;
const MIN_PAPER_LEVEL = 90;
const MAX_PAPER_ASPECT_RATIO = 4;
const MAX_PAPER_SHARE = 0.15;
const MIN_BACKGROUND_SHARE = 0.45;
const MIN_ADJOINING_SHARE = 0.7;
// The edge of a bowed sheet curves inward by up to this share of its length.
const MAX_SAG_RATIO = 0.06;

function listPointsAlong({ start, end, normal }, distance) {
  return Array.from({ length: EDGE_SAMPLE_COUNT }, (_, index) => {
    const fraction = (index + 0.5) / EDGE_SAMPLE_COUNT;
    return {
      x: start.x + (end.x - start.x) * fraction + normal.x * distance,
      y: start.y + (end.y - start.y) * fraction + normal.y * distance
    };
  });
}

const measureBulge = (side, hull) =>
  Math.max(...hull.map((point) => getDistanceBeyond(side, point)));

/**
 * Returns, for points along a side, what lies beyond it: "background", "paper" or "outsideImage".
 */
function sampleSide({ data, width, height }, side, hull) {
  const getLevel = ({ x, y }) => data[Math.floor(y) * width + Math.floor(x)];
  const innerPointLists = [EDGE_SAMPLE_DISTANCE, MAX_SAG_RATIO * side.length].map((distance) =>
    listPointsAlong(side, -distance)
  );
  const outerPoints = listPointsAlong(side, measureBulge(side, hull) + EDGE_SAMPLE_DISTANCE);
  return outerPoints.map(({ x, y }, index) => {
    if (x < 0 || y < 0 || x >= width || y >= height) return "outsideImage";
    const paperLevel = Math.max(...innerPointLists.map((points) => getLevel(points[index])));
    const isDarker = getLevel({ x, y }) < paperLevel * MAX_BACKGROUND_BRIGHTNESS_RATIO;
    return isDarker ? "background" : "paper";
  });
}

const getShare = (items, predicate) => countMatches(items, predicate) / items.length;

/** A sheet may run off the photo, but no side may cut through paper. */
function isSheetEdge(thumbnail, { corners, hull }) {
  const sides = listSides(corners).map((side) => sampleSide(thumbnail, side, hull));
  return (
    sides.every((side) => getShare(side, (sample) => sample === "paper") <= MAX_PAPER_SHARE) &&
    getShare(sides.flat(), (sample) => sample === "background") >= MIN_BACKGROUND_SHARE
  );
}

/** A message on a screen is a panel too, but is dark or has proportions that no paper has. */
function resemblesPaper({ data, width }, { corners }) {
  const center = getCenter(corners);
  const lengths = listSides(corners).map(({ length }) => length);
  const levels = corners.map(
    ({ x, y }) => data[Math.floor((y + center.y) / 2) * width + Math.floor((x + center.x) / 2)]
  );
  return (
    Math.max(...levels) >= MIN_PAPER_LEVEL &&
    Math.max(...lengths) <= MAX_PAPER_ASPECT_RATIO * Math.min(...lengths)
  );
}

/** Keeps the largest of the regions that overlap, because each mask finds the same sheet. */
function removeOverlaps(regions) {
  const sorted = regions.toSorted((a, b) => b.area - a.area);
  const covers = (larger, { corners }) =>
    containsPoint(listSides(larger.corners), getCenter(corners));
  return sorted.filter(
    (region, index) => !sorted.slice(0, index).some((larger) => covers(larger, region))
  );
}

/** The panels of a folded sheet can differ in brightness as a sheet and a desk do. */
function areAdjoining(region, other) {
  const otherSides = listSides(other.corners);
  return listSides(region.corners).some(
    (side) =>
      getShare(listPointsAlong(side, EDGE_SAMPLE_DISTANCE), (point) =>
        containsPoint(otherSides, point)
      ) >= MIN_ADJOINING_SHARE
  );
}

/**
 * Returns the corners of each sheet that lies on a darker background, clockwise from the top left.
 * The list is empty when too little of an edge is visible (a scan, a close-up, a white desk), and
 * when cropping would lose text (a panel on a colored page, a sheet that is partly in view).
 */
export function findSheetOutlines(image) {
  const thumbnail = createThumbnail(image);
  const ground = closeImage(thumbnail, TEXT_KERNEL_SIZE);
  const sheets = removeOverlaps(
    findQuadrilaterals(ground).filter(
      (region) => resemblesPaper(ground, region) && isSheetEdge(ground, region)
    )
  );
  if (sheets.length === 0) return [];
  if (sheets.some((a) => sheets.some((b) => a !== b && areAdjoining(a, b)))) return [];

  const outlines = sheets.map(({ corners, hull }) =>
    moveSides(corners, (side) => measureBulge(side, hull) - EDGE_INSET)
  );
  if (hasTextOutside(image, { thumbnail, ground }, outlines.map(listSides))) return [];
  return outlines.map((corners) =>
    corners.map(({ x, y }) => ({ x: (x + 0.5) * THUMBNAIL_SCALE, y: (y + 0.5) * THUMBNAIL_SCALE }))
  );
}
