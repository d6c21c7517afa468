import { formatDate } from "./dates";
import { hasReissueChanges } from "./reissue";
import { listAddedLabels, listRowItems, toEventInput } from "./review";
import { getRowDay } from "./reviewStatus";
import { isOwnRainDate } from "./savedMatch";
import { normalizeLabel } from "./text";
import { validateEvent } from "./validation";

const EMPTY_PLAN = { days: [], deletedEvents: [], mutedEvents: [] };

function planCancellation({ match, offer }) {
  return offer.answer === "mute"
    ? { ...EMPTY_PLAN, mutedEvents: match.events }
    : { ...EMPTY_PLAN, deletedEvents: [...match.events, ...match.rainDates] };
}

/** Returns what Register does for one row if it is checked. */
export function planRow({ row, status }) {
  const { days, match, offer } = status;
  if (match?.type === "cancelled") return planCancellation(status);

  const movedEvents = match?.type === "moved" && offer.isAccepted ? [...match.events] : [];
  // An event that was muted until its new date was known must remind again.
  const shouldResumeReminder = movedEvents.every((event) => !event.remindEnabled);
  const shouldKeepSavedItems = row.shouldKeepSavedItems || offer?.answer === "addOnly";
  // Updating the one day that the parent kept of a range must not bring back the others.
  const hasOneKeptDay = match?.type === "changed" && days.filter(({ event }) => event).length === 1;
  const canAdd = !hasOneKeptDay || row.daySelection !== null;

  const plannedDays = days.flatMap(({ date, event }, index) => {
    const remindEnabled = index === 0 || !row.isFirstDayReminderOnly;
    const day = { ...getRowDay(row, date), remindEnabled, shouldKeepSavedItems };
    if (movedEvents.length > 0 && (!event || isOwnRainDate(event, row))) {
      const movedEvent = movedEvents.shift();
      return { ...day, updateEventId: movedEvent.id, movedEvent, shouldResumeReminder };
    }
    if (!event) return canAdd ? day : [];
    if (offer?.isAccepted && hasReissueChanges(event, day)) {
      return { ...day, date: event.date, updateEventId: event.id };
    }
    return match.type === "corrected" ? day : [];
  });
  return { ...EMPTY_PLAN, days: plannedDays, deletedEvents: movedEvents };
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
 * update, the `deletedEvents` and the `mutedEvents`. Days that would be the same event are merged, and their rows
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
  const listEvents = (name) => [...new Set(rowPlans.flatMap((plan) => plan[name]))];
  return {
    days: [...daysByIdentity.values()],
    deletedEvents: listEvents("deletedEvents"),
    mutedEvents: listEvents("mutedEvents"),
    mergedKeys
  };
}

export function countChanges({ days, deletedEvents, mutedEvents }) {
  const updatedDayCount = days.filter((day) => day.updateEventId).length;
  return {
    addedCount: days.length - updatedDayCount,
    updatedCount: updatedDayCount + mutedEvents.length,
    deletedCount: deletedEvents.length
  };
}

/** The parent may have kept one day of the old range, and then wants one day of the new. */
function needsDaySelection({ row, status: { isChecked, match, offer } }) {
  const isOneDayMoved = match?.type === "moved" && offer.isAccepted && match.events.length === 1;
  return isChecked && isOneDayMoved && row.dayCount > 1 && row.daySelection === null;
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

  const { row: rangeRow } = entries.find(needsDaySelection) ?? {};
  if (rangeRow) {
    const message = `「${rangeRow.title}」を登録する日か、「毎日」をタップしてください`;
    return { rowKey: rangeRow.key, message };
  }

  for (const day of planRegistration(entries).days) {
    const message = getFirstErrorMessage(day);
    if (message) {
      return { rowKey: day.key, message: `${formatDate(day.date, today)}の予定：${message}` };
    }
  }
  return null;
}
