import { format } from "date-fns/format";

import { getReminderDate } from "./dayReminders";

export const OFF_TEXT = "通知がオフのため届きません";
export const FAILED_TEXT = "通知を予約できませんでした";

/** `permission` is null until the first sync has read it. */
export function isPermissionMissing(permission) {
  return permission === "denied" || permission === "undetermined";
}

export function findEventReminder(reminders, eventId, dayCount) {
  return reminders.find(
    (reminder) => reminder.dayCount === dayCount && reminder.eventIds.includes(eventId)
  );
}

function isReminderSaved(form, event, dayCount) {
  return (
    event?.remindEnabled === true &&
    event.date === form.date &&
    (dayCount === 1 || event.advanceReminderDayCount === dayCount)
  );
}

/**
 * Says what happens to the reminder `dayCount` days before the event in `form`. It names a time
 * only for a reminder that is pending. `event` is the saved event, if there is one.
 */
export function describeEventReminder({ form, event, dayCount }, { status, reminderTime, now }) {
  if (event?.isSubmitted && form.kind === "deadline") return "提出済みのため通知しません";
  if (isPermissionMissing(status.permission)) return OFF_TEXT;

  const isSaved = isReminderSaved(form, event, dayCount);
  const upcoming = isSaved && findEventReminder(status.upcomingReminders, event.id, dayCount);
  if (upcoming) return format(upcoming.fireAt, "M/d H:mm");
  if (isSaved && findEventReminder(status.deliveredReminders, event.id, dayCount)) {
    return "通知済みです";
  }

  if (getReminderDate(form.date, reminderTime, dayCount) <= now) return "通知の時刻を過ぎています";
  if (!isSaved) return "保存すると有効になります";
  return status.hasFailed ? FAILED_TEXT : "日にちが近づいたら予約します";
}

/** Says whether a pending morning reminder covers `events`, which are tomorrow. */
export function describeMorningReminder({ upcomingReminders, hasFailed }, events) {
  const reminder = events
    .map(({ id }) => findEventReminder(upcomingReminders, id, 0))
    .find(Boolean);
  if (reminder) return `持ち物は明日の朝${format(reminder.fireAt, "H:mm")}に通知します。`;
  return hasFailed
    ? `${FAILED_TEXT}。`
    : "未チェックの持ち物がないため、この予定の通知は届きません。";
}
