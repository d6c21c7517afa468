import { listChildren, writeChildren } from "./children";
import { listAllEvents } from "./events";
import { deleteEventRows, writeEvents } from "./eventWrites";
import { listAllScans, writeScans } from "./scans";

export async function readAllRecords(transaction) {
  return {
    children: await listChildren(transaction),
    scans: await listAllScans(transaction),
    events: await listAllEvents(transaction)
  };
}

export async function writeAllRecords(transaction, { children, scans, events }) {
  await writeChildren(transaction, children);
  await writeScans(transaction, scans);
  await writeEvents(transaction, events);
}

/** Empties every table, and returns the ids of the deleted events' calendar entries. */
export async function deleteAllRecords(transaction) {
  const entryIds = await deleteEventRows(transaction, {});
  await transaction.execute("DELETE FROM scans; DELETE FROM children;");
  return entryIds;
}
