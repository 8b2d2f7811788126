import { useReceipt, useRecentReceipts } from '@/hooks/savings/useReceipts';
import type { Receipt, ReceiptSummary } from '@/services/api/types';
import { getServerTime } from '@/services/clock';
import { useScanResultStore } from '@/stores/scanResultStore';

/** Long enough to pay and pack. A basket that an offline till reports hours later opens no result. */
const SCAN_RESULT_LIFETIME_MS = 10 * 60_000;

function isFreshScan(receipt: ReceiptSummary): boolean {
  return !receipt.isVoided && getServerTime() - Date.parse(receipt.scannedAt) < SCAN_RESULT_LIFETIME_MS;
}

/** The receipt of a scan that has just happened, until the shopper closes its result. */
export function useScannedReceipt(): Receipt | undefined {
  const latest = useRecentReceipts().data?.[0];
  const dismissedId = useScanResultStore((state) => state.dismissedReceiptId);
  const receiptId = latest && latest.id !== dismissedId && isFreshScan(latest) ? latest.id : null;
  return useReceipt(receiptId).data;
}
