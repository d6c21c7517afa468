import { countDaysBetween } from "./dates";
import { isSameMonth } from "./monthGrid";
import { hasReissueChanges } from "./reissue";
import { listRowDates, listRowItems, listSelectedDates } from "./review";
import { getFoldGroup, isForOtherChild, isHolidayName, listFlags } from "./reviewFlags";
import { hasDateChangeWording, isPostponementNotice } from "./reviewWording";
import { findSavedEvents, isCancellation, isExactDuplicate } from "./savedMatch";

const OFFER_TYPES = ["changed", "moved", "cancelled"];
const REGISTERED_TYPES = ["duplicate", "corrected", "usedRainDate"];
const MIN_MONTHLY_DAY_COUNT = 14;
// Checking such a row would save an exact duplicate.
const LOCKED_TYPES = ["duplicate", "postponed"];

/** Returns `row` as its one day `date`, with what was read for that day. */
export function getRowDay(row, date) {
  return { ...row, date, reading: row.readings[listRowDates(row).indexOf(date)] ?? null };
}

/**
 * Returns { type, events, rainDates } for the saved events that `row` refers to, or null if it is new:
 * - cancelled, moved, changed: the sheet would change them, so the parent is asked;
 * - postponed: the row cancels them, and another row moves them to a new date;
 * - duplicate: they are exactly the row's days;
 * - corrected: they were read as the row, and the parent has corrected their title or date;
 * - usedRainDate: the row is the rain date to which they have been postponed;
 * - partial: they are some days of the row's range;
 * - similar: their titles differ slightly.
 */
function classifyMatch(row, found, selectedDays) {
  const { days, movedEvents, similarEvents, cancelledEvents } = found;
  const listEvents = (someDays) => someDays.flatMap(({ event }) => event ?? []);
  const isChanged = ({ date, event }) => event && hasReissueChanges(event, getRowDay(row, date));
  const isDuplicate = ({ date, event }) => event && isExactDuplicate(event, row, date);
  const selectedEvents = listEvents(selectedDays);

  const eventsByType = isCancellation(row)
    ? [
        ["cancelled", cancelledEvents],
        ["postponed", listEvents(days.filter(isDuplicate))]
      ]
    : [
        ["moved", movedEvents],
        ["changed", listEvents(selectedDays.filter(isChanged))],
        ["duplicate", selectedDays.every(isDuplicate) ? selectedEvents : []],
        ["corrected", selectedEvents.length === selectedDays.length ? selectedEvents : []],
        ["usedRainDate", found.postponedOutings],
        ["partial", listEvents(days)],
        ["similar", similarEvents]
      ];
  const [type, events] = eventsByType.find((entry) => entry[1].length > 0) ?? [];
  return type ? { type, events, rainDates: found.rainDates } : null;
}

/** Next month's schedule repeats 誕生会 and 避難訓練, so such a row starts as another event. */
function getDefaultAnswer(row, { type, events: [event] }) {
  const isMonthlyEvent =
    type === "moved" &&
    !hasDateChangeWording(row) &&
    !isSameMonth(event.date, row.date) &&
    countDaysBetween(event.date, row.date) >= MIN_MONTHLY_DAY_COUNT;
  return isMonthlyEvent ? "decline" : null;
}

/**
 * The `answer` is "accept", "addOnly" (accept, but remove no item), "mute" (keep a postponed event
 * without its reminder), "decline" or null. It holds only for the offer that it was given to.
 */
function getOffer(row, match) {
  if (!OFFER_TYPES.includes(match?.type)) return null;
  const key = [match.type, ...match.events.map((event) => event.id)].join(" ");
  const answer = row.answer?.offerKey === key ? row.answer.value : getDefaultAnswer(row, match);
  const isPostponement = match.type === "cancelled" && isPostponementNotice(row);
  return { key, answer, isPostponement, isAccepted: answer && answer !== "decline" };
}

/** Tells whether `row` is a new event for its child, which すべて選択 may check. */
function isNewEvent(row, match, child) {
  return (
    row.date !== null &&
    (match === null || match.type === "moved") &&
    !isCancellation(row) &&
    !isForOtherChild(row, child) &&
    !isHolidayName(row) &&
    Boolean(row.title || listRowItems(row).length > 0 || !row.isAddedByParent)
  );
}

