import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme/layout';

const COLUMN_COUNT = 10;

/** More stamps than this are shown as a progress bar. */
export const MAX_STAMP_COUNT = 2 * COLUMN_COUNT;

interface StampRowProps {
  count: number;
  goal: number;
}

export function StampRow({ count, goal }: StampRowProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: goal }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View style={[styles.stamp, index < count ? styles.collected : styles.missing]}>
            {index === goal - 1 ? (
              <Icon name="gift-outline" size={14} color={index < count ? 'onStamp' : 'muted'} />
            ) : (
              index < count && <Icon name="checkmark" size={15} color="onStamp" />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  // Slightly under a tenth, so that rounding to pixels never wraps the last column.
  cell: { width: `${99.9 / COLUMN_COUNT}%`, maxWidth: 40, padding: spacing.xxs },
  stamp: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  collected: { backgroundColor: colors.stamp },
  missing: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
