import { createTestDatabase } from "../../test/createTestDatabase";
import { createChild, createEvent } from "../../test/factories";
import { listChildren, writeChildren } from "../children";
import { writeEvents } from "../eventWrites";
import { MIGRATIONS } from "../migrations";
import { prepareDatabase } from "../prepareDatabase";

let openDatabase;
let database;

beforeEach(async () => {
  ({ openDatabase } = await createTestDatabase());
  database = await prepareDatabase(await openDatabase());
});

function addChild(options) {
  return database.transact((transaction) => writeChildren(transaction, [createChild()]), options);
}

async function addChildAndFail(transaction) {
  await writeChildren(transaction, [createChild()]);
  throw new Error("injected");
}

test("a read that is issued during a transaction never sees its uncommitted rows", async () => {
  let read;

  const write = database.transact(async (transaction) => {
    await writeChildren(transaction, [createChild()]);
    read = listChildren(database);
    throw new Error("injected");
  });

  await expect(write).rejects.toThrow("injected");
  expect(await read).toEqual([]);
});

test("a transaction waits for the reads that were issued before it", async () => {
  const [children] = await Promise.all([listChildren(database), addChild()]);

  expect(children).toEqual([]);
});

test("a failed transaction does not affect a concurrent one", async () => {
  await Promise.allSettled([database.transact(addChildAndFail), addChild()]);

  expect(await listChildren(database)).toHaveLength(1);
});

test("notifies subscribers only of committed, visible changes", async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await Promise.allSettled([
    database.transact(addChildAndFail),
    addChild({ shouldNotify: false }),
    addChild()
  ]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("enforces foreign keys", async () => {
  const events = [createEvent({ childId: "gone" })];

  await expect(
    database.transact((transaction) => writeEvents(transaction, events))
  ).rejects.toThrow("FOREIGN KEY");
});

test("reports a full disk and stays usable", async () => {
  await database.getAll("PRAGMA max_page_count = 1");
  const events = Array.from({ length: 100 }, () => createEvent({ note: "あ".repeat(500) }));

  await expect(
    database.transact((transaction) => writeEvents(transaction, events))
  ).rejects.toThrow("database or disk is full");

  await addChild();
  expect(await listChildren(database)).toHaveLength(1);
});

describe("migrations", () => {
  const ADD_COLUMN = "ALTER TABLE children ADD COLUMN nickname TEXT";

  test("apply only what is new, and keep the rows", async () => {
    await addChild();

    const migrated = await prepareDatabase(await openDatabase(), [...MIGRATIONS, ADD_COLUMN]);

    expect(await migrated.getAll("SELECT name, nickname FROM children")).toEqual([
      { name: "はな", nickname: null }
    ]);
  });

  test("roll back whole when one statement fails", async () => {
    const migrations = [...MIGRATIONS, "DROP TABLE items; INVALID"];

    await expect(prepareDatabase(await openDatabase(), migrations)).rejects.toThrow("syntax");

    const reopened = await prepareDatabase(await openDatabase());
    expect(await reopened.getAll("SELECT * FROM items")).toEqual([]);
  });

  test("refuse a database from a newer app and leave its rows", async () => {
    await addChild();
    await database.getAll("PRAGMA user_version = 99");

    await expect(prepareDatabase(await openDatabase())).rejects.toThrow("user_version is 99");

    expect(await listChildren(database)).toHaveLength(1);
  });
});
