import { useProfile } from '@/hooks/account/useProfile';
import { useToday } from '@/hooks/useToday';
import { formatDateTime, formatFullDate, getDateInTimezone } from '@/utils/dates';

/** Formats a scan in the store's time: `17 Jan, 09:05` this year, `17 Jan 2026` before. */
export function useFormatScanTime(): (scannedAt: string) => string {
  const timezone = useProfile().data?.retailerTimezone;
  const currentYear = useToday().slice(0, 4);
  return (scannedAt) => {
    const date = getDateInTimezone(scannedAt, timezone);
    return date.startsWith(currentYear) ? formatDateTime(scannedAt, timezone) : formatFullDate(date);
  };
}
