import { View } from 'react-native';

import { createStyles } from '@/contexts/ThemeContext';
import { BORDER_WIDTH, radii, spacing, TOUCH_TARGET } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one choice of several. Without it, the chip is a button. */
  isSelected?: boolean;
  isTinted?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isTinted = false,
  icon,
  trailingIcon,
  'aria-label': ariaLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : isTinted ? 'primary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isTinted && styles.tinted, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="footnote" weight="medium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', flexShrink: 1 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tinted: { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
  selected: { backgroundColor: colors.inverse, borderColor: colors.inverse },
  label: { flexShrink: 1 },
}));
