import { useCallback, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useResource, type Resource } from '@/hooks/resource';
import { useQueuedWrites } from '@/hooks/sync/useQueuedWrites';
import type { Profile, ProfileChanges } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';
import { useSessionStore } from '@/stores/sessionStore';

export function useProfile(): Resource<Profile> {
  const { api } = useServices();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const profile = useResource({
    queryKey: queryKeys.profile,
    queryFn: api.fetchProfile,
    enabled: isSignedIn,
  });
  const writes = useQueuedWrites('updateProfile');
  const data = useMemo(
    () => profile.data && writes.reduce((merged, write) => ({ ...merged, ...write.changes }), profile.data),
    [profile.data, writes],
  );
  return { ...profile, data };
}

/** The change shows at once and goes through the write queue. */
export function useUpdateProfile(): (changes: ProfileChanges) => void {
  const { writeQueue } = useServices();
  return useCallback(
    (changes) => void writeQueue.enqueue([{ kind: 'updateProfile', changes }]),
    [writeQueue],
  );
}
