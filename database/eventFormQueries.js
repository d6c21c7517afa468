import { normalizeLabel } from "../utils/text";
import { selectEvents } from "./eventRows";

// Bounds the cost of a suggestion, however many years of events are stored.
const RECENT_ITEM_COUNT = 1000;

/** Lists the labels of recent items: first those of events named `title`, then by frequency. */
export async function listRecentItemLabels(database, title) {
  const rows = await database.getAll(
    `SELECT label
    FROM (SELECT label, event_id, rowid AS position FROM items ORDER BY rowid DESC LIMIT ?)
    CROSS JOIN events ON events.id = event_id
    GROUP BY label ORDER BY max(title_key = ?) DESC, count(*) DESC, max(position) DESC`,
    [RECENT_ITEM_COUNT, normalizeLabel(title)]
  );
  return rows.map((row) => row.label);
}

/** Lists the other events with the date, child and title of `event`, which may be unsaved. */
export function listDuplicateEvents(database, { id = null, title, date, childId }) {
  return selectEvents(
    database,
    "WHERE title_key = ? AND date = ? AND child_id IS ? AND id IS NOT ? ORDER BY rowid",
    [normalizeLabel(title), date, childId, id]
  );
}
