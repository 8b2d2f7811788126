import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotificationConsent } from '@/hooks/notifications/useNotificationConsent';
import { t } from '@/i18n';

export function NotificationConsentRow() {
  const { isEnabled, isBlocked, setEnabled, openSystemSettings } = useNotificationConsent();
  return isBlocked ? (
    <Row
      icon="notifications-off-outline"
      title={t('notifications.consent.blockedTitle')}
      subtitle={t('notifications.consent.blockedHint')}
      subtitleColor="primary"
      trailing={<Icon name="open-outline" color="muted" />}
      onPress={openSystemSettings}
    />
  ) : (
    <SwitchRow
      icon="notifications-outline"
      title={t('notifications.consent.title')}
      subtitle={t('notifications.consent.subtitle')}
      value={isEnabled}
      onValueChange={setEnabled}
    />
  );
}
