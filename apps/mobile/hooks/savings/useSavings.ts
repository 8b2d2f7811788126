import { useServices } from '@/contexts/ServicesContext';
import { useResource, type Resource } from '@/hooks/resource';
import type { MonthlySaving } from '@/services/api/types';
import { queryKeys } from '@/services/cache/queryKeys';

export function useTotalSavedCents(): Resource<number> {
  const { api } = useServices();
  return useResource({ queryKey: queryKeys.totalSavings, queryFn: api.fetchTotalSavedCents });
}

export function useMonthlySavings(): Resource<MonthlySaving[]> {
  const { api } = useServices();
  return useResource({ queryKey: queryKeys.monthlySavings, queryFn: api.fetchMonthlySavings });
}
