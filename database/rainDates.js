import { RAIN_DATE_DAY_COUNT } from "../constants/limits";
import { addDaysToDate } from "../utils/dates";
import { selectOuting } from "../utils/rainDate";
import { EARLIEST_FIRST, selectEvents } from "./eventRows";

/** Returns a Map from the id of each of `rainDates` to its outing, or to null if it has none. */
export async function findOutings(database, rainDates) {
  if (rainDates.length === 0) return new Map();
  const ranges = rainDates.map(({ childId, date }) => [
    childId,
    addDaysToDate(date, -RAIN_DATE_DAY_COUNT),
    date
  ]);
  const events = await selectEvents(
    database,
    `WHERE rowid IN (
      SELECT earlier.rowid FROM json_each(?) CROSS JOIN events AS earlier
      WHERE earlier.child_id IS value ->> 0 AND earlier.date BETWEEN value ->> 1 AND value ->> 2
    ) ${EARLIEST_FIRST}`,
    [JSON.stringify(ranges)]
  );
  return new Map(rainDates.map((rainDate) => [rainDate.id, selectOuting(rainDate, events)]));
}
