import type { Page } from '@playwright/test';

import { getRelativeDate } from '../../dev/mobile/api/dates';
import { defineScenes, DERIVED_STATES } from '../support/scenes';

const openRedemption = (page: Page) =>
  page
    .getByRole('button', { name: /^Redeem /, disabled: false })
    .first()
    .click();

defineScenes([
  { name: 'loyalty', path: '/loyalty', states: DERIVED_STATES },
  {
    name: 'loyalty-redeem',
    path: '/loyalty',
    states: ['offline', 'long-text'],
    interact: ({ page }) => openRedemption(page),
  },
  {
    name: 'loyalty-redeem-failed',
    path: '/loyalty',
    async interact({ page }) {
      await page.route('**/redeem', (route) => route.fulfill({ status: 503 }));
      await openRedemption(page);
      await page.getByRole('button', { name: /^Redeem for/ }).click();
    },
  },
  {
    name: 'loyalty-past-vouchers',
    async path({ page, api }) {
      const [voucher] = (await api.get('/me/vouchers')).items;
      const items = ['used', 'expired'].map((state) => ({
        ...voucher,
        id: state,
        state,
        validTo: getRelativeDate(-2),
      }));
      await page.route('**/me/vouchers', (route) => route.fulfill({ json: { items } }));
      return '/loyalty';
    },
    interact: ({ page }) => page.getByText('Expired', { exact: true }).last().scrollIntoViewIfNeeded(),
  },
  { name: 'points-history', path: '/points', states: DERIVED_STATES },
]);
