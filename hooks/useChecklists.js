import { loadChecklistInputs } from "../database/checklist";
import { buildChecklist } from "../utils/checklist";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSetting } from "./useStores";

/** `checklists` has the sections for each of `dates`, which are in order, once they are loaded. */
export function useChecklists(dates) {
  const shouldMoveHolidayItems = useSetting("shouldMoveHolidayItems");
  const range = { startDate: dates[0], endDate: dates.at(-1) };
  // The previous range's rows would show a day as empty.
  const query = useDatabaseQuery(["checklist"], loadChecklistInputs, range, {
    placeholderData: undefined,
    // The query keeps the identity of each unchanged section, which then does not render again.
    select: (inputs) => ({
      hasWeeklyItems: inputs.weeklyItems.length > 0,
      checklists: dates.map((date) => buildChecklist({ ...inputs, shouldMoveHolidayItems }, date))
    })
  });
  return { query, checklists: query.data?.checklists };
}
