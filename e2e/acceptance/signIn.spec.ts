import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { generateEmail } from '../support/shoppers';
import { enterEmailedCode, signInOnScreen } from '../support/signIn';

const PASSWORD = 'ripe-plums-2027';

async function submitPassword(page: Page, email: string) {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('check 1: a new account has no savings, points or lists', async ({ api, createPhone }) => {
  const { page } = await createPhone();
  const email = generateEmail();
  await page.goto('/');

  await signInOnScreen(page, api, email);
  await page.getByRole('button', { name: 'Start saving' }).click();

  await expect(page.getByRole('button', { name: /^€\s0\.00 saved/ })).toBeVisible();
  await expect(page.getByText('0 points', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'List' }).click();
  await expect(page.getByText('No lists yet').last()).toBeVisible();
});

test('Profile setup saves the name and a store found by search', async ({
  createPhone,
  createShopper,
  staff,
}) => {
  await staff.insertStore({ name: 'Damson Südstadt', city: 'Köln' });
  const { page } = await createPhone(await createShopper({ firstName: null, isSetupComplete: false }));
  await page.goto('/');

  await page.getByLabel('First name').fill('Jonas');
  await page.getByRole('button', { name: 'My store' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('koln');
  await page.getByRole('radio', { name: 'Damson Südstadt' }).click();
  await page.getByRole('button', { name: 'Start saving' }).click();

  await expect(page.getByText('Hello, Jonas')).toBeVisible();
  await expect(page.getByText('Damson Südstadt')).toBeVisible();
});

test('a newcomer’s password works on another phone once a code has confirmed it', async ({
  api,
  createPhone,
}) => {
  const email = generateEmail();
  const { page: firstPage } = await createPhone();
  await submitPassword(firstPage, email);
  await enterEmailedCode(firstPage, api, email);
  await expect(firstPage.getByText('Make it yours')).toBeVisible();

  const { page: secondPage } = await createPhone();
  await submitPassword(secondPage, email);

  await expect(secondPage.getByText('Make it yours')).toBeVisible();
});

test('a password set in Settings works on another phone', async ({ createPhone, page, shopper }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Password' }).click();
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Password saved')).toBeVisible();

  const { page: secondPage } = await createPhone();
  await submitPassword(secondPage, shopper.email);

  await expect(secondPage.getByText('Hello, Mara')).toBeVisible();
});
