import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { Notification } from '@/services/api/types';
import { getServerTime } from '@/services/clock';
import { spacing } from '@/theme/layout';
import { countDaysBetween, formatDateTime, formatTime, getDateInTimezone } from '@/utils/dates';

const TILES = {
  campaign_started: { icon: 'gift-outline', tone: 'earned' },
  coupons_expiring: { icon: 'ticket-outline', tone: 'primary' },
} as const;

function formatSentAt(createdAt: string): string {
  const ageInDays = countDaysBetween(getDateInTimezone(createdAt), getDateInTimezone(getServerTime()));
  if (ageInDays > 1) return formatDateTime(createdAt);
  return t(ageInDays === 1 ? 'notifications.yesterday' : 'notifications.today', {
    time: formatTime(createdAt),
  });
}

interface NotificationCardProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { kind, title, body, createdAt, isRead } = notification;
  return (
    <Touchable onPress={() => onPress(notification)} style={styles.item}>
      <Card style={styles.card}>
        {!isLargeText && <IconTile {...TILES[kind]} size={44} />}
        <View style={styles.content}>
          <Text weight={isRead ? 'regular' : 'semibold'} numberOfLines={3}>
            {title}
          </Text>
          <Text variant="footnote" color="muted">
            {body}
          </Text>
          <View style={styles.details}>
            {!isRead && <Tag label={t('notifications.unread')} tone="primary" />}
            <Text variant="caption" color="muted">
              {formatSentAt(createdAt)}
            </Text>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  item: { paddingBottom: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  content: { flex: 1, gap: spacing.xxs },
  details: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
