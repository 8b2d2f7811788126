import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { FakeNotificationState } from '../../dev/mobile/adapters/fakeNotifications';
import { expect, test } from '../support/fixtures';

function setNotificationState(page: Page, state: Partial<FakeNotificationState>) {
  return page.addInitScript(
    (initialNotificationState) => Object.assign(window, { initialNotificationState }),
    state,
  );
}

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
  await apiServer.database.query(
    `INSERT INTO notifications (user_id, kind, title, body, path, created_at, due_at, expires_at)
     VALUES ($1, 'campaign_started', 'Breakfast club', 'Collect stamps', '/loyalty', now(), now(), 'tomorrow')`,
    [shopper.id],
  );
  await setNotificationState(page, { permission: 'granted' });
  await page.goto('/');

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();

  await expect(page.getByText('Collect stamps')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.fakeAdapters.notifications.shown.length)).toBe(1);
});

test('a tap on a cold start opens the coupon, with a way back to Home', async ({ page, staff }) => {
  const path = `/coupons/${await staff.insertCoupon()}`;
  await setNotificationState(page, { pendingTap: { id: randomUUID(), path } });

  await page.goto('/');

  await expect(page.getByText('Not yet used')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Hello, Mara')).toBeVisible();
});

test('a tap while another screen is open leads to the coupons', async ({ page, staff }) => {
  await staff.insertCoupon();
  await page.goto('/settings');
  await expect(page.getByText('Export my data')).toBeVisible();

  await page.evaluate(
    (id) => window.fakeAdapters.notifications.emitTap({ id, path: '/offers?segment=coupons' }),
    randomUUID(),
  );

  await expect(page.getByText('0 of 1 activated')).toBeVisible();
});
