import { getDateInTimezone } from '@/utils/dates';

export const RETAILER_TIMEZONE = 'Europe/Berlin';
const MILLISECONDS_PER_DAY = 86_400_000;

/** The retailer's date `dayOffset` days from today, as YYYY-MM-DD. */
export function getRelativeDate(dayOffset: number): string {
  const today = Date.parse(getDateInTimezone(Date.now(), RETAILER_TIMEZONE));
  return new Date(today + dayOffset * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}
