// What each child takes on a day, stated without any of the app's code, for reminderModel.js.

const DAY_MS = 86_400_000;

// The national holidays from March 2027 to October 2028.
const HOLIDAYS = new Set([
  ..."03-21 03-22 04-29 05-03 05-04 05-05 07-19 08-11 09-20 09-23 10-11 11-03 11-23"
    .split(" ")
    .map((day) => `2027-${day}`),
  ..."01-01 01-10 02-11 02-23 03-20 04-29 05-03 05-04 05-05 07-17 08-11 09-18 09-22 10-09"
    .split(" ")
    .map((day) => `2028-${day}`)
]);

export function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the dates on which `item` is taken, for its weekdays among `dates`. */
export function listDueDates(item, dates, { pauses, shouldMoveHolidayItems }) {
  const getDay = (date) => new Date(date).getUTCDay();
  const isWeekend = (date) => getDay(date) % 6 === 0;
  const isPaused = (date) =>
    pauses.some(
      (pause) => pause.childId === item.childId && pause.startDate <= date && date <= pause.endDate
    );

  return dates
    .filter((date) => item.weekdays.includes(getDay(date)) && !isPaused(date))
    .flatMap((date) => {
      if (isWeekend(date) || !HOLIDAYS.has(date)) return [date];
      let nextDate = date;
      while (isWeekend(nextDate) || HOLIDAYS.has(nextDate) || isPaused(nextDate)) {
        nextDate = shiftDate(nextDate, 1);
      }
      return shouldMoveHolidayItems ? [nextDate] : [];
    });
}

function isMarked(item, date, { packedMarks }) {
  return packedMarks.some((mark) => mark.date === date && mark.itemId === item.id);
}

export function listEventItems(event, records) {
  if (event.isSubmitted) return [];
  if (event.kind !== "rainDate") return event.items;

  const [outing] = records.events
    .filter(({ kind, title }) => kind === "event" && title === event.title)
    .filter(({ childId }) => childId === event.childId)
    .filter(({ date }) => date < event.date && date >= shiftDate(event.date, -60))
    .sort((first, second) => second.date.localeCompare(first.date));
  const outingItems = (outing?.items ?? [])
    .filter(({ label }) => !event.items.some((item) => item.label === label))
    .map((item) => ({ ...item, isPacked: isMarked(item, event.date, records) }));
  return [...outingItems, ...event.items];
}

/**
 * Returns the child's weekly and one-off items for `date`. Each weekly item has its `dueDates`.
 * An item that one of `events` also lists is packed when the event's is.
 */
export function listRoutineItems(childId, date, events, records) {
  const items = [
    ...records.weeklyItems.filter((item) => item.dueDates.has(date)),
    ...records.oneOffItems.filter((item) => item.date === date)
  ].filter((item) => item.childId === childId);
  const eventItems = events.flatMap((event) => event.items);

  return items
    .filter((item) => items.find(({ label }) => label === item.label) === item)
    .map((item) => ({
      ...item,
      isPacked:
        eventItems.find(({ label }) => label === item.label)?.isPacked ??
        isMarked(item, date, records)
    }));
}
