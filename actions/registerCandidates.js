import { listEventsByIds, listEventsByScan } from "../database/events";
import { writeEvents } from "../database/eventWrites";
import { getScan, updateScanStatus } from "../database/scans";
import { applyEventChanges, buildNewEvent, getReissueChanges } from "../utils/eventChanges";
import { toEventInput } from "../utils/review";
import { hasSameChildAndTitle } from "../utils/savedMatch";
import { parseEventInput } from "../utils/validation";
import { createChangeContext, finishEventChanges } from "./eventChanges";
import { widenFilterToShow } from "./eventFilter";

async function buildEvents(transaction, scanId, rows, context) {
  const updateIds = rows.map((row) => row.updateEventId).filter(Boolean);
  const savedEvents = updateIds.length > 0 ? await listEventsByIds(transaction, updateIds) : [];
  const updatableEvents = new Map(savedEvents.map((event) => [event.id, event]));

  return rows.map((row) => {
    const fields = parseEventInput(toEventInput(row));
    const event = updatableEvents.get(row.updateEventId);
    // A row whose target is gone, taken by an earlier row or no longer the same event is added.
    if (!event || !hasSameChildAndTitle(event, fields)) {
      return buildNewEvent(fields, scanId, context);
    }
    updatableEvents.delete(event.id);
    return applyEventChanges(event, { ...getReissueChanges(event, fields), scanId }, context);
  });
}

/** Saves `rows` and completes the scan atomically. A repeated call returns the saved events. */
export async function registerCandidates(services, scanId, rows) {
  const savedEvents = await services.database.transact(async (transaction) => {
    const scan = await getScan(transaction, scanId);
    if (!scan) throw new Error(`scan ${scanId} does not exist`);
    if (scan.status === "done") return listEventsByScan(transaction, scanId);

    const events = await buildEvents(transaction, scanId, rows, createChangeContext(services));
    await writeEvents(transaction, events);
    await updateScanStatus(transaction, scanId, "done");
    return events;
  });

  await widenFilterToShow(services, savedEvents);
  return finishEventChanges(services, savedEvents);
}
