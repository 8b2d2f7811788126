import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { BORDER_WIDTH, radii } from '@/theme/layout';

const NOTCH_SIZE = 18;

/** A ticket's tear line with its two notches. The parent must clip, and must not draw the border itself. */
export function Perforation({ left }: { left: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.perforation, { left: left - NOTCH_SIZE / 2 }]}>
      {/* iOS cannot dash a single border. */}
      <Svg width={NOTCH_SIZE} height="100%">
        <Line x1="50%" x2="50%" y1="0" y2="100%" stroke={colors.border} strokeDasharray="4 3" />
      </Svg>
      <View style={[styles.notch, { top: -NOTCH_SIZE / 2 }]} />
      <View style={[styles.notch, { bottom: -NOTCH_SIZE / 2 }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  perforation: { position: 'absolute', top: 0, bottom: 0, width: NOTCH_SIZE, pointerEvents: 'none' },
  notch: {
    position: 'absolute',
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
