import { containsDate, isDateOnly } from "../grammar/dates.js";
import { isSentence } from "../grammar/phrases.js";
import { getBottom } from "./boxes.js";
import { groupByRow, isNoise, joinRow } from "./passages.js";
import {
  MIN_TAB_STOP_ROW_COUNT,
  continuesRow,
  getGap,
  listColumnHints
} from "./rowContinuation.js";

// Distances are in line heights.
const MAX_TITLE_GAP = 24;
const MAX_CENTERING_OFFSET = 0.3;
const DAY_NUMBER = /^\d{1,2}$/;
const WEEKDAY = /^[月火水木金土日]$/;

/** A date centered beside two lines of titles is on neither's row, and takes both. */
function joinCenteredDates(rows) {
  const joinedRows = new Set(rows);
  for (const date of rows.filter(({ text }) => isDateOnly(text))) {
    const offset = MAX_CENTERING_OFFSET * date.box.height;
    const titles = [...joinedRows].filter((row) => {
      const touches =
        row.box.y < getBottom(date.box) + offset && getBottom(row.box) > date.box.y - offset;
      const gap = getGap(date, row);
      return (
        touches &&
        gap > 0 &&
        gap <= MAX_TITLE_GAP &&
        !containsDate(row.text) &&
        !isSentence(row.text)
      );
    });
    if (titles.length !== 2 || Math.abs(titles[0].box.x - titles[1].box.x) > date.box.height)
      continue;
    for (const row of [date, ...titles]) joinedRows.delete(row);
    joinedRows.add(joinRow([date, ...titles]));
  }
  return [...joinedRows];
}

/** Beside a column of weekdays, "4" and "月" are a Monday and not April. */
function joinWeekdayColumns(printedRows) {
  const isPair = (day, weekday) => DAY_NUMBER.test(day?.text) && WEEKDAY.test(weekday?.text);
  const pairedRows = printedRows.filter((row) =>
    row.some((day, index) => isPair(day, row[index + 1]) && row[index + 1].text !== "月")
  );
  if (pairedRows.length < MIN_TAB_STOP_ROW_COUNT) return printedRows;
  return printedRows.map((row) =>
    row.flatMap((fragment, index) => {
      const next = row[index + 1];
      if (isPair(fragment, next))
        return { ...joinRow([fragment, next]), text: `${fragment.text}日(${next.text})` };
      return isPair(row[index - 1], fragment) ? [] : fragment;
    })
  );
}

/** Joins the fragments of a row that tab stops separate, but not the rows of adjacent columns. */
export function joinRowFragments(passages) {
  const printedRows = joinWeekdayColumns(
    groupByRow(passages.filter((passage) => !isNoise(passage)))
  );
  const columnHints = listColumnHints(printedRows);
  const rows = printedRows.flatMap((fragments) => {
    const joined = [];
    for (const fragment of fragments) {
      const isContinuation =
        joined.length > 0 && continuesRow(joined.at(-1), fragment, columnHints);
      joined.push(isContinuation ? joinRow([joined.pop(), fragment]) : fragment);
    }
    return joined;
  });
  return joinCenteredDates(rows);
}
