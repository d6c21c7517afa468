/**
 * Returns `runLimited(key, task)`, which runs at most `concurrency` tasks at once. Keys take turns,
 * so a key with hundreds of queued tasks delays another key by one task, not by all of them.
 */
export function createRoundRobinLimiter(concurrency) {
  /** The first key is the next to be served. */
  const queuesByKey = new Map();
  let runningCount = 0;

  function moveToEnd(key) {
    const queue = queuesByKey.get(key);
    queuesByKey.delete(key);
    if (queue?.length > 0) queuesByKey.set(key, queue);
  }

  function startNextTask() {
    if (runningCount === concurrency || queuesByKey.size === 0) return;
    const [[key, queue]] = queuesByKey;
    const startTask = queue.shift();
    moveToEnd(key);
    runningCount += 1;
    startTask();
  }

  return async function runLimited(key, task) {
    await new Promise((resolve) => {
      if (!queuesByKey.has(key)) queuesByKey.set(key, []);
      queuesByKey.get(key).push(resolve);
      startNextTask();
    });
    try {
      return await task();
    } finally {
      runningCount -= 1;
      // A key that arrived while this task ran goes before its successor.
      moveToEnd(key);
      startNextTask();
    }
  };
}
