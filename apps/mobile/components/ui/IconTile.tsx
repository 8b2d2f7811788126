import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { tones, type Tone } from '@/theme/colors';
import { radii } from '@/theme/layout';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 36, isRound = false }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const borderRadius = isRound ? radii.full : radii.md;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
