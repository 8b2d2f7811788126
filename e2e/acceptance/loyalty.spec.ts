import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';

const buildBasket = (euros: number) => [{ productRef: 'GROCERIES', quantity: 1, amountCents: euros * 100 }];

test('check 10: a reward can be redeemed once the balance covers it', async ({
  page,
  shopper,
  staff,
  reportBasket,
}) => {
  await staff.insertReward({ title: 'Free croissant', point_cost: 150, product_ref: 'CROISSANT' });
  await reportBasket(shopper, buildBasket(100));
  await page.goto('/loyalty');
  const redeemButton = page.getByRole('button', { name: 'Redeem Free croissant' });
  await expect(getVisibleText(page, '100 points')).toBeVisible();
  await expect(redeemButton).toBeDisabled();

  await reportBasket(shopper, buildBasket(60));
  await page.reload();
  await redeemButton.click();
  await page.getByRole('button', { name: 'Redeem for 150 points' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, '10 points')).toBeVisible();
  await expect(getVisibleText(page, 'Ready')).toBeVisible();
  expect((await shopper.api.get('/me/vouchers')).items).toMatchObject([{ state: 'issued' }]);
});

test('Loyalty opens from the cache in airplane mode, and redeems after reconnecting', async ({
  page,
  phone,
  shopper,
  staff,
  reportBasket,
}) => {
  await staff.insertReward({ title: 'Free croissant', point_cost: 150 });
  await reportBasket(shopper, buildBasket(160));
  await page.goto('/loyalty');
  await expect(getVisibleText(page, '160 points')).toBeVisible();

  await phone.enableAirplaneMode();
  await page.reload();
  await page.getByRole('button', { name: 'Redeem Free croissant' }).click();
  await expect(page.getByText('You need a connection to redeem a reward.')).toBeVisible();

  await phone.disableAirplaneMode();
  await page.getByRole('button', { name: 'Redeem for 150 points' }).click();
  await expect(getVisibleText(page, 'Ready')).toBeVisible();
});
