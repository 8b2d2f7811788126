import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Coupon, Offer } from '@/services/api/types';

import type { ApiClient } from '../support/ApiClient';
import { defineScenes } from '../support/scenes';

async function putItem(api: ApiClient, listId: string, text: string): Promise<void> {
  const edit = {
    text,
    quantity: null,
    ticked: false,
    deleted: false,
    sourceType: 'manual',
    sourceId: null,
    updatedAt: new Date().toISOString(),
  };
  await api.send('PUT', `/lists/${listId}/items/${randomUUID()}`, edit);
}

/** Uses a new account, because a checkout would change the data that other scenes show. */
async function checkOutWithList({ api }: { api: ApiClient }): Promise<string> {
  await api.send('PATCH', '/me', { firstName: 'Mara', isSetupComplete: true });
  const coupons: Coupon[] = (await api.get('/coupons')).items;
  for (const { id } of coupons.filter(({ state }) => state === 'available')) {
    await api.post(`/coupons/${id}/activate`);
  }
  const offers: Offer[] = (await api.get('/offers')).items;
  const boughtOffers = offers.filter(({ title }) =>
    ['Ripe avocado', 'Vine tomatoes', 'Strawberries'].includes(title),
  );
  const list = await api.post('/lists', { id: randomUUID(), name: 'Weekly' });
  for (const text of [...boughtOffers.map(({ title }) => title), 'Eggs', 'Basil'])
    await putItem(api, list.id, text);
  const lines = boughtOffers.map(({ productRef, title, regularPriceCents }, index) => ({
    productRef,
    title,
    quantity: index + 1,
    amountCents: regularPriceCents * (index + 1),
  }));
  const otherGoods = { productRef: 'other', title: 'Olive oil', quantity: 3, amountCents: 2697 };
  await api.post('/dev/checkout', { ...(await api.get('/me/token')), lines: [...lines, otherGoods] });
  return '/card';
}

const tickBoughtItems = ({ page }: { page: Page }) => page.getByRole('button', { name: /^Tick / }).click();

defineScenes([
  { name: 'card', path: '/card', states: ['loading', 'error', 'offline', 'long-text'] },
  {
    name: 'card-waiting',
    path: '/card',
    interact: async ({ page, phone }) => {
      await phone.enableAirplaneMode();
      await page.getByRole('button', { name: 'Activate the waiting coupons' }).click();
    },
  },
  {
    name: 'card-cached',
    path: '/',
    interact: async ({ page, api }) => {
      await page.route(
        (url) => url.origin === api.url,
        (route) => route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'unauthorized' } }),
      );
      await page.getByRole('tab', { name: 'Card' }).click();
      await page.getByRole('button', { name: 'Show my card' }).click();
    },
  },
  { name: 'scan-result', account: 'new', path: checkOutWithList, states: ['long-text'] },
  { name: 'scan-result-ticked', account: 'new', path: checkOutWithList, interact: tickBoughtItems },
  {
    name: 'rejected-writes',
    path: '/card',
    interact: async ({ page, api }) => {
      await page.route(`${api.url}/coupons/*/activate`, (route) =>
        route.fulfill({ status: 409, json: { code: 'coupon_expired', message: 'coupon expired' } }),
      );
      await page.getByRole('button', { name: 'Activate the waiting coupons' }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
]);
