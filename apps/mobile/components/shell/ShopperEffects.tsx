import { useNotificationDelivery } from '@/hooks/notifications/useNotificationDelivery';
import { useTillEvents } from '@/hooks/savings/useTillEvents';
import { useOfflineCopy } from '@/hooks/sync/useOfflineCopy';
import { usePendingPath } from '@/hooks/usePendingPath';

/** What runs while a shopper is signed in. It is a component so that its updates do not render the navigator. */
export function ShopperEffects({ isSetupComplete }: { isSetupComplete: boolean }) {
  useOfflineCopy();
  useTillEvents();
  useNotificationDelivery();
  usePendingPath(isSetupComplete);
  return null;
}
