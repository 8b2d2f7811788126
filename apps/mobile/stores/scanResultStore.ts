import { createPersonalStore } from './persistedStore';

/** The receipt whose scan result the shopper has closed, so that Card shows each result once. */
export const useScanResultStore = createPersonalStore<{ dismissedReceiptId: string | null }>('scanResult', {
  dismissedReceiptId: null,
});

export function dismissScanResult(receiptId: string): void {
  useScanResultStore.setState({ dismissedReceiptId: receiptId });
}
