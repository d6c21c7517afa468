import { formatEventTitle } from "../utils/eventText";
import { normalizeForSearch, normalizeLabel } from "../utils/text";

// Items come in the same statement, so a list is one round trip and one consistent snapshot.
export const SELECT_EVENTS = `
  SELECT id, scan_id AS scanId, child_id AS childId, title, date, start_time AS startTime,
    end_time AS endTime, all_day AS allDay, kind, note, remind_enabled AS remindEnabled,
    dismissal_time AS dismissalTime, advance_reminder_day_count AS advanceReminderDayCount,
    origin_scan_id AS originScanId, reading,
    is_submitted AS isSubmitted, notification_id AS notificationId,
    calendar_event_id AS calendarEventId, calendar_id AS calendarId,
    is_calendar_outdated AS isCalendarOutdated, created_at AS createdAt, updated_at AS updatedAt,
    (SELECT json_group_array(json_array(items.id, label, is_packed) ORDER BY sort_order)
      FROM items WHERE event_id = events.id) AS items
  FROM events`;

// Within a day, all-day events come first, and ties keep the order of registration.
export const EARLIEST_FIRST = "ORDER BY date, start_time, rowid";
export const LATEST_DAY_FIRST = "ORDER BY date DESC, start_time, rowid";

export function parseEventRow(row) {
  return {
    ...row,
    allDay: row.allDay === 1,
    remindEnabled: row.remindEnabled === 1,
    isSubmitted: row.isSubmitted === 1,
    isCalendarOutdated: row.isCalendarOutdated === 1,
    reading: JSON.parse(row.reading),
    items: JSON.parse(row.items).map(([id, label, isPacked]) => ({
      id,
      label,
      isPacked: isPacked === 1
    }))
  };
}

export async function selectEvents(database, clauses, parameters) {
  const rows = await database.getAll(`${SELECT_EVENTS} ${clauses}`, parameters);
  return rows.map(parseEventRow);
}

/** Returns the condition for the events that `scope` names by id, child or scan; {} names all. */
export function buildScopeCondition(scope) {
  if ("id" in scope) return { sql: "id = ?", parameters: [scope.id] };
  if ("childId" in scope) return { sql: "child_id IS ?", parameters: [scope.childId] };
  if ("scanId" in scope) return { sql: "scan_id = ?", parameters: [scope.scanId] };
  if ("originScanId" in scope)
    return { sql: "origin_scan_id = ?", parameters: [scope.originScanId] };
  return { sql: "true", parameters: [] };
}

/** `filter` is "all", "none" or a child id. */
export function buildFilterCondition(filter = "all") {
  if (filter === "all") return buildScopeCondition({});
  return buildScopeCondition({ childId: filter === "none" ? null : filter });
}

function buildSearchText(event) {
  const texts = [formatEventTitle(event), ...event.items.map((item) => item.label), event.note];
  // No search term contains the separator, so a match never spans two texts.
  return normalizeForSearch(texts.join("\u001f"));
}

export function toEventRow(event) {
  return {
    id: event.id,
    scan_id: event.scanId,
    child_id: event.childId,
    title: event.title,
    date: event.date,
    start_time: event.startTime,
    end_time: event.endTime,
    all_day: event.allDay,
    kind: event.kind,
    note: event.note,
    remind_enabled: event.remindEnabled,
    dismissal_time: event.dismissalTime,
    advance_reminder_day_count: event.advanceReminderDayCount,
    origin_scan_id: event.originScanId,
    reading: event.reading,
    is_submitted: event.isSubmitted,
    notification_id: event.notificationId,
    calendar_event_id: event.calendarEventId,
    calendar_id: event.calendarId,
    is_calendar_outdated: event.isCalendarOutdated,
    title_key: normalizeLabel(event.title),
    search_text: buildSearchText(event),
    created_at: event.createdAt,
    updated_at: event.updatedAt
  };
}

export function toItemRows(event) {
  return event.items.map((item, index) => ({
    id: item.id,
    event_id: event.id,
    label: item.label,
    is_packed: item.isPacked,
    sort_order: index
  }));
}
