import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createListActions, type ListActions } from '@/services/sync/listActions';

export function useListActions(): ListActions {
  const { writeQueue } = useServices();
  return useMemo(() => createListActions(writeQueue), [writeQueue]);
}
