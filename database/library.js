import { findMatchingLine, getSearchTerms } from "../utils/search";
import { buildFilterCondition } from "./eventRows";
import { parseScanRow, SELECT_SCANS } from "./scans";

// Enough to fill the thumbnail of a sheet that has no page.
const TEXT_PREVIEW_LENGTH = 200;
// Drafts, pinned sheets, then the rest. The indexes on scans repeat these expressions.
const LIBRARY_ORDER = "ORDER BY status != 'done' DESC, is_pinned DESC, created_at DESC, rowid DESC";

/**
 * Lists the sheets of `filter` ("all", "none" or a child's id) whose title and text hold every word
 * of `query`. Each has only the start of its `text`, and `search` is null without a word, or else
 * `{ matchingLine }`.
 */
export async function listSheets(database, { filter = "all", query = "", limit, offset = 0 }) {
  const terms = getSearchTerms(query);
  const condition = buildFilterCondition(filter);
  // The first instr rejects most rows, in half the time that the subquery takes.
  const rows = await database.getAll(
    `${SELECT_SCANS}
    WHERE instr(search_text, ?) > 0
      AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)
      AND ${condition.sql}
    ${LIBRARY_ORDER} LIMIT ? OFFSET ?`,
    [terms[0] ?? "", JSON.stringify(terms), ...condition.parameters, limit, offset]
  );
  return rows.map((row) => ({
    ...parseScanRow(row),
    text: row.text.slice(0, TEXT_PREVIEW_LENGTH),
    search: terms.length > 0 ? { matchingLine: findMatchingLine(row.text, query) } : null
  }));
}

/** Like listSheets, but finds nothing while `query` has no word. */
export async function searchSheets(database, { query, limit }) {
  return getSearchTerms(query).length > 0 ? listSheets(database, { query, limit }) : [];
}
