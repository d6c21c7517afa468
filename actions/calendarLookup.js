import { formatMark, isOwnEntry, parseMark } from "../utils/calendarEntry";

/** Groups entries by their mark, and those without one by their date. */
function indexEntries(entries) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    const key = parseMark(entry.notes) ?? entry.date;
    entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
  }
  return entriesByKey;
}

/**
 * Returns `findEntry(reference)`, which resolves with the event's own entry or null. It tries the
 * stored id, then searches the event's year and the two around it. A finder lists each calendar
 * year once, so one serves a whole batch of events.
 */
export function createEntryFinder(calendar) {
  const indexesByCalendarYear = new Map();
  let calendars;

  async function listCalendarIds({ searchCalendarId }) {
    calendars ??= await calendar.listWritableCalendars();
    const calendarIds = calendars.map(({ id }) => id);
    return calendarIds.filter((id) => searchCalendarId === null || id === searchCalendarId);
  }

  async function loadIndex(calendarId, year) {
    const key = `${year} ${calendarId}`;
    if (!indexesByCalendarYear.has(key)) {
      indexesByCalendarYear.set(key, indexEntries(await calendar.listEntries(calendarId, year)));
    }
    return indexesByCalendarYear.get(key);
  }

  async function searchEntries(reference) {
    const eventYear = Number(reference.date.slice(0, 4));
    const entries = [];
    for (const calendarId of await listCalendarIds(reference)) {
      for (const year of [eventYear, eventYear + 1, eventYear - 1]) {
        const index = await loadIndex(calendarId, year);
        entries.unshift(...(index.get(formatMark(reference.eventId)) ?? []));
        entries.push(...(index.get(reference.unmarkedEntry?.date) ?? []));
      }
    }
    return entries.filter((entry) => isOwnEntry(entry, reference));
  }

  async function getOwnEntry(entryId, reference) {
    const entry = await calendar.getEntry(entryId);
    return entry && isOwnEntry(entry, reference) ? entry : null;
  }

  return async function findEntry(reference) {
    const linkedEntry = reference.entryId && (await getOwnEntry(reference.entryId, reference));
    if (linkedEntry) return linkedEntry;

    // An earlier event of the batch may have marked or removed an entry since it was listed.
    for (const { id } of await searchEntries(reference)) {
      const entry = await getOwnEntry(id, reference);
      if (entry) return entry;
    }
    return null;
  };
}
