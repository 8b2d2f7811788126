import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useProfile } from '@/hooks/account/useProfile';
import { usePreferredStore } from '@/hooks/account/useStores';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme/layout';

export function HomeHeader() {
  const styles = useStyles();
  const router = useRouter();
  const { isLargeText } = useTheme();
  const firstName = useProfile().data?.firstName ?? null;
  const store = usePreferredStore();
  const unreadCount = useNotifications().data?.unreadCount ?? 0;

  const greeting = (
    <View style={styles.titles}>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {firstName ? t('home.namedGreeting', { name: firstName }) : t('home.greeting')}
      </Text>
      {store && (
        <View style={styles.store}>
          <Icon name="location-outline" size={14} color="muted" />
          <Text variant="footnote" color="muted" numberOfLines={1} style={styles.storeName}>
            {store.name}
          </Text>
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.header}>
      <Touchable aria-label={t('home.settings')} onPress={() => router.navigate('/settings')}>
        <Avatar firstName={firstName} />
      </Touchable>
      {!isLargeText && greeting}
      <View>
        <IconButton
          icon="notifications-outline"
          label={t('home.notifications', { count: unreadCount })}
          onPress={() => router.navigate('/notifications')}
        />
        {unreadCount > 0 && <View style={styles.unreadMark} />}
      </View>
      {isLargeText && greeting}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  titles: isLargeText ? { width: '100%' } : { flex: 1 },
  store: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  storeName: { flexShrink: 1 },
  unreadMark: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
