/**
 * A smooth vertical shift, interpolated between the nodes of a grid: the pixel (x, y) of a
 * straightened image is the pixel (x, y + shift) of the bent one. `shifts` lists the nodes by row.
 * @typedef {{ cellWidth: number, cellHeight: number, columnCount: number, shifts: number[] }} ShiftField
 */

/**
 * Returns the index of the cell at `position`, and the fraction of it. Outer cells extend outward.
 */
function locateCell(position, nodeCount) {
  const index = Math.min(nodeCount - 2, Math.max(0, Math.floor(position)));
  return [index, position - index];
}

/** Returns the `index` and `weight` of the four nodes around a point. */
export function listNodeWeights({ cellWidth, cellHeight, columnCount, shifts }, { x, y }) {
  const [column, fractionX] = locateCell(x / cellWidth, columnCount);
  const [row, fractionY] = locateCell(y / cellHeight, shifts.length / columnCount);
  const index = row * columnCount + column;
  return [
    { index, weight: (1 - fractionX) * (1 - fractionY) },
    { index: index + 1, weight: fractionX * (1 - fractionY) },
    { index: index + columnCount, weight: (1 - fractionX) * fractionY },
    { index: index + columnCount + 1, weight: fractionX * fractionY }
  ];
}

export function getShift(field, point) {
  return listNodeWeights(field, point).reduce(
    (sum, { index, weight }) => sum + weight * field.shifts[index],
    0
  );
}

/** Returns where a point of a flattened image lies in the bent one. Either field may be absent. */
export function mapToBentImage({ rowField, columnField }, point) {
  const x = point.x + (columnField ? getShift(columnField, { x: point.y, y: point.x }) : 0);
  const y = point.y + (rowField ? getShift(rowField, { x, y: point.y }) : 0);
  return { x, y };
}
