import { MOVED_EVENT_DAY_COUNT, RAIN_DATE_DAY_COUNT } from "../constants/limits";
import { addDaysToDate, countDaysBetween } from "./dates";
import { selectObsoleteRainDates, selectRainDates } from "./postponement";
import { canBeOuting, hasRelatedTitle, isRainDate } from "./rainDate";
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
  const dates = rows.flatMap((row) => [...listRowDates(row), ...row.formerDates]);
  return {
    childIds: [...new Set(rows.map((row) => row.childId))],
    dates,
    startDate: today,
    endDate: addDaysToDate(getSearchRange([today, ...dates]).endDate, RAIN_DATE_DAY_COUNT)
  };
}

/** Returns a lookup by child and key. An event has the keys of both its saved and its read form. */
function indexEvents(events, listKeys) {
  const eventsByKey = new Map();
  for (const event of events) {
    for (const key of new Set([event, event.reading ?? event].flatMap(listKeys))) {
      const childKey = `${event.childId} ${key}`;
      eventsByKey.set(childKey, [...(eventsByKey.get(childKey) ?? []), event]);
    }
  }
  return (childId, key) => eventsByKey.get(`${childId} ${key}`) ?? [];
}

// Review matches its rows again on each edit, while the saved events stay the same array.
const indexesByEvents = new WeakMap();

function getIndexes(savedEvents) {
  if (!indexesByEvents.has(savedEvents)) {
    indexesByEvents.set(savedEvents, {
      listByDate: indexEvents(savedEvents, ({ date }) => date),
      // A notice about 授業参観 is also one about 授業参観・懇談会.
      listByTitle: indexEvents(savedEvents, ({ title }) =>
        [title, ...title.split("・")].map(getTitleKey).filter(Boolean)
      )
    });
  }
  return indexesByEvents.get(savedEvents);
}

function listTitles(event) {
  return [event.title, event.reading?.title].filter(Boolean);
}

/** Tells whether saving `row` on `date` would be an exact duplicate of `event`. */
export function isExactDuplicate(event, row, date) {
  return event.date === date && getTitleKey(event.title) === getTitleKey(row.title);
}

/** Tells whether `row` is `event` down to its start time, and so no other row's event. */
function isSameSession(event, row, date) {
  return event.startTime === row.startTime && isExactDuplicate(event, row, date);
}

function findSameEvent(dateEvents, row, date, sessionIds) {
  const events = dateEvents.filter((event) => !row.startTime || !sessionIds.has(event.id));
  return (
    dateEvents.find((event) => isSameSession(event, row, date)) ??
    events.find((event) => isExactDuplicate(event, row, date)) ??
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
  const formerDays = row.formerDates.map((date) => ({ date }));
  const formerEvents = findSimilarEvents(row, formerDays, context);
  if (formerEvents.length > 0 && days.every(({ event }) => !event)) return formerEvents.slice(0, 1);

  // A title that the sheet lists several times is a recurring event, and each row is a new one.
  const isRecurring = context.countTitle(row) > 1 && !hasChangeMarker(row.title);
  if (!row.date || isRecurring) return [];
  // A row on the date of its event's rain date still moves the event.
  if (days.length === 1 && days[0].event && !isOwnRainDate(days[0].event, row)) return [];
  return findSeries(row, context).filter(
    (event) => !context.listedIds.has(event.id) && !days.some(({ date }) => date === event.date)
  );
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

/** Finds the outing of a rain date `row` that has already been postponed to it or past it. */
function findPostponedOutings(row, { savedEvents }) {
  if (!row.date || !isRainDate(row)) return [];
  return savedEvents.filter(
    (event) =>
      event.childId === row.childId &&
      (event.date === row.date || (event.reading?.date < row.date && row.date < event.date)) &&
      canBeOuting(event) &&
      hasRelatedTitle(event, row)
  );
}

/** Returns the rain dates that go when `cancelledEvents` are deleted or `movedEvents` are moved. */
function findRainDates(row, { cancelledEvents, movedEvents }, { savedEvents, listedIds }) {
  return [
    ...cancelledEvents
      .flatMap((event) => selectRainDates(event, savedEvents))
      .filter(({ id }) => !listedIds.has(id)),
    ...movedEvents.flatMap(
      (event) => selectObsoleteRainDates(event, row.date, savedEvents).sureRainDates
    )
  ];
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
 * - `postponedOutings`: for a rain date, its outing if that is already postponed;
 * - `similarEvents`: events on its dates with almost its title;
 * - `cancelledEvents`: what it cancels;
 * - `rainDates`: the rain dates that go with the moved or cancelled events.
 * A row in `foldedKeys` moves nothing. `savedEvents` are in date order.
 */
export function findSavedEvents(rows, { savedEvents, foldedKeys, today }) {
  const indexes = getIndexes(savedEvents);
  const listDays = (row) =>
    listRowDates(row).map((date) => ({ date, events: indexes.listByDate(row.childId, date) }));
  const sessionIds = new Set(
    rows
      .filter((row) => row.startTime)
      .flatMap((row) =>
        listDays(row).map(
          ({ date, events }) => events.find((event) => isSameSession(event, row, date))?.id
        )
      )
  );
  const daysByRow = rows.map((row) =>
    listDays(row).map(({ date, events }) => ({
      date,
      event: findSameEvent(events, row, date, sessionIds)
    }))
  );
  const canMove = (row) => !isCancellation(row) && !foldedKeys.has(row.key);
  const listedDays = daysByRow.filter((_, index) => !isCancellation(rows[index])).flat();
  const context = {
    today,
    savedEvents,
    ...indexes,
    listedIds: new Set(listedDays.map(({ event }) => event?.id)),
    countTitle: createTitleCounter(rows.filter(canMove))
  };

  return rows.map((row, index) => {
    const days = daysByRow[index];
    const found = {
      days,
      movedEvents: canMove(row) ? findMovedEvents(row, days, context) : [],
      postponedOutings: findPostponedOutings(row, context),
      similarEvents: findSimilarEvents(row, days, context),
      cancelledEvents: isCancellation(row) ? findCancelledEvents(row, days, context) : []
    };
    return { ...found, rainDates: findRainDates(row, found, context) };
  });
}
