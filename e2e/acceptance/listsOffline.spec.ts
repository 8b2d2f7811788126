import type { Page } from '@playwright/test';

import { expect, test as base } from '../support/fixtures';
import { addMember, createList, getItem, typeItems } from '../support/lists';
import { signInOnScreen } from '../support/signIn';

const TEXTS = ['Milk', 'Bread', 'Eggs', 'Rice'];

const test = base.extend<{ listPath: string; partnerPage: Page }>({
  listPath: async ({ shopper }, use) => use(await createList(shopper.api, TEXTS)),
  /** The phone of a second member, with the list open. */
  partnerPage: async ({ shopper, listPath, createShopper, createPhone }, use) => {
    const partner = await createShopper({ firstName: 'Jonas' });
    await addMember(shopper.api, listPath, partner.api);
    const { page } = await createPhone(partner);
    await page.goto(listPath);
    await expect(getItem(page, 'Milk')).toBeVisible();
    await use(page);
  },
});

/** Opens `path`, and waits until the lists are stored on the phone. */
async function openAndCache(page: Page, path: string) {
  await page.goto(path);
  await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('Bread'));
}

async function waitUntilSent(page: Page) {
  await expect(page.getByRole('img', { name: 'Not sent yet' })).toHaveCount(0);
}

test('check 9: items added in airplane mode reach a second phone', async ({
  page,
  phone,
  listPath,
  partnerPage,
}) => {
  await openAndCache(page, listPath);
  await phone.enableAirplaneMode();
  await typeItems(page, 'Apples', 'Tea');
  await expect(page.getByRole('checkbox', { name: 'Not sent yet' })).toHaveCount(2);

  await phone.disableAirplaneMode();

  await expect(getItem(partnerPage, 'Apples')).toBeVisible();
  await expect(getItem(partnerPage, 'Tea')).toBeVisible();
  await waitUntilSent(page);
});

test('check 11: an edit queued before the session expired syncs after sign-in', async ({
  api,
  page,
  phone,
  shopper,
  listPath,
  partnerPage,
  expireSessions,
}) => {
  await openAndCache(page, listPath);
  await phone.enableAirplaneMode();
  await typeItems(page, 'Apples');
  await expireSessions(shopper);
  await phone.disableAirplaneMode();
  await expect(page.getByText('Please sign in again')).toBeVisible();

  await signInOnScreen(page, api, shopper.email);

  await expect(getItem(partnerPage, 'Apples')).toBeVisible();
});

test('items ticked and cleared offline are gone on both phones after a restart', async ({
  page,
  phone,
  listPath,
  partnerPage,
}) => {
  await openAndCache(page, listPath);
  await phone.enableAirplaneMode();
  for (const text of ['Milk', 'Bread', 'Eggs']) await getItem(page, text).click();
  await page.getByRole('button', { name: 'Clear ticked' }).click();

  await page.reload();
  await expect(page.getByRole('checkbox')).toHaveText([/Rice/]);
  await phone.disableAirplaneMode();

  await expect(partnerPage.getByRole('checkbox')).toHaveText([/Rice/]);
  await expect(page.getByRole('checkbox')).toHaveText([/Rice/]);
});

test('cached items stay editable while every request times out', async ({ api, page, listPath }) => {
  await openAndCache(page, listPath);
  // A route that is never handled stays pending until the app's own timeout aborts it.
  await page.route(`${api.url}/**`, () => {});
  await page.reload();

  await getItem(page, 'Milk').click();
  await expect(page.getByText(/^Offline/).last()).toBeVisible({ timeout: 60_000 });
  await typeItems(page, 'Apples');

  await expect(getItem(page, 'Milk')).toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveCount(TEXTS.length + 1);
});

test('a list never opened before works after a cold start in airplane mode', async ({
  page,
  phone,
  shopper,
  listPath,
}) => {
  await openAndCache(page, '/');
  await phone.enableAirplaneMode();
  await page.goto('/lists');
  await page.getByRole('button', { name: /^Weekly/ }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(TEXTS.length);
  await typeItems(page, 'Apples');

  await phone.disableAirplaneMode();

  await waitUntilSent(page);
  await expect(page.getByRole('checkbox')).toHaveCount(TEXTS.length + 1);
  expect((await shopper.api.get(listPath)).items.map(({ text }) => text)).toEqual([...TEXTS, 'Apples']);
});

test('an item deleted and restored offline is unchanged after sync', async ({
  page,
  phone,
  shopper,
  listPath,
}) => {
  await openAndCache(page, listPath);
  await phone.enableAirplaneMode();
  await page.getByRole('button', { name: 'Edit or delete Milk' }).click();
  await page.getByRole('button', { name: 'Delete item' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getItem(page, 'Milk, Not sent yet')).toBeVisible();

  await phone.disableAirplaneMode();

  await waitUntilSent(page);
  const { items } = await shopper.api.get(listPath);
  expect(items).toMatchObject(TEXTS.map((text) => ({ text, quantity: null, ticked: false })));
});

test("an offline tick keeps the partner's new quantity", async ({ page, phone, listPath, partnerPage }) => {
  await openAndCache(page, listPath);
  await phone.enableAirplaneMode();
  await partnerPage.getByRole('button', { name: 'Edit or delete Milk' }).click();
  await partnerPage.getByRole('textbox', { name: 'Quantity' }).fill('2 l');
  await partnerPage.getByRole('button', { name: 'Save' }).click();
  await expect(getItem(partnerPage, 'Milk 2 l')).toBeVisible();
  await waitUntilSent(partnerPage);
  await getItem(page, 'Milk').click();

  await phone.disableAirplaneMode();

  await expect(getItem(page, 'Milk 2 l')).toBeChecked();
  await expect(getItem(partnerPage, 'Milk 2 l, Ticked by Mara')).toBeChecked();
});
