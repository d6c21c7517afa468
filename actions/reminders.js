import { loadReminderPlan } from "./reconcileReminders";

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

export async function getNextReminder(services) {
  const [reminder] = await loadReminderPlan(services, []);
  return reminder ? { fireAt: reminder.fireAt, title: reminder.title, body: reminder.body } : null;
}

/** Returns whether the notification was sent; it is not without permission. */
export async function sendTestNotification(services) {
  const { notifier, settings } = services;
  const isGranted =
    (await notifier.getPermission()) === "granted" ||
    (await requestNotificationPermission(services)) === "granted";
  if (!isGranted) return false;

  const body = `予定の前日の${settings.get().reminderTime}に、このように持ち物をお知らせします`;
  await notifier.showNow("テスト通知です", body);
  return true;
}

/** The background task. Returns whether every planned reminder is now pending. */
export async function topUpReminders(services) {
  await syncReminders(services);
  return !services.reminderStatus.get().hasFailed;
}
