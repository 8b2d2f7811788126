/**
 * A `date` parameter is a calendar date, `YYYY-MM-DD`; these compare correctly as strings.
 * An `instant` parameter is epoch milliseconds or an ISO 8601 timestamp.
 */
type Instant = number | string;

const MILLISECONDS_PER_DAY = 86_400_000;
// Intl abbreviates September differently on iOS, Android and Node, so the names are fixed here.
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Keeps one formatter per timezone: constructing one is slow on Hermes, and lists format every row. */
function createInstantFormatter(options: Intl.DateTimeFormatOptions) {
  const formatters = new Map<string | undefined, Intl.DateTimeFormat>();
  return (instant: Instant, timeZone: string | undefined): string => {
    const formatter = formatters.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { ...options, timeZone });
    formatters.set(timeZone, formatter);
    return formatter.format(new Date(instant));
  };
}

const formatNumericDate = createInstantFormatter({ year: 'numeric', month: '2-digit', day: '2-digit' });
const formatNumericTime = createInstantFormatter({ hour: '2-digit', minute: '2-digit' });

/** Returns the calendar date of `instant` in the IANA `timezone` (default: the phone's). */
export function getDateInTimezone(instant: Instant, timezone?: string): string {
  return formatNumericDate(instant, timezone).split('/').reverse().join('-');
}

/** Counts the days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Tells whether `date` lies in the validity period; both ends are inclusive. */
export function isValidOn(period: { validFrom: string; validTo: string }, date: string): boolean {
  return period.validFrom <= date && date <= period.validTo;
}

/** Formats a date or a `YYYY-MM` month as `January`. */
export function formatMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** Formats a date or a `YYYY-MM` month as `Jan`. */
export function formatShortMonth(date: string): string {
  return formatMonthName(date).slice(0, 3);
}

/** Formats a date as `17 Jan`, with a no-break space. */
export function formatShortDate(date: string): string {
  return `${Number(date.slice(8))}\u00a0${formatShortMonth(date)}`;
}

/** Formats a date as `17 Jan 2027`. */
export function formatFullDate(date: string): string {
  return `${formatShortDate(date)} ${date.slice(0, 4)}`;
}

function isLongPeriod(startDate: string, endDate: string): boolean {
  return countDaysBetween(startDate, endDate) >= 365;
}

/** Formats a period's last day as `17 Jan` or, if the period lasts a year or more, `17 Jan 2030`. */
export function formatEndDate(startDate: string, endDate: string): string {
  return isLongPeriod(startDate, endDate) ? formatFullDate(endDate) : formatShortDate(endDate);
}

/** Formats a period as `17 Jan`, `11–17 Jan` or `28 Jan – 3 Feb`, with the years if it lasts a year or more. */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatShortDate(endDate);
  if (isLongPeriod(startDate, endDate)) return `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isSameMonth
    ? `${Number(startDate.slice(8))}–${formatShortDate(endDate)}`
    : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}

/** Formats an instant as `09:05` in the IANA `timezone` (default: the phone's). */
export function formatTime(instant: Instant, timezone?: string): string {
  return formatNumericTime(instant, timezone);
}

/** Formats an instant as `17 Jan, 09:05` in the IANA `timezone` (default: the phone's). */
export function formatDateTime(instant: Instant, timezone?: string): string {
  return `${formatShortDate(getDateInTimezone(instant, timezone))}, ${formatTime(instant, timezone)}`;
}
