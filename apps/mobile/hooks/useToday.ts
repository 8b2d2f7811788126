import memoizeOne from 'memoize-one';
import { useSyncExternalStore } from 'react';

import { getServerTime } from '@/services/clock';
import { getDateInTimezone } from '@/utils/dates';

import { useProfile } from './account/useProfile';

const MINUTE_MS = 60_000;

const getDateAtMinute = memoizeOne((minute: number, timezone: string | undefined) =>
  getDateInTimezone(minute * MINUTE_MS, timezone),
);

function subscribeToMinutes(onMinute: () => void): () => void {
  const timer = setInterval(onMinute, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Today's date in the retailer's timezone, as `YYYY-MM-DD`. It follows midnight while the app is open. */
export function useToday(): string {
  const timezone = useProfile().data?.retailerTimezone;
  return useSyncExternalStore(subscribeToMinutes, () =>
    getDateAtMinute(Math.floor(getServerTime() / MINUTE_MS), timezone),
  );
}
