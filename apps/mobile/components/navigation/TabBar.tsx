import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import { BORDER_WIDTH, radii, spacing } from '@/theme/layout';
import { playSelectionHaptic } from '@/utils/haptics';

/** The tabs in display order; `name` is the route's. */
const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'offers', icon: 'pricetag' },
  { name: 'lists', icon: 'list' },
  { name: 'recipes', icon: 'restaurant' },
  { name: 'card', icon: 'qr-code' },
] as const;

const ICON_HEIGHT = 32;
const CARD_BUTTON_SIZE = 56;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const activeName = state.routes[state.index]?.name;

  function openTab(name: string) {
    playSelectionHaptic();
    const target = state.routes.find((route) => route.name === name)?.key;
    // Lists subscribe to this event to scroll to their top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== activeName) navigation.navigate(name);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={activeName === 'card' ? styles.cardBackdrop : styles.backdrop}
    >
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.sm) }]}
      >
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeName;
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => openTab(name)}
              style={styles.tab}
            >
              {name === 'card' ? (
                <View style={styles.cardButton}>
                  <Icon name={icon} size={22} color="onPrimary" />
                </View>
              ) : (
                <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                  <Icon
                    name={isActive ? icon : `${icon}-outline`}
                    size={22}
                    color={isActive ? 'primary' : 'muted'}
                  />
                </View>
              )}
              <Text variant="tabLabel" color={isActive ? 'primary' : 'muted'} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The backdrop shows behind the rounded corners, so it continues the active screen's background.
  backdrop: { backgroundColor: colors.background },
  cardBackdrop: { backgroundColor: colors.brand },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: 10 },
  indicator: {
    width: 48,
    height: ICON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ICON_HEIGHT / 2,
    overflow: 'hidden',
  },
  activeIndicator: { backgroundColor: colors.primaryTint },
  cardButton: {
    width: CARD_BUTTON_SIZE,
    height: CARD_BUTTON_SIZE,
    marginTop: ICON_HEIGHT - CARD_BUTTON_SIZE + spacing.xs,
    marginBottom: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
