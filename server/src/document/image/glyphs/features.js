import { WHITE } from "../raster/grayImage.js";

// A glyph is described by how much of its outline faces each of 8 directions, in each cell of a
// grid. Such gradient features change little with the font, the weight or the blur.

const DIRECTION_COUNT = 8;
const GRID_SIZE = 8;
export const SHAPE_FEATURE_COUNT = GRID_SIZE * GRID_SIZE * DIRECTION_COUNT;
/** The shape, then the width, the height and the vertical position. */
export const FEATURE_COUNT = SHAPE_FEATURE_COUNT + 3;
/** Features are projected to this many dimensions for matching. */
export const DIMENSION_COUNT = 96;
// In standard deviations of the ink's position.
const GRID_SPAN = 4.2;
// Stretching 一 or 、 over the whole grid would only magnify its noise.
const MIN_DEVIATION_RATIO = 0.6;
const MIN_DEVIATION = 3.5;
// Weaker edges are noise.
const MIN_GRADIENT = 60;

/** Lists the pixels on an edge, each with its gradient split between the two nearest directions. */
function findColumnEdges({ data, width, height }, x) {
  const edges = [];
  for (let y = 1; y < height - 1; y++) {
    const [above, middle, below] = [(y - 1) * width + x, y * width + x, (y + 1) * width + x];
    const falling = data[below + 1] - data[above - 1];
    const rising = data[above + 1] - data[below - 1];
    const gradientX = falling + rising + 2 * (data[middle + 1] - data[middle - 1]);
    const gradientY = falling - rising + 2 * (data[below] - data[above]);
    const [sizeX, sizeY] = [Math.abs(gradientX), Math.abs(gradientY)];
    if (sizeX + sizeY < MIN_GRADIENT) continue;
    edges.push({
      y,
      axis: sizeX > sizeY ? Number(gradientX > 0) : 2 + Number(gradientY > 0),
      axisStrength: Math.abs(sizeX - sizeY),
      diagonal: 4 + Number(gradientX > 0) + 2 * Number(gradientY > 0),
      diagonalStrength: Math.SQRT2 * Math.min(sizeX, sizeY)
    });
  }
  return edges;
}

/** Returns, for each pixel column of a scaled phrase, its `edges` and its amount of `ink`. */
export function describeColumns(image) {
  const { data, width, height } = image;
  return Array.from({ length: width }, (_, x) => {
    let ink = 0;
    for (let y = 0; y < height; y++) ink += WHITE - data[y * width + x];
    return { ink: ink / WHITE, edges: x > 0 && x < width - 1 ? findColumnEdges(image, x) : [] };
  });
}

/** Returns the center and the standard deviations of the outline in `columns`. */
function measureMoments(columns) {
  let [total, sumX, sumY, squareSumX, squareSumY] = [Number.EPSILON, 0, 0, 0, 0];
  for (let x = 0; x < columns.length; x++) {
    for (const { y, axisStrength, diagonalStrength } of columns[x].edges) {
      const weight = axisStrength + diagonalStrength;
      total += weight;
      sumX += weight * x;
      sumY += weight * y;
      squareSumX += weight * x * x;
      squareSumY += weight * y * y;
    }
  }
  const [centerX, centerY] = [sumX / total, sumY / total];
  return {
    centerX,
    centerY,
    deviationX: Math.sqrt(1 + squareSumX / total - centerX ** 2),
    deviationY: Math.sqrt(1 + squareSumY / total - centerY ** 2)
  };
}

function addEdge(features, row, column, weight, edge) {
  const offset = (row * GRID_SIZE + column) * DIRECTION_COUNT;
  features[offset + edge.axis] += weight * edge.axisStrength;
  features[offset + edge.diagonal] += weight * edge.diagonalStrength;
}

/** Returns the function from a pixel coordinate to one on the grid, which excludes its last cell. */
function createGridScale(center, deviation, otherDeviation) {
  const span = GRID_SPAN * Math.max(deviation, MIN_DEVIATION_RATIO * otherDeviation, MIN_DEVIATION);
  return (position) => {
    const gridPosition = (GRID_SIZE - 1) / 2 + ((position - center) * GRID_SIZE) / span;
    return Math.min(GRID_SIZE - 1.001, Math.max(0, gridPosition));
  };
}

/** Returns the features of the glyph that occupies `columns`, a slice of `describeColumns`. */
export function measureFeatures(columns) {
  const { centerX, centerY, deviationX, deviationY } = measureMoments(columns);
  const scaleX = createGridScale(centerX, deviationX, deviationY);
  const scaleY = createGridScale(centerY, deviationY, deviationX);
  const features = new Float32Array(FEATURE_COUNT);
  for (let x = 0; x < columns.length; x++) {
    const column = Math.floor(scaleX(x));
    const rightShare = scaleX(x) - column;
    for (const edge of columns[x].edges) {
      const gridY = scaleY(edge.y);
      const row = Math.floor(gridY);
      const lowerShare = gridY - row;
      addEdge(features, row, column, (1 - lowerShare) * (1 - rightShare), edge);
      addEdge(features, row, column + 1, (1 - lowerShare) * rightShare, edge);
      addEdge(features, row + 1, column, lowerShare * (1 - rightShare), edge);
      addEdge(features, row + 1, column + 1, lowerShare * rightShare, edge);
    }
  }
  // Square roots of shares vary about equally, whether a share is large or small.
  let total = Number.EPSILON;
  for (let index = 0; index < SHAPE_FEATURE_COUNT; index++) total += features[index];
  for (let index = 0; index < SHAPE_FEATURE_COUNT; index++) {
    features[index] = Math.sqrt(features[index] / total);
  }
  features.set(
    [Math.log(deviationX), Math.log(deviationY), Math.log(1 + centerY)],
    SHAPE_FEATURE_COUNT
  );
  return features;
}
