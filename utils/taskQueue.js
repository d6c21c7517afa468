import limitConcurrency from "p-limit";

/** Runs tasks in call order; reads that no write separates run concurrently. */
export function createReadWriteQueue() {
  let lastWrite = Promise.resolve();
  let allTasks = Promise.resolve();

  function trackTask(result) {
    // Dropping the outcomes keeps the chain from retaining every earlier result.
    allTasks = Promise.allSettled([allTasks, result]).then(() => {});
    return result;
  }

  return {
    enqueueRead: (task) => trackTask(lastWrite.then(task)),
    enqueueWrite(task) {
      const result = trackTask(allTasks.then(task));
      lastWrite = allTasks;
      return result;
    }
  };
}

/** Serialises runs of `task`. Calls made while a run is still waiting to start share that run. */
export function coalesceRuns(task) {
  const enqueue = limitConcurrency(1);
  let waitingRun = null;

  return function requestRun() {
    waitingRun ??= enqueue(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
