import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AddToListButton } from '@/components/lists/AddToListButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { RowGroup } from '@/components/ui/RowGroup';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { Offer } from '@/services/api/types';
import { GUTTER, radii, spacing } from '@/theme/layout';
import { findBestValueIds, haveSameUnit } from '@/utils/offerComparison';
import { formatPackSize } from '@/utils/offerText';

import { listComparisonFacts, type ComparisonFact } from './comparisonFacts';
import { OfferSheet } from './OfferSheet';

/** Column widths at a font scale of 1: the narrowest that fits a unit price, and one that fits a text button. */
const MIN_COLUMN_WIDTH = 84;
const WIDE_COLUMN_WIDTH = 112;

interface LayoutProps {
  offers: Offer[];
  onOpenOffer: (offerId: string) => void;
}

/** A table with one column per offer or, where the columns would be too narrow, one card per offer. */
export function Comparison({ offers }: { offers: Offer[] }) {
  const { fontScale } = useTheme();
  const [openOfferId, setOpenOfferId] = useState<string>();
  const columnWidth = (useWindowDimensions().width - 2 * GUTTER) / offers.length / fontScale;
  return (
    <>
      {columnWidth < MIN_COLUMN_WIDTH ? (
        <ComparisonCards offers={offers} onOpenOffer={setOpenOfferId} />
      ) : (
        <ComparisonTable
          offers={offers}
          onOpenOffer={setOpenOfferId}
          isNarrow={columnWidth < WIDE_COLUMN_WIDTH}
        />
      )}
      {!haveSameUnit(offers) && (
        <Text variant="footnote" color="muted" align="center">
          {t('offers.compare.mixedUnits')}
        </Text>
      )}
      <OfferSheet offerId={openOfferId} onClose={() => setOpenOfferId(undefined)} />
    </>
  );
}

function ComparisonTable({ offers, onOpenOffer, isNarrow }: LayoutProps & { isNarrow: boolean }) {
  const styles = useStyles();
  const bestValueIds = findBestValueIds(offers);
  return (
    <RowGroup>
      <View style={[styles.columns, styles.section]}>
        {offers.map((offer) => (
          <Touchable key={offer.id} onPress={() => onOpenOffer(offer.id)} style={styles.column}>
            {bestValueIds.length > 0 && (
              <View style={styles.tagSlot}>
                {bestValueIds.includes(offer.id) && (
                  <Tag tone="savings" label={t('offers.compare.bestValue')} />
                )}
              </View>
            )}
            <RemoteImage url={offer.imageUrl} placeholderIcon="pricetag-outline" style={styles.columnImage} />
            <Text
              variant={isNarrow ? 'caption' : 'footnote'}
              weight="medium"
              align="center"
              numberOfLines={3}
              style={styles.columnTitle}
            >
              {offer.title}
            </Text>
            <Text variant="caption" color="muted">
              {formatPackSize(offer)}
            </Text>
          </Touchable>
        ))}
      </View>
      {listComparisonFacts(offers).map((fact) => (
        <View key={fact.label} style={styles.section}>
          <Text variant="footnote" color="muted" style={styles.factLabel}>
            {fact.label}
          </Text>
          <View style={styles.columns}>
            {offers.map((offer) => (
              <View key={offer.id} style={styles.column}>
                <FactValue fact={fact} offer={offer} isNarrow={isNarrow} />
              </View>
            ))}
          </View>
        </View>
      ))}
      <View style={[styles.columns, styles.section]}>
        {offers.map((offer) => (
          <View key={offer.id} style={styles.column}>
            <AddToListButton offer={offer} variant={isNarrow ? 'icon' : 'text'} />
          </View>
        ))}
      </View>
    </RowGroup>
  );
}

function ComparisonCards({ offers, onOpenOffer }: LayoutProps) {
  const styles = useStyles();
  const bestValueIds = findBestValueIds(offers);
  const facts = listComparisonFacts(offers);
  return offers.map((offer) => (
    <RowGroup key={offer.id}>
      <Touchable onPress={() => onOpenOffer(offer.id)} style={styles.cardHeader}>
        <RemoteImage url={offer.imageUrl} placeholderIcon="pricetag-outline" style={styles.cardImage} />
        <View style={styles.cardTitles}>
          {bestValueIds.includes(offer.id) && <Tag tone="savings" label={t('offers.compare.bestValue')} />}
          <Text role="heading" weight="medium" numberOfLines={4}>
            {offer.title}
          </Text>
          <Text variant="footnote" color="muted">
            {formatPackSize(offer)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.cardBody}>
        {facts.map((fact) => (
          <View key={fact.label} style={styles.cardFact}>
            <Text variant="footnote" color="muted">
              {fact.label}
            </Text>
            <FactValue fact={fact} offer={offer} />
          </View>
        ))}
        <AddToListButton offer={offer} variant="text" />
      </View>
    </RowGroup>
  ));
}

function FactValue({
  fact,
  offer,
  isNarrow = false,
}: {
  fact: ComparisonFact;
  offer: Offer;
  isNarrow?: boolean;
}) {
  const isBest = fact.bestIds.includes(offer.id);
  const value = fact.formatValue(offer);
  return (
    <Text
      variant={isNarrow ? 'footnote' : 'body'}
      weight={isBest ? 'semibold' : 'regular'}
      color={isBest ? 'savings' : 'text'}
      align="center"
      aria-label={t('offers.compare.cellLabel', { title: offer.title, fact: fact.label, value })}
    >
      {value}
    </Text>
  );
}

const useStyles = createStyles(({ colors, fontScale, isLargeText }) => {
  const image = { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.fill };
  return {
    section: { paddingVertical: spacing.md },
    columns: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', gap: spacing.xs },
    tagSlot: { minHeight: 24 * fontScale },
    columnImage: { ...image, width: '76%', maxWidth: 112, aspectRatio: 1 },
    // Takes the spare height, so that the pack sizes align.
    columnTitle: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.xs },
    factLabel: { paddingHorizontal: 14, marginBottom: spacing.xs },
    cardHeader: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.md, padding: spacing.md },
    cardImage: { ...image, width: 68, height: 68 },
    cardTitles: { flexShrink: 1, justifyContent: 'center', gap: spacing.xxs },
    cardBody: { gap: spacing.sm, padding: spacing.md },
    cardFact: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
  };
});
