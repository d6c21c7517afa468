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

const MIN_FIELD_COLUMN_COUNT = 3;
const MAX_HEADER_LENGTH = 6;
const MIN_BODY_ROW_COUNT = 2;
// In line heights. A calendar leaves room for several lines under each day.
const MAX_ROW_GAP = { week: 8, fields: 3 };

const getRowBox = (row) => uniteBoxes(row.map(({ box }) => box));
const isDayName = ({ text }) => isWeekday(text) || isDateOnly(text);

function isFieldName({ text }) {
  const name = text.replaceAll(" ", "");
  return name.length <= MAX_HEADER_LENGTH && (DAY_HEADER.test(name) || getHeaderRole(name));
}

/** A header row names the days of a week, or a date column and other fields. */
function findHeader(row) {
  const dayNames = row.filter(isDayName);
  if (dayNames.length >= SCHOOL_DAYS_PER_WEEK) {
    return { headers: dayNames, maxRowGap: MAX_ROW_GAP.week };
  }
  const fieldNames = row.filter(isFieldName);
  const hasDateColumn = fieldNames.some(({ text }) => DAY_HEADER.test(text.replaceAll(" ", "")));
  return hasDateColumn && fieldNames.length >= MIN_FIELD_COLUMN_COUNT
    ? { headers: fieldNames, maxRowGap: MAX_ROW_GAP.fields }
    : null;
}

/** Text is either left-aligned or centered under its header. */
function findColumnIndex({ box }, headers) {
  const distances = headers.map((header) =>
    Math.min(Math.abs(header.box.x - box.x), Math.abs(getCenterX(header.box) - getCenterX(box)))
  );
  return distances.indexOf(Math.min(...distances));
}

/** The table ends at a gap, a sentence or a line that runs across its columns. */
function takeBodyRows(rows, { headers, maxRowGap }) {
  const headerBox = getRowBox(headers);
  const columnWidth = headerBox.width / headers.length;
  const isUnderHeader = ({ box }) =>
    getRight(box) > headerBox.x - columnWidth && box.x < getRight(headerBox) + columnWidth / 2;
  const spansColumns = ({ box }) =>
    countMatches(headers, (header) => overlapsHorizontally(header.box, box)) > 1;
  const bodyRows = [];
  for (const row of rows.map((fragments) => fragments.filter(isUnderHeader))) {
    if (row.length === 0) continue;
    const gap = getRowBox(row).y - getBottom(getRowBox(bodyRows.at(-1) ?? headers));
    const isText = row.length === 1 && isSentence(row[0].text);
    if (gap > maxRowGap * headerBox.height || isText || row.some(spansColumns)) break;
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

/**
 * Finds tables that are set with tab stops under a header row. Returns them and the other `lines`.
 */
export function findUnruledTables(lines) {
  const rows = groupByRow(lines);
  const tables = [];
  const usedLines = new Set();
  rows.forEach((row, index) => {
    const header = findHeader(row.filter((fragment) => !usedLines.has(fragment)));
    const bodyRows = header ? takeBodyRows(rows.slice(index + 1), header) : [];
    if (bodyRows.length < MIN_BODY_ROW_COUNT) return;
    const tableRows = [header.headers, ...bodyRows];
    tables.push(createTable(tableRows));
    for (const fragment of tableRows.flat()) usedLines.add(fragment);
  });
  return { tables, lines: lines.filter((line) => !usedLines.has(line)) };
}
