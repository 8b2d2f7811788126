import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { NotificationTap } from '@/services/adapters';
import { setPendingPath } from '@/stores/pendingPathStore';

/** The pending path opens once the navigator is mounted, so this also works on a cold start. */
export function useOpenNotification(): (notification: NotificationTap) => void {
  const { writeQueue } = useServices();
  return useCallback(
    ({ id, path }) => {
      writeQueue.enqueue([{ kind: 'markNotificationRead', notificationId: id }]);
      setPendingPath(path);
    },
    [writeQueue],
  );
}
