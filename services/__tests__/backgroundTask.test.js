import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { registerBackgroundTask } from "../backgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {})
}));

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));
afterEach(() => jest.clearAllMocks());

function runRegisteredTask() {
  const [registeredName] = registerTaskAsync.mock.lastCall;
  const [, executeTask] = defineTask.mock.calls.find(([name]) => name === registeredName);
  return executeTask();
}

test.each([
  ["succeeds", async () => true, BackgroundTaskResult.Success],
  ["fails", async () => false, BackgroundTaskResult.Failed],
  ["rejects", () => Promise.reject(new Error("injected")), BackgroundTaskResult.Failed]
])("reports to the system that the task %s", async (_, runTask, expected) => {
  registerBackgroundTask(runTask);

  expect(await runRegisteredTask()).toBe(expected);
});
