import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import { durations, spacing } from '@/theme/layout';

const ACTIVATION_DISTANCE = 12;
const DELETE_WIDTH_RATIO = 0.35;
/** How far ahead a release is projected, so that a short, fast swipe deletes too. */
const PROJECTION_SECONDS = 0.1;
const TIMING = { duration: durations.short };

interface SwipeToDeleteProps {
  /** Resets the offset when a recycled list cell receives another item. */
  itemId: string;
  onDelete: () => void;
  /** `isDisplaced` lets the row ignore a press that ends a swipe or lands on it in motion. */
  children: (isDisplaced: () => boolean) => ReactNode;
}

/** Deletes on a swipe to the left. The other direction is left to the iOS back gesture. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  useLayoutEffect(() => offset.set(0), [itemId, offset]);

  const swipe = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(Math.min(event.translationX, 0)))
    .onEnd((event, isCompleted) => {
      const projectedOffset = event.translationX + event.velocityX * PROJECTION_SECONDS;
      const slideBack = withTiming(0, TIMING);
      if (!isCompleted || projectedOffset > -width * DELETE_WIDTH_RATIO) {
        offset.set(slideBack);
        return;
      }
      const slideOut = withTiming(-width, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onDelete);
      });
      // A row that is still there afterwards, as after a quick Undo, returns into view.
      offset.set(withSequence(slideOut, withDelay(durations.medium, slideBack)));
    });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  return (
    <View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.action, actionStyle]}>
        <Icon name="trash-outline" color="onDanger" />
        <Text variant="footnote" weight="semibold" color="onDanger">
          {t('lists.item.delete')}
        </Text>
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.content, contentStyle]}>
          {children(() => offset.get() !== 0)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.danger,
  },
  content: { backgroundColor: colors.card },
}));
