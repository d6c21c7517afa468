import { MAX_CHILD_COUNT, MAX_REMINDER_COUNT } from "../constants/limits";
import { listChildren } from "../database/children";
import {
  getNotificationIds,
  listEventsToRemind,
  updateNotificationIds
} from "../database/reminders";
import { toDateString } from "../utils/dates";
import { logError } from "../utils/logError";
import { buildReminderPlan, isSameReminder } from "../utils/reminderPlan";

// Tomorrow's reminders, one for each child and one for no child, drop out once their time passes.
const LOADED_REMINDER_COUNT = MAX_REMINDER_COUNT + MAX_CHILD_COUNT + 1;

export async function loadReminderPlan({ database, settings }, pendingReminders) {
  const now = new Date();
  // Both reads enter the database queue together, so no transaction comes between them.
  const [children, events] = await Promise.all([
    listChildren(database),
    listEventsToRemind(database, { today: toDateString(now), reminderCount: LOADED_REMINDER_COUNT })
  ]);
  const { reminderTime } = settings.get();
  return buildReminderPlan({ events, children, reminderTime, now, pendingReminders });
}

function listMissingReminders(reminders, otherReminders) {
  return reminders.filter(
    (reminder) => !otherReminders.some((other) => isSameReminder(reminder, other))
  );
}

/** Runs `operation` on every reminder, even if some fail, and returns those that failed. */
async function applyToEach(reminders, operation) {
  const failedReminders = [];
  for (const reminder of reminders) {
    try {
      await operation(reminder);
    } catch (error) {
      logError(error);
      failedReminders.push(reminder);
    }
  }
  return failedReminders;
}

async function storeNotificationIds(database, reminders) {
  const storedIds = await getNotificationIds(database);
  const expectedIds = new Map(
    reminders.flatMap((reminder) => reminder.eventIds.map((eventId) => [eventId, reminder.id]))
  );
  const changes = [...new Set([...storedIds.keys(), ...expectedIds.keys()])]
    .filter((eventId) => storedIds.get(eventId) !== expectedIds.get(eventId))
    .map((eventId) => [eventId, expectedIds.get(eventId) ?? null]);
  if (changes.length === 0) return;

  await database.transact((transaction) => updateNotificationIds(transaction, changes), {
    shouldNotify: false
  });
}

/** Returns whether the pending reminders now match the plan. */
async function applyReminderPlan(services, permission) {
  const { notifier, database } = services;
  const pending = await notifier.pending();
  const plan = permission === "granted" ? await loadReminderPlan(services, pending) : [];

  const uncancelled = await applyToEach(listMissingReminders(pending, plan), ({ id }) =>
    notifier.cancel(id)
  );

  // A reminder that could not be cancelled still counts towards the platform's cap.
  const missing = listMissingReminders(plan, pending);
  const keptCount = plan.length - missing.length;
  const freeCount = Math.max(0, MAX_REMINDER_COUNT - keptCount - uncancelled.length);
  const failed = await applyToEach(missing.slice(0, freeCount), ({ id, fireAt, title, body }) =>
    notifier.schedule(id, fireAt, title, body)
  );

  const unscheduled = [...failed, ...missing.slice(freeCount)];
  const scheduled = plan.filter((reminder) => !unscheduled.includes(reminder));
  await storeNotificationIds(database, scheduled).catch(logError);
  return uncancelled.length === 0 && unscheduled.length === 0;
}

/** Makes the notifier match the plan, and reports the outcome in reminderStatus. Never rejects. */
export async function reconcileReminders(services) {
  const { notifier, reminderStatus } = services;
  try {
    const permission = await notifier.getPermission();
    reminderStatus.update({ permission });
    reminderStatus.update({ hasFailed: !(await applyReminderPlan(services, permission)) });
  } catch (error) {
    logError(error);
    reminderStatus.update({ hasFailed: true });
  }
}
