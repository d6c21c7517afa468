import {
  ADVANCE_REMINDER_DAY_COUNTS,
  MAX_CHILD_COUNT,
  MAX_REMINDER_COUNT
} from "../constants/limits";
import { loadChecklistInputs } from "../database/checklist";
import {
  findLastReminderDate,
  getNotificationIds,
  listScheduledReminders,
  replaceScheduledReminders,
  updateNotificationIds
} from "../database/reminders";
import { addDaysToDate, toDateString } from "../utils/dates";
import { logError } from "../utils/logError";
import { buildReminderPlan, isSameReminder } from "../utils/reminderPlan";

// Tomorrow's reminders, one for each child and one for no child, drop out once their time passes.
// One reminder past the limit tells the plan that more follow.
const LOADED_REMINDER_COUNT = MAX_REMINDER_COUNT + (MAX_CHILD_COUNT + 1) + 1;
const MAX_ADVANCE_DAY_COUNT = Math.max(...ADVANCE_REMINDER_DAY_COUNTS);
const MAX_DATE = "9999-12-31";

const EMPTY_PLAN = { reminders: [], deliveredReminders: [] };

async function loadReminderPlan({ database, settings }, state) {
  const today = toDateString(state.now);
  const lastDate = await findLastReminderDate(database, {
    today,
    reminderCount: LOADED_REMINDER_COUNT
  });
  const endDate = lastDate ? addDaysToDate(lastDate, MAX_ADVANCE_DAY_COUNT) : MAX_DATE;
  const inputs = await loadChecklistInputs(database, { startDate: today, endDate });
  return buildReminderPlan({ ...inputs, ...settings.get() }, state);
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

/** Returns the reminders of `plan` that are now pending, and whether any operation failed. */
async function applyReminderPlan(notifier, plan, pending) {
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
  return {
    scheduled: plan.filter((reminder) => !unscheduled.includes(reminder)),
    hasFailed: uncancelled.length > 0 || unscheduled.length > 0
  };
}

async function storeNotificationIds(database, reminders) {
  const storedIds = await getNotificationIds(database);
  const expectedIds = new Map(
    reminders
      .filter(({ dayCount }) => dayCount === 1)
      .flatMap((reminder) => reminder.eventIds.map((eventId) => [eventId, reminder.id]))
  );
  const changes = [...new Set([...storedIds.keys(), ...expectedIds.keys()])]
    .filter((eventId) => storedIds.get(eventId) !== expectedIds.get(eventId))
    .map((eventId) => [eventId, expectedIds.get(eventId) ?? null]);
  if (changes.length === 0) return;

  await database.transact((transaction) => updateNotificationIds(transaction, changes), {
    shouldNotify: false
  });
}

async function storeScheduledReminders(database, reminders, storedReminders) {
  const isUnchanged =
    reminders.length === storedReminders.length &&
    listMissingReminders(reminders, storedReminders).length === 0;
  if (isUnchanged) return;

  await database.transact((transaction) => replaceScheduledReminders(transaction, reminders), {
    shouldNotify: false
  });
}

async function updateReminders(services) {
  const { notifier, database, reminderStatus } = services;
  const permission = await notifier.getPermission();
  reminderStatus.update({ permission });

  const pendingReminders = await notifier.pending();
  const scheduledReminders = await listScheduledReminders(database);
  const now = new Date();
  const { reminders, deliveredReminders } =
    permission === "granted"
      ? await loadReminderPlan(services, { now, pendingReminders, scheduledReminders })
      : EMPTY_PLAN;

  const { scheduled, hasFailed } = await applyReminderPlan(notifier, reminders, pendingReminders);
  const upcomingReminders = scheduled.filter(({ fireAt }) => fireAt > now);
  reminderStatus.update({ hasFailed, upcomingReminders, deliveredReminders });

  const knownReminders = [...deliveredReminders, ...scheduled];
  await storeScheduledReminders(database, knownReminders, scheduledReminders).catch(logError);
  await storeNotificationIds(database, scheduled).catch(logError);
}

/** Makes the notifier match the plan, and reports the outcome in reminderStatus. Never rejects. */
export async function reconcileReminders(services) {
  try {
    await updateReminders(services);
  } catch (error) {
    logError(error);
    // What is pending is unknown now, so no screen may promise a reminder.
    services.reminderStatus.update({ hasFailed: true, upcomingReminders: [] });
  }
}
