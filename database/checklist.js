import { isRainDate } from "../utils/rainDate";
import { listChildren } from "./children";
import { listEventsBetween } from "./events";
import { findOutings } from "./rainDates";
import { listOneOffItems, listPackedMarks, listPauses, listWeeklyItems } from "./routine";

/** Loads what buildChecklist needs for the dates in `range`, { startDate, endDate } inclusive. */
export async function loadChecklistInputs(database, range) {
  // These reads enter the database queue together, so no transaction comes between them.
  const [children, events, weeklyItems, pauses, oneOffItems, packedMarks] = await Promise.all([
    listChildren(database),
    listEventsBetween(database, range),
    listWeeklyItems(database),
    listPauses(database),
    listOneOffItems(database, range),
    listPackedMarks(database, range)
  ]);
  const outings = Object.fromEntries(await findOutings(database, events.filter(isRainDate)));
  return { children, events, outings, weeklyItems, pauses, oneOffItems, packedMarks };
}
