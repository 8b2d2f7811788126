import { create } from 'zustand';

import type { Offer } from '@/services/api/types';

interface OfferMove {
  offer: Offer;
  sourceListId: string;
}

/** The offer that the shopper is moving to another list. It outlives the card that added it. */
export const useOfferMoveStore = create<{ move: OfferMove | null }>(() => ({ move: null }));

export function setOfferMove(move: OfferMove | null): void {
  useOfferMoveStore.setState({ move });
}
