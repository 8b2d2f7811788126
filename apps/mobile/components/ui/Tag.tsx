import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { tones, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'neutral', icon, style }: TagProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    // The outer row keeps the tag at its own width in a column, and centred in a row.
    <View style={[styles.container, style]}>
      <View style={[styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="caption" weight="medium" color={foreground} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
