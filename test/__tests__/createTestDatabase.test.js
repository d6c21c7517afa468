import { createTestServices } from "../createTestServices";

async function createDatabaseWithTable() {
  const { openDatabase } = await createTestServices();
  const connection = await openDatabase();
  await connection.execAsync("CREATE TABLE items (label TEXT)");
  return { openDatabase, connection };
}

test("keeps committed rows after reopening", async () => {
  const { openDatabase, connection } = await createDatabaseWithTable();
  await connection.runAsync("INSERT INTO items VALUES (?)", "水筒");
  await connection.closeAsync();

  const reopened = await openDatabase();

  expect(await reopened.getAllAsync("SELECT label FROM items")).toEqual([{ label: "水筒" }]);
});

test("rolls back an open transaction on close", async () => {
  const { openDatabase, connection } = await createDatabaseWithTable();
  await connection.execAsync("BEGIN");
  await connection.runAsync("INSERT INTO items VALUES ($label)", { $label: "水筒" });
  await connection.closeAsync();

  const reopened = await openDatabase();

  expect(await reopened.getFirstAsync("SELECT label FROM items")).toBeNull();
});
