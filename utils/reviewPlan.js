import { formatDate } from "./dates";
import { hasReissueChanges } from "./reissue";
import { listAddedLabels, listRowItems, toEventInput } from "./review";
import { getRowDay } from "./reviewStatus";
import { isOwnRainDate } from "./savedMatch";
import { normalizeLabel } from "./text";
import { validateEvent } from "./validation";

/** Returns what Register does for one row if it is checked. */
export function planRow({ row, status: { days, match, offer } }) {
  if (match?.type === "cancelled") return { days: [], deletedEvents: match.events };

  const movedEvents = match?.type === "moved" && offer.isAccepted ? [...match.events] : [];
  // Updating the one day that the parent kept of a range must not bring back the others.
  const hasOneKeptDay = match?.type === "changed" && days.filter(({ event }) => event).length === 1;
  const canAdd = !hasOneKeptDay || Array.isArray(row.daySelection);
  const plannedDays = days.flatMap(({ date, event }, index) => {
    const remindEnabled = index === 0 || !row.isFirstDayReminderOnly;
    const day = { ...getRowDay(row, date), remindEnabled };
    const isReplaced = event && movedEvents.length > 0 && isOwnRainDate(event, row);
    if (!event || isReplaced)
      return canAdd ? { ...day, updateEventId: movedEvents.shift()?.id } : [];
    if (offer?.isAccepted && hasReissueChanges(event, day)) {
      return { ...day, date: event.date, updateEventId: event.id };
    }
    return match.type === "corrected" ? day : [];
  });
  return { days: plannedDays, deletedEvents: movedEvents };
}

function mergeDays(first, second) {
  return {
    ...first,
    items: listAddedLabels([], [first, second].flatMap(listRowItems)),
    newItemLabel: "",
    endTime: first.endTime ?? second.endTime,
    dismissalTime: first.dismissalTime ?? second.dismissalTime,
    note: [...new Set([first.note, second.note])].join("\n").trim()
  };
}

/**
 * Returns what Register does for `entries`: the `days` to add or, with an `updateEventId`, to
 * update, and the `deletedEvents`. Days that would be the same event are merged, and their rows
 * are in `mergedKeys`.
 */
export function planRegistration(entries) {
  const rowPlans = entries.filter(({ status }) => status.isChecked).map(planRow);
  const daysByIdentity = new Map();
  const mergedKeys = new Set();
  for (const day of rowPlans.flatMap((plan) => plan.days)) {
    const identity = [day.childId, day.date, day.startTime, normalizeLabel(day.title)].join(" ");
    const firstDay = daysByIdentity.get(identity);
    if (firstDay) mergedKeys.add(firstDay.key).add(day.key);
    daysByIdentity.set(identity, firstDay ? mergeDays(firstDay, day) : day);
  }
  const deletedEvents = [...new Set(rowPlans.flatMap((plan) => plan.deletedEvents))];
  return { days: [...daysByIdentity.values()], deletedEvents, mergedKeys };
}

export function countChanges({ days, deletedEvents }) {
  const updatedCount = days.filter((day) => day.updateEventId).length;
  return {
    addedCount: days.length - updatedCount,
    updatedCount,
    deletedCount: deletedEvents.length
  };
}

function getFirstErrorMessage(day) {
  // The value of `items` is an object of messages by index.
  const [error] = Object.values(validateEvent(toEventInput(day)));
  return typeof error === "object" ? Object.values(error)[0] : error;
}

/** Returns { rowKey, message } for the first problem that blocks Register, or null. */
export function findBlockingProblem(entries, today) {
  // Registering the others would silently drop what the parent typed.
  const { row } =
    entries.find(({ row }) => row.isAddedByParent && !row.date && row.title.trim()) ?? {};
  if (row) return { rowKey: row.key, message: `「${row.title}」の日付を選んでください` };

  for (const day of planRegistration(entries).days) {
    const message = getFirstErrorMessage(day);
    if (message) {
      return { rowKey: day.key, message: `${formatDate(day.date, today)}の予定：${message}` };
    }
  }
  return null;
}
