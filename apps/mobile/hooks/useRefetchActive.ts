import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that refetches every query in use, for a screen that combines many resources. */
export function useRefetchActive(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
