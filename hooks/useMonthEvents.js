import { listEventsBetween } from "../database/events";
import { getMonthRange, shiftMonth } from "../utils/monthGrid";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSetting } from "./useStores";

function useMonthQuery(date) {
  const filter = useSetting("eventFilter");
  return useDatabaseQuery(["events", "between"], listEventsBetween, {
    ...getMonthRange(date),
    filter
  });
}

/** Queries the month of `date`, and keeps both neighbours loaded so that a step needs no read. */
export function useMonthEvents(date) {
  const query = useMonthQuery(date);
  useMonthQuery(shiftMonth(date, 1));
  useMonthQuery(shiftMonth(date, -1));
  return query;
}
