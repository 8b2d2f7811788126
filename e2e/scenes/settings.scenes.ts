import type { Page } from '@playwright/test';

import { defineScenes, DERIVED_STATES } from '../support/scenes';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

defineScenes([
  { name: 'settings', path: '/settings', states: ['offline', 'long-text'] },
  {
    name: 'settings-permission-denied',
    async path({ page }) {
      await page.addInitScript(() =>
        Object.assign(window, { initialNotificationState: { permission: 'denied' } }),
      );
      return '/settings';
    },
  },
  { name: 'settings-first-name', path: '/settings', interact: ({ page }) => pressButton(page, 'First name') },
  { name: 'settings-appearance', path: '/settings', interact: ({ page }) => pressButton(page, 'Appearance') },
  { name: 'settings-text-size', path: '/settings', interact: ({ page }) => pressButton(page, 'Text size') },
  {
    name: 'settings-card-code',
    path: '/settings',
    states: ['offline'],
    interact: ({ page }) => pressButton(page, 'Replace my card code'),
  },
  { name: 'settings-sign-out', path: '/settings', interact: ({ page }) => pressButton(page, 'Sign out') },
  {
    name: 'settings-sign-out-unsent',
    path: '/settings',
    async interact({ page, phone }) {
      await phone.enableAirplaneMode();
      await pressButton(page, 'First name');
      await pressButton(page, 'Save');
      await pressButton(page, 'Sign out');
    },
  },
  { name: 'settings-password', path: '/settings/password', states: ['offline'] },
  {
    name: 'settings-first-password',
    account: 'new',
    async path({ api }) {
      await api.send('PATCH', '/me', { isSetupComplete: true });
      return '/settings/password';
    },
    interact: ({ page }) => pressButton(page, 'Save password'),
  },
  { name: 'settings-delete-account', path: '/settings/delete-account', states: ['offline', 'long-text'] },
  { name: 'notifications', path: '/notifications', states: DERIVED_STATES },
]);
