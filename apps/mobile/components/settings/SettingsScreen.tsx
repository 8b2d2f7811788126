import Constants from 'expo-constants';
import { useRouter } from 'expo-router';

import { NotificationConsentRow } from '@/components/notifications/NotificationConsentRow';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ResourceView } from '@/components/ui/ResourceView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useProfile } from '@/hooks/account/useProfile';
import { useOfflineReason } from '@/hooks/settings/useOfflineReason';
import { t } from '@/i18n';
import { formatFullDate, getDateInTimezone } from '@/utils/dates';

import { CardCodeRow } from './CardCodeRow';
import { AppearanceRow, TextSizeRow } from './DisplayRows';
import { ExportDataRow } from './ExportDataRow';
import { FirstNameRow } from './FirstNameRow';
import { SignOutRow } from './SignOutRow';
import { StoreRow } from './StoreRow';

export function SettingsScreen() {
  const router = useRouter();
  const { isLargeText } = useTheme();
  const profile = useProfile();
  const offlineReason = useOfflineReason();
  const version = Constants.expoConfig?.version;

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} backFallback="/" />}
      resource={profile}
      onRefresh={profile.refetch}
    >
      <ResourceView resource={profile} skeleton={<SkeletonRows />}>
        {({ email, firstName, hasPassword, createdAt }) => (
          <>
            <RowGroup>
              <Row
                leading={!isLargeText && <Avatar firstName={firstName} />}
                title={email}
                subtitle={t('settings.memberSince', { date: formatFullDate(getDateInTimezone(createdAt)) })}
              />
            </RowGroup>

            <SectionHeader title={t('settings.sections.profile')} isSubtle />
            <RowGroup>
              <FirstNameRow firstName={firstName} />
              <StoreRow />
            </RowGroup>

            <SectionHeader title={t('notifications.title')} isSubtle />
            <RowGroup>
              <NotificationConsentRow />
            </RowGroup>

            <SectionHeader title={t('settings.sections.display')} isSubtle />
            <RowGroup>
              <AppearanceRow />
              <TextSizeRow />
            </RowGroup>

            <SectionHeader title={t('settings.sections.account')} isSubtle />
            <RowGroup>
              <Row
                icon="key-outline"
                title={t('settings.password.title')}
                subtitle={offlineReason}
                value={hasPassword ? t('settings.password.isSet') : t('settings.notSet')}
                onPress={() => router.navigate('/settings/password')}
              />
              <CardCodeRow />
              <ExportDataRow />
              <SignOutRow />
            </RowGroup>
            <Button
              label={t('settings.deletion.title')}
              variant="dangerOutlined"
              onPress={() => router.navigate('/settings/delete-account')}
            />
            {version !== undefined && (
              <Text variant="caption" color="muted" align="center">
                {t('settings.version', { version })}
              </Text>
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
