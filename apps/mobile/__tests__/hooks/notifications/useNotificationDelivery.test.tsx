import { buildNotification } from '@dev/api/builders';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderWithServices } from '@/__tests__/support/render';
import { NotificationConsentRow } from '@/components/notifications/NotificationConsentRow';
import { useNotificationDelivery } from '@/hooks/notifications/useNotificationDelivery';
import { usePendingPathStore } from '@/stores/pendingPathStore';

const HINT = 'Enable in system settings';

function ConsentWithDelivery() {
  useNotificationDelivery();
  return <NotificationConsentRow />;
}

async function renderConsent(notificationState = {}) {
  return (await renderWithServices(<ConsentWithDelivery />, { notificationState })).adapters;
}

async function renderWithConsentGiven() {
  api.data.profile.notifyConsent = true;
  const adapters = await renderConsent({ permission: 'granted' });
  await waitFor(() => expect(adapters.pushGateway.calls).toHaveLength(1));
  return adapters;
}

// Testing Library's role query does not recognise Android's native switch.
const setSwitch = (value: boolean) => fireEvent(screen.getByLabelText('Reminders'), 'valueChange', value);

function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
}

test('the system prompt is not shown at start', async () => {
  const adapters = await renderConsent();

  expect(adapters.notifications.permission).toBe('undetermined');
});

test('granting the prompt records consent', async () => {
  await renderConsent();

  setSwitch(true);

  await waitFor(() => expect(api.data.profile.notifyConsent).toBe(true));
});

test('denying the prompt shows the hint and records no consent', async () => {
  await renderConsent({ promptAnswer: 'denied' });

  setSwitch(true);

  expect(await screen.findByText(HINT)).toBeOnTheScreen();
  expect(api.getRequests('PATCH /me')).toHaveLength(0);
});

test('the hint opens the system settings', async () => {
  const adapters = await renderConsent({ permission: 'denied' });

  await userEvent.press(await screen.findByText(HINT));

  expect(adapters.notifications.systemSettingsOpenCount).toBe(1);
});

test('the permission is read again on a return to the foreground', async () => {
  const adapters = await renderConsent({ permission: 'denied' });
  await screen.findByText(HINT);
  adapters.notifications.permission = 'granted';

  returnToForeground();

  expect(await screen.findByLabelText('Reminders')).toBeOnTheScreen();
});

test('consent and permission start both delivery routes', async () => {
  const adapters = await renderWithConsentGiven();

  expect(adapters.pushGateway.calls).toEqual([
    { method: 'register', token: 'fake-push-token', platform: 'ios' },
  ]);
  expect(adapters.backgroundDelivery.isEnabled).toBe(true);
});

test('withdrawing consent stops both delivery routes', async () => {
  const adapters = await renderWithConsentGiven();

  setSwitch(false);

  await waitFor(() => expect(adapters.pushGateway.calls.at(-1)).toEqual({ method: 'unregister' }));
  expect(adapters.backgroundDelivery.isEnabled).toBe(false);
});

test('a return to the foreground shows what was not delivered', async () => {
  const adapters = await renderWithConsentGiven();
  api.data.notifications = [buildNotification()];

  returnToForeground();

  await waitFor(() => expect(adapters.notifications.shown).toEqual(api.data.notifications));
});

test('the tap that launched the app becomes the pending path', async () => {
  await renderConsent({ pendingTap: { id: 'notification-1', path: '/loyalty' } });

  await waitFor(() => expect(usePendingPathStore.getState().path).toBe('/loyalty'));
});

test('a tap marks its notification as read', async () => {
  const notification = buildNotification();
  api.data.notifications = [notification];
  const adapters = await renderConsent();

  act(() => adapters.notifications.emitTap(notification));

  await waitFor(() => expect(notification.isRead).toBe(true));
});
