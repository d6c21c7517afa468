/**
 * Wraps an expo-sqlite connection so that each SQL text is prepared once. Preparing and finalising
 * are a native round trip each, which takes longer than the app's queries do.
 */
export function reuseStatements(connection) {
  // A statement has one cursor, so concurrent runs of the same SQL need one statement each.
  const idleStatementsBySql = new Map();

  async function getAllAsync(sql, parameters) {
    if (!idleStatementsBySql.has(sql)) idleStatementsBySql.set(sql, []);
    const idleStatements = idleStatementsBySql.get(sql);
    const statement = idleStatements.pop() ?? (await connection.prepareAsync(sql));
    try {
      // Reading every row ends the statement, so an idle one holds no lock.
      const rows = await (await statement.executeAsync(parameters)).getAllAsync();
      idleStatements.push(statement);
      return rows;
    } catch (error) {
      // Finalising a failed statement rejects with the same error again.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    runAsync: getAllAsync,
    execAsync: (script) => connection.execAsync(script),
    // expo-sqlite finalises the remaining statements when it closes.
    closeAsync: () => connection.closeAsync()
  };
}
