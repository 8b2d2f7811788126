import { skipToken } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { usePagedResource, useResource, type PagedResource, type Resource } from '@/hooks/resource';
import type { Receipt, ReceiptPage, ReceiptSummary } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';

export function useReceiptHistory(): PagedResource<ReceiptPage> {
  const { api } = useServices();
  return usePagedResource(queryKeys.receiptHistory, api.fetchReceipts);
}

/** The first page alone, which is cheap enough to poll. `useTillEvents` keeps it current. */
export function useRecentReceipts(): Resource<ReceiptSummary[]> {
  const { api } = useServices();
  return useResource({
    queryKey: queryKeys.recentReceipts,
    queryFn: async () => (await api.fetchReceipts(null)).items,
  });
}

export function useReceipt(receiptId: string | null): Resource<Receipt> {
  const { api } = useServices();
  return useResource<Receipt>({
    queryKey: queryKeys.receipt(receiptId),
    queryFn: receiptId === null ? skipToken : () => api.fetchReceipt(receiptId),
  });
}
