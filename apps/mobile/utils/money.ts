const euroFormatter = new Intl.NumberFormat('en-GB', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** Formats integer cents as `€ 1,234.50`. The space is a no-break space, so an amount never wraps. */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '−' : ''}€\u00a0${euroFormatter.format(Math.abs(cents) / 100)}`;
}
