import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';
import { showToast } from '@/stores/toastStore';
import { playErrorHaptic, playSelectionHaptic } from '@/utils/haptics';
import { MAX_COMPARED_OFFERS } from '@/utils/offerComparison';

export interface CompareSelection {
  isActive: boolean;
  offerIds: string[];
  toggleActive: () => void;
  toggleOffer: (offer: Offer) => void;
}

export function useCompareSelection(offers: Offer[] | undefined): CompareSelection {
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const isActive = chosenIds !== null;
  // An offer that ends, or that a newly chosen store lacks, could no longer be deselected.
  const offerIds = (chosenIds ?? []).filter((id) => offers?.some((offer) => offer.id === id));

  // Android's back button ends the selection before it leaves the tab.
  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setChosenIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  function toggleOffer({ id }: Offer) {
    const isChosen = offerIds.includes(id);
    if (!isChosen && offerIds.length === MAX_COMPARED_OFFERS) {
      playErrorHaptic();
      showToast({ message: t('offers.compare.limitReached', { max: MAX_COMPARED_OFFERS }) });
      return;
    }
    playSelectionHaptic();
    setChosenIds(isChosen ? offerIds.filter((offerId) => offerId !== id) : [...offerIds, id]);
  }

  return { isActive, offerIds, toggleActive: () => setChosenIds(isActive ? null : []), toggleOffer };
}
