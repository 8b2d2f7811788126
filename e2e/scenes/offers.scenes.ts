import type { Offer } from '@/services/api/types';

import type { ApiClient } from '../support/ApiClient';
import { defineScenes, DERIVED_STATES } from '../support/scenes';

/** Returns offers of the shopper's store that are priced per `unit`. */
async function fetchOfferIds(api: ApiClient, count: number, unit: Offer['unit'] = 'kg'): Promise<string> {
  const { preferredStoreId } = await api.get('/me');
  const offers: Offer[] = (await api.get(`/offers?storeId=${preferredStoreId}`)).items;
  return offers
    .filter((offer) => offer.unit === unit)
    .slice(0, count)
    .map((offer) => offer.id)
    .join(',');
}

defineScenes([
  { name: 'offers', path: '/offers', states: DERIVED_STATES },
  {
    name: 'offers-without-pictures',
    path: async ({ page }) => {
      await page.route('**/media/**', (route) => route.fulfill({ status: 404 }));
      return '/offers';
    },
  },
  {
    name: 'offers-no-results',
    path: '/offers',
    interact: ({ page }) => page.getByRole('searchbox').fill('caviar'),
  },
  {
    name: 'offers-sort',
    path: '/offers',
    interact: ({ page }) => page.getByRole('button', { name: 'Sort by' }).click(),
  },
  {
    name: 'offers-store',
    path: '/offers',
    states: ['long-text'],
    interact: ({ page }) => page.getByRole('button', { name: 'Change store' }).click(),
  },
  {
    name: 'offers-selection',
    path: '/offers',
    interact: async ({ page }) => {
      await page.getByRole('button', { name: 'Compare' }).click();
      await page.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'offers-selection-ready',
    path: '/offers',
    interact: async ({ page }) => {
      await page.getByRole('button', { name: 'Compare' }).click();
      for (const index of [0, 1, 6]) await page.getByRole('checkbox').nth(index).click();
    },
  },
  {
    name: 'offers-store-no-results',
    path: '/offers',
    interact: async ({ page }) => {
      await page.getByRole('button', { name: 'Change store' }).click();
      await page.getByRole('dialog').getByRole('searchbox').fill('Atlantis');
    },
  },
  {
    name: 'offer',
    path: async ({ api }) => `/offers?offerId=${await fetchOfferIds(api, 1)}`,
    states: ['loading', 'empty', 'error', 'long-text'],
  },
  {
    name: 'compare',
    path: async ({ api }) => `/compare?ids=${await fetchOfferIds(api, 3)}`,
    states: DERIVED_STATES,
  },
  {
    name: 'compare-mixed-units',
    path: async ({ api }) =>
      `/compare?ids=${await fetchOfferIds(api, 1)},${await fetchOfferIds(api, 1, 'piece')}`,
  },
  { name: 'compare-two', path: async ({ api }) => `/compare?ids=${await fetchOfferIds(api, 2)}` },
  { name: 'compare-four', path: async ({ api }) => `/compare?ids=${await fetchOfferIds(api, 4)}` },
]);
