export function listLines({ lines, tables }) {
  return [...lines, ...tables.flatMap((table) => table.cells.flatMap((cell) => cell.lines))];
}

/** Replaces the lines of each cell, and those outside tables, with `mapLines(lines)`. */
export function mapLineLists(page, mapLines) {
  const mapCell = (cell) => ({ ...cell, lines: mapLines(cell.lines) });
  const tables = page.tables.map((table) => ({ ...table, cells: table.cells.map(mapCell) }));
  return { ...page, lines: mapLines(page.lines), tables };
}
