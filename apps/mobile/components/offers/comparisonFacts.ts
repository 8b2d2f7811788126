import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';
import { formatEndDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { findBestDiscountIds, findBestValueIds } from '@/utils/offerComparison';
import { formatDiscount, formatUnitPrice } from '@/utils/offerText';

export interface ComparisonFact {
  label: string;
  formatValue: (offer: Offer) => string;
  /** The offers whose value is highlighted. */
  bestIds: string[];
}

export function listComparisonFacts(offers: Offer[]): ComparisonFact[] {
  return [
    { label: t('offers.facts.unitPrice'), formatValue: formatUnitPrice, bestIds: findBestValueIds(offers) },
    {
      label: t('offers.facts.price'),
      formatValue: (offer) => formatMoney(offer.offerPriceCents),
      bestIds: [],
    },
    { label: t('offers.facts.discount'), formatValue: formatDiscount, bestIds: findBestDiscountIds(offers) },
    {
      label: t('offers.facts.validUntil'),
      formatValue: (offer) => formatEndDate(offer.validFrom, offer.validTo),
      bestIds: [],
    },
  ];
}
