import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/contexts/ThemeContext';
import { useMatchIndex } from '@/hooks/matching/useMatchIndex';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';
import type { NewItem } from '@/services/sync/listActions';
import { useListUsageStore } from '@/stores/listUsageStore';
import { BORDER_WIDTH, radii, spacing } from '@/theme/layout';
import { addToHistory, searchHistory } from '@/utils/itemHistory';
import { buildOfferItem } from '@/utils/listItems';
import { suggestOffers } from '@/utils/matching';
import { formatMoney } from '@/utils/money';
import type { ParsedItem } from '@/utils/quantity';

const MAX_SUGGESTION_COUNT = 8;
const MIN_OFFER_QUERY_LENGTH = 2;

interface ItemSuggestionsProps {
  /** A chosen suggestion keeps the typed quantity. */
  typedItem: ParsedItem;
  isOpen: (text: string) => boolean;
  onSelect: (item: NewItem) => void;
}

/** Suggests current offers, the shopper's earlier items and, after those, common groceries. */
export function ItemSuggestions({ typedItem: { text, quantity }, isOpen, onSelect }: ItemSuggestionsProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const index = useMatchIndex();
  const history = useListUsageStore((state) => state.itemHistory);
  const offers =
    text.length >= MIN_OFFER_QUERY_LENGTH ? suggestOffers(index, text, MAX_SUGGESTION_COUNT) : [];
  const knownTexts = addToHistory(t('lists.add.staples').split(', '), history);
  const matchingTexts = searchHistory(knownTexts, text)
    .filter((name) => !isOpen(name) && !offers.some(({ title }) => title === name))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (offers.length === 0 && matchingTexts.length === 0) return null;

  const offerButtons = offers.map((offer) => (
    <OfferSuggestion
      key={offer.id}
      offer={offer}
      onPress={() => onSelect({ ...buildOfferItem(offer), quantity })}
    />
  ));
  const textChips = matchingTexts.map((name) => (
    <Chip
      key={name}
      label={name}
      aria-label={t('lists.add.suggestion', { name })}
      icon={history.includes(name) ? 'time-outline' : 'add'}
      onPress={() => onSelect({ text: name, quantity })}
    />
  ));
  // Above the keyboard, a small screen has room for one row only.
  const rows = isNarrow ? [[...textChips, ...offerButtons]] : [offerButtons, textChips];

  return (
    <View style={styles.suggestions}>
      {rows.map((row, rowIndex) => row.length > 0 && <ChipRow key={rowIndex}>{row}</ChipRow>)}
    </View>
  );
}

function OfferSuggestion({ offer, onPress }: { offer: Offer; onPress: () => void }) {
  const styles = useStyles();
  const price = formatMoney(offer.offerPriceCents);
  return (
    <Touchable
      aria-label={t('lists.add.offerSuggestion', { name: offer.title, price })}
      onPress={onPress}
      style={styles.offer}
    >
      <RemoteImage url={offer.imageUrl} placeholderIcon="pricetag-outline" style={styles.image} />
      <View style={styles.offerTexts}>
        <Text variant="footnote" weight="medium" numberOfLines={1}>
          {offer.title}
        </Text>
        <Text variant="footnote" weight="semibold" color="danger" numberOfLines={1}>
          {price}{' '}
          <Text variant="caption" color="muted" style={styles.regularPrice}>
            {formatMoney(offer.regularPriceCents)}
          </Text>
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  suggestions: { gap: spacing.xs, paddingBottom: spacing.xs },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  image: {
    width: 40,
    height: 40,
    padding: spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  offerTexts: { maxWidth: 60 + 100 * fontScale },
  regularPrice: { textDecorationLine: 'line-through' },
}));
