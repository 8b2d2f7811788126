import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { GUTTER, spacing } from '@/theme/layout';

const CARD_GAP = spacing.md;
/** How much of the next card shows beyond the gutter, to signal that the row scrolls. */
const MIN_PREVIEW_WIDTH = spacing.md;

interface CarouselProps {
  /** The cards' width at a font scale of 1, where the screen allows it. */
  cardWidth: number;
  children: ReactElement[];
}

/** Cards in a row that scrolls from edge to edge. A single card, or cards with large text, fill the width. */
export function Carousel({ cardWidth, children }: CarouselProps) {
  const { fontScale, isLargeText } = useTheme();
  const width = Math.min(cardWidth * fontScale, useWindowDimensions().width - 2 * GUTTER - MIN_PREVIEW_WIDTH);
  if (isLargeText || children.length === 1) {
    return children.map((card) => <View key={card.key}>{card}</View>);
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + CARD_GAP}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {children.map((card) => (
        <View key={card.key} style={{ width }}>
          {card}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -GUTTER },
  cards: { gap: CARD_GAP, paddingHorizontal: GUTTER },
});
