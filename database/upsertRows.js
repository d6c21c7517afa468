const BATCH_ROW_COUNT = 2000;

/**
 * Inserts `rows` (objects keyed by column name) in order, replacing the values of rows whose id
 * exists. A batch is bound as one JSON parameter, because each statement is a native round trip.
 */
export async function upsertRows(transaction, tableName, rows) {
  if (rows.length === 0) return;

  const columns = Object.keys(rows[0]);
  const values = columns.map((_, index) => `value ->> ${index}`);
  const updates = columns
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  // SQLite needs a WHERE clause to tell ON CONFLICT from a join's ON.
  const sql = `
    INSERT INTO ${tableName} (${columns.join(", ")})
    SELECT ${values.join(", ")} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join(", ")}`;

  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batch = rows.slice(offset, offset + BATCH_ROW_COUNT).map(Object.values);
    await transaction.run(sql, [JSON.stringify(batch)]);
  }
}
