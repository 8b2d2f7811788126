import { View } from 'react-native';

import { createStyles } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { BORDER_WIDTH, radii, TOUCH_TARGET } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BadgeButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color: ColorName;
  isFilled?: boolean;
  onPress: () => void;
}

/** A small round button for the corner of a picture, with a full-size touch target. */
export function BadgeButton({ icon, label, color, isFilled = false, onPress }: BadgeButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.circle, isFilled && styles.filled]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
