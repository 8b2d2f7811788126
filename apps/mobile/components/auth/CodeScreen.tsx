import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCodeSignIn, useRequestCode } from '@/hooks/auth/useSignIn';
import { t } from '@/i18n';
import { describeError } from '@/services/api/errorMessages';
import { hasErrorCode } from '@/services/api/errors';
import { useSignInStore } from '@/stores/signInStore';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/theme/layout';
import { CODE_LENGTH, codeFormSchema, extractCode } from '@/utils/accountSchemas';

import { CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';
import { StepHeader } from './StepHeader';
import { StepIntro } from './StepIntro';

export function CodeScreen() {
  // A copy, because a successful sign-in resets the store while this screen is still fading out.
  const [{ email, password, resendAt: firstResendAt }] = useState(() => useSignInStore.getState());
  const resendAt = useSignInStore((state) => state.resendAt) ?? firstResendAt;
  const signIn = useCodeSignIn();
  const requestCode = useRequestCode();
  const { control, clearErrors, handleSubmit, reset, setError, setValue } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  function showError(error: unknown): void {
    if (hasErrorCode(error, 'invalid_code')) setValue('code', '');
    setError('code', { message: describeError(error) });
  }

  const submitCode = handleSubmit(({ code }) => signIn.mutate(code, { onError: showError }));

  function enterCode(text: string): void {
    const code = extractCode(text);
    if (signIn.isPending || code === field.value) return;
    clearErrors();
    setValue('code', code);
    if (code.length === CODE_LENGTH) void submitCode();
  }

  async function pasteCode(): Promise<void> {
    const code = extractCode(await getStringAsync());
    if (code.length === CODE_LENGTH) enterCode(code);
    else showToast({ message: t('auth.code.nothingToPaste') });
  }

  function resendCode(): void {
    const onSuccess = (): void => {
      reset();
      showToast({ message: t('auth.code.resent') });
    };
    requestCode.mutate({ email, password }, { onSuccess, onError: showError });
  }

  // A link can open this route although no code has been requested.
  if (resendAt === null) return <Redirect href="/welcome" />;

  return (
    <Screen
      header={<StepHeader />}
      footer={
        <Button
          label={t('auth.code.submit')}
          isPending={signIn.isPending}
          onPress={() => void submitCode()}
        />
      }
    >
      <StepIntro illustration="envelope" title={t('auth.code.title')}>
        <View accessible>
          <Text color="muted">{t('auth.code.message')}</Text>
          <Text weight="medium">{email}</Text>
        </View>
        {password !== undefined && <Text color="muted">{t('auth.code.passwordNote')}</Text>}
      </StepIntro>
      <CodeInput value={field.value} isInvalid={fieldState.invalid} onChangeText={enterCode} />
      <FormError message={fieldState.error?.message} />
      <View style={styles.actions}>
        <Button
          label={t('auth.code.paste')}
          icon="clipboard-outline"
          variant="tinted"
          isCompact
          onPress={() => void pasteCode()}
        />
        <Text variant="footnote" color="muted">
          {t('auth.code.help')}
        </Text>
        <ResendCode
          key={resendAt}
          resendAt={resendAt}
          isPending={requestCode.isPending}
          onResend={resendCode}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start', gap: spacing.sm },
});
