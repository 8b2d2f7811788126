import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/ui/PagedList';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMarkAllRead } from '@/hooks/notifications/useMarkAllRead';
import { useNotificationConsent } from '@/hooks/notifications/useNotificationConsent';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import type { PagedResource } from '@/hooks/resource';
import { t } from '@/i18n';
import type { NotificationPage } from '@/services/api/types';
import { spacing } from '@/theme/layout';

import { NotificationCard } from './NotificationCard';
import { NotificationConsentRow } from './NotificationConsentRow';

export function NotificationList({ inbox }: { inbox: PagedResource<NotificationPage> }) {
  const openNotification = useOpenNotification();
  const markAllRead = useMarkAllRead();
  const { isEnabled } = useNotificationConsent();
  const unreadCount = inbox.data?.unreadCount ?? 0;
  const action = {
    label: t('notifications.markAllRead'),
    isPending: markAllRead.isPending,
    onPress: () => markAllRead.mutate(),
  };

  return (
    <PagedList
      resource={inbox}
      renderItem={(notification) => (
        <NotificationCard notification={notification} onPress={openNotification} />
      )}
      header={
        <View style={styles.header}>
          {!isEnabled && (
            <RowGroup>
              <NotificationConsentRow />
            </RowGroup>
          )}
          <SectionHeader
            title={t('notifications.unreadCount', { count: unreadCount })}
            isSubtle
            action={unreadCount > 0 ? action : undefined}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
