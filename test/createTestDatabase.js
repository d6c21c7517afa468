import initSqlJs from "sql.js";

/** expo-sqlite takes parameters as one array, one object of named values, or variadic arguments. */
function normalizeParameters(parameters) {
  const [first] = parameters;
  const isCollection = typeof first === "object" && first !== null && !ArrayBuffer.isView(first);
  return parameters.length === 1 && isCollection ? first : parameters;
}

function queryRows(engine, sql, parameters) {
  const statement = engine.prepare(sql);
  try {
    statement.bind(normalizeParameters(parameters));
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

function createConnection(engine) {
  let isClosed = false;

  function getEngine() {
    if (isClosed) throw new Error("the database connection is closed");
    return engine;
  }

  return {
    async execAsync(sql) {
      getEngine().exec(sql);
    },
    async runAsync(sql, ...parameters) {
      queryRows(getEngine(), sql, parameters);
      const summarySql = "SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes";
      return queryRows(engine, summarySql, [])[0];
    },
    async getAllAsync(sql, ...parameters) {
      return queryRows(getEngine(), sql, parameters);
    },
    async getFirstAsync(sql, ...parameters) {
      return queryRows(getEngine(), sql, parameters)[0] ?? null;
    },
    async closeAsync() {
      // Closing discards an open transaction. The savepoint makes ROLLBACK valid without one.
      getEngine().exec("SAVEPOINT closing; ROLLBACK; PRAGMA foreign_keys = OFF");
      isClosed = true;
    }
  };
}

/** Real SQLite behind expo-sqlite's async interface. Data survives reopening. */
export async function createTestDatabase() {
  const { Database } = await initSqlJs();
  const engine = new Database();
  return {
    openDatabase: async () => createConnection(engine),
    getFileBytes: () => engine.export()
  };
}
