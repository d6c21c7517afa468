import { Piscina } from "piscina";

/** Starts `workerCount` threads that run the exports of `workerUrl`, and waits until they answer. */
export async function createWorkerPool({ workerUrl, workerCount }) {
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: workerCount,
    maxThreads: workerCount
  });
  await Promise.all(Array.from({ length: workerCount }, () => pool.run()));
  return {
    runTask: (name, input, signal) => pool.run(input, { name, signal }),
    close: () => pool.destroy()
  };
}
