import { useDeferredValue, useMemo, useState } from 'react';

import type { Offer } from '@/services/api/types';
import { buildSearchEntries, listCategories, searchOffers, type OfferFilter } from '@/utils/offerSearch';

export interface OfferSearch {
  filter: OfferFilter;
  categories: string[];
  results: Offer[];
  updateFilter: (changes: Partial<OfferFilter>) => void;
}

export function useOfferSearch(offers: Offer[] | undefined): OfferSearch {
  const [filter, setFilter] = useState<OfferFilter>({ query: '', category: null, sortOrder: 'discount' });
  const entries = useMemo(() => buildSearchEntries(offers ?? []), [offers]);
  const categories = useMemo(() => listCategories(offers ?? []), [offers]);

  // Another store may not have the chosen category.
  const category = categories.find((name) => name === filter.category) ?? null;
  const query = useDeferredValue(filter.query);
  const { sortOrder } = filter;
  const results = useMemo(
    () => searchOffers(entries, { query, category, sortOrder }),
    [entries, query, category, sortOrder],
  );

  return {
    filter: { ...filter, category },
    categories,
    results,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
  };
}
