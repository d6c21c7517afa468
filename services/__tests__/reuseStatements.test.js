import { reuseStatements } from "../reuseStatements";

const SQL = "SELECT ? AS value";

/** Like expo-sqlite's, the statement has one cursor, which a later execution replaces. */
function createStatement() {
  let cursorRows;
  return {
    async executeAsync(parameters) {
      if (parameters.includes("invalid")) throw new Error("constraint failed");
      cursorRows = parameters.map((value) => ({ value }));
      return { getAllAsync: async () => cursorRows };
    },
    finalizeAsync: jest.fn().mockRejectedValue(new Error("finalize failed"))
  };
}

let statements;
let connection;

beforeEach(() => {
  statements = [];
  connection = reuseStatements({
    async prepareAsync() {
      statements.push(createStatement());
      return statements.at(-1);
    }
  });
});

test("prepares repeated SQL once", async () => {
  await connection.getAllAsync(SQL, [1]);
  await connection.runAsync(SQL, [2]);

  expect(statements).toHaveLength(1);
});

test("gives concurrent runs of one SQL text their own rows", async () => {
  await connection.getAllAsync(SQL, [0]);

  const results = await Promise.all([1, 2].map((value) => connection.getAllAsync(SQL, [value])));

  expect(results).toEqual([[{ value: 1 }], [{ value: 2 }]]);
});

test.each([
  [[1, 2], { value: 1 }],
  [[], null]
])("getFirstAsync of the rows %j returns %j", async (values, expectedRow) => {
  expect(await connection.getFirstAsync(SQL, values)).toEqual(expectedRow);
});

test("rejects with the error of the failed run", async () => {
  await expect(connection.runAsync(SQL, ["invalid"])).rejects.toThrow("constraint failed");
});

test("finalises a failed statement and prepares a new one", async () => {
  await Promise.allSettled([connection.runAsync(SQL, ["invalid"])]);

  await connection.runAsync(SQL, [1]);

  expect(statements.map(({ finalizeAsync }) => finalizeAsync.mock.calls.length)).toEqual([1, 0]);
});
