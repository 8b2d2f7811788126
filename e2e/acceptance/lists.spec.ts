import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createList, getItem, typeItems } from '../support/lists';

const SWIPE_STEP_COUNT = 10;

async function swipeLeft(page: Page, target: Locator, distance: number) {
  const box = await target.boundingBox();
  const start = { x: box.x + box.width - 10, y: box.y + box.height / 2 };
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const point = { ...start, x: start.x - (distance * step) / SWIPE_STEP_COUNT };
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('check 6: create a list, add three items, tick two and clear them', async ({ page, shopper }) => {
  await page.goto('/lists');
  await page.getByRole('button', { name: 'Create a list' }).click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Weekly');
  await page.getByRole('button', { name: 'Create list' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await typeItems(page, 'Milk', 'Bread', 'Eggs');

  await getItem(page, 'Milk').click();
  await getItem(page, 'Bread').click();
  await page.getByRole('button', { name: 'Clear ticked' }).click();

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(getItem(page, 'Eggs')).not.toBeChecked();
  await expect
    .poll(() => shopper.api.get('/lists'))
    .toMatchObject({ items: [{ name: 'Weekly', items: [{ text: 'Eggs', ticked: false }] }] });
});

test('check 8: a recipe scaled to 4 servings puts "pasta 400 g" on the list', async ({
  page,
  shopper,
  staff,
}) => {
  await staff.insertRecipe({ title: 'Tomato spaghetti', servings: 2 }, [
    { name: 'pasta', amount: 200, unit: 'g' },
    { name: 'basil' },
  ]);
  await createList(shopper.api);
  await page.goto('/recipes');

  await page.getByText('Tomato spaghetti').click();
  await page.getByRole('button', { name: 'More servings' }).click({ clickCount: 2 });
  await page.getByRole('button', { name: 'Add ingredients to list' }).click();
  await page.getByRole('button', { name: 'Add 2 items' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'View list' }).click();

  await expect(page.getByRole('heading', { name: 'Weekly' })).toBeVisible();
  await expect(page.getByText('pasta 400 g', { exact: true })).toBeVisible();
});

test('the add field keeps the focus after an item is added', async ({ page, shopper }) => {
  await page.goto(await createList(shopper.api));

  await typeItems(page, 'milk 0,5 l');

  await expect(getItem(page, 'milk 0,5 l')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Add an item' })).toBeFocused();
});

test('an item added to a long list scrolls into view', async ({ page, shopper }) => {
  const texts = Array.from({ length: 40 }, (_, index) => `Item ${index}a`);
  await page.goto(await createList(shopper.api, texts));

  await typeItems(page, 'Milk');

  await expect(getItem(page, 'Milk')).toBeInViewport();
});

test('a swipe to the left deletes the item', async ({ page, shopper }) => {
  const listPath = await createList(shopper.api, ['Milk', 'Bread']);
  await page.goto(listPath);

  await swipeLeft(page, getItem(page, 'Milk'), 220);

  await expect(page.getByText('Milk deleted')).toBeVisible();
  await expect(getItem(page, 'Bread')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => shopper.api.get(listPath))
    .toMatchObject({ items: [{ text: 'Bread', ticked: false }] });
});

test('a swipe that is taken back changes nothing', async ({ page, shopper }) => {
  await page.goto(await createList(shopper.api, ['Milk']));
  await getItem(page, 'Milk').hover({ position: { x: 250, y: 20 } });
  const { x, y } = await getItem(page, 'Milk').boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 160, y + 20, { steps: SWIPE_STEP_COUNT });
  await page.mouse.move(x + 200, y + 20, { steps: SWIPE_STEP_COUNT });
  await page.mouse.up();

  await expect(getItem(page, 'Milk')).toBeInViewport({ ratio: 1 });
  await expect(getItem(page, 'Milk')).not.toBeChecked();
});

test('a keyboard can tick an item', async ({ page, shopper }) => {
  await page.goto(await createList(shopper.api, ['Milk']));

  await getItem(page, 'Milk').press('Enter');

  await expect(getItem(page, 'Milk')).toBeChecked();
});

test('a double tap on the first row does not tick the second', async ({ page, shopper }) => {
  const listPath = await createList(shopper.api, ['Milk', 'Bread']);
  await page.goto(listPath);

  await getItem(page, 'Milk').dblclick();

  await expect(page.getByRole('heading', { name: 'Ticked · 1' })).toBeVisible();
  await expect
    .poll(() => shopper.api.get(listPath))
    .toMatchObject({ items: [{ ticked: true }, { text: 'Bread', ticked: false }] });
});

test('an offer with a 158-character title fits an item of 80', async ({ page, shopper, staff }) => {
  await staff.insertOffer({ title: 'Organic oats '.repeat(13).slice(0, 158) });
  await page.goto('/offers');

  await page.getByRole('button', { name: /^Add to list/ }).click();

  await expect
    .poll(() => shopper.api.get('/lists'))
    .toMatchObject({ items: [{ items: [{ text: expect.stringMatching(/^Organic oats.{60,67}…$/) }] }] });
});
