import { expect, test } from '../support/fixtures';

test('Compare shows the unit prices of two pack sizes', async ({ page, staff }) => {
  await staff.insertOffer({ title: 'Vine tomatoes', offer_price: 2, unit_size: 0.5, unit: 'kg' });
  await staff.insertOffer({ title: 'Plum tomatoes', offer_price: 3, unit_size: 1, unit: 'kg' });

  await page.goto('/offers');
  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('checkbox', { name: 'Vine tomatoes' }).click();
  await page.getByRole('checkbox', { name: 'Plum tomatoes' }).click();
  await page.getByRole('button', { name: 'Compare 2 offers' }).click();

  await expect(page.getByLabel('Vine tomatoes, Unit price')).toHaveText('€ 4.00/kg');
  await expect(page.getByLabel('Plum tomatoes, Unit price')).toHaveText('€ 3.00/kg');
});

test('choosing another store shows its offers', async ({ createPhone, createShopper, staff }) => {
  const emptyStoreId = await staff.insertStore();
  const stockedStoreId = await staff.insertStore({ name: 'Damson Südstadt' });
  await staff.insertOffer({ title: 'Strawberries', store_ids: [stockedStoreId] });
  const { page } = await createPhone(await createShopper({ preferredStoreId: emptyStoreId }));

  await page.goto('/offers');
  await page.getByRole('button', { name: 'Choose another store' }).click();
  await page.getByRole('searchbox', { name: 'Store, town or postcode' }).fill('sudstadt');
  await page.getByRole('radio', { name: 'Damson Südstadt' }).click();

  await expect(page.getByText('Strawberries')).toBeVisible();
});

test('a long list mounts only the offers near the screen', async ({ page, staff }) => {
  for (let index = 0; index < 500; index++) await staff.insertOffer({ title: `Product ${index}` });

  await page.goto('/offers');
  const titles = page.getByText(/^Product \d+$/);
  await titles.first().hover();
  await page.mouse.wheel(0, 20_000);

  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  await expect.poll(() => titles.count()).toBeGreaterThan(4);
  expect(await titles.count()).toBeLessThan(40);
});

test('an offer added from its sheet can be moved to another list', async ({ page, staff }) => {
  await page.goto(`/offers?offerId=${await staff.insertOffer()}`);

  await page.getByRole('dialog').getByText('Add to list').click();
  await page.getByRole('button', { name: 'Change list' }).click();

  await expect(page.getByRole('dialog').getByText('New list')).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page, staff }) => {
  await staff.insertOffer();
  await page.goto('/offers');
  await page.getByRole('button', { name: 'Sort by' }).click();

  await page.getByRole('heading', { name: 'Sort offers' }).hover();
  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
