import { getChild } from "../database/children";
import { logError } from "../utils/logError";

// Neither function rejects: each follows a committed change, which must not look as if it failed.

/** Resets a filter on a child who no longer exists. */
export async function resetStaleFilter({ database, settings }) {
  const { eventFilter } = settings.get();
  if (eventFilter === "all" || eventFilter === "none") return;
  try {
    if (!(await getChild(database, eventFilter))) await settings.update({ eventFilter: "all" });
  } catch (error) {
    logError(error);
  }
}

/** Resets a filter that would hide one of `events`. */
export async function widenFilterToShow({ settings }, events) {
  const { eventFilter } = settings.get();
  if (eventFilter === "all") return;
  if (events.every((event) => (event.childId ?? "none") === eventFilter)) return;
  await settings.update({ eventFilter: "all" }).catch(logError);
}
