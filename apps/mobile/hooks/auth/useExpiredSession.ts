import { useServices } from '@/contexts/ServicesContext';
import type { Profile } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';
import { useSessionStore } from '@/stores/sessionStore';

interface ExpiredSession {
  email: string | undefined;
  hasCachedCard: boolean;
}

/** Returns what the cache holds of the shopper whose session has expired, or null if none has. */
export function useExpiredSession(): ExpiredSession | null {
  const { queryClient } = useServices();
  const isExpired = useSessionStore((state) => state.status === 'expired');
  if (!isExpired) return null;
  return {
    email: queryClient.getQueryData<Profile>(queryKeys.profile)?.email,
    hasCachedCard: queryClient.getQueryData(queryKeys.card) !== undefined,
  };
}
