import { dismissRelinks, insertRelinks, listRelinks } from "../database/calendarRelinks";
import { listChildren } from "../database/children";
import { listAllEvents } from "../database/events";
import { appendMark, formatUnmarkedEntry, isEntryCurrent, parseMark } from "../utils/calendarEntry";
import { logError } from "../utils/logError";
import { createEntryFinder } from "./calendarLookup";
import { linkEntry } from "./calendarSync";

/** Adds only the mark, so that an upgrade erases nothing that the family wrote in the entry. */
async function markEntry(calendar, entry, eventId) {
  if (parseMark(entry.notes) !== null) return entry;
  const notes = appendMark(entry.notes, eventId);
  await calendar.updateEntryNotes(entry.id, notes);
  return { ...entry, notes };
}

async function relinkEntry({ database, calendar }, { eventId, entryId }, foundEntry) {
  const savedEntry = await markEntry(calendar, foundEntry, eventId);
  // An event that had a link has recorded its edits; a restored one has to be compared.
  await linkEntry(database, eventId, savedEntry, (entry, event) =>
    entryId ? !event.isCalendarOutdated : isEntryCurrent(savedEntry, entry)
  );
}

async function relinkAllEntries(services) {
  const { database, calendar } = services;
  const references = await listRelinks(database);
  if (references.length === 0 || (await calendar.getPermission()) !== "granted") return;

  const findEntry = createEntryFinder(calendar);
  const unexportedIds = [];
  for (const reference of references) {
    const entry = await findEntry(reference);
    if (entry) await relinkEntry(services, reference, entry).catch(logError);
    else unexportedIds.push(reference.eventId);
  }
  await database.transact((transaction) => dismissRelinks(transaction, unexportedIds));
}

/** Links the events that await it to their entries. Never rejects: the next call tries again. */
export function relinkEntries(services) {
  return services.enqueueCalendarTask(() => relinkAllEntries(services)).catch(logError);
}

/**
 * Makes every event await relinking. With `hasUnmarkedEntries`, version 1.0 may have exported them,
 * to an unknown calendar, so an entry must have the event's notes as well as its title and start.
 */
export async function requestRelinks(transaction, { hasUnmarkedEntries }) {
  const children = await listChildren(transaction);

  function describeUnmarkedEntry(event) {
    const child = children.find(({ id }) => id === event.childId);
    const { title, notes, date, startTime } = formatUnmarkedEntry(event, child);
    return { title, notes, date, startTime };
  }

  const relinks = (await listAllEvents(transaction)).map((event) => ({
    eventId: event.id,
    unmarkedEntry: hasUnmarkedEntries ? describeUnmarkedEntry(event) : null
  }));
  await insertRelinks(transaction, relinks);
}
