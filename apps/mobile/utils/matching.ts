import type { Coupon, ListItem, Offer, ReceiptLine } from '@/services/api/types';

import { isCouponUsable } from './couponOrder';
import { compareStrings, normalizeText } from './text';

interface Promotion {
  title: string;
  keywords: string[];
}

interface PromotionIndex<T extends Promotion> {
  byName: Map<string, T[]>;
  byProductRef: Map<string, T[]>;
}

export interface OfferIndex extends PromotionIndex<Offer> {
  byId: Map<string, Offer>;
}

export interface CouponIndex extends PromotionIndex<Coupon> {
  /** Coupon id to offer id to the coupon's saving on one pack of that offer. */
  packSavings: Map<string, Map<string, number>>;
}

export interface MatchIndex {
  offers: OfferIndex;
  coupons: CouponIndex;
}

export interface Match {
  offer: Offer | null;
  coupon: Coupon | null;
}

type MatchSubject = Pick<ListItem, 'text'> & Partial<Pick<ListItem, 'sourceType' | 'sourceId'>>;

/** Maps the singular and the plural of `name` to one key, ignoring case and accents. */
function getNameKey(name: string): string {
  return normalizeText(name)
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/([^s])s$/, '$1')
    .replace(/(o|ch|sh|ss|x|i)e$/, '$1')
    .replace(/y$/, 'i');
}

function getNameKeys(promotion: Promotion): string[] {
  return [promotion.title, ...promotion.keywords].map(getNameKey);
}

function groupByKeys<T>(values: T[], getKeys: (value: T) => string[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const value of values) {
    for (const key of new Set(getKeys(value))) {
      const group = groups.get(key) ?? [];
      group.push(value);
      groups.set(key, group);
    }
  }
  return groups;
}

/** Indexes current `offers`. Each group is ordered by unit price, lowest first. */
export function buildOfferIndex(offers: Offer[]): OfferIndex {
  const sortedOffers = [...offers].sort(
    (a, b) => a.offerPriceCents / a.unitSize - b.offerPriceCents / b.unitSize || compareStrings(a.id, b.id),
  );
  return {
    byId: new Map(offers.map((offer) => [offer.id, offer])),
    byName: groupByKeys(sortedOffers, getNameKeys),
    byProductRef: groupByKeys(sortedOffers, (offer) => [offer.productRef]),
  };
}

/** Indexes product `coupons` in any state: a bought line also matches through the coupon it used up. */
export function buildCouponIndex(coupons: Coupon[]): CouponIndex {
  const productCoupons = coupons.filter((coupon) => coupon.productRefs.length > 0);
  return {
    byName: groupByKeys(productCoupons, getNameKeys),
    byProductRef: groupByKeys(productCoupons, (coupon) => coupon.productRefs),
    packSavings: new Map(
      productCoupons.map(({ id, offerSavings }) => [
        id,
        new Map(offerSavings.map(({ offerId, packSavingCents }) => [offerId, packSavingCents])),
      ]),
    ),
  };
}

/**
 * Returns what `coupon` saves on one pack of `offer`, which is 0 for a product that it does not cover.
 * Without an offer the price is unknown, so a percent coupon counts as 0.
 */
export function getPackSaving(index: MatchIndex, coupon: Coupon, offer: Offer | null): number {
  return (offer ? index.coupons.packSavings.get(coupon.id)?.get(offer.id) : coupon.valueCents) ?? 0;
}

/** Finds the offer and the usable coupon for a list item or an ingredient. Only whole names match. */
export function findMatch(index: MatchIndex, { text, sourceType, sourceId }: MatchSubject): Match {
  const nameKey = getNameKey(text);
  const sourceOffer = sourceType === 'offer' && sourceId ? index.offers.byId.get(sourceId) : undefined;
  const offer = sourceOffer ?? index.offers.byName.get(nameKey)?.[0] ?? null;
  const couponsForOffer = offer ? index.coupons.byProductRef.get(offer.productRef) : undefined;
  const [coupon = null] = [...(couponsForOffer ?? []), ...(index.coupons.byName.get(nameKey) ?? [])]
    .filter(isCouponUsable)
    .sort(
      (a, b) =>
        getPackSaving(index, b, offer) - getPackSaving(index, a, offer) ||
        compareStrings(a.validTo, b.validTo),
    );
  return { offer, coupon };
}

/** Returns the open `items` that a receipt's `lines` cover. */
export function findBoughtItems<T extends MatchSubject & Pick<ListItem, 'ticked'>>(
  index: MatchIndex,
  items: T[],
  lines: Pick<ReceiptLine, 'productRef' | 'title' | 'quantity' | 'amountCents'>[],
): T[] {
  const boughtLines = lines.filter((line) => line.quantity > 0 && line.amountCents >= 0);
  const offers = boughtLines.flatMap((line) => index.offers.byProductRef.get(line.productRef) ?? []);
  const coupons = boughtLines.flatMap((line) => index.coupons.byProductRef.get(line.productRef) ?? []);
  const offerIds = new Set(offers.map((offer) => offer.id));
  const nameKeys = new Set([
    ...boughtLines.flatMap((line) => (line.title ? [getNameKey(line.title)] : [])),
    ...[...offers, ...coupons].flatMap(getNameKeys),
  ]);
  return items.filter(
    (item) => !item.ticked && (offerIds.has(item.sourceId ?? '') || nameKeys.has(getNameKey(item.text))),
  );
}

/** Suggests offers while `input` is being typed: whole-name matches first, then word prefixes. */
export function suggestOffers(index: MatchIndex, input: string, maxCount: number): Offer[] {
  const nameKey = getNameKey(input);
  const prefix = ` ${normalizeText(input)}`;
  const suggestions = new Set(index.offers.byName.get(nameKey));
  for (const [name, offers] of index.offers.byName) {
    if (suggestions.size >= maxCount) break;
    if (` ${name}`.includes(prefix) || name.endsWith(` ${nameKey}`)) {
      offers.forEach((offer) => suggestions.add(offer));
    }
  }
  return [...suggestions].slice(0, maxCount);
}
