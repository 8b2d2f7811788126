import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '@/theme/layout';

const CARD_GAP = spacing.md;

/** Scrolls card by card, from edge to edge. Its parent must have the gutter as padding. */
export function SnapRow({ cardWidth, children }: { cardWidth: number; children: ReactElement[] }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children.map((card) => (
        <View key={card.key} style={{ width: cardWidth }}>
          {card}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER },
});
