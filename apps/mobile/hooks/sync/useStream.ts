import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useIsForeground } from '@/hooks/useIsForeground';
import type { StreamSubscription } from '@/services/realtime/stream';
import { useConnectionStore } from '@/stores/connectionStore';

/** Keeps the stream at `path` open while the app is online and in the foreground. `subscription` must be stable. */
export function useStream(path: string | null, subscription: StreamSubscription): void {
  const { openStream } = useServices();
  const isForeground = useIsForeground();
  const isOffline = useConnectionStore((state) => state.isOffline);

  useEffect(() => {
    if (path && isForeground && !isOffline) return openStream(path, subscription);
  }, [openStream, path, subscription, isForeground, isOffline]);
}
