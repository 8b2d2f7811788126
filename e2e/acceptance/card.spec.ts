import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';

// By default the decoder downloads this file.
const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary } });

/** Reads the code from a screenshot, as a scanner that accepts only black on white would. */
async function scanScreen(page: Page): Promise<string | undefined> {
  const [barcode] = await readBarcodes(await page.screenshot(), { tryInvert: false });
  return barcode?.text;
}

const waitUntilCached = (page: Page, resource: string) =>
  page.waitForFunction((key) => localStorage.getItem(key), `cache/${resource}/0`);

test('a screenshot of Card in dark mode decodes to the QR payload', async ({ page, shopper }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/card');

  await expect.poll(() => scanScreen(page)).toBe(shopper.qrPayload);
});

test('the whole code fits a small phone with doubled text', async ({ page, shopper }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/card');
  await page.evaluate(() => window.preferencesStore.setState({ textScale: 2 }));

  await expect.poll(() => scanScreen(page)).toBe(shopper.qrPayload);
});

test('a start in airplane mode draws Home and Card from the cache', async ({
  page,
  phone,
  shopper,
  staff,
}) => {
  await staff.insertCoupon({ title: 'Ground coffee', is_featured: true });
  await page.goto('/');
  for (const resource of ['card', 'coupons', 'savings', 'profile']) await waitUntilCached(page, resource);
  await phone.enableAirplaneMode();

  await page.reload();

  await expect(getVisibleText(page, 'Ground coffee')).toBeVisible();
  await expect(page.getByText(/Offline · Last updated today/)).toBeVisible();
  await page.getByRole('tab', { name: 'Card' }).click();
  await expect.poll(() => scanScreen(page)).toBe(shopper.qrPayload);
});

test('opening Card shows a code that another phone has replaced', async ({ page, shopper }) => {
  await page.goto('/');
  await waitUntilCached(page, 'card');
  const { qrPayload } = await shopper.api.post('/me/token/rotate');

  await page.getByRole('tab', { name: 'Card' }).click();

  await expect.poll(() => scanScreen(page)).toBe(qrPayload);
});

test('the cached card stays available after the session has expired', async ({
  page,
  shopper,
  expireSessions,
}) => {
  await page.goto('/');
  await waitUntilCached(page, 'card');
  await expireSessions(shopper);
  await page.reload();

  await page.getByRole('button', { name: 'Show my card' }).click();

  await expect.poll(() => scanScreen(page)).toBe(shopper.qrPayload);
});

test('the scan result arrives by polling while the socket is down', async ({
  page,
  shopper,
  staff,
  reportBasket,
}) => {
  await staff.insertOffer({ product_ref: '4001' });
  await page.routeWebSocket(/\/socket\.io\//, (socket) => socket.close());
  await page.goto('/card');
  await waitUntilCached(page, 'recentReceipts');

  await reportBasket(shopper, [{ productRef: '4001', quantity: 1, amountCents: 400 }]);

  await expect(page.getByRole('heading', { name: 'You saved € 1.00' })).toBeVisible();
});
