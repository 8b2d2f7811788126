import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useMarkNotificationsRead } from '@/hooks/notifications/useMarkNotificationsRead';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import type { PagedResource } from '@/hooks/resource';
import { showErrorToast } from '@/hooks/showErrorToast';
import { t } from '@/i18n';
import type { NotificationPage } from '@/services/api/types';
import { GUTTER, spacing } from '@/theme/layout';

import { NotificationCard } from './NotificationCard';

interface NotificationListProps {
  inbox: PagedResource<NotificationPage>;
  page: NotificationPage;
}

export function NotificationList({ inbox, page }: NotificationListProps) {
  const openNotification = useOpenNotification();
  const markRead = useMarkNotificationsRead();
  const refreshControl = useRefreshControl(inbox.refetch);
  const unreadIds = page.items.filter((item) => !item.isRead).map((item) => item.id);
  const markAllAction = {
    label: t('notifications.markAllRead'),
    onPress: () => markRead.mutate(unreadIds, { onError: showErrorToast }),
  };

  return (
    <FlashList
      data={page.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <NotificationCard notification={item} onPress={openNotification} />}
      ListHeaderComponent={
        <SectionHeader
          title={t('notifications.unreadCount', { count: page.unreadCount })}
          isSubtle
          action={unreadIds.length > 0 ? markAllAction : undefined}
        />
      }
      ListHeaderComponentStyle={styles.header}
      onEndReached={inbox.fetchNextPage}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: spacing.xl },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
