import { useEffect, useMemo, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStream } from '@/hooks/sync/useStream';
import { refetchFromStart } from '@/services/cache/queryClient';
import { queryKeys } from '@/services/cache/queryKeys';

import { useRecentReceipts } from './useReceipts';

const KEYS_CHANGED_BY_TILL = [
  queryKeys.savings,
  queryKeys.receiptHistory,
  queryKeys.receipts,
  queryKeys.coupons,
  queryKeys.loyalty,
];

/** Refreshes savings, coupons and loyalty as soon as a till reports or voids one of the shopper's baskets. */
export function useTillEvents(): void {
  const { queryClient } = useServices();
  const subscription = useMemo(
    () => ({ refetch: () => refetchFromStart(queryClient, queryKeys.recentReceipts) }),
    [queryClient],
  );
  useStream('/me/stream', subscription);

  // React Query keeps the array's identity until its content changes.
  const receipts = useRecentReceipts().data;
  const previousReceipts = useRef(receipts);
  useEffect(() => {
    if (previousReceipts.current && previousReceipts.current !== receipts) {
      for (const queryKey of KEYS_CHANGED_BY_TILL) void refetchFromStart(queryClient, queryKey);
    }
    previousReceipts.current = receipts;
  }, [queryClient, receipts]);
}
