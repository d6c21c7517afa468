import { updateItemPacked } from "../database/eventWrites";
import {
  deleteOneOffItemRow,
  deletePackedMark,
  deletePauseRow,
  deleteWeeklyItemRow,
  listOneOffItems,
  listWeeklyItems,
  writeOneOffItems,
  writePackedMarks,
  writePauses,
  writeWeeklyItems
} from "../database/routine";
import { findItem, removeRepeatedItems } from "../utils/itemKeys";
import { oneOffItemSchema, pauseSchema, weeklyItemSchema } from "../utils/routineValidation";
import { WEEKDAYS } from "../utils/weeklyItems";

function listNewItems(items, storedItems, childId) {
  const childItems = storedItems.filter((item) => item.childId === childId);
  return removeRepeatedItems(items).filter(({ label }) => !findItem(childItems, label));
}

/** Adds the `labels` that the child does not have yet, for Monday, and returns the added items. */
export async function addWeeklyItems({ database, createId }, { childId, labels }) {
  const items = labels.map((label) => ({
    id: createId(),
    ...weeklyItemSchema.parse({ childId, label, weekdays: [WEEKDAYS.monday] })
  }));
  return database.transact(async (transaction) => {
    const newItems = listNewItems(items, await listWeeklyItems(transaction), childId);
    await writeWeeklyItems(transaction, newItems);
    return newItems;
  });
}

/** Reads the stored weekdays, so that two quick changes do not overwrite each other. */
export function setWeeklyItemDay({ database }, id, weekday, isDue) {
  return database.transact(async (transaction) => {
    const item = (await listWeeklyItems(transaction)).find((other) => other.id === id);
    if (!item) return;
    const otherDays = item.weekdays.filter((day) => day !== weekday);
    const weekdays = isDue ? [...otherDays, weekday].sort() : otherDays;
    await writeWeeklyItems(transaction, [{ ...item, weekdays }]);
  });
}

export function deleteWeeklyItem({ database }, id) {
  return database.transact((transaction) => deleteWeeklyItemRow(transaction, id));
}

/** Adds a pause, or replaces the one with `input.id`. Rejects when `input` is invalid. */
export async function savePause({ database, createId }, input) {
  const pause = { id: input.id ?? createId(), ...pauseSchema.parse(input) };
  await database.transact((transaction) => writePauses(transaction, [pause]));
  return pause;
}

export function deletePause({ database }, id) {
  return database.transact((transaction) => deletePauseRow(transaction, id));
}

/** Adds the `labels` that the child does not have yet on `date`, and returns the added items. */
export async function addOneOffItems({ database, createId }, { childId, date, labels }) {
  const items = labels.map((label) => ({
    id: createId(),
    ...oneOffItemSchema.parse({ childId, date, label })
  }));
  return database.transact(async (transaction) => {
    const storedItems = await listOneOffItems(transaction, { startDate: date, endDate: date });
    const newItems = listNewItems(items, storedItems, childId);
    await writeOneOffItems(transaction, newItems);
    return newItems;
  });
}

export function deleteOneOffItem({ database }, id) {
  return database.transact((transaction) => deleteOneOffItemRow(transaction, id));
}

/** `item` is a ChecklistItem of the checklist for `date`. */
export function setChecklistItemPacked({ database }, date, item, isPacked) {
  const mark = { date, itemId: item.id };
  return database.transact((transaction) => {
    if (item.source === "event") return updateItemPacked(transaction, item.id, isPacked);
    return isPacked ? writePackedMarks(transaction, [mark]) : deletePackedMark(transaction, mark);
  });
}
