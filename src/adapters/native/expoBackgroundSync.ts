import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundSync } from '../backgroundSync';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const expoBackgroundSync: BackgroundSync = {
  registerTask(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
