const AMOUNT = String.raw`(?:\d+ \d/\d|\d+/\d+|\d*[½¼¾]|\d+(?:[.,]\d+)?)`;
const UNIT = String.raw`(?:k?g|[mcd]?l|grams?|kilos?|lit(?:re|er)s?|lbs?|oz|tb?sp|pcs|dozen|(?:piece|pack|packet|bottle|can|tin|jar|bag|tub|slice|clove)s?|(?:box|bunch)(?:es)?)`;
const MEASURE = String.raw`(?:\d+ ?[x×] ?)?${AMOUNT} ?${UNIT}`;
// Larger or zero-padded numbers name a product ("flour 405", "00 flour") rather than count it.
const COUNT = String.raw`[1-9]\d?`;

/** In order of precedence. Each pattern captures `text` and `quantity`. */
const QUANTITY_PATTERNS = [
  `(?<text>.+?),? (?<quantity>${MEASURE})`,
  `(?<quantity>${MEASURE}) (?:of )?(?<text>.+)`,
  `(?<quantity>${COUNT}) ?[x×] (?<text>.+)`,
  `(?<text>.+?),? (?:[x×] ?)?(?<quantity>${COUNT})(?: ?[x×])?`,
  `(?<quantity>${COUNT}) (?<text>.+)`,
].map((pattern) => new RegExp(`^${pattern}$`, 'i'));
const BARE_MEASURE_PATTERN = new RegExp(`^${MEASURE}$`, 'i');
const COUNT_PATTERN = new RegExp(`^(${COUNT}) ?[x×]?$`, 'i');

export interface ParsedItem {
  text: string;
  quantity: string | null;
}

/** Separates a leading or trailing quantity from `input`. The quantity keeps its typed spelling. */
export function parseItemInput(input: string): ParsedItem {
  const text = input.replace(/\s+/g, ' ').trim();
  if (BARE_MEASURE_PATTERN.test(text)) return { text, quantity: null };
  for (const pattern of QUANTITY_PATTERNS) {
    const groups = pattern.exec(text)?.groups;
    if (groups?.text && groups.quantity) return { text: groups.text, quantity: groups.quantity };
  }
  return { text, quantity: null };
}

/** Returns the number of packs that `quantity` stands for: 1 unless it is a plain count. */
export function getPackCount(quantity: string | null): number {
  return Number(COUNT_PATTERN.exec(quantity?.trim() ?? '')?.[1] ?? 1);
}

/** Joins an item's text and quantity, as in `pasta 400 g`. */
export function formatItemLabel({ text, quantity }: ParsedItem): string {
  return quantity ? `${text} ${quantity}` : text;
}
