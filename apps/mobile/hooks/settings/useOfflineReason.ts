import { t } from '@/i18n';
import { useConnectionStore } from '@/stores/connectionStore';

/** Returns why an action that needs the server is unavailable, or undefined while online. */
export function useOfflineReason(): string | undefined {
  return useConnectionStore((state) => state.isOffline) ? t('settings.needsConnection') : undefined;
}
