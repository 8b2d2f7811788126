import type { Services } from '@/services';
import { RequestError } from '@/services/api/errors';
import { useSessionStore } from '@/stores/sessionStore';

/** Delivery runs again on the next foreground or task run, so a failed request needs no handling. */
function ignoreRequestError(error: unknown): void {
  if (!(error instanceof RequestError)) throw error;
}

/** Shows the notifications that the relay does not deliver. The server returns each of them once. */
export async function showUndeliveredNotifications({ adapters, api, session }: Services): Promise<void> {
  await session.restore();
  if (useSessionStore.getState().status !== 'signedIn') return;
  // A notification claimed without permission could never be shown.
  if ((await adapters.notifications.getPermission()) !== 'granted') return;

  const notifications = await api.claimNotifications().catch(ignoreRequestError);
  for (const notification of notifications ?? []) await adapters.notifications.show(notification);
}

async function registerPushToken({ adapters, api }: Services): Promise<void> {
  const pushToken = await adapters.notifications.getPushToken();
  if (!pushToken) return;
  await adapters
    .createPushGateway(api)
    .register(pushToken.token, pushToken.platform)
    .catch(ignoreRequestError);
}

/** Starts both routes independently: obtaining a push token can fail, or hang without a network. */
export async function startDelivery(services: Services): Promise<void> {
  await Promise.all([
    registerPushToken(services),
    services.adapters.backgroundDelivery.enable(),
    showUndeliveredNotifications(services),
  ]);
}

export async function stopDelivery({ adapters, api }: Services): Promise<void> {
  await Promise.all([
    adapters.createPushGateway(api).unregister().catch(ignoreRequestError),
    adapters.backgroundDelivery.disable(),
  ]);
}
