import { getEntryReference, updateCalendarLink } from "../database/calendarLinks";
import { insertRelinks } from "../database/calendarRelinks";
import { deleteRemovals } from "../database/calendarRemovals";
import { getChild } from "../database/children";
import { getEvent } from "../database/events";
import { formatCalendarEntry } from "../utils/calendarEntry";
import { NO_CALENDAR_LINK, requestCalendarLink } from "../utils/eventChanges";

// Each function here runs inside a calendar task. `findEntry` is a result of createEntryFinder.

/** Returns the event with the entry that it should have. Both are null once it has been deleted. */
async function loadEntry(database, id) {
  const event = await getEvent(database, id);
  const child = event?.childId ? await getChild(database, event.childId) : null;
  return { event, entry: event && formatCalendarEntry(event, child) };
}

/** Links the event to `savedEntry`. `isCurrent(entry)` tells whether that shows the event as is. */
export function linkEntry(database, id, savedEntry, isCurrent) {
  return database.transact(async (transaction) => {
    const { event, entry } = await loadEntry(transaction, id);
    if (!event) return;
    await updateCalendarLink(transaction, id, {
      calendarEventId: savedEntry.id,
      calendarId: savedEntry.calendarId,
      isCalendarOutdated: !isCurrent(entry, event)
    });
    // A restore can bring back an event whose entry was waiting to be removed.
    await deleteRemovals(transaction, [id]);
  });
}

function linkWrittenEntry(database, id, savedEntry, writtenEntry) {
  const isUnchanged = (entry) => JSON.stringify(entry) === JSON.stringify(writtenEntry);
  return linkEntry(database, id, savedEntry, isUnchanged);
}

function storeLink(database, id, link) {
  return database.transact((transaction) => updateCalendarLink(transaction, id, link));
}

async function createEntry({ database, calendar }, event, entry, calendarId) {
  // If the link is never stored, the next attempt searches this calendar for the entry's mark.
  if (event.calendarEventId !== null || event.calendarId !== calendarId) {
    await storeLink(database, event.id, requestCalendarLink(calendarId));
  }
  const id = await calendar.createEntry(calendarId, entry);
  await linkWrittenEntry(database, event.id, { id, calendarId }, entry);
}

/** Resolves with false when `savedEntry` is null or has been deleted. */
async function updateEntry({ database, calendar }, event, entry, savedEntry) {
  if (!savedEntry || !(await calendar.updateEntry(savedEntry.id, entry))) return false;
  await linkWrittenEntry(database, event.id, savedEntry, entry);
  return true;
}

/** Requests the new entry first. If the old one then survives, relinking finds it again. */
async function removeEntryToMove({ database, calendar }, reference, savedEntry, calendarId) {
  await database.transact(async (transaction) => {
    await updateCalendarLink(transaction, reference.eventId, requestCalendarLink(calendarId));
    await insertRelinks(transaction, [reference]);
  });
  await calendar.deleteEntry(savedEntry.id);
}

async function loadEntryWithReference({ database }, id) {
  const [{ event, entry }, reference] = await Promise.all([
    loadEntry(database, id),
    getEntryReference(database, id)
  ]);
  return { event, entry, reference };
}

/** Updates the event's entry, or creates one in `calendarId`. `shouldMove` moves it there. */
export async function exportEntry(services, id, findEntry, { calendarId, shouldMove }) {
  const { event, entry, reference } = await loadEntryWithReference(services, id);
  if (!event) throw new Error(`event ${id} does not exist`);

  const savedEntry = await findEntry(reference);
  if (savedEntry && shouldMove && savedEntry.calendarId !== calendarId) {
    await removeEntryToMove(services, reference, savedEntry, calendarId);
  } else if (await updateEntry(services, event, entry, savedEntry)) {
    return;
  }
  await createEntry(services, event, entry, calendarId);
}

/** Writes an outdated or requested entry. One that was deleted outside the app is not recreated. */
export async function refreshEntry(services, id, findEntry) {
  const { event, entry, reference } = await loadEntryWithReference(services, id);
  if (!event?.isCalendarOutdated) return;

  if (await updateEntry(services, event, entry, await findEntry(reference))) return;
  if (event.calendarEventId !== null) {
    await storeLink(services.database, id, NO_CALENDAR_LINK);
    return;
  }
  const calendarId = services.settings.get().exportCalendarId ?? event.calendarId;
  await createEntry(services, event, entry, calendarId);
}
