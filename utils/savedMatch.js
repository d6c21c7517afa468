import { MOVED_EVENT_DAY_COUNT } from "../constants/limits";
import { addDaysToDate, countDaysBetween } from "./dates";
import { listRowDates } from "./review";
import { areTitlesSimilar, getTitleKey, hasChangeMarker } from "./titleMatch";
import { isSchoolDay } from "./weeklyItems";

/** Returns the range in which an event that is moved to `dates`, or cancelled, can be saved. */
function getSearchRange(dates) {
  const sortedDates = [...dates].sort();
  return {
    startDate: addDaysToDate(sortedDates[0], -MOVED_EVENT_DAY_COUNT),
    endDate: addDaysToDate(sortedDates.at(-1), MOVED_EVENT_DAY_COUNT)
  };
}

/** Returns the parameters of listEventsForReview that find every event which `rows` can match. */
export function getMatchQuery(rows, today) {
  const dates = rows.flatMap(listRowDates);
  return {
    dates,
    titleKeys: rows.map((row) => getTitleKey(row.title)),
    startDate: today,
    endDate: getSearchRange([today, ...dates]).endDate
  };
}

/** Returns a lookup by child and key. An event has both its saved and its first-read key. */
function indexEvents(events, getKey) {
  const eventsByKey = new Map();
  for (const event of events) {
    for (const key of new Set([event, event.reading ?? event].map(getKey))) {
      const childKey = `${event.childId} ${key}`;
      eventsByKey.set(childKey, [...(eventsByKey.get(childKey) ?? []), event]);
    }
  }
  return (childId, key) => eventsByKey.get(`${childId} ${key}`) ?? [];
}

function listTitles(event) {
  return [event.title, event.reading?.title].filter(Boolean);
}

/** Tells whether saving `row` on `date` would be an exact duplicate of `event`. */
export function isExactDuplicate(event, row, date) {
  return event.date === date && getTitleKey(event.title) === getTitleKey(row.title);
}

function findSameEvent(events, row, date) {
  const duplicates = events.filter((event) => isExactDuplicate(event, row, date));
  return (
    duplicates.find((event) => event.startTime === row.startTime) ??
    duplicates[0] ??
    events.find((event) => listTitles(event).map(getTitleKey).includes(getTitleKey(row.title))) ??
    null
  );
}

// A rain date shares its event's title, and is neither that event nor a new date for it.
function hasSameRole(event, row) {
  return (event.kind === "rainDate") === (row.kind === "rainDate");
}

function isNextSchoolDay(previousDate, date) {
  let nextDate = addDaysToDate(previousDate, 1);
  while (nextDate < date && !isSchoolDay(nextDate)) nextDate = addDaysToDate(nextDate, 1);
  return nextDate >= date;
}

/** Groups `events`, which are in date order, into series with no school day between their days. */
function groupIntoSeries(events) {
  const seriesList = [];
  for (const event of events) {
    const series = seriesList.at(-1);
    if (series && isNextSchoolDay(series.at(-1).date, event.date)) series.push(event);
    else seriesList.push([event]);
  }
  return seriesList;
}

/** Returns the days of the one upcoming event with the title of `row`, or none if it is ambiguous. */
function findSeries(row, { listByTitle, today }) {
  const titledEvents = listByTitle(row.childId, getTitleKey(row.title));
  if (titledEvents.length === 0) return [];

  const { startDate, endDate } = getSearchRange(row.date ? listRowDates(row) : [today]);
  const seriesList = groupIntoSeries(
    titledEvents.filter(
      (event) =>
        event.date >= today &&
        event.date >= startDate &&
        event.date <= endDate &&
        hasSameRole(event, row)
    )
  );
  if (seriesList.length > 1 && !hasChangeMarker(row.title)) return [];
  const getDistance = ([event]) => Math.abs(countDaysBetween(event.date, row.date ?? today));
  return seriesList.sort((first, second) => getDistance(first) - getDistance(second))[0] ?? [];
}

export function isOwnRainDate(event, row) {
  return event.kind === "rainDate" && row.kind !== "rainDate";
}

function findMovedEvents(row, days, context) {
  // A title that the sheet lists several times is a recurring event, and each row is a new one.
  const isRecurring = context.countTitle(row) > 1 && !hasChangeMarker(row.title);
  if (!row.date || isRecurring) return [];
  // A row on the date of its event's rain date still moves the event.
  if (days.length === 1 && days[0].event && !isOwnRainDate(days[0].event, row)) return [];
  return findSeries(row, context).filter((event) => !context.listedIds.has(event.id));
}

function findSimilarEvents(row, days, { listByDate, listedIds }) {
  return days
    .flatMap(({ date }) => listByDate(row.childId, date))
    .filter((event) => !listedIds.has(event.id) && hasSameRole(event, row))
    .filter((event) => listTitles(event).some((title) => areTitlesSimilar(title, row.title)));
}

function findCancelledEvents(row, days, context) {
  if (!row.date) return findSeries(row, context);
  // An event that has been postponed since is no longer on the cancelled date.
  const isOnRowDate = (event) => days.some(({ date }) => date === event.date);
  const events = days.flatMap(({ event }) => event ?? []);
  return (events.length > 0 ? events : findSimilarEvents(row, days, context)).filter(isOnRowDate);
}

function createTitleCounter(rows) {
  const getKey = (row) => `${row.childId} ${row.kind} ${getTitleKey(row.title)}`;
  const counts = new Map();
  for (const key of rows.map(getKey)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return (row) => counts.get(getKey(row)) ?? 0;
}

export function isCancellation(row) {
  return row.warnings.includes("cancelled");
}

/**
 * Finds the saved events that each of a sheet's `rows` refers to:
 * - `days`: each of its dates with the same event, as it is saved or as it was first read, or null;
 * - `movedEvents`: the days of its event that the sheet no longer lists;
 * - `similarEvents`: events on its dates with almost its title;
 * - `cancelledEvents`: what it calls off.
 * A row in `foldedKeys` moves nothing. `savedEvents` are in date order.
 */
export function findSavedEvents(rows, { savedEvents, foldedKeys, today }) {
  const listByDate = indexEvents(savedEvents, ({ date }) => date);
  const daysByRow = rows.map((row) =>
    listRowDates(row).map((date) => ({
      date,
      event: findSameEvent(listByDate(row.childId, date), row, date)
    }))
  );
  const canMove = (row) => !isCancellation(row) && !foldedKeys.has(row.key);
  const listedDays = daysByRow.filter((_, index) => !isCancellation(rows[index])).flat();
  const context = {
    today,
    listByDate,
    listByTitle: indexEvents(savedEvents, ({ title }) => getTitleKey(title)),
    listedIds: new Set(listedDays.map(({ event }) => event?.id)),
    countTitle: createTitleCounter(rows.filter(canMove))
  };

  return rows.map((row, index) => {
    const days = daysByRow[index];
    return {
      days,
      movedEvents: canMove(row) ? findMovedEvents(row, days, context) : [],
      similarEvents: findSimilarEvents(row, days, context),
      cancelledEvents: isCancellation(row) ? findCancelledEvents(row, days, context) : []
    };
  });
}
