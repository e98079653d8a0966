import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { backgroundTask } from "../../adapters/backgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

beforeEach(() => jest.clearAllMocks());

function runAsBackgroundTask(runTask) {
  backgroundTask.define(runTask);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask();
}

test("reports a task that resolves as a success", async () => {
  expect(await runAsBackgroundTask(async () => false)).toBe(BackgroundTaskResult.Success);
});

test("reports a task that rejects as a failure", async () => {
  const result = await runAsBackgroundTask(() => Promise.reject(new Error("Keychain is locked")));

  expect(result).toBe(BackgroundTaskResult.Failed);
});

test("registers the task for every 15 minutes", async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);

  await backgroundTask.register();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith("poll-inbox", {
    minimumInterval: 15,
  });
});

test("registers nothing where background work is restricted", async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);

  await backgroundTask.register();

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});
