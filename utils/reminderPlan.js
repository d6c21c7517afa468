import { isSameDay } from "date-fns/isSameDay";

import { ADVANCE_REMINDER_DAY_COUNTS, MAX_REMINDER_COUNT } from "../constants/limits";
import { addDaysToDate, toDateString } from "./dates";
import { listRemindersOn } from "./dayReminders";
import { OPEN_APP_TEXT } from "./reminderText";

function hasSameContent(first, second) {
  return first.id === second.id && first.title === second.title && first.body === second.body;
}

export function isSameReminder(first, second) {
  return hasSameContent(first, second) && first.fireAt.getTime() === second.fireAt.getTime();
}

/** Returns a function from a date to the next one on which a reminder may fire, or undefined. */
function createDateStepper({ events, oneOffItems, weeklyItems }) {
  if (weeklyItems.some((item) => item.weekdays.length > 0)) return (date) => addDaysToDate(date, 1);

  const dates = new Set([...events, ...oneOffItems].map(({ date }) => date));
  const fireDates = [...dates]
    .flatMap((date) =>
      [0, 1, ...ADVANCE_REMINDER_DAY_COUNTS].map((dayCount) => addDaysToDate(date, -dayCount))
    )
    .sort();
  return (date) => fireDates.find((fireDate) => fireDate > date);
}

/**
 * Returns `reminder` as it should be pending, or null. Once its time has passed, only the pending
 * one can stay: at its earlier setting's time, or unchanged, because Android may deliver it late.
 */
function resolveFireTime(reminder, now, pendingReminders) {
  if (reminder.fireAt > now) return reminder;

  const pending = pendingReminders.find(({ id }) => id === reminder.id);
  if (!pending || !isSameDay(pending.fireAt, now)) return null;
  const canStay = pending.fireAt > now || hasSameContent(pending, reminder);
  return canStay ? { ...reminder, fireAt: pending.fireAt } : null;
}

function limitReminders(reminders) {
  if (reminders.length <= MAX_REMINDER_COUNT) return reminders;
  const last = reminders[MAX_REMINDER_COUNT - 1];
  return [
    ...reminders.slice(0, MAX_REMINDER_COUNT - 1),
    { ...last, body: `${last.body}\n${OPEN_APP_TEXT}` }
  ];
}

/**
 * Returns the `reminders` that should be pending at `now`, nearest first, and today's
 * `deliveredReminders`, which are not sent again.
 *
 * @param {object} inputs The inputs of buildChecklist, `reminderTime` and `morningReminderTime`.
 * @param {object[]} state.pendingReminders What the notifier holds.
 * @param {object[]} state.scheduledReminders What the previous sync stored.
 */
export function buildReminderPlan(inputs, { now, pendingReminders = [], scheduledReminders = [] }) {
  const firedReminders = scheduledReminders.filter(
    ({ id, fireAt }) => fireAt <= now && !pendingReminders.some((pending) => pending.id === id)
  );
  const getNextDate = createDateStepper(inputs);
  const reminders = [];
  const deliveredReminders = [];

  let date = toDateString(now);
  while (date && reminders.length <= MAX_REMINDER_COUNT) {
    for (const reminder of listRemindersOn(inputs, date)) {
      const fired = firedReminders.find((other) => hasSameContent(other, reminder));
      if (fired) deliveredReminders.push({ ...reminder, fireAt: fired.fireAt });
      const planned = !fired && resolveFireTime(reminder, now, pendingReminders);
      if (planned) reminders.push(planned);
    }
    date = getNextDate(date);
  }

  reminders.sort((first, second) => first.fireAt - second.fireAt);
  return { reminders: limitReminders(reminders), deliveredReminders };
}
