import { useServices } from '@/contexts/ServicesContext';
import { useResource, type Resource } from '@/hooks/resource';
import type { Card } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';
import { useSessionStore } from '@/stores/sessionStore';

/** After the session has expired, this is the cached card. */
export function useCard(): Resource<Card> {
  const { api } = useServices();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  // Another phone may have rotated the token, so every return to the foreground fetches it.
  return useResource({
    queryKey: queryKeys.card,
    queryFn: api.fetchCard,
    enabled: isSignedIn,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });
}
