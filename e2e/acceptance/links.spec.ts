import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createList, getItem } from '../support/lists';
import { getVisibleText } from '../support/locators';
import { insertNotification, setNotificationState } from '../support/notifications';
import { generateEmail } from '../support/shoppers';
import { signInOnScreen } from '../support/signIn';
import type { Staff } from '../support/Staff';

const pressBack = (page: Page) => page.getByRole('button', { name: 'Back' }).click();
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** Every route that the server puts into a notification. */
const NOTIFICATION_TARGETS = [
  {
    name: 'Loyalty',
    async createPath(staff: Staff) {
      await staff.insertCampaign();
      return '/loyalty';
    },
    expectedText: '1 point for every euro you spend',
    hasBackButton: true,
  },
  {
    name: 'a coupon',
    createPath: async (staff: Staff) => `/coupons/${await staff.insertCoupon()}`,
    expectedText: 'Not yet used',
    hasBackButton: true,
  },
  {
    name: 'Coupons',
    async createPath(staff: Staff) {
      await staff.insertCoupon();
      return '/offers?segment=coupons';
    },
    expectedText: '0 of 1 activated',
    hasBackButton: false,
  },
];

for (const { name, createPath, expectedText, hasBackButton } of NOTIFICATION_TARGETS) {
  const leaveTarget = (page: Page) =>
    hasBackButton ? pressBack(page) : page.getByRole('tab', { name: 'Home' }).click();

  test(`a notification opens ${name} on a cold start, with a way back to Home`, async ({ page, staff }) => {
    await setNotificationState(page, { pendingTap: { id: randomUUID(), path: await createPath(staff) } });

    await page.goto('/');

    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await leaveTarget(page);
    await expect(getHeading(page, 'Hello, Mara')).toBeVisible();
  });

  test(`a notification opens ${name} over another screen, with a way back`, async ({ page, staff }) => {
    const tap = { id: randomUUID(), path: await createPath(staff) };
    await page.goto('/settings');
    await expect(page.getByText('Export my data')).toBeVisible();

    await page.evaluate((tap) => window.fakeAdapters.notifications.emitTap(tap), tap);

    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await leaveTarget(page);
    await expect(getHeading(page, hasBackButton ? 'Settings' : 'Hello, Mara')).toBeVisible();
  });
}

test('an inbox entry opens its screen, with a way back to the inbox', async ({
  page,
  shopper,
  apiServer,
}) => {
  await insertNotification(apiServer.database, shopper.id);
  await page.goto('/notifications');

  await page.getByRole('button', { name: /Collect stamps/ }).click();

  await expect(getHeading(page, 'Loyalty')).toBeVisible();
  await pressBack(page);
  await expect(getHeading(page, 'Notifications')).toBeVisible();
});

test('an invite link on a cold start has a way back', async ({ page }) => {
  await page.goto('/join/K7MQ4XWP');
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue('K7MQ4XWP');

  await pressBack(page);

  await expect(getHeading(page, 'Hello, Mara')).toBeVisible();
});

test('an invite link survives sign-in', async ({ api, shopper, createShopper, createPhone }) => {
  const { code } = await shopper.api.post(`${await createList(shopper.api, ['Milk'])}/invites`);
  const guest = await createShopper({ firstName: 'Jonas' });
  const { page } = await createPhone();

  await page.goto(`/join/${code}`);
  await signInOnScreen(page, api, guest.email);
  await page.getByRole('button', { name: 'Join list' }).click();

  await expect(getItem(page, 'Milk')).toBeVisible();
});

test('an invite link survives sign-up, a restart and Profile setup', async ({
  api,
  shopper,
  createPhone,
}) => {
  const { code } = await shopper.api.post(`${await createList(shopper.api, ['Milk'])}/invites`);
  const { page } = await createPhone();
  await page.goto(`/join/${code}`);
  await signInOnScreen(page, api, generateEmail());
  await expect(getHeading(page, 'Make it yours')).toBeVisible();

  await page.goto('/');
  await page.getByLabel('First name').fill('Jonas');
  await page.getByRole('button', { name: 'Start saving' }).click();
  await page.getByRole('button', { name: 'Join list' }).click();

  await expect(getItem(page, 'Milk')).toBeVisible();
  await pressBack(page);
  await expect(getHeading(page, 'Hello, Jonas')).toBeVisible();
});

test('an invite link opened during Profile setup waits for it', async ({ createShopper, createPhone }) => {
  const { page } = await createPhone(await createShopper({ isSetupComplete: false }));

  await page.goto('/join/K7MQ4XWP');
  await page.getByRole('button', { name: 'Start saving' }).click();

  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue('K7MQ4XWP');
});
