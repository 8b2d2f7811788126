import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';

test('a recipe becomes a list, a saving, ticks on a second phone and a receipt', async ({
  page,
  shopper,
  staff,
  createShopper,
  createPhone,
  reportBasket,
}) => {
  await staff.insertOffer({
    product_ref: '4001',
    title: 'Ripe avocado',
    keywords: ['avocado'],
    regular_price: 1.49,
    offer_price: 0.89,
    unit_size: 1,
    unit: 'piece',
  });
  await staff.insertOffer({
    product_ref: '4002',
    title: 'Vine tomatoes',
    keywords: ['tomato'],
    regular_price: 1.99,
    offer_price: 1.49,
  });
  await staff.insertCoupon({ title: 'Feta', value: 1, product_refs: ['5001'] });
  const basketCouponId = await staff.insertCoupon({ title: 'Your whole shop', value: 5, min_spend: 40 });
  await staff.insertCampaign();
  await staff.insertRecipe({ title: 'Avocado salad' }, [
    { name: 'Avocados', amount: 2 },
    { name: 'Tomatoes', amount: 500, unit: 'g' },
    { name: 'Feta', amount: 200, unit: 'g' },
    { name: 'Basil' },
  ]);
  await shopper.api.post(`/coupons/${basketCouponId}/activate`);
  const list = await shopper.api.post('/lists', { id: randomUUID(), name: 'Weekly' });
  const partner = await createShopper({ firstName: 'Jonas' });
  await partner.api.post('/lists/join', { code: (await shopper.api.post(`/lists/${list.id}/invites`)).code });
  const { page: partnerPage } = await createPhone(partner);
  await partnerPage.goto(`/lists/${list.id}`);

  await test.step('the recipe goes onto the list', async () => {
    await page.goto('/recipes');
    await page
      .getByRole('button', { name: /^Avocado salad/ })
      .first()
      .click();
    await page.getByRole('button', { name: 'Add ingredients to list' }).click();
    await page.getByRole('button', { name: 'Add 4 items' }).click();
    await page.getByRole('button', { name: 'View list' }).click();
  });

  await test.step('the list tags its savings and activates the coupon in one tap', async () => {
    await expect(getVisibleText(page, 'On offer € 0.89')).toBeVisible();
    await expect(getVisibleText(page, '€ 1.00 coupon')).toBeVisible();
    await expect(getVisibleText(page, 'Save about € 2.70')).toBeVisible();
    await page.getByRole('button', { name: 'Activate 1 coupon' }).click();
    await expect(page.getByText('1 coupon activated')).toBeVisible();
  });

  await test.step("the till's saving equals the estimate", async () => {
    await page.goto('/card');
    await expect(page.getByRole('button', { name: '2 active coupons' })).toBeVisible();
    await reportBasket(shopper, [
      { productRef: '4001', title: 'AVOCADO RTE', quantity: 2, amountCents: 298 },
      { productRef: '4002', title: 'TOM VINE 500G', quantity: 1, amountCents: 199 },
      { productRef: '5001', title: 'FETA PDO 200G', quantity: 1, amountCents: 299 },
      { productRef: '9001', title: 'Birthday present', quantity: 1, amountCents: 3294 },
    ]);
    await expect(page.getByRole('heading', { name: 'You saved € 2.70' })).toBeVisible();
    await expect(getVisibleText(page, '+38 points')).toBeVisible();
    await expect(getVisibleText(page, 'Stamp 1/10')).toBeVisible();
  });

  await test.step('the second member sees the ticks and nothing else of the basket', async () => {
    await page.getByRole('button', { name: 'Tick 3 items on Weekly' }).click();
    await expect(getVisibleText(page, 'Still to buy: Basil')).toBeVisible();
    await expect(partnerPage.getByRole('checkbox', { checked: true })).toHaveCount(3);
    await expect(partnerPage.getByText('Birthday present')).toHaveCount(0);
  });

  await test.step('the receipt explains the missed coupon', async () => {
    await page.getByRole('button', { name: 'View receipt' }).click();
    await expect(getVisibleText(page, 'Birthday present')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(getVisibleText(page, '€ 0.80 short of € 40.00')).toBeVisible();
  });
});
