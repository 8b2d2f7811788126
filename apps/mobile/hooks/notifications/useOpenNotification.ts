import { useCallback } from 'react';

import type { NotificationTap } from '@/services/adapters';
import { setPendingPath } from '@/stores/pendingPathStore';

import { useMarkRead } from './useMarkRead';

/** The pending path opens once the navigator is mounted, so this also works on a cold start. */
export function useOpenNotification(): (notification: NotificationTap) => void {
  const { mutate: markRead } = useMarkRead();
  return useCallback(
    ({ id, path }) => {
      markRead(id);
      setPendingPath(path);
    },
    [markRead],
  );
}
