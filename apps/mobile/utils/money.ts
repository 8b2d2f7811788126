/** Formats integer cents as `€ 1,234.50`. The space is a no-break space, so an amount never wraps. */
export function formatMoney(cents: number): string {
  const euros = (Math.abs(cents) / 100).toLocaleString('en-GB', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  return `${cents < 0 ? '−' : ''}€\u00a0${euros}`;
}
