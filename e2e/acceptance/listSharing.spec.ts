import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { addMember, createList, getItem, typeItems } from '../support/lists';

async function joinWithCode(page: Page, code: string) {
  await page.goto('/lists');
  await page.getByRole('button', { name: 'Join a list' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await page.getByRole('button', { name: 'Join list' }).click();
}

test('check 7: a member joins with the code, edits live, and the code works once', async ({
  page,
  shopper,
  createShopper,
  createPhone,
}) => {
  const { page: memberPage } = await createPhone(await createShopper({ firstName: 'Jonas' }));
  const { page: thirdPage } = await createPhone(await createShopper({ firstName: 'Lena' }));
  await page.goto(await createList(shopper.api));
  await page.getByRole('button', { name: 'Share' }).click();
  const code = await page.getByText(/^[A-Z2-9]{8}$/).innerText();
  await page.getByRole('button', { name: 'Close' }).click();

  await joinWithCode(memberPage, code.toLowerCase());
  await typeItems(memberPage, 'Milk');
  await expect(getItem(page, 'Milk')).toBeVisible({ timeout: 5000 });

  await joinWithCode(thirdPage, code);
  await expect(thirdPage.getByText('That code is wrong, used or older than 48 hours')).toBeVisible();
});

test('a removed member loses the open list', async ({ page, shopper, createShopper, createPhone }) => {
  const member = await createShopper({ firstName: 'Jonas' });
  const listPath = await createList(shopper.api, ['Milk']);
  await addMember(shopper.api, listPath, member.api);
  const { page: memberPage } = await createPhone(member);
  await memberPage.goto(listPath);
  await expect(getItem(memberPage, 'Milk')).toBeVisible();

  await page.goto(`${listPath}/members`);
  await page.getByRole('button', { name: 'Remove Jonas' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(memberPage.getByText('This list isn’t available')).toBeVisible();
});
