import { EARLIEST_FIRST, selectEvents } from "./eventRows";

// The same expression as the partial index events_to_remind, or SQLite does not use it.
const NEEDS_REMINDER = "remind_enabled = 1 AND is_submitted = 0";

/** Lists the events after `today`, through the day that completes `reminderCount` reminders. */
export function listEventsToRemind(database, { today, reminderCount }) {
  return selectEvents(
    database,
    `WHERE ${NEEDS_REMINDER} AND date > ? AND date <= (
      SELECT max(date) FROM (
        SELECT DISTINCT date, child_id FROM events
        WHERE ${NEEDS_REMINDER} AND date > ? ORDER BY date LIMIT ?
      )
    ) ${EARLIEST_FIRST}`,
    [today, today, reminderCount]
  );
}

/** Returns a Map from event id to notification id, for the events that have one. */
export async function getNotificationIds(database) {
  const { pairs } = await database.getFirst(
    `SELECT json_group_array(json_array(id, notification_id)) AS pairs
    FROM events WHERE notification_id IS NOT NULL`
  );
  return new Map(JSON.parse(pairs));
}

/** Applies `changes`, each [eventId, notificationId or null]. */
export function updateNotificationIds(transaction, changes) {
  return transaction.run(
    `UPDATE events SET notification_id = change.value ->> 1
    FROM json_each(?) AS change WHERE events.id = change.value ->> 0`,
    [JSON.stringify(changes)]
  );
}
