import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import type { Recipe } from '@/services/api/types';
import { BORDER_WIDTH, GUTTER, spacing, TOUCH_TARGET } from '@/theme/layout';

import { FavouriteButton } from './FavouriteButton';

const IMAGE_ASPECT_RATIO = 1.8;
const BAR_HEIGHT = TOUCH_TARGET + 2 * spacing.sm;

/** Scrolls `children` below the recipe's picture. The top bar turns solid as the picture leaves. */
export function RecipeHeroLayout({ recipe, children }: { recipe: Recipe; children: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const imageHeight = useWindowDimensions().width / IMAGE_ASPECT_RATIO;
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const fadeEnd = imageHeight - BAR_HEIGHT;
  const solidBarStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [fadeEnd - BAR_HEIGHT, fadeEnd], [0, 1], 'clamp'),
  }));

  return (
    <>
      <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
        {/* Keeps the status bar legible on any picture. */}
        <LinearGradient
          colors={[colors.background, `${colors.background}00`]}
          style={[styles.scrim, { height: insets.top + BAR_HEIGHT }]}
        />
        <Animated.View style={[StyleSheet.absoluteFill, styles.barBackground, solidBarStyle]} />
        <BackButton fallback="/recipes" />
        <Animated.View aria-hidden style={[styles.barTitle, solidBarStyle]}>
          <Text variant="subheading" numberOfLines={1}>
            {recipe.title}
          </Text>
        </Animated.View>
        <FavouriteButton recipe={recipe} />
      </View>
      <Animated.ScrollView onScroll={onScroll} scrollEventThrottle={16} tabIndex={0}>
        <RemoteImage
          url={recipe.imageUrl}
          fit="cover"
          placeholderIcon="restaurant-outline"
          style={[styles.image, { height: imageHeight + insets.top }]}
        />
        {children}
      </Animated.ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.sm,
  },
  barBackground: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.7 },
  barTitle: { flex: 1 },
  image: { backgroundColor: colors.fill },
}));
