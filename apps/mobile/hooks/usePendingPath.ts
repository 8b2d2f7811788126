import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { setPendingPath, usePendingPathStore } from '@/stores/pendingPathStore';

/** Opens the route that a link asked for, on top of the current screen, once `isReady`. */
export function usePendingPath(isReady: boolean): void {
  const router = useRouter();
  const path = usePendingPathStore((state) => state.path);

  useEffect(() => {
    if (!isReady || path === null) return;
    setPendingPath(null);
    router.push(path);
  }, [isReady, path, router]);
}
