import { listEventsByTitle } from "../database/events";
import { getMatchRange } from "../utils/savedMatch";

/** Lists the saved events, of any child, that could match `rows` (review rows or candidates). */
export function listSavedEventsForReview({ database }, rows) {
  const ranges = rows
    .filter((row) => row.date)
    .map((row) => ({ title: row.title, ...getMatchRange(row.date) }));
  return listEventsByTitle(database, ranges);
}
