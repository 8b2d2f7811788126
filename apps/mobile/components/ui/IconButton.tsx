import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { BORDER_WIDTH, radii, TOUCH_TARGET } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const iconColors = { outlined: 'text', filled: 'onPrimary', tinted: 'primary', plain: 'muted' } as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color ?? iconColors[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: BORDER_WIDTH, borderColor: colors.border },
  filled: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  disabled: { opacity: 0.4 },
}));
