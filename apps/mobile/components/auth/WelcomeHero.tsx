import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Illustration, type IllustrationName } from '@/components/ui/Illustration';
import { createStyles } from '@/contexts/ThemeContext';
import { spacing } from '@/theme/layout';

const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 320;

/** Centre points and sizes in scene units. */
const PICTURES: { name: IllustrationName; x: number; y: number; size: number; rotate: string }[] = [
  { name: 'shopping-bags', x: 195, y: 176, size: 172, rotate: '0deg' },
  { name: 'strawberry', x: 187, y: 42, size: 54, rotate: '8deg' },
  { name: 'broccoli', x: 70, y: 92, size: 64, rotate: '-12deg' },
  { name: 'cheese', x: 317, y: 84, size: 64, rotate: '10deg' },
  { name: 'avocado', x: 58, y: 236, size: 60, rotate: '-14deg' },
  { name: 'croissant', x: 330, y: 234, size: 64, rotate: '12deg' },
];

/** Takes the height that the form leaves, and scales its scene to fit. */
export function WelcomeHero() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = Math.min(frame.width / SCENE_WIDTH, frame.height / SCENE_HEIGHT);

  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        {PICTURES.map(({ name, x, y, size, rotate }) => (
          <Illustration
            key={name}
            name={name}
            size={size * scale}
            style={{
              position: 'absolute',
              left: (frame.width * x) / SCENE_WIDTH - (size * scale) / 2,
              top: frame.height / 2 + (y - SCENE_HEIGHT / 2 - size / 2) * scale,
              transform: [{ rotate }],
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
    backgroundColor: colors.primaryTint,
  },
  frame: { flexGrow: 1, minHeight: 88, marginTop: spacing.md },
}));
