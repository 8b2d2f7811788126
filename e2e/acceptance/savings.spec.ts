import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';

const COFFEE_LINES = [{ productRef: '5001', title: 'Ground coffee', quantity: 1, amountCents: 499 }];
const COFFEE_COUPON = { title: 'Ground coffee', value: 1, product_refs: ['5001'], is_featured: true };

const getSavingsBadge = (page: Page, amount: string) =>
  page.getByRole('button', { name: `€ ${amount} saved` });

test('a reported coupon raises the total and shows on its detail', async ({
  page,
  shopper,
  staff,
  reportBasket,
}) => {
  await staff.insertCoupon(COFFEE_COUPON);
  await page.goto('/');
  await expect(getSavingsBadge(page, '0.00')).toBeVisible();
  await page.getByRole('button', { name: /^Activate .*Ground coffee/ }).click();
  await expect(getVisibleText(page, 'Activated')).toBeVisible();

  await reportBasket(shopper, COFFEE_LINES);

  await expect(getSavingsBadge(page, '1.00')).toBeVisible();
  await page.getByRole('tab', { name: 'Offers' }).click();
  await page.getByRole('tab', { name: 'Coupons' }).click();
  await page.getByRole('button', { name: /Ground coffee/ }).click();
  await expect(page.getByText('Your savings with this coupon').locator('..')).toContainText('€ 1.00 saved');
});

test('a repeated tillTxnId leaves the totals unchanged', async ({ page, shopper, staff, reportBasket }) => {
  const couponId = await staff.insertCoupon({ ...COFFEE_COUPON, max_uses_per_user: 2 });
  await shopper.api.post(`/coupons/${couponId}/activate`);
  await reportBasket(shopper, COFFEE_LINES, '0042-1187');

  await reportBasket(shopper, COFFEE_LINES, '0042-1187');

  await page.goto('/');
  await expect(getSavingsBadge(page, '1.00')).toBeVisible();
  await expect(page.getByRole('button', { name: /^3 points/ })).toBeVisible();
});

test('scrolling Savings history loads every earlier shop', async ({ page, shopper, staff, reportBasket }) => {
  await staff.insertOffer({ product_ref: '4001', title: 'First strawberries' });
  await reportBasket(shopper, [{ productRef: '4001', quantity: 1, amountCents: 400 }]);
  for (let count = 0; count < 60; count++) await reportBasket(shopper, COFFEE_LINES);
  await page.goto('/savings');
  await page.getByText('Your shops').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByText('First strawberries')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
