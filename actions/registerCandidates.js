import { listEventsByIds, listEventsByScan } from "../database/events";
import { deleteEventRows, writeEvents } from "../database/eventWrites";
import { getScan, updateScanStatus } from "../database/scans";
import { applyEventChanges, buildNewEvent } from "../utils/eventChanges";
import { getDefaultAdvanceDayCount } from "../utils/eventKinds";
import { getReissueChanges } from "../utils/reissue";
import { toEventInput } from "../utils/review";
import { parseEventInput } from "../utils/validation";
import { deleteWithEntries } from "./calendarEntries";
import { createChangeContext, finishEventChanges } from "./eventChanges";
import { widenFilterToShow } from "./eventFilter";

function parseDay(day, settings) {
  return parseEventInput({
    ...toEventInput(day),
    remindEnabled: day.remindEnabled,
    advanceReminderDayCount: getDefaultAdvanceDayCount(day.kind, settings)
  });
}

async function buildEvents(services, transaction, scanId, days) {
  const context = createChangeContext(services);
  const updateIds = days.map((day) => day.updateEventId).filter(Boolean);
  const savedEvents = updateIds.length > 0 ? await listEventsByIds(transaction, updateIds) : [];
  const updatableEvents = new Map(savedEvents.map((event) => [event.id, event]));

  return days.map((day) => {
    const fields = parseDay(day, services.settings.get());
    const reading = day.reading ?? null;
    const event = updatableEvents.get(day.updateEventId);
    // A day whose target has been deleted, or is updated by an earlier day, is added.
    if (!event) return buildNewEvent({ ...fields, reading }, scanId, context);

    updatableEvents.delete(event.id);
    const items = fields.items.map((item) => item.label);
    const changes = getReissueChanges(event, { ...fields, items, newItemLabel: "", reading });
    return applyEventChanges(event, { ...changes, scanId }, context);
  });
}

/**
 * Saves the `days` of planRegistration, deletes `deletedEventIds` and completes the scan, all
 * atomically. A repeated call returns the saved events, unless the sheet has been read again.
 */
export async function registerCandidates(
  services,
  scanId,
  days,
  { deletedEventIds = [], shouldRemoveEntries = false, isReread = false } = {}
) {
  let events;

  async function writeChanges(transaction) {
    const scan = await getScan(transaction, scanId);
    if (!scan) throw new Error(`scan ${scanId} does not exist`);
    if (scan.status === "done" && !isReread) {
      events = await listEventsByScan(transaction, scanId);
      return [];
    }

    const entryReferences = [];
    for (const id of deletedEventIds) {
      entryReferences.push(...(await deleteEventRows(transaction, { id })));
    }
    events = await buildEvents(services, transaction, scanId, days);
    await writeEvents(transaction, events);
    await updateScanStatus(transaction, scanId, "done");
    return entryReferences;
  }

  const { failedEntryCount } = await deleteWithEntries(services, writeChanges, shouldRemoveEntries);
  await widenFilterToShow(services, events);
  return { ...(await finishEventChanges(services, events)), failedEntryCount };
}
