import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';

import { formatMoney } from './money';

const SUBUNITS = { kg: 'g', l: 'ml' } as const;

/** Formats a pack as `500 g`, `1.5 l` or `6 pieces`. */
export function formatPackSize({ unit, unitSize }: Offer): string {
  if (unit === 'piece') return t('offers.pieceCount', { count: unitSize });
  const [amount, shownUnit] = unitSize < 1 ? [unitSize * 1000, SUBUNITS[unit]] : [unitSize, unit];
  return `${Number(amount.toFixed(3))}\u00a0${t(`offers.units.${shownUnit}`)}`;
}

/** Formats a unit price as `€ 3.98/kg`. */
export function formatUnitPrice({ unit, unitPriceCents }: Offer): string {
  return `${formatMoney(unitPriceCents)}/${t(`offers.units.${unit}`)}`;
}

/** Formats `500 g · € 3.98/kg`, and leaves out the size of a single piece. */
export function formatPackSummary(offer: Offer): string {
  const isSinglePiece = offer.unit === 'piece' && offer.unitSize === 1;
  return isSinglePiece ? formatUnitPrice(offer) : `${formatPackSize(offer)} · ${formatUnitPrice(offer)}`;
}

export function formatDiscount({ discountPercent, savingCents }: Offer): string {
  if (discountPercent > 0) return `−${discountPercent}%`;
  return savingCents > 0 ? '<1%' : '0%';
}
