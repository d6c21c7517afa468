import { countMatches } from "../../collections.js";
import { isDateOnly } from "../../japanese/dates.js";
import { isSentence } from "../../japanese/sentences.js";
import { DAY_HEADER, getHeaderRole } from "../../japanese/tableHeaders.js";
import { SCHOOL_DAYS_PER_WEEK, isWeekday } from "../../japanese/weekdays.js";
import {
  getBottom,
  getCenterX,
  getRight,
  groupByRow,
  overlapsHorizontally,
  uniteBoxes
} from "./boxes.js";

const MIN_FIELD_COUNT = 2;
const MIN_BODY_ROW_COUNT = 2;
// In line heights. A calendar leaves room for several lines under each day.
const MAX_ROW_GAP = 8;

const getRowBox = (row) => uniteBoxes(row.map(({ box }) => box));

/** A header row names the days of a week, or a date column and other fields. */
function isHeaderRow(row) {
  const names = row.map(({ text }) => text.replaceAll(" ", ""));
  const dayCount = countMatches(names, (name) => isWeekday(name) || isDateOnly(name));
  const hasFields =
    names.some((name) => DAY_HEADER.test(name)) &&
    countMatches(names, getHeaderRole) >= MIN_FIELD_COUNT;
  return dayCount >= SCHOOL_DAYS_PER_WEEK || hasFields;
}

/** Text is either left-aligned or centered under its header. */
function findColumnIndex({ box }, headers) {
  const distances = headers.map((header) =>
    Math.min(Math.abs(header.box.x - box.x), Math.abs(getCenterX(header.box) - getCenterX(box)))
  );
  return distances.indexOf(Math.min(...distances));
}

/** The table ends at a gap, a sentence or a line that runs across its columns. */
function takeBodyRows(rows, headers) {
  const headerBox = getRowBox(headers);
  const spansColumns = ({ box }) =>
    countMatches(headers, (header) => overlapsHorizontally(header.box, box)) > 1;
  const bodyRows = [];
  for (const row of rows) {
    const gap = getRowBox(row).y - getBottom(getRowBox(bodyRows.at(-1) ?? headers));
    const isText = row.length === 1 && isSentence(row[0].text);
    if (gap > MAX_ROW_GAP * headerBox.height || isText || row.some(spansColumns)) break;
    bodyRows.push(row);
  }
  return bodyRows;
}

/** Creates a table in the recognizer's format, with one row for each printed row. */
function createTable(rows) {
  const [headers] = rows;
  const box = getRowBox(rows.flat());
  const selectColumn = (fragments, columnIndex) =>
    fragments.filter((fragment) => findColumnIndex(fragment, headers) === columnIndex);
  const edges = headers.map((_, index) => getRowBox(selectColumn(rows.flat(), index)).x);
  // The last column ends half a column after its text.
  edges.push(getRight(box) + box.width / headers.length / 2);
  const cells = rows.flatMap((row, rowIndex) =>
    headers.map((_, columnIndex) => ({
      rowIndex,
      columnIndex,
      rowSpan: 1,
      columnSpan: 1,
      box: {
        ...getRowBox(row),
        x: edges[columnIndex],
        width: edges[columnIndex + 1] - edges[columnIndex]
      },
      lines: selectColumn(row, columnIndex)
    }))
  );
  return { box, cells };
}

/** Finds tables that are set with tab stops under a header row. Returns them and the other `lines`. */
export function findUnruledTables(lines) {
  const rows = groupByRow(lines);
  const tables = [];
  const otherLines = [];
  while (rows.length > 0) {
    const row = rows.shift();
    const bodyRows = isHeaderRow(row) ? takeBodyRows(rows, row) : [];
    if (bodyRows.length < MIN_BODY_ROW_COUNT) otherLines.push(...row);
    else tables.push(createTable([row, ...rows.splice(0, bodyRows.length)]));
  }
  return { tables, lines: otherLines };
}
