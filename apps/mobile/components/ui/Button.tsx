import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { BORDER_WIDTH, CONTROL_HEIGHT, radii, spacing, TOUCH_TARGET } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const variants = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  outlined: { foreground: 'text', background: 'card', border: 'border' },
  plain: { foreground: 'primary' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerOutlined: { foreground: 'danger', background: 'card', border: 'border' },
  onSavings: { foreground: 'savings', background: 'card' },
  onBrand: { foreground: 'brand', background: 'onBrand' },
} satisfies Record<string, ButtonColors>;

function getButtonColors(variant: keyof typeof variants, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return variants[variant];
  return variant === 'plain' ? { foreground: 'muted' } : { foreground: 'muted', background: 'fill' };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  isCompact?: boolean;
  isPending?: boolean;
  /** Disables the button. A full-size button shows the reason; beside a compact one, the caller does. */
  disabledReason?: string;
  /** Replaces `label` for screen readers where several buttons share one label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isPending = false,
  disabledReason,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const { colors, isLargeText } = useTheme();
  const isDisabled = disabledReason !== undefined;
  const { foreground, background, border } = getButtonColors(variant, isDisabled);
  const isProminent = !isCompact && (variant === 'filled' || variant === 'danger');

  return (
    <View style={[styles.container, style]}>
      <Touchable
        onPress={() => onPress()}
        disabled={isDisabled || isPending}
        aria-label={ariaLabel}
        aria-busy={isPending}
        accessibilityHint={disabledReason}
        style={isCompact && styles.compactTarget}
      >
        <View
          style={[
            styles.surface,
            isCompact && styles.compactSurface,
            isCompact && variant === 'plain' && styles.link,
            isCompact && variant === 'outlined' && styles.fieldHeight,
            background && { backgroundColor: colors[background] },
            border && { borderColor: colors[border], borderWidth: BORDER_WIDTH },
          ]}
        >
          {/* The label keeps its space while pending, so that the button does not resize. */}
          <View style={[styles.content, isPending && styles.hidden]}>
            {icon && (isCompact || !isLargeText) && (
              <Icon name={icon} size={isCompact ? 16 : 20} color={foreground} />
            )}
            <Text
              variant={isProminent ? 'subheading' : isCompact ? 'footnote' : 'body'}
              weight={variant === 'plain' || variant === 'outlined' ? 'medium' : 'semibold'}
              color={foreground}
              align="center"
              style={styles.label}
            >
              {label}
            </Text>
          </View>
          {isPending && (
            <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} aria-hidden />
          )}
        </View>
      </Touchable>
      {isDisabled && !isCompact && (
        <Text variant="footnote" color="muted" align="center">
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, maxWidth: '100%' },
  compactTarget: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  surface: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  compactSurface: { minHeight: 36, paddingHorizontal: 14, borderRadius: radii.md },
  link: { paddingHorizontal: 0 },
  fieldHeight: { minHeight: TOUCH_TARGET },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
