import { listChildren, writeChildren } from "./children";
import { listAllEvents } from "./events";
import { deleteEventRows, writeEvents } from "./eventWrites";
import { deleteRoutineRecords, readRoutineRecords, writeRoutineRecords } from "./routine";
import { listAllScans, writeScans } from "./scans";

export async function readAllRecords(transaction) {
  return {
    children: await listChildren(transaction),
    scans: await listAllScans(transaction),
    events: await listAllEvents(transaction),
    ...(await readRoutineRecords(transaction))
  };
}

export async function writeAllRecords(transaction, records) {
  const { children = [], scans = [], events = [] } = records;
  await writeChildren(transaction, children);
  await writeScans(transaction, scans);
  await writeEvents(transaction, events);
  await writeRoutineRecords(transaction, records);
}

/** Empties every table, and returns references to the deleted events' calendar entries. */
export async function deleteAllRecords(transaction) {
  const entryReferences = await deleteEventRows(transaction, {});
  await deleteRoutineRecords(transaction);
  await transaction.execute("DELETE FROM scans; DELETE FROM children;");
  return entryReferences;
}
