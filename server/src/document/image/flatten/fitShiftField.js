import { calculateSum } from "../../../collections.js";
import { cv } from "../raster/opencv.js";
import { getShift, listNodeWeights } from "../raster/shiftField.js";

// Rows bend quickly along their length, at a fold or a curled edge, but neighbors bend alike.
const COLUMN_COUNT = 19;
const ROW_COUNT = 7;
const NODE_COUNT = COLUMN_COUNT * ROW_COUNT;
// The weight of each penalty, relative to one point that is a pixel off.
const CURVATURE_WEIGHT = 0.1;
const ROW_DIFFERENCE_WEIGHT = 0.6;
const SHIFT_WEIGHT = 0.0001;
// In pixels, for each pass. A point further off than this counts little: it belongs to a picture.
const OUTLIER_DISTANCES = [Infinity, 6, 3, 2];

/** Adds `weight` × (the sum of `terms` − `target`)² to the cost that the equations minimize. */
function addCost({ matrix, vector }, terms, target, weight) {
  for (const row of terms) {
    vector[row.index] += weight * row.weight * target;
    for (const column of terms) {
      matrix[row.index * NODE_COUNT + column.index] += weight * row.weight * column.weight;
    }
  }
}

/** Returns the equations that keep the field smooth, and continue it over blank paper. */
function createSmoothnessEquations() {
  const equations = {
    matrix: new Float64Array(NODE_COUNT ** 2),
    vector: new Float64Array(NODE_COUNT)
  };
  for (let index = 0; index < NODE_COUNT; index++) {
    const addPenalty = (offsets, weights, weight) => {
      const terms = offsets.map((offset, termIndex) => ({
        index: index + offset,
        weight: weights[termIndex]
      }));
      addCost(equations, terms, 0, weight);
    };
    const column = index % COLUMN_COUNT;
    addPenalty([0], [1], SHIFT_WEIGHT);
    if (column >= 2) addPenalty([-2, -1, 0], [1, -2, 1], CURVATURE_WEIGHT);
    if (column >= 1 && index >= COLUMN_COUNT) {
      const offsets = [-COLUMN_COUNT - 1, -COLUMN_COUNT, -1, 0];
      addPenalty(offsets, [1, -1, -1, 1], ROW_DIFFERENCE_WEIGHT);
    }
  }
  return equations;
}

/** Returns where the points of `curve` lie after straightening. */
export function straightenCurve(field, curve) {
  return curve.map(({ x, y }) => {
    const estimatedY = y - getShift(field, { x, y });
    return { x, y: y - getShift(field, { x, y: estimatedY }) };
  });
}

/** Adds the variance of the curve's straightened heights, which is zero for a level curve. */
function addCurveCost(equations, field, curve, outlierDistance) {
  const points = straightenCurve(field, curve);
  const meanY = calculateSum(points, ({ y }) => y) / points.length;
  const nodeSums = new Map();
  let [weightSum, heightSum] = [0, 0];
  points.forEach((point, pointIndex) => {
    const weight = 1 / (1 + ((point.y - meanY) / outlierDistance) ** 2);
    const terms = listNodeWeights(field, { x: point.x, y: meanY });
    const height = curve[pointIndex].y - meanY;
    addCost(equations, terms, height, weight);
    for (const term of terms) {
      nodeSums.set(term.index, (nodeSums.get(term.index) ?? 0) + weight * term.weight);
    }
    weightSum += weight;
    heightSum += weight * height;
  });
  const sumTerms = [...nodeSums].map(([index, weight]) => ({ index, weight }));
  addCost(equations, sumTerms, heightSum, -1 / weightSum);
}

function solveEquations({ matrix, vector }) {
  const left = cv.matFromArray(NODE_COUNT, NODE_COUNT, cv.CV_64F, matrix);
  const right = cv.matFromArray(NODE_COUNT, 1, cv.CV_64F, vector);
  const solution = new cv.Mat();
  cv.solve(left, right, solution, cv.DECOMP_CHOLESKY);
  const values = [...solution.data64F];
  [left, right, solution].forEach((object) => object.delete());
  return values;
}

/** Returns the smooth field that makes `curves` level, by iteratively reweighted least squares. */
export function fitShiftField(curves, { width, height }) {
  let field = {
    cellWidth: width / (COLUMN_COUNT - 1),
    cellHeight: height / (ROW_COUNT - 1),
    columnCount: COLUMN_COUNT,
    shifts: Array(NODE_COUNT).fill(0)
  };
  for (const outlierDistance of OUTLIER_DISTANCES) {
    const equations = createSmoothnessEquations();
    for (const curve of curves) addCurveCost(equations, field, curve, outlierDistance);
    field = { ...field, shifts: solveEquations(equations) };
  }
  return field;
}
