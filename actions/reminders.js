import { updateDeadlineAdvance } from "../database/reminders";
import { addDaysToDate, formatTime, toDateString } from "../utils/dates";
import { needsReminder } from "../utils/dayReminders";
import { findEventReminder } from "../utils/reminderState";

/** Resolves after a sync that started after this call. A failure shows in reminderStatus. */
export function syncReminders(services) {
  return services.requestReminderSync();
}

export async function requestNotificationPermission(services) {
  const permission = await services.notifier.requestPermission();
  services.reminderStatus.update({ permission });
  syncReminders(services);
  return permission;
}

/** Stores `patch` in the settings, and returns the reminder status that results from it. */
export async function changeReminderSettings(services, patch) {
  await services.settings.update(patch);
  await syncReminders(services);
  return services.reminderStatus.get();
}

/** Sets the default for deadlines. The coming ones that had the previous default follow it. */
export async function changeDeadlineAdvance({ database, settings }, dayCount) {
  const today = toDateString(new Date());
  const previousDayCount = settings.get().deadlineAdvanceDayCount;
  await database.transact((transaction) =>
    updateDeadlineAdvance(transaction, { today, previousDayCount, dayCount })
  );
  await settings.update({ deadlineAdvanceDayCount: dayCount });
}

/** Lists those of the saved `events` that are tomorrow, and too late for the evening reminder. */
export async function listMissedEvents(services, events) {
  const tomorrow = addDaysToDate(toDateString(new Date()), 1);
  const tomorrowEvents = events.filter((event) => event.date === tomorrow && needsReminder(event));
  if (tomorrowEvents.length === 0) return [];

  await syncReminders(services);
  const status = services.reminderStatus.get();
  // Without permission or after a failure, the time is not the cause, and a banner names the cause.
  if (status.permission !== "granted" || status.hasFailed) return [];
  const reminders = [...status.upcomingReminders, ...status.deliveredReminders];
  return tomorrowEvents.filter((event) => !findEventReminder(reminders, event.id, 1));
}

/** Returns whether the notification was sent; it is not without permission. */
export async function sendTestNotification(services) {
  const { notifier, settings } = services;
  const isGranted =
    (await notifier.getPermission()) === "granted" ||
    (await requestNotificationPermission(services)) === "granted";
  if (!isGranted) return false;

  const time = formatTime(settings.get().reminderTime);
  const body = `予定の前日の${time}に、このように持ち物を通知します`;
  await notifier.showNow("テスト通知です", body);
  return true;
}

/** The background task. Returns whether every planned reminder is now pending. */
export async function runBackgroundSync(services) {
  await syncReminders(services);
  return !services.reminderStatus.get().hasFailed;
}
