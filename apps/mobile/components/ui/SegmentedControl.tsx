import { View } from 'react-native';

import { createStyles } from '@/contexts/ThemeContext';
import { BORDER_WIDTH, radii, spacing, TOUCH_TARGET } from '@/theme/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text weight="medium" color={isSelected ? 'text' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.fill, borderRadius: radii.md },
  target: { flexGrow: 1, flexBasis: isLargeText ? 'auto' : 0, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md - 3,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.fill,
  },
  selected: { backgroundColor: colors.card, borderColor: colors.border },
}));
