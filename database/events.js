import { getSearchTerms } from "../utils/search";
import {
  buildFilterCondition,
  buildScopeCondition,
  EARLIEST_FIRST,
  LATEST_DAY_FIRST,
  parseEventRow,
  SELECT_EVENTS,
  selectEvents
} from "./eventRows";

function selectFilteredEvents(database, filter, clauses, parameters) {
  const condition = buildFilterCondition(filter);
  return selectEvents(database, `WHERE ${condition.sql} AND ${clauses}`, [
    ...condition.parameters,
    ...parameters
  ]);
}

export async function getEvent(database, id) {
  const [event] = await selectEvents(database, "WHERE id = ?", [id]);
  return event ?? null;
}

export function listEventsByIds(database, ids) {
  const clauses = `WHERE id IN (SELECT value FROM json_each(?)) ${EARLIEST_FIRST}`;
  return selectEvents(database, clauses, [JSON.stringify(ids)]);
}

export async function listExistingEventIds(database, ids) {
  if (ids.length === 0) return [];
  const rows = await database.getAll(
    `SELECT id FROM events WHERE id IN (SELECT value FROM json_each(?)) ${EARLIEST_FIRST}`,
    [JSON.stringify(ids)]
  );
  return rows.map((row) => row.id);
}

/** Lists events from `today` on, led by the overdue deadlines that are not submitted. */
export function listUpcomingEvents(database, { today, filter, limit, offset = 0 }) {
  const { sql, parameters } = buildFilterCondition(filter);
  // One condition with OR would read every past event. Each half of the union has its own index.
  return selectEvents(
    database,
    `WHERE rowid IN (SELECT rowid FROM (
      SELECT rowid, date, start_time FROM events INDEXED BY events_to_submit
      WHERE ${sql} AND date < ? AND kind = 'deadline' AND is_submitted = 0
      UNION ALL
      SELECT rowid, date, start_time FROM events WHERE ${sql} AND date >= ?
      ${EARLIEST_FIRST} LIMIT ? OFFSET ?
    )) ${EARLIEST_FIRST}`,
    [...parameters, today, ...parameters, today, limit, offset]
  );
}

export function listPastEvents(database, { today, filter, limit, offset = 0 }) {
  const clauses = `date < ? ${LATEST_DAY_FIRST} LIMIT ? OFFSET ?`;
  return selectFilteredEvents(database, filter, clauses, [today, limit, offset]);
}

/** Both dates are inclusive. */
export function listEventsBetween(database, { startDate, endDate, filter }) {
  const clauses = `date BETWEEN ? AND ? ${EARLIEST_FIRST}`;
  return selectFilteredEvents(database, filter, clauses, [startDate, endDate]);
}

/** Finds events whose title, items or note contain every word of `query`, upcoming ones first. */
export async function searchEvents(database, { query, today, limit, offset = 0 }) {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return [];

  const hasAllTerms = "NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)";
  const parameters = [today, JSON.stringify(terms), offset + limit];
  const rows = await database.getAll(
    `SELECT * FROM (${SELECT_EVENTS} WHERE date >= ? AND ${hasAllTerms} ${EARLIEST_FIRST} LIMIT ?)
    UNION ALL
    SELECT * FROM (${SELECT_EVENTS} WHERE date < ? AND ${hasAllTerms} ${LATEST_DAY_FIRST} LIMIT ?)
    LIMIT ? OFFSET ?`,
    [...parameters, ...parameters, limit, offset]
  );
  return rows.map(parseEventRow);
}

export function listEventsByScan(database, scanId) {
  return selectEvents(database, `WHERE scan_id = ? ${EARLIEST_FIRST}`, [scanId]);
}

export function listAllEvents(database) {
  return selectEvents(database, "ORDER BY rowid");
}

export async function listUpcomingEventIds(database, { today }) {
  const rows = await database.getAll(`SELECT id FROM events WHERE date >= ? ${EARLIEST_FIRST}`, [
    today
  ]);
  return rows.map((row) => row.id);
}

/** Counts the events of { childId } or { scanId }, or all events. */
export function countEvents(database, scope = {}) {
  const { sql, parameters } = buildScopeCondition(scope);
  return database.getFirst(
    `SELECT count(*) AS eventCount, count(calendar_event_id) AS exportedCount
    FROM events WHERE ${sql}`,
    parameters
  );
}

export async function hasEvents(database) {
  return (await database.getFirst("SELECT 1 FROM events LIMIT 1")) !== null;
}
