// `toLocaleString` constructs a native formatter on every call, which is slow on Hermes.
const numberFormatter = new Intl.NumberFormat('en-GB');

/** Formats `value` as `1,250` or `0.125`, with at most 3 decimals. */
export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}
