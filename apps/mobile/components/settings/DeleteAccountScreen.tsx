import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useTheme } from '@/contexts/ThemeContext';
import { useProfile } from '@/hooks/account/useProfile';
import { useDeleteAccount } from '@/hooks/settings/useAccountActions';
import { useOfflineReason } from '@/hooks/settings/useOfflineReason';
import { t } from '@/i18n';
import { describeError } from '@/services/api/errorMessages';
import { spacing } from '@/theme/layout';
import { normalizeText } from '@/utils/text';

import { OwnedSharedLists } from './OwnedSharedLists';

export function DeleteAccountScreen() {
  const { isLargeText } = useTheme();
  const email = useProfile().data?.email ?? '';
  const deleteAccount = useDeleteAccount();
  const offlineReason = useOfflineReason();
  const [confirmation, setConfirmation] = useState('');
  const word = t('settings.deletion.confirmationWord');
  const isConfirmed = normalizeText(confirmation) === normalizeText(word);

  // Pinned with the button that it enables, unless large text would leave no room for the rest.
  const confirmationField = (
    <TextField
      label={t('settings.deletion.confirmationLabel', { word })}
      value={confirmation}
      onChangeText={setConfirmation}
      error={deleteAccount.error ? describeError(deleteAccount.error) : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('settings.deletion.title')} backFallback="/settings" />}
      footer={
        <View style={styles.footer}>
          {!isLargeText && confirmationField}
          <Button
            label={t('settings.deletion.submit')}
            variant="danger"
            isPending={deleteAccount.isPending}
            disabledReason={
              offlineReason ?? (isConfirmed ? undefined : t('settings.deletion.unconfirmed', { word }))
            }
            onPress={() => deleteAccount.mutate()}
          />
        </View>
      }
    >
      <Text color="muted">{t('settings.deletion.message', { email })}</Text>
      <RowGroup>
        <Row icon="qr-code-outline" title={t('settings.deletion.profile')} />
        <Row icon="star-outline" title={t('settings.deletion.loyalty')} />
        <Row icon="receipt-outline" title={t('settings.deletion.history')} />
        <Row icon="list-outline" title={t('settings.deletion.lists')} />
      </RowGroup>
      <OwnedSharedLists />
      {isLargeText && confirmationField}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
