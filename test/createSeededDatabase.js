import { prepareDatabase } from "../database/prepareDatabase";
import { insertRecords } from "./coreHelpers";
import { createTestDatabase } from "./createTestDatabase";

export async function createSeededDatabase(records = {}) {
  const { openDatabase } = await createTestDatabase();
  const connection = await openDatabase();
  const database = await prepareDatabase(connection);
  await insertRecords(database, records);
  return { database, connection };
}
