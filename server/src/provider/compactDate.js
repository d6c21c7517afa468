import { WEEKDAY_NAMES } from "../candidates/printedSheet.js";

const YEAR_PATTERN = /^(?:R(?<eraYear>\d{1,2})|(?<year>\d{4}))$/;
const DATE_PATTERN =
  /^(?:(?:(?<yearText>R\d{1,2}|\d{4})\/)?(?<month>0?[1-9]|1[0-2])\/)?(?<day>\d{1,2})\(?(?<weekdayName>[日月火水木金土])?\)?$/;

const parseNumber = (digits) => (digits ? Number(digits) : null);

/** Parses "R9" or "2027" to `{ year, eraYear }`; both are null for any other text. */
export function parseCompactYear(text = "") {
  const { year, eraYear } = YEAR_PATTERN.exec(text)?.groups ?? {};
  return { year: parseNumber(year), eraYear: parseNumber(eraYear) };
}

/**
 * Parses the prompt's `[year/][month/]day[weekday]`, such as "R9/6/9水", to a PrintedDate or null.
 */
export function parseCompactDate(text = "") {
  const groups = DATE_PATTERN.exec(text.normalize("NFKC").trim())?.groups;
  if (!groups) return null;
  return {
    ...parseCompactYear(groups.yearText),
    month: parseNumber(groups.month),
    day: Number(groups.day),
    weekday: groups.weekdayName ? WEEKDAY_NAMES.indexOf(groups.weekdayName) : null
  };
}
