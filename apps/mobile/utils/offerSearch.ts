import type { Offer } from '@/services/api/types';

import { normalizeText } from './text';
import { createQueryPredicate } from './textSearch';

export const OFFER_SORT_ORDERS = ['discount', 'price'] as const;
export type OfferSortOrder = (typeof OFFER_SORT_ORDERS)[number];

export interface OfferFilter {
  query: string;
  /** Null selects every category. */
  category: string | null;
  sortOrder: OfferSortOrder;
}

interface SearchEntry {
  offer: Offer;
  searchText: string;
}

const comparators: Record<OfferSortOrder, (a: Offer, b: Offer) => number> = {
  discount: (a, b) => b.discountPercent - a.discountPercent || b.savingCents - a.savingCents,
  price: (a, b) => a.offerPriceCents - b.offerPriceCents,
};

/** Normalises the text of `offers` once per response instead of once per keystroke. */
export function buildSearchEntries(offers: Offer[]): SearchEntry[] {
  return offers.map((offer) => ({
    offer,
    searchText: normalizeText([offer.title, offer.category, ...offer.keywords].join(' ')),
  }));
}

export function searchOffers(entries: SearchEntry[], { query, category, sortOrder }: OfferFilter): Offer[] {
  const matchesQuery = createQueryPredicate(query);
  return entries
    .filter(
      ({ offer, searchText }) =>
        (category === null || offer.category === category) && matchesQuery(searchText),
    )
    .map(({ offer }) => offer)
    .sort(comparators[sortOrder]);
}

/** Returns the categories of `offers`, the one with the most offers first. */
export function listCategories(offers: Offer[]): string[] {
  const offerCounts = new Map<string, number>();
  for (const { category } of offers) offerCounts.set(category, (offerCounts.get(category) ?? 0) + 1);
  return [...offerCounts]
    .sort(([nameA, countA], [nameB, countB]) => countB - countA || nameA.localeCompare(nameB))
    .map(([category]) => category);
}
