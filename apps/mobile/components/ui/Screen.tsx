import { useFocusEffect } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { setToastClearance } from '@/stores/toastStore';
import type { ColorName } from '@/theme/colors';
import { BORDER_WIDTH, GUTTER, spacing } from '@/theme/layout';

import { OfflineStrip, type Freshness } from './OfflineStrip';
import { useRefreshControl } from './useRefreshControl';
import { isScrolledDown, ScreenScrollContext } from './useScreenScroll';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** The screen's main data. The offline strip shows when it was last updated. */
  resource?: Freshness;
  onRefresh?: () => Promise<unknown>;
  /** False for content that scrolls itself, such as a FlashList; it gets no padding, see `useScreenScroll`. */
  isScrollable?: boolean;
  /** False for content that extends under the status bar. */
  hasTopInset?: boolean;
  background?: ColorName;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  resource,
  onRefresh,
  isScrollable = true,
  hasTopInset = true,
  background = 'background',
  contentStyle,
}: ScreenProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  // Inside the tabs, the tab bar covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const footerOffset = tabBarHeight ?? insets.bottom;
  const footerHeight = footer ? measuredFooterHeight : 0;

  useFocusEffect(
    useCallback(() => setToastClearance({ footerHeight, footerOffset }), [footerHeight, footerOffset]),
  );

  const footerView = footer ? (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View
        style={styles.footerContent}
        onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  ) : null;
  const contentInset = footer ? 0 : bottomInset;
  const screenScroll = useMemo(() => ({ bottomInset: contentInset, setIsScrolled }), [contentInset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrollable}
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors[background], paddingTop: hasTopInset ? insets.top : 0 }]}
    >
      {resource && <OfflineStrip resource={resource} isOnBrand={background === 'brand'} />}
      {header ? <View style={[styles.header, isScrolled && styles.scrolledHeader]}>{header}</View> : null}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={(event) => setIsScrolled(isScrolledDown(event))}
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: contentInset + spacing.xl },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: footerOffset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <>
          <ScreenScrollContext value={screenScroll}>
            <View style={[styles.fill, contentStyle]}>{children}</View>
          </ScreenScrollContext>
          {footerView}
        </>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  header: { borderBottomWidth: BORDER_WIDTH, borderBottomColor: 'transparent' },
  scrolledHeader: { borderBottomColor: colors.border },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  footer: { backgroundColor: colors.card, borderTopWidth: BORDER_WIDTH, borderTopColor: colors.border },
  footerContent: { gap: spacing.xs, paddingHorizontal: GUTTER, paddingVertical: spacing.md },
}));
