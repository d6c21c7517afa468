import { parseISO } from "date-fns/parseISO";
import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";

import { ADVANCE_REMINDER_DAY_COUNTS } from "../constants/limits";
import { buildChecklist, listRemainingLabels } from "./checklist";
import { addDaysToDate } from "./dates";
import { formatChildReminder, formatMorningReminder } from "./reminderText";

/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {number} dayCount Days before its checklist's date: 0 (morning), 1 (evening), 3 or 7.
 * @property {Date} fireAt
 * @property {string} title
 * @property {string} body
 * @property {string[]} eventIds
 */

/** Returns the local `time` (HH:mm), `dayCount` days before `date` (YYYY-MM-DD). */
export function getReminderDate(date, time, dayCount = 1) {
  const [hours, minutes] = time.split(":").map(Number);
  return set(subDays(parseISO(date), dayCount), { hours, minutes });
}

/** Returns the date of a reminder's checklist, or null for another notification's id. */
export function getDateFromReminderId(id) {
  return /^reminder_(\d{4}-\d{2}-\d{2})_/.exec(id)?.[1] ?? null;
}

export function needsReminder(event) {
  return event.remindEnabled && !event.isSubmitted;
}

function groupByChild(sections) {
  const children = new Set(sections.map(({ child }) => child));
  return [...children].map((child) => sections.filter((section) => section.child === child));
}

function listEventIds(sections) {
  return sections.filter(({ event }) => event).map(({ event }) => event.id);
}

function listMorningReminders(inputs, date) {
  if (inputs.morningReminderTime === null) return [];
  const sections = buildChecklist(inputs, date, needsReminder).filter(
    (section) => listRemainingLabels(section).length > 0
  );
  if (sections.length === 0) return [];

  return [
    {
      id: `reminder_${date}_morning`,
      dayCount: 0,
      fireAt: getReminderDate(date, inputs.morningReminderTime, 0),
      ...formatMorningReminder(groupByChild(sections)),
      eventIds: listEventIds(sections)
    }
  ];
}

function listChildReminders(inputs, date, dayCount) {
  return groupByChild(buildChecklist(inputs, date, needsReminder)).map((sections) => {
    const eveningId = `reminder_${date}_${sections[0].child?.id ?? "none"}`;
    return {
      id: dayCount === 1 ? eveningId : `${eveningId}_${dayCount}`,
      dayCount,
      fireAt: getReminderDate(date, inputs.reminderTime, dayCount),
      ...formatChildReminder(sections, dayCount),
      eventIds: listEventIds(sections)
    };
  });
}

function listAdvanceReminders(inputs, fireDate, dayCount) {
  const events = inputs.events.filter((event) => event.advanceReminderDayCount === dayCount);
  if (events.length === 0) return [];
  const eventInputs = { ...inputs, events, weeklyItems: [], oneOffItems: [] };
  return listChildReminders(eventInputs, addDaysToDate(fireDate, dayCount), dayCount);
}

/**
 * Lists every reminder whose time is on `fireDate`, whether or not that time has passed.
 *
 * @returns {Reminder[]}
 */
export function listRemindersOn(inputs, fireDate) {
  return [
    ...listMorningReminders(inputs, fireDate),
    ...listChildReminders(inputs, addDaysToDate(fireDate, 1), 1),
    ...ADVANCE_REMINDER_DAY_COUNTS.flatMap((dayCount) =>
      listAdvanceReminders(inputs, fireDate, dayCount)
    )
  ];
}
