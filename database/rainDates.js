import { RAIN_DATE_DAY_COUNT } from "../constants/limits";
import { addDaysToDate } from "../utils/dates";
import { selectObsoleteRainDates, selectRainDates } from "../utils/postponement";
import { isRainDate, selectOuting } from "../utils/rainDate";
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

/** Lists the events of `childId` or of no child within RAIN_DATE_DAY_COUNT of `dates`. */
function listNearbyEvents(database, childId, dates) {
  const sortedDates = [...dates].sort();
  return selectEvents(
    database,
    `WHERE date BETWEEN ? AND ? AND (child_id IS ? OR child_id IS NULL) ${EARLIEST_FIRST}`,
    [
      addDaysToDate(sortedDates[0], -RAIN_DATE_DAY_COUNT),
      addDaysToDate(sortedDates.at(-1), RAIN_DATE_DAY_COUNT),
      childId
    ]
  );
}

/** Lists the rain dates that are reserved for `event`, the earliest first. */
export async function listRainDates(database, event) {
  return selectRainDates(event, await listNearbyEvents(database, event.childId, [event.date]));
}

/** Finds the { sureRainDates, unsureRainDates } that saving `editedEvent` would make obsolete. */
export async function findObsoleteRainDates(database, savedEvent, editedEvent) {
  const { date: newDate, childId } = editedEvent;
  if (newDate === savedEvent.date) return { sureRainDates: [], unsureRainDates: [] };
  const nearbyEvents = await listNearbyEvents(database, childId, [savedEvent.date, newDate]);
  return selectObsoleteRainDates({ ...editedEvent, date: savedEvent.date }, newDate, nearbyEvents);
}

/** Lists { outing, rainDates } for each outing whose day has come while a rain date still waits. */
export async function listUnansweredOutings(database, { today }) {
  const endDate = addDaysToDate(today, RAIN_DATE_DAY_COUNT);
  // This runs after every write, so SQL drops most events: each word of isRainDate contains 日.
  const events = await selectEvents(
    database,
    `WHERE date BETWEEN ? AND ? AND (kind = 'rainDate' OR instr(title, '日') > 0) ${EARLIEST_FIRST}`,
    [today, endDate]
  );
  const rainDates = events.filter(isRainDate);
  const outingsByRainDateId = await findOutings(database, rainDates);
  const outings = [...new Set(outingsByRainDateId.values())];
  return outings
    .filter((outing) => outing !== null && outing.date <= today)
    .map((outing) => ({
      outing,
      rainDates: rainDates.filter(({ id }) => outingsByRainDateId.get(id) === outing)
    }));
}
