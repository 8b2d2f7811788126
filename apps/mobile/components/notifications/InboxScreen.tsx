import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { t } from '@/i18n';

import { EmptyInbox } from './EmptyInbox';
import { InboxSkeleton } from './InboxSkeleton';
import { NotificationList } from './NotificationList';

export function InboxScreen() {
  const inbox = useNotifications();
  const hasItems = Boolean(inbox.data?.items.length);
  return (
    <Screen
      header={<ScreenHeader title={t('notifications.title')} backFallback="/" />}
      resource={inbox}
      onRefresh={inbox.refetch}
      isScrollable={!hasItems}
    >
      <ResourceView resource={inbox} skeleton={<InboxSkeleton />}>
        {() => (hasItems ? <NotificationList inbox={inbox} /> : <EmptyInbox />)}
      </ResourceView>
    </Screen>
  );
}
