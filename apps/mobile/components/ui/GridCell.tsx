import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/layout';

export const GRID_GAP = spacing.md;

interface GridCellProps {
  index: number;
  columnCount: 1 | 2;
  children: ReactNode;
}

/** Spaces the cards of a FlashList grid, which has no gap of its own. */
export function GridCell({ index, columnCount, children }: GridCellProps) {
  return (
    <View style={[styles.cell, columnCount === 2 && (index % 2 === 0 ? styles.leftCell : styles.rightCell)]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: GRID_GAP },
  leftCell: { paddingRight: GRID_GAP / 2 },
  rightCell: { paddingLeft: GRID_GAP / 2 },
});
