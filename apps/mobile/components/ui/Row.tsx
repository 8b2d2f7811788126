import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { createStyles, useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  value?: string;
  icon?: IconName;
  isDanger?: boolean;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. A pressable row must not hold a control. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  subtitleColor = 'muted',
  value,
  icon,
  isDanger = false,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: RowProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const hasChevron = onPress !== undefined && trailing === undefined;

  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={isDanger ? 'danger' : 'primary'} />}
      {leading}
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text color={isDanger ? 'danger' : 'text'}>{title}</Text>
          {subtitle !== undefined && (
            <Text variant="footnote" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text
            variant="footnote"
            color="muted"
            align={isLargeText ? 'left' : 'right'}
            numberOfLines={isLargeText ? undefined : 2}
            style={styles.value}
          >
            {value}
          </Text>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </>
  );

  return onPress ? (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  body: isLargeText ? { flex: 1 } : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: isLargeText ? {} : { flex: 1 },
  value: isLargeText ? {} : { maxWidth: '50%' },
}));
