import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "poll-inbox";
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask = {
  /** Call it at the top level of the entry point: the system can start the app without any view. */
  define(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch {
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },

  async register() {
    if ((await BackgroundTask.getStatusAsync()) !== BackgroundTask.BackgroundTaskStatus.Available)
      return;
    await BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },
};