function getStatus(row, found, { foldGroup, child, today }) {
  const dates = listSelectedDates(row, today);
  const days = found.days.filter(({ date }) => dates.includes(date));
  const match = classifyMatch(row, found, days);
  const offer = getOffer(row, match);
  const isLocked = LOCKED_TYPES.includes(match?.type);
  const flags = isLocked || match?.type === "cancelled" ? [] : listFlags(row, dates, today);
  const isNew = isNewEvent(row, match, child);

  // Such a row adds nothing, so its checkbox is the answer to its offer.
  const isOfferOnly = offer !== null && match.type !== "moved";
  const canCheck = isOfferOnly || (dates.length > 0 && !isLocked);
  const isChecked = isOfferOnly
    ? offer.isAccepted === true
    : canCheck && (row.isCheckedByParent ?? (isNew && flags.length === 0));
  const isUnanswered = offer?.isAccepted === null && (isOfferOnly ? !foldGroup : isChecked);

  const isRegistered = REGISTERED_TYPES.includes(match?.type);
  const isDecided = isLocked || row.isCheckedByParent !== null || row.answer !== null;
  const hasOpenDays = row.dayCount > 1 && row.daySelection === null;
  const isDoubtful = flags.length > 0 || match !== null || hasOpenDays;
  const needsAttention = isUnanswered || (isDoubtful && !isRegistered && !isDecided && !foldGroup);

  return {
    ...{ foldGroup, days, match, offer, flags, isNew, isRegistered },
    ...{ isOfferOnly, canCheck, isChecked, isUnanswered, needsAttention }
  };
}

/** A sheet that cancels one date and names another postpones the event: it is moved, not deleted. */
function omitMovedEvents(foundList, statuses) {
  const movedEvents = statuses
    .filter(({ match, offer }) => match?.type === "moved" && offer.isAccepted !== false)
    .flatMap(({ match, isChecked }) => (isChecked ? match.events : []));
  return foundList.map((found) => ({
    ...found,
    cancelledEvents: found.cancelledEvents.filter((event) => !movedEvents.includes(event))
  }));
}

/** Returns { row, status } for each of `rows`, on a sheet for the child `childId`. */
export function getReviewEntries(rows, { childId, children, savedEvents, today }) {
  const findChild = (id) => children.find((child) => child.id === id);
  const foldGroups = rows.map((row) => getFoldGroup(row, findChild(childId), today));
  const foldedKeys = new Set(rows.filter((_, index) => foldGroups[index]).map((row) => row.key));
  const getRowStatus = (found, index) =>
    getStatus(rows[index], found, {
      foldGroup: foldGroups[index],
      child: findChild(rows[index].childId),
      today
    });

  const foundList = findSavedEvents(rows, { savedEvents, foldedKeys, today });
  const statuses = foundList.map(getRowStatus);
  return omitMovedEvents(foundList, statuses).map((found, index) => ({
    row: rows[index],
    status: isCancellation(rows[index]) ? getRowStatus(found, index) : statuses[index]
  }));
}

/** Returns the change to a row for the parent's answer to its offer. */
export function getAnswerPatch({ offer, isOfferOnly }, value) {
  const answer = { offerKey: offer.key, value };
  return isOfferOnly ? { answer } : { answer, isCheckedByParent: true };
}

/** Returns the change to a row for a tap on its checkbox. */
export function getCheckPatch(status, isChecked) {
  if (!status.isOfferOnly) return { isCheckedByParent: isChecked };
  const checkedAnswer = status.offer.isPostponement ? "mute" : "accept";
  return getAnswerPatch(status, isChecked ? checkedAnswer : "decline");
}

function isEveryListedRow(entries, predicate) {
  const statuses = entries.map(({ status }) => status).filter(({ foldGroup }) => !foldGroup);
  return statuses.length > 0 && statuses.every(predicate);
}

export function isEverythingRegistered(entries) {
  return isEveryListedRow(entries, (status) => status.isRegistered);
}

export function isNothingLeftToRegister(entries) {
  return isEveryListedRow(
    entries,
    (status) => status.isRegistered || (status.isOfferOnly && status.offer.isAccepted === false)
  );
}

export function isEveryDatePast(entries, today) {
  return entries.length > 0 && entries.every(({ status }) => status.days.at(-1)?.date < today);
}
