import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormError } from '@/components/ui/FormError';
import { Screen } from '@/components/ui/Screen';
import { usePasswordSignIn, useRequestCode } from '@/hooks/auth/useSignIn';
import { t } from '@/i18n';
import { describeError } from '@/services/api/errorMessages';
import { hasErrorCode } from '@/services/api/errors';
import { useSignInStore } from '@/stores/signInStore';
import { passwordSignInFormSchema } from '@/utils/accountSchemas';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { StepHeader } from './StepHeader';
import { StepIntro } from './StepIntro';

export function PasswordSignInScreen() {
  const router = useRouter();
  const email = useSignInStore((state) => state.email);
  const signIn = usePasswordSignIn();
  const requestCode = useRequestCode();
  const [isCodeOffered, setIsCodeOffered] = useState(false);
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordSignInFormSchema),
    defaultValues: { email, password: '' },
  });

  // The server answers an unknown address and a wrong password alike, so one offer serves both.
  function handleSignInError(error: unknown): void {
    if (!hasErrorCode(error, 'invalid_credentials')) {
      return setError('password', { message: describeError(error) });
    }
    Keyboard.dismiss();
    requestCode.reset();
    setIsCodeOffered(true);
  }

  function openCodeEntry(): void {
    setIsCodeOffered(false);
    router.navigate('/code');
  }

  const submitPassword = handleSubmit((values) => signIn.mutate(values, { onError: handleSignInError }));
  const sendCode = handleSubmit((values) => requestCode.mutate(values, { onSuccess: openCodeEntry }));

  return (
    <Screen
      header={<StepHeader />}
      footer={
        <Button
          label={t('auth.password.submit')}
          isPending={signIn.isPending}
          onPress={() => void submitPassword()}
        />
      }
    >
      <StepIntro illustration="key" title={t('auth.password.title')} />
      <EmailField
        control={control}
        name="email"
        textContentType="username"
        autoFocus={!email}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password.label')}
        hint={t('auth.password.hint')}
        autoComplete="current-password"
        autoFocus={Boolean(email)}
        enterKeyHint="go"
        onSubmitEditing={() => void submitPassword()}
      />
      <ConfirmSheet
        isOpen={isCodeOffered}
        title={t('auth.password.rejectedTitle')}
        message={t('auth.password.rejectedMessage')}
        confirmLabel={t('auth.sendCode')}
        isPending={requestCode.isPending}
        onConfirm={() => void sendCode()}
        onClose={() => setIsCodeOffered(false)}
      >
        <FormError message={requestCode.error ? describeError(requestCode.error) : undefined} />
      </ConfirmSheet>
    </Screen>
  );
}
