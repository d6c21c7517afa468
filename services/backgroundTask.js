import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { logError } from "../utils/logError";

const TASK_NAME = "sync-reminders";
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

/**
 * Lets the system call `runTask` about twice a day; it resolves to whether it succeeded. Call this
 * while the entry module loads, because a background launch mounts no component.
 */
export function registerBackgroundTask(runTask) {
  defineTask(TASK_NAME, async () => {
    const hasSucceeded = await runTask().catch(logError);
    return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(logError);
}
