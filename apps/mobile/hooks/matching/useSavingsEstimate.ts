import { useMemo } from 'react';

import type { ListItem } from '@/services/api/types';
import { estimateSavings, type SavingsEstimate } from '@/utils/savingsEstimate';

import { useMatchIndex } from './useMatchIndex';

export function useSavingsEstimate(items: ListItem[]): SavingsEstimate {
  const index = useMatchIndex();
  return useMemo(() => estimateSavings(index, items), [index, items]);
}
