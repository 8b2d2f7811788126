import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'E-mail me a code' })).toBeVisible();
}

test('nothing personal stays on the phone after a sign-out', async ({ page, shopper }) => {
  await shopper.api.post('/lists', { id: randomUUID(), name: 'Birthday party' });
  const personalValues = [shopper.id, shopper.email, shopper.qrPayload, 'Mara', 'Birthday party', 'eyJ'];
  const findStoredValues = async () => {
    const storage = await readStorage(page);
    return personalValues.filter((value) => storage.includes(value));
  };
  await page.goto('/settings');
  await expect.poll(findStoredValues).toEqual(personalValues);

  await signOut(page);

  await expect.poll(findStoredValues).toEqual([]);
});

test('an offline sign-out reaches the server on the next connection', async ({ page, phone, shopper }) => {
  await page.goto('/settings');
  await expect(page.getByText(shopper.email)).toBeVisible();
  await phone.enableAirplaneMode();
  await signOut(page);

  await phone.disableAirplaneMode();

  // A sign-out rotates the card's token.
  await expect.poll(async () => (await shopper.api.get('/me/token')).qrPayload).not.toBe(shopper.qrPayload);
});

test('the export holds the shopper’s data', async ({ page, shopper }) => {
  await shopper.api.post('/lists', { id: randomUUID(), name: 'Birthday party' });
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Export my data' }).click();

  const file = await page.waitForFunction(() => window.fakeAdapters.sharing.files[0]);
  const { contents } = await file.jsonValue();
  expect(contents).toContain(shopper.email);
  expect(contents).toContain('Birthday party');
});

test('deleting the account removes the shared list that it names', async ({
  createShopper,
  page,
  shopper,
}) => {
  const list = await shopper.api.post('/lists', { id: randomUUID(), name: 'Birthday party' });
  const { code } = await shopper.api.post(`/lists/${list.id}/invites`);
  const member = await createShopper({ firstName: 'Jonas' });
  await member.api.post('/lists/join', { code });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Birthday party').filter({ visible: true })).toBeVisible();

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(shopper.api.get('/me')).rejects.toThrow('401');
  expect((await member.api.get('/lists')).items).toEqual([]);
});
