import type { ListItem } from '@/services/api/types';
import { estimateSavings, type SavingsEstimate } from '@/utils/savingsEstimate';

import { useMatchIndex } from './useMatchIndex';

export function useSavingsEstimate(openItems: ListItem[]): SavingsEstimate {
  return estimateSavings(useMatchIndex(), openItems);
}
