import { createFakeAdapters } from '@dev/adapters/fakeAdapters';
import { buildNotification } from '@dev/api/builders';

import { api } from '@/__tests__/support/api';
import { createServices } from '@/services';
import { showUndeliveredNotifications, startDelivery } from '@/services/push/delivery';

/** Returns new services over a stored session, as the background task finds them. */
async function createBackgroundServices(permission = 'granted') {
  const adapters = createFakeAdapters(api.url, { permission });
  await createServices(adapters).session.signIn(api.startSession());
  return { adapters, services: createServices(adapters) };
}

beforeEach(() => {
  api.data.notifications = [buildNotification()];
});

test('a notification is shown once, however often the task runs', async () => {
  const { adapters, services } = await createBackgroundServices();

  await showUndeliveredNotifications(services);
  await showUndeliveredNotifications(services);

  expect(adapters.notifications.shown).toEqual(api.data.notifications);
});

test('an expired access token is refreshed', async () => {
  const { adapters, services } = await createBackgroundServices();
  api.expireAccessToken();

  await showUndeliveredNotifications(services);

  expect(adapters.notifications.shown).toHaveLength(1);
});

test('nothing is claimed without permission', async () => {
  const { services } = await createBackgroundServices('denied');

  await showUndeliveredNotifications(services);

  expect(api.data.claimedNotificationIds).toEqual([]);
});

test('nothing is requested without a session', async () => {
  await showUndeliveredNotifications(createServices(createFakeAdapters(api.url, { permission: 'granted' })));

  expect(api.getRequests('*')).toEqual([]);
});

test('a network failure is not an error', async () => {
  const { services } = await createBackgroundServices();
  api.failRoute('*', 'network');

  await expect(showUndeliveredNotifications(services)).resolves.toBeUndefined();
});

test('a failing push token does not prevent the background task', async () => {
  const { adapters, services } = await createBackgroundServices('denied');
  adapters.notifications.getPushToken = () => Promise.reject(new Error('no push service'));

  await expect(startDelivery(services)).rejects.toThrow('no push service');

  expect(adapters.backgroundDelivery.isEnabled).toBe(true);
});
