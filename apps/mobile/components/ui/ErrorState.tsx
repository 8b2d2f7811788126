import { useState } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { useConnectionStore } from '@/stores/connectionStore';

import { EmptyState } from './EmptyState';

/** Takes the place of content that could not be loaded and is not cached. */
export function ErrorState({ onRetry }: { onRetry: () => Promise<unknown> }) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const [isRetrying, setIsRetrying] = useState(false);
  const title = isOffline ? t('common.offline.title') : t('common.loadFailed.title');
  useAnnouncement(title);

  function retryLoad() {
    setIsRetrying(true);
    void onRetry().finally(() => setIsRetrying(false));
  }

  return (
    <EmptyState
      illustration={isOffline ? 'cloud' : 'warning'}
      title={title}
      message={isOffline ? t('common.offline.message') : t('common.loadFailed.message')}
      action={{ label: t('common.retry'), onPress: retryLoad, isPending: isRetrying }}
    />
  );
}
