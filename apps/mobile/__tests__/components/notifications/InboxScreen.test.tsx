import { buildNotification } from '@dev/api/builders';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderApp, renderWithServices } from '@/__tests__/support/render';
import { InboxScreen } from '@/components/notifications/InboxScreen';
import { setNotificationPermission } from '@/stores/notificationPermissionStore';

test('an empty inbox offers to turn on reminders', async () => {
  await renderWithServices(<InboxScreen />);

  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reminders')).toBeOnTheScreen();
});

test('an inbox with entries says when the system blocks notifications', async () => {
  api.data.notifications = [buildNotification()];
  setNotificationPermission('denied');
  await renderWithServices(<InboxScreen />);

  expect(await screen.findByText('Enable in system settings')).toBeOnTheScreen();
});

test('only unread notifications are marked as new', async () => {
  api.data.notifications = [buildNotification(), buildNotification({ isRead: true })];
  await renderWithServices(<InboxScreen />);

  expect(await screen.findAllByText('New')).toHaveLength(1);
});

test('pressing a notification opens its screen', async () => {
  api.data.notifications = [buildNotification({ title: 'Set a password', path: '/settings/password' })];
  await renderApp('/notifications');

  await userEvent.press(await screen.findByText('Set a password'));

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test('pressing a notification marks it as read before the server answers', async () => {
  api.data.notifications = [buildNotification({ title: 'Breakfast club' })];
  api.delayRoute('POST /me/notifications/read');
  await renderWithServices(<InboxScreen />);

  await userEvent.press(await screen.findByText('Breakfast club'));

  expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
});

test('a notification pressed offline is marked as read on the next connection', async () => {
  api.data.notifications = [buildNotification({ title: 'Breakfast club' })];
  const restoreRoute = api.failRoute('POST /me/notifications/read', 'network');
  const { services } = await renderWithServices(<InboxScreen />);
  await userEvent.press(await screen.findByText('Breakfast club'));
  await waitFor(() => expect(api.getRequests('POST /me/notifications/read')).not.toEqual([]));

  restoreRoute();
  act(() => services.writeQueue.flush());

  await waitFor(() => expect(api.data.notifications[0].isRead).toBe(true));
});

test('"Mark all as read" includes pages that are not loaded', async () => {
  api.data.notifications = Array.from({ length: 70 }, () => buildNotification());
  await renderWithServices(<InboxScreen />);

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(api.data.notifications.filter((item) => !item.isRead)).toHaveLength(0));
});
