import { fetchItems } from './collections';
import type { SendRequest } from './transport';
import type { MonthlySaving, Receipt, ReceiptPage, SavingsPage } from './types';

export function createSavingsApi(send: SendRequest) {
  return {
    fetchTotalSavedCents: async () => (await send<SavingsPage>({ url: '/me/savings' })).totalCents,
    fetchMonthlySavings: () => fetchItems<MonthlySaving>(send, { url: '/me/savings/months' }),
    fetchReceipts: (cursor: string | null) => send<ReceiptPage>({ url: '/me/receipts', params: { cursor } }),
    fetchReceipt: (receiptId: string) =>
      send<Receipt>({ url: `/me/receipts/${encodeURIComponent(receiptId)}` }),
  };
}
