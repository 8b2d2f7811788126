import type { Offer } from '@/services/api/types';

export const MIN_COMPARED_OFFERS = 2;
export const MAX_COMPARED_OFFERS = 4;

/** `unitSize` has 5 decimals. As an integer it lets two unit prices be compared exactly. */
const UNIT_SIZE_SCALE = 100_000;

function compareUnitPrices(a: Offer, b: Offer): number {
  return (
    a.offerPriceCents * Math.round(b.unitSize * UNIT_SIZE_SCALE) -
    b.offerPriceCents * Math.round(a.unitSize * UNIT_SIZE_SCALE)
  );
}

/** Returns the ids of the offers that `compare` orders first, or none if all of them tie. */
function findBestIds(offers: Offer[], compare: (a: Offer, b: Offer) => number): string[] {
  const bestOffers = offers.filter((offer) => offers.every((other) => compare(offer, other) <= 0));
  return bestOffers.length === offers.length ? [] : bestOffers.map((offer) => offer.id);
}

export function haveSameUnit(offers: Offer[]): boolean {
  return new Set(offers.map((offer) => offer.unit)).size === 1;
}

/** Compares unrounded unit prices. Prices per kg, per litre and per piece have no order. */
export function findBestValueIds(offers: Offer[]): string[] {
  return haveSameUnit(offers) ? findBestIds(offers, compareUnitPrices) : [];
}

export function findBestDiscountIds(offers: Offer[]): string[] {
  return findBestIds(offers, (a, b) => b.discountPercent - a.discountPercent);
}

/** Resolves `ids` in their order. A link may repeat an id, or name an offer that has ended. */
export function selectComparedOffers(offers: Offer[], ids: string[]): Offer[] {
  return [...new Set(ids)]
    .flatMap((id) => offers.find((offer) => offer.id === id) ?? [])
    .slice(0, MAX_COMPARED_OFFERS);
}
