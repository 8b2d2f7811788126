import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { cacheList, refetchCachedList } from '@/services/cache/listCache';

// The server alone decides on membership, so these actions bypass the write queue.

export function useCreateInvite(listId: string) {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.createInvite(listId) });
}

export function useJoinList() {
  const { api, queryClient } = useServices();
  return useMutation({ mutationFn: api.joinList, onSuccess: (list) => cacheList(queryClient, list) });
}

export function useRemoveMember(listId: string) {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (userId: string) => api.removeMember(listId, userId),
    onSuccess: () => refetchCachedList(api, queryClient, listId),
  });
}
