import { createReadWriteQueue } from "../utils/taskQueue";

/**
 * Wraps the app's one connection. Reads and transactions share a queue, so a read never sees
 * uncommitted rows. Query functions accept the database or a transaction; only the latter writes.
 */
export function createDatabase(connection) {
  const { enqueueRead, enqueueWrite } = createReadWriteQueue();
  const listeners = new Set();
  const transaction = {
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    run: (sql, parameters = []) => connection.runAsync(sql, parameters),
    execute: (script) => connection.execAsync(script)
  };

  async function runInTransaction(task) {
    try {
      await connection.execAsync("BEGIN IMMEDIATE");
      const result = await task(transaction);
      await connection.execAsync("COMMIT");
      return result;
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as it can on a full disk.
      await connection.execAsync("ROLLBACK").catch(() => {});
      throw error;
    }
  }

  return {
    getAll: (sql, parameters) => enqueueRead(() => transaction.getAll(sql, parameters)),
    getFirst: (sql, parameters) => enqueueRead(() => transaction.getFirst(sql, parameters)),

    /** Runs `task(transaction)` atomically. A call on the database inside `task` deadlocks. */
    async transact(task, { shouldNotify = true } = {}) {
      const result = await enqueueWrite(() => runInTransaction(task));
      if (shouldNotify) listeners.forEach((listener) => listener());
      return result;
    },

    /** Removes the remains of deleted rows from free pages and from the write-ahead log. */
    purgeDeletedData: () =>
      enqueueWrite(() => connection.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);")),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
}
