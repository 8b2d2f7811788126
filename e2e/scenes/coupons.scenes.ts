import type { Coupon } from '@/services/api/types';

import type { ApiClient } from '../support/ApiClient';
import { defineScenes, DERIVED_STATES } from '../support/scenes';

function createPathFetcher(state: Coupon['state']) {
  return async ({ api }: { api: ApiClient }) => {
    const coupons: Coupon[] = (await api.get('/coupons')).items;
    return `/coupons/${coupons.find((coupon) => coupon.state === state).id}`;
  };
}

defineScenes([
  { name: 'coupons', path: '/offers?segment=coupons', states: DERIVED_STATES },
  {
    name: 'coupons-waiting',
    path: '/offers?segment=coupons',
    interact: async ({ page, phone }) => {
      await phone.enableAirplaneMode();
      await page.getByRole('button', { name: 'Activate all' }).click();
    },
  },
  {
    name: 'coupons-past',
    path: '/offers?segment=coupons',
    interact: async ({ page }) => {
      await page.getByRole('button', { name: 'Activate all' }).hover();
      await page.mouse.wheel(0, 2000);
    },
  },
  { name: 'coupon', path: createPathFetcher('available'), states: DERIVED_STATES },
  {
    name: 'coupon-offers',
    path: async ({ api }) => {
      const coupons: Coupon[] = (await api.get('/coupons')).items;
      return `/coupons/${coupons.find(({ title }) => title === 'All cheese').id}`;
    },
    interact: ({ page }) => page.getByText('Also on offer').evaluate((element) => element.scrollIntoView()),
  },
  { name: 'coupon-activated', path: createPathFetcher('activated') },
  { name: 'coupon-used', path: createPathFetcher('used_up') },
  { name: 'coupon-expired', path: createPathFetcher('expired') },
]);
