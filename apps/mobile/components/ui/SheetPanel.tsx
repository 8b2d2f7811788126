import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import { BORDER_WIDTH, durations, GUTTER, radii, spacing } from '@/theme/layout';

import { IconButton } from './IconButton';
import { Text } from './Text';

const CLOSING_DISTANCE = 80;
const CLOSING_VELOCITY = 800;
const TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

export interface SheetContent {
  /** Names the sheet for screen readers too. */
  title: string;
  isTitleHidden?: boolean;
  children?: ReactNode;
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
}

interface SheetPanelProps extends SheetContent {
  isOpen: boolean;
  onClose: () => void;
}

export function SheetPanel({
  title,
  isTitleHidden = false,
  children,
  footer,
  isOpen,
  onClose,
}: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(bodyHeight);
  const bottomPadding = { paddingBottom: insets.bottom + spacing.md };

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, progress]);

  const drag = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > CLOSING_DISTANCE || event.velocityY > CLOSING_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, TIMING));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xl }, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdropTarget} />
      </Animated.View>
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.panel, panelStyle]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {!isTitleHidden && (
              <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          style={styles.body}
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
          onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, isOverflowing && styles.dividedFooter, bottomPadding]}>{footer}</View>
        ) : null}
        <IconButton
          icon="close"
          label={t('common.close')}
          variant={isTitleHidden ? 'outlined' : 'plain'}
          onPress={onClose}
          style={isTitleHidden ? styles.floatingClose : styles.close}
        />
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  backdropTarget: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  title: { paddingLeft: GUTTER, paddingRight: 56 },
  close: { position: 'absolute', top: 15, right: spacing.sm },
  floatingClose: { position: 'absolute', top: 30, right: 22 },
  body: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: 'transparent',
  },
  dividedFooter: { borderTopColor: colors.border },
}));
