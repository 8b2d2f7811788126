import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineDeliveryTask, deviceBackgroundDelivery } from '@/services/push/backgroundDelivery';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function createTask(deliver = async () => {}) {
  const reportError = jest.fn();
  defineDeliveryTask(deliver, { reportError });
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  return { taskName, reportError, runTask: () => executor({} as never) };
}

test('the task succeeds after a delivery', async () => {
  expect(await createTask().runTask()).toBe(BackgroundTaskResult.Success);
});

test('the task fails and reports the error when the delivery rejects', async () => {
  const error = new Error('keychain unavailable');
  const { runTask, reportError } = createTask(() => Promise.reject(error));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(reportError).toHaveBeenCalledWith(error);
});

test('enable registers the defined task', async () => {
  const { taskName } = createTask();

  await deviceBackgroundDelivery.enable();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 180 });
});

test('disable unregisters the defined task', async () => {
  const { taskName } = createTask();

  await deviceBackgroundDelivery.disable();

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
