import { format } from "date-fns";
import { MAX_CANDIDATE_COUNT, MAX_TITLE_LENGTH } from "../limits.js";
import { buildCandidates, buildPageContexts } from "./buildCandidates.js";
import { resolveDate } from "./resolveDate.js";
import { truncateText } from "./text.js";

/** Lists each date once, in order, unless it is past or a candidate has it. */
function resolveOtherDates({ pages, otherDates = [] }, candidates, scanDate) {
  const pageContexts = buildPageContexts(pages, scanDate);
  const listedDates = new Set(candidates.map(({ date }) => date));
  const results = [];
  for (const { date: printedDate, sheetIndex, source } of otherDates) {
    const day = resolveDate(printedDate, pageContexts[sheetIndex ?? source.pageIndex]).date;
    const date = day && format(day, "yyyy-MM-dd");
    if (date && date >= scanDate && !listedDates.has(date)) results.push({ date, source });
    listedDates.add(date);
  }
  return results.sort((a, b) => a.date.localeCompare(b.date)).slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Turns what an engine found into the `{ candidates, otherDates, title }` of POST /read.
 * `scanDate` is YYYY-MM-DD.
 *
 * @param {import("./printedSheet.js").PrintedSheet} printedSheet
 */
export function resolveSheet(printedSheet, scanDate) {
  const candidates = buildCandidates(printedSheet, scanDate);
  return {
    candidates,
    otherDates: resolveOtherDates(printedSheet, candidates, scanDate),
    title: truncateText(printedSheet.title?.trim() ?? "", MAX_TITLE_LENGTH) || null
  };
}
