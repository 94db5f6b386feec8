import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundTask } from "@/services/background-task";

const TASK_NAME = "parline-upload";
// The shortest interval that Android's WorkManager accepts. iOS chooses its own times.
const MINIMUM_INTERVAL_MINUTES = 15;

export const deviceBackgroundTask: BackgroundTask = {
  register(task) {
    defineTask(TASK_NAME, async () => {
      try {
        await task();
        return BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(`Background task "${TASK_NAME}" failed`, error);
        return BackgroundTaskResult.Failed;
      }
    });
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
      (error: unknown) => console.warn(`Background task "${TASK_NAME}" was not registered`, error),
    );
  },
};
