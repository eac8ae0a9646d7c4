import { registerTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { expoBackgroundSync } from './expoBackgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

test('registers the task at the shortest interval', async () => {
  await expoBackgroundSync.registerTask(async () => {});

  expect(registerTaskAsync).toHaveBeenCalledWith('background-sync', { minimumInterval: 15 });
});

test.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('Network error'))],
])('reports %s to the system', async (expectedResult, task) => {
  await expoBackgroundSync.registerTask(task);

  const result = await jest.mocked(defineTask).mock.lastCall?.[1]({} as TaskManagerTaskBody);

  expect(result).toBe(expectedResult);
});
