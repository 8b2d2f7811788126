import type { ApiClient } from '../support/ApiClient';
import { defineScenes, DERIVED_STATES } from '../support/scenes';
import { rewriteResponse } from '../support/sceneStates';

async function getLatestReceiptPath({ api }: { api: ApiClient }): Promise<string> {
  return `/receipts/${(await api.get('/me/receipts')).items[0].id}`;
}

defineScenes([
  { name: 'savings', path: '/savings', states: DERIVED_STATES },
  {
    name: 'receipt-offline-uncached',
    path: '/savings',
    interact: async ({ page, phone }) => {
      await phone.enableAirplaneMode();
      await page
        .getByRole('button', { name: /^Damson / })
        .nth(1)
        .click();
    },
  },
  { name: 'receipt', path: getLatestReceiptPath, states: ['loading', 'error', 'offline', 'long-text'] },
  {
    name: 'receipt-voided',
    path: async ({ page, api }) => {
      await page.route(`${api.url}/me/receipts/*`, (route) =>
        rewriteResponse(route, (key, value) => key === 'isVoided' || value),
      );
      return getLatestReceiptPath({ api });
    },
  },
  { name: 'receipt-missing', path: '/receipts/00000000-0000-4000-8000-000000000000' },
]);
