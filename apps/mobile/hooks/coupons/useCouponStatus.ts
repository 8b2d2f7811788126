import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { useConnectionStore } from '@/stores/connectionStore';

import type { CouponView } from './useCoupons';

/** After this time an unconfirmed activation reads as waiting, even if the phone reports a connection. */
const ACTIVATION_TIMEOUT_MS = 4_000;

export type CouponStatus = CouponView['state'] | 'activating' | 'waiting';

/** Returns what the shopper sees of `coupon`, and announces the server's confirmation of an activation. */
export function useCouponStatus({ id, title, state, isActivationQueued }: CouponView): CouponStatus {
  const isOffline = useConnectionStore((connection) => connection.isOffline);
  const isFocused = useIsFocused();
  // Ids instead of flags, because a recycled list cell receives another coupon.
  const [queuedId, setQueuedId] = useState<string | null>(null);
  const [overdueId, setOverdueId] = useState<string | null>(null);
  if (isFocused && isActivationQueued && queuedId !== id) setQueuedId(id);
  if (!isFocused && queuedId !== null) setQueuedId(null);

  useEffect(() => {
    if (!isActivationQueued) return;
    const timer = setTimeout(() => setOverdueId(id), ACTIVATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [id, isActivationQueued]);

  const isConfirmed = queuedId === id && state === 'activated';
  useAnnouncement(isConfirmed ? t('coupons.activatedAnnouncement', { title }) : undefined);

  if (!isActivationQueued) return state;
  return isOffline || overdueId === id ? 'waiting' : 'activating';
}
