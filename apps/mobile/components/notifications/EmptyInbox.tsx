import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNotificationConsent } from '@/hooks/notifications/useNotificationConsent';
import { t } from '@/i18n';

import { NotificationConsentRow } from './NotificationConsentRow';

export function EmptyInbox() {
  const router = useRouter();
  const { isEnabled } = useNotificationConsent();
  return (
    <>
      <RowGroup>
        <NotificationConsentRow />
      </RowGroup>
      <EmptyState
        illustration="bell"
        title={t('notifications.empty.title')}
        message={
          isEnabled ? t('notifications.empty.enabledMessage') : t('notifications.empty.disabledMessage')
        }
        action={{
          label: t('notifications.empty.action'),
          onPress: () => router.dismissTo('/offers?segment=coupons'),
        }}
      />
    </>
  );
}
