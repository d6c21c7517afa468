import { insertRemovals } from "../database/calendarRemovals";
import { getEvent, listEventsByIds, listEventsByScan } from "../database/events";
import { deleteEventsByIds, writeEvents } from "../database/eventWrites";
import { getScan, updateScanStatus } from "../database/scans";
import { applyEventChanges, buildNewEvent } from "../utils/eventChanges";
import { getDefaultAdvanceDayCount } from "../utils/eventKinds";
import { getReissueChanges } from "../utils/reissue";
import { toEventInput } from "../utils/review";
import { parseEventInput } from "../utils/validation";
import { deleteWithEntries, removePendingEntries } from "./calendarEntries";
import { createChangeContext, finishEventChanges, writeEventChanges } from "./eventChanges";

function parseDay(day, settings) {
  const fields = parseEventInput({
    ...toEventInput(day),
    remindEnabled: day.remindEnabled,
    advanceReminderDayCount: getDefaultAdvanceDayCount(day.kind, settings)
  });
  return { ...fields, reading: day.reading ?? null };
}

/** Resolves with the updated event, or with null when the target of `day` has been deleted. */
async function updateEvent(transaction, day, { scanId, fields, context }) {
  const event = await getEvent(transaction, day.updateEventId);
  if (!event) return null;

  const items = fields.items.map((item) => item.label);
  const changes = getReissueChanges(event, { ...day, ...fields, items, newItemLabel: "" });
  const remindEnabled = day.shouldResumeReminder ? fields.remindEnabled : event.remindEnabled;
  const result = await writeEventChanges(
    transaction,
    event,
    { ...changes, scanId, remindEnabled },
    context,
    day.replacedIds
  );
  // A move onto the event's rain date replaces that event.
  await insertRemovals(transaction, result.entryReferences);
  return result.event;
}

async function writeDays(services, transaction, scanId, days) {
  const context = createChangeContext(services);
  const updatedEvents = [];
  const addedEvents = [];
  for (const day of days) {
    const fields = parseDay(day, services.settings.get());
    const canUpdate =
      day.updateEventId && !updatedEvents.some(({ id }) => id === day.updateEventId);
    const event = canUpdate && (await updateEvent(transaction, day, { scanId, fields, context }));
    if (event) updatedEvents.push(event);
    else addedEvents.push(buildNewEvent(fields, scanId, context));
  }
  await writeEvents(transaction, addedEvents);
  return [...updatedEvents, ...addedEvents];
}

async function muteEvents(services, transaction, ids) {
  const context = createChangeContext(services);
  const savedEvents = ids.length > 0 ? await listEventsByIds(transaction, ids) : [];
  const changes = { remindEnabled: false, advanceReminderDayCount: null };
  const events = savedEvents.map((event) => applyEventChanges(event, changes, context));
  await writeEvents(transaction, events);
  return events;
}

/**
 * Saves the `days` of planRegistration, deletes and mutes events, and completes the scan, all
 * atomically. A repeated call returns the saved events, unless the sheet has been read again.
 */
export async function registerCandidates(
  services,
  scanId,
  days,
  { deletedEventIds = [], mutedEventIds = [], shouldRemoveEntries = false, isReread = false } = {}
) {
  let events;

  async function writeChanges(transaction) {
    const scan = await getScan(transaction, scanId);
    if (!scan) throw new Error(`scan ${scanId} does not exist`);
    if (scan.status === "done" && !isReread) {
      events = await listEventsByScan(transaction, scanId);
      return [];
    }

    const entryReferences = await deleteEventsByIds(transaction, deletedEventIds);
    events = [
      ...(await muteEvents(services, transaction, mutedEventIds)),
      ...(await writeDays(services, transaction, scanId, days))
    ];
    await updateScanStatus(transaction, scanId, "done");
    return entryReferences;
  }

  const { failedEntryCount } = await deleteWithEntries(services, writeChanges, shouldRemoveEntries);
  if (days.some((day) => day.updateEventId)) await removePendingEntries(services);
  return { ...(await finishEventChanges(services, events)), failedEntryCount };
}
