import { useServices } from '@/contexts/ServicesContext';
import { useResource, type Resource } from '@/hooks/resource';
import type { Store } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';

import { useProfile } from './useProfile';

export function useStores(): Resource<Store[]> {
  const { api } = useServices();
  return useResource({ queryKey: queryKeys.stores, queryFn: api.fetchStores });
}

export function usePreferredStore(): Store | undefined {
  const storeId = useProfile().data?.preferredStoreId;
  return useStores().data?.find((store) => store.id === storeId);
}
