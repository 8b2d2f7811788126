import { expect, type Page } from '@playwright/test';

import { defineScenes } from '../support/scenes';
import { generateEmail } from '../support/shoppers';

async function requestCode(page: Page, email = generateEmail()) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
}

async function submitUnknownPassword(page: Page) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(generateEmail());
  await page.getByLabel('Password', { exact: true }).fill('ripe-plums');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

defineScenes([
  { name: 'welcome', path: '/welcome', account: 'none' },
  {
    name: 'welcome-invalid',
    path: '/welcome',
    account: 'none',
    interact: ({ page }) => requestCode(page, 'mara@example'),
  },
  { name: 'welcome-invited', path: '/join/K7MQ4XWP', account: 'none' },
  {
    name: 'welcome-offline',
    path: '/welcome',
    account: 'none',
    async interact({ page, phone }) {
      await phone.enableAirplaneMode();
      await requestCode(page);
      await expect(page.getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'welcome-expired',
    path: '/settings',
    async interact({ page, api }) {
      await page.waitForFunction(() => JSON.stringify(localStorage).includes('MKG1:'));
      await page.route(`${api.url}/{me/export,auth/refresh}`, (route) =>
        route.fulfill({ status: 401, json: { code: 'unauthorized' } }),
      );
      await page.getByRole('button', { name: 'Export my data' }).click();
      await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
    },
  },
  {
    name: 'code',
    path: '/welcome',
    account: 'none',
    async interact({ page }) {
      await requestCode(page);
      await page.getByLabel('6-digit code').fill('482');
    },
  },
  {
    name: 'code-rejected',
    path: '/welcome',
    account: 'none',
    async interact({ page }) {
      await requestCode(page);
      await page.getByLabel('6-digit code').fill('000000');
      await expect(page.getByText('That code is wrong')).toBeVisible();
    },
  },
  { name: 'password', path: '/password', account: 'none' },
  {
    name: 'password-rejected',
    path: '/password',
    account: 'none',
    interact: ({ page }) => submitUnknownPassword(page),
  },
  {
    name: 'password-code',
    path: '/password',
    account: 'none',
    async interact({ page }) {
      await submitUnknownPassword(page);
      await page.getByRole('dialog').getByRole('button', { name: 'E-mail me a code' }).click();
      await expect(page.getByLabel('6-digit code')).toBeVisible();
    },
  },
  { name: 'setup', path: '/', account: 'new' },
  {
    name: 'setup-store',
    path: '/',
    account: 'new',
    interact: ({ page }) => page.getByRole('button', { name: 'My store' }).click(),
  },
]);
