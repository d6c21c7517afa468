import { upsertRows } from "./upsertRows";

// The routine is what a parent packs apart from events: weekly items, their pauses, one-off items.

const SELECT_PAUSES = `
  SELECT id, child_id AS childId, name, start_date AS startDate, end_date AS endDate FROM pauses`;
const SELECT_ONE_OFF_ITEMS = "SELECT id, child_id AS childId, date, label FROM one_off_items";
const SELECT_PACKED_MARKS = "SELECT date, item_id AS itemId FROM packed_marks";

export async function listWeeklyItems(database) {
  const rows = await database.getAll(
    "SELECT id, child_id AS childId, label, weekdays FROM weekly_items ORDER BY rowid"
  );
  return rows.map((row) => ({ ...row, weekdays: JSON.parse(row.weekdays) }));
}

export function listPauses(database) {
  return database.getAll(`${SELECT_PAUSES} ORDER BY start_date, rowid`);
}

export function getPause(database, id) {
  return database.getFirst(`${SELECT_PAUSES} WHERE id = ?`, [id]);
}

export async function loadWeeklyRules(database) {
  const [weeklyItems, pauses] = await Promise.all([
    listWeeklyItems(database),
    listPauses(database)
  ]);
  return { weeklyItems, pauses };
}

export function listOneOffItems(database, { startDate, endDate }) {
  const sql = `${SELECT_ONE_OFF_ITEMS} WHERE date BETWEEN ? AND ? ORDER BY date, rowid`;
  return database.getAll(sql, [startDate, endDate]);
}

export function listPackedMarks(database, { startDate, endDate }) {
  return database.getAll(`${SELECT_PACKED_MARKS} WHERE date BETWEEN ? AND ?`, [startDate, endDate]);
}

export async function readRoutineRecords(transaction) {
  return {
    weeklyItems: await listWeeklyItems(transaction),
    pauses: await listPauses(transaction),
    oneOffItems: await transaction.getAll(`${SELECT_ONE_OFF_ITEMS} ORDER BY rowid`),
    packedMarks: await transaction.getAll(SELECT_PACKED_MARKS)
  };
}

export function writeWeeklyItems(transaction, weeklyItems) {
  const rows = weeklyItems.map(({ id, childId, label, weekdays }) => ({
    id,
    child_id: childId,
    label,
    weekdays: JSON.stringify(weekdays)
  }));
  return upsertRows(transaction, "weekly_items", rows);
}

export function writePauses(transaction, pauses) {
  const rows = pauses.map(({ id, childId, name, startDate, endDate }) => ({
    id,
    child_id: childId,
    name,
    start_date: startDate,
    end_date: endDate
  }));
  return upsertRows(transaction, "pauses", rows);
}

export function writeOneOffItems(transaction, oneOffItems) {
  const rows = oneOffItems.map(({ id, childId, date, label }) => ({
    id,
    child_id: childId,
    date,
    label
  }));
  return upsertRows(transaction, "one_off_items", rows);
}

export function writePackedMarks(transaction, packedMarks) {
  return transaction.run(
    `INSERT OR IGNORE INTO packed_marks (date, item_id)
    SELECT value ->> 'date', value ->> 'itemId' FROM json_each(?)`,
    [JSON.stringify(packedMarks)]
  );
}

export async function writeRoutineRecords(
  transaction,
  { weeklyItems = [], pauses = [], oneOffItems = [], packedMarks = [] }
) {
  await writeWeeklyItems(transaction, weeklyItems);
  await writePauses(transaction, pauses);
  await writeOneOffItems(transaction, oneOffItems);
  await writePackedMarks(transaction, packedMarks);
}

export function deleteWeeklyItemRow(transaction, id) {
  return transaction.run("DELETE FROM weekly_items WHERE id = ?", [id]);
}

export function deletePauseRow(transaction, id) {
  return transaction.run("DELETE FROM pauses WHERE id = ?", [id]);
}

export function deleteOneOffItemRow(transaction, id) {
  return transaction.run("DELETE FROM one_off_items WHERE id = ?", [id]);
}

export function deletePackedMark(transaction, { date, itemId }) {
  return transaction.run("DELETE FROM packed_marks WHERE date = ? AND item_id = ?", [date, itemId]);
}

/** Also deletes the stored reminders, whose texts name the deleted items. */
export function deleteRoutineRecords(transaction) {
  return transaction.execute(`
    DELETE FROM weekly_items;
    DELETE FROM pauses;
    DELETE FROM one_off_items;
    DELETE FROM packed_marks;
    DELETE FROM scheduled_reminders;`);
}
