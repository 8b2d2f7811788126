import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { NotificationConsentRow } from '@/components/notifications/NotificationConsentRow';
import { StoreRow } from '@/components/settings/StoreRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useProfile, useUpdateProfile } from '@/hooks/account/useProfile';
import { useSignOut } from '@/hooks/settings/useAccountActions';
import { t } from '@/i18n';
import { spacing } from '@/theme/layout';
import { firstNameFormSchema } from '@/utils/accountSchemas';

import { FirstNameField } from './FirstNameField';
import { StepIntro } from './StepIntro';

/** The store and consent rows save themselves, as in Settings. */
export function SetupScreen() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(firstNameFormSchema),
    defaultValues: { firstName: profile.data?.firstName ?? '' },
  });

  const completeSetup = handleSubmit(({ firstName }) => updateProfile({ firstName, isSetupComplete: true }));

  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label={t('auth.setup.submit')} onPress={() => void completeSetup()} />}
    >
      <StepIntro illustration="store" title={t('auth.setup.title')}>
        <Text color="muted">{t('auth.setup.message')}</Text>
      </StepIntro>
      <FirstNameField control={control} name="firstName" />
      <RowGroup>
        <StoreRow />
        <NotificationConsentRow />
      </RowGroup>
      <View style={styles.account}>
        <Text variant="caption" color="muted" align="center">
          {t('auth.setup.signedInAs', { email: profile.data?.email ?? '' })}
        </Text>
        <Button
          label={t('auth.setup.changeAccount')}
          variant="plain"
          isCompact
          isPending={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xl },
  account: { alignItems: 'center', marginTop: 'auto' },
});
