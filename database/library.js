import { getSearchTerms } from "../utils/search";
import { parseScanRow, SCAN_COLUMNS } from "./scans";

// Enough to fill the thumbnail of a sheet that has no page.
const TEXT_PREVIEW_LENGTH = 200;
// Drafts, pinned sheets, then the rest. The indexes on scans repeat these expressions.
const LIBRARY_ORDER = "ORDER BY status != 'done' DESC, is_pinned DESC, created_at DESC, rowid DESC";

/**
 * Lists the sheets of `filter` ("all", "none" or a child's id) whose title and text hold every word
 * of `query`. Without a word it lists them all, with only the start of each `text`.
 */
export async function listSheets(database, { filter = "all", query = "", limit, offset = 0 }) {
  const terms = getSearchTerms(query);
  const textColumn = terms.length > 0 ? "text" : `substr(text, 1, ${TEXT_PREVIEW_LENGTH}) AS text`;
  const childIds = filter === "all" ? [] : [filter === "none" ? null : filter];
  const rows = await database.getAll(
    `SELECT ${SCAN_COLUMNS}, ${textColumn} FROM scans
    WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)
      ${filter === "all" ? "" : "AND child_id IS ?"}
    ${LIBRARY_ORDER} LIMIT ? OFFSET ?`,
    [JSON.stringify(terms), ...childIds, limit, offset]
  );
  return rows.map(parseScanRow);
}

/** Like listSheets, but finds nothing while `query` has no word. */
export async function searchSheets(database, { query, limit }) {
  return getSearchTerms(query).length > 0 ? listSheets(database, { query, limit }) : [];
}
