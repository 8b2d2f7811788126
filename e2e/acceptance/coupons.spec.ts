import { getRelativeDate } from '../../dev/mobile/api/dates';
import { expect, test } from '../support/fixtures';

test('a coupon that ended yesterday shows "Expired" and cannot be activated', async ({ page, staff }) => {
  await staff.insertCoupon({ title: 'Chocolate', valid_to: getRelativeDate(-1) });

  await page.goto('/offers');
  await page.getByRole('tab', { name: 'Coupons' }).click();

  const card = page.getByRole('button', { name: /Chocolate/ });
  await expect(card).toContainText('Expired');
  await expect(page.getByRole('button', { name: /^Activate/ })).toHaveCount(0);
  await card.click();
  await expect(page.getByText('This coupon ended on')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Activate/ })).toHaveCount(0);
});

test('an activation made offline waits, then reaches the server', async ({ page, phone, shopper, staff }) => {
  await staff.insertCoupon();
  await page.goto('/offers?segment=coupons');
  await expect(page.getByText('0 of 1 activated')).toBeVisible();

  await phone.enableAirplaneMode();
  await page.getByRole('button', { name: 'Activate all' }).click();
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await phone.disableAirplaneMode();

  await expect(page.getByText('1 of 1 activated')).toBeVisible();
  expect((await shopper.api.get('/coupons')).items).toMatchObject([{ state: 'activated' }]);
});

test('an activated coupon opened by a link leads to the card', async ({ page, staff }) => {
  await page.goto(`/coupons/${await staff.insertCoupon()}`);

  await page.getByRole('button', { name: 'Activate coupon' }).click();
  await page.getByRole('button', { name: 'Show my card' }).click();

  await expect(page.getByRole('tab', { name: 'Card' })).toHaveAttribute('aria-selected', 'true');
});
