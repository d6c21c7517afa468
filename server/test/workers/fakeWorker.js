import { threadId } from "node:worker_threads";

export const getThreadId = () => threadId;

export function crashWorker() {
  setImmediate(() => {
    throw new Error("simulated crash");
  });
  return new Promise(() => {});
}

export function loopForever() {
  for (;;);
}

export default function confirmReady() {}
