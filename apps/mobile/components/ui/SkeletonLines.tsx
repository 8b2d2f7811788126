import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/layout';

import { Skeleton } from './Skeleton';

interface SkeletonLinesProps {
  /** One width per line. The first line is a title. */
  widths: DimensionValue[];
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The skeleton of a block of text. */
export function SkeletonLines({ widths, isCentered = false, style }: SkeletonLinesProps) {
  return (
    <View style={[styles.lines, isCentered && styles.centered, style]}>
      {widths.map((width, index) => (
        <Skeleton key={index} width={width} height={index === 0 ? 14 : 10} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  centered: { alignItems: 'center' },
});
