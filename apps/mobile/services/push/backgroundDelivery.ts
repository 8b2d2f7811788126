import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundDelivery, CrashReporter } from '@/services/adapters';

const TASK_NAME = 'deliver-notifications';
const MINIMUM_INTERVAL_MINUTES = 180;

/** Call this at module scope: the system runs the task in a bundle that mounts no component. */
export function defineDeliveryTask(deliver: () => Promise<void>, crashReporter: CrashReporter): void {
  defineTask(TASK_NAME, async () => {
    try {
      await deliver();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const deviceBackgroundDelivery: BackgroundDelivery = {
  enable: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  disable: () => unregisterTaskAsync(TASK_NAME),
};
