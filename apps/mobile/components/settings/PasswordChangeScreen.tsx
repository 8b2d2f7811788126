import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { PasswordField } from '@/components/auth/PasswordField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/account/useProfile';
import { useSetPassword } from '@/hooks/settings/useAccountActions';
import { useOfflineReason } from '@/hooks/settings/useOfflineReason';
import { t } from '@/i18n';
import { describeError } from '@/services/api/errorMessages';
import { hasErrorCode } from '@/services/api/errors';
import { showToast } from '@/stores/toastStore';
import { createPasswordChangeFormSchema, MIN_PASSWORD_LENGTH } from '@/utils/accountSchemas';
import { playSuccessHaptic } from '@/utils/haptics';

export function PasswordChangeScreen() {
  const router = useRouter();
  const profile = useProfile();
  // Fixed at mount, so that the form does not gain a field while the screen closes after a first save.
  const [hasPassword, setHasPassword] = useState(profile.data?.hasPassword ?? false);
  const setPassword = useSetPassword();
  const offlineReason = useOfflineReason();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createPasswordChangeFormSchema(hasPassword)),
    defaultValues: { currentPassword: '', password: '' },
  });

  function handleSuccess(): void {
    playSuccessHaptic();
    showToast({ message: t('settings.password.saved') });
    router.dismissTo('/settings');
  }

  function handleError(error: unknown): void {
    const isWrongPassword = hasErrorCode(error, 'wrong_password');
    // Another phone may have set a password since the profile was cached.
    if (isWrongPassword) setHasPassword(true);
    setError(isWrongPassword ? 'currentPassword' : 'password', { message: describeError(error) });
  }

  const savePassword = handleSubmit(({ currentPassword, password }) =>
    setPassword.mutate(hasPassword ? { currentPassword, password } : { password }, {
      onSuccess: handleSuccess,
      onError: handleError,
    }),
  );

  const title = hasPassword ? t('settings.password.changeTitle') : t('settings.password.setTitle');
  return (
    <Screen
      header={<ScreenHeader title={title} backFallback="/settings" />}
      footer={
        <Button
          label={t('settings.password.submit')}
          isPending={setPassword.isPending}
          disabledReason={offlineReason}
          onPress={() => void savePassword()}
        />
      }
    >
      <Text color="muted">{t('settings.password.message')}</Text>
      {hasPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('settings.password.currentLabel')}
          hint={t('settings.password.currentHint')}
          autoComplete="current-password"
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('settings.password.newLabel')}
        hint={t('settings.password.newHint', { length: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        autoFocus={!hasPassword}
        enterKeyHint="done"
        onSubmitEditing={() => void savePassword()}
      />
    </Screen>
  );
}
