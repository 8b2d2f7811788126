import { expect, test } from '../support/fixtures';
import { insertNotification, setNotificationState } from '../support/notifications';

test('check 12: a denied permission shows the hint in Settings', async ({ page }) => {
  await setNotificationState(page, { permission: 'denied' });
  await page.goto('/');

  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(page.getByText('Enable in system settings')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('turning on reminders records consent', async ({ page, shopper }) => {
  await page.goto('/settings');

  await page.getByRole('switch', { name: 'Reminders' }).click();

  await expect.poll(async () => (await shopper.api.get('/me')).notifyConsent).toBe(true);
});

test('an undelivered notification is shown and listed in the inbox', async ({ apiServer, page, shopper }) => {
  await shopper.api.send('PATCH', '/me', { notifyConsent: true });
  await insertNotification(apiServer.database, shopper.id);
  await setNotificationState(page, { permission: 'granted' });
  await page.goto('/');

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();

  await expect(page.getByText('Collect stamps')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.fakeAdapters.notifications.shown.length)).toBe(1);
});
