import type { Coupon, ListItem } from '@/services/api/types';

import { findMatch, getPackSaving, type MatchIndex } from './matching';
import { getPackCount } from './quantity';

export interface SavingsEstimate {
  savingCents: number;
  offerCount: number;
  couponIds: string[];
}

type EstimatedItem = Pick<ListItem, 'text' | 'quantity' | 'sourceType' | 'sourceId'>;

/** Estimates the saving on `items` from the per-pack amounts that the server supplies. */
export function estimateSavings(index: MatchIndex, items: EstimatedItem[]): SavingsEstimate {
  const offerIds = new Set<string>();
  const couponSavings = new Map<Coupon, number>();
  let savingCents = 0;

  for (const item of items) {
    const { offer, coupon } = findMatch(index, item);
    const packCount = getPackCount(item.quantity);
    if (offer) {
      offerIds.add(offer.id);
      savingCents += offer.savingCents * packCount;
    }
    if (coupon) {
      const itemSavingCents = getPackSaving(index, coupon, offer) * packCount;
      couponSavings.set(coupon, (couponSavings.get(coupon) ?? 0) + itemSavingCents);
    }
  }

  for (const [coupon, couponSavingCents] of couponSavings) {
    // A list has no basket total, so a minimum spend cannot be assumed to be met.
    if (coupon.minSpendCents) continue;
    // A fixed coupon pays its value once per basket, however many packs it covers.
    savingCents += Math.min(couponSavingCents, coupon.valueCents ?? Infinity);
  }
  return { savingCents, offerCount: offerIds.size, couponIds: [...couponSavings.keys()].map(({ id }) => id) };
}
