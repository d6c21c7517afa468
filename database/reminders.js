import { upsertRows } from "./upsertRows";

// The same expression as the partial index events_to_remind, or SQLite does not use it.
const NEEDS_REMINDER = "remind_enabled = 1 AND is_submitted = 0";

/** Returns the event date that completes `reminderCount` evening reminders, or null with fewer. */
export async function findLastReminderDate(database, { today, reminderCount }) {
  const row = await database.getFirst(
    `SELECT DISTINCT date, child_id FROM events
    WHERE ${NEEDS_REMINDER} AND date > ? ORDER BY date LIMIT 1 OFFSET ?`,
    [today, reminderCount - 1]
  );
  return row?.date ?? null;
}

export async function listScheduledReminders(database) {
  const rows = await database.getAll(
    "SELECT id, fire_at AS fireAt, title, body FROM scheduled_reminders"
  );
  return rows.map((row) => ({ ...row, fireAt: new Date(row.fireAt) }));
}

export async function replaceScheduledReminders(transaction, reminders) {
  const rows = reminders.map(({ id, fireAt, title, body }) => ({
    id,
    fire_at: fireAt.getTime(),
    title,
    body
  }));
  await transaction.run("DELETE FROM scheduled_reminders");
  await upsertRows(transaction, "scheduled_reminders", rows);
}

/** Changes the advance reminder of the deadlines after `today` that have `previousDayCount`. */
export function updateDeadlineAdvance(transaction, { today, previousDayCount, dayCount }) {
  return transaction.run(
    `UPDATE events SET advance_reminder_day_count = ?
    WHERE date > ? AND kind = 'deadline' AND advance_reminder_day_count IS ?`,
    [dayCount, today, previousDayCount]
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
