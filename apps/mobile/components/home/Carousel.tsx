import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SnapRow } from '@/components/ui/SnapRow';
import { useTheme } from '@/contexts/ThemeContext';
import { GUTTER, spacing } from '@/theme/layout';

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
  return <SnapRow cardWidth={width}>{children}</SnapRow>;
}
