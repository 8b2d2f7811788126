import type { Adapters } from '@/services/adapters';

/** Removes what a shopper leaves outside the app's own storage. A failure must not prevent a sign-out. */
export async function clearDevice(adapters: Adapters): Promise<void> {
  try {
    adapters.sharing.deleteSharedFiles();
    await Promise.all([adapters.notifications.dismissAll(), adapters.backgroundDelivery.disable()]);
  } catch (error) {
    adapters.crashReporter.reportError(error);
  }
}
