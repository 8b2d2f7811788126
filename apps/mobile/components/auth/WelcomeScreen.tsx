import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useExpiredSession } from '@/hooks/auth/useExpiredSession';
import { useHasSpareHeight } from '@/hooks/useHasSpareHeight';
import { useRequestCode } from '@/hooks/auth/useSignIn';
import { useHasPendingInvite } from '@/hooks/lists/useInviteLink';
import { t } from '@/i18n';
import { describeError } from '@/services/api/errorMessages';
import { resetSignIn } from '@/stores/signInStore';
import { CONTROL_HEIGHT, spacing } from '@/theme/layout';
import { emailFormSchema } from '@/utils/accountSchemas';

import { EmailField } from './EmailField';
import { WelcomeHero } from './WelcomeHero';

export function WelcomeScreen() {
  const styles = useStyles();
  const { fontScale, isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const expiredSession = useExpiredSession();
  const hasSpareHeight = useHasSpareHeight();
  const hasPendingInvite = useHasPendingInvite();
  const requestCode = useRequestCode();
  const { control, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: expiredSession?.email ?? '' },
  });

  const greeting = expiredSession ? 'expired' : hasPendingInvite ? 'invited' : 'welcome';
  // The e-mail field, and after an expiry the way to the cached card, matter more than the picture.
  const hasHero = expiredSession ? hasSpareHeight : !isLargeText;

  const submitEmail = handleSubmit((values) =>
    requestCode.mutate(values, {
      onSuccess: () => router.navigate('/code'),
      onError: (error) => setError('email', { message: describeError(error) }),
    }),
  );

  function openPasswordSignIn(): void {
    resetSignIn(getValues('email'));
    router.navigate('/password');
  }

  return (
    <KeyboardAwareScrollView
      // Leaves room for the field's error and the submit button between the caret and the keyboard.
      bottomOffset={2 * CONTROL_HEIGHT * fontScale + spacing.lg}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {hasHero ? <WelcomeHero /> : <View style={{ height: insets.top }} />}
      <View style={styles.form}>
        <View style={styles.intro}>
          <Text variant="subheading" color="primary">
            {t('auth.welcome.brand')}
          </Text>
          <Text role="heading" variant="largeTitle">
            {t(`auth.${greeting}.title`)}
          </Text>
          <Text color="muted">{t(`auth.${greeting}.subtitle`)}</Text>
        </View>
        <EmailField
          control={control}
          name="email"
          hint={expiredSession ? undefined : t('auth.welcome.emailHint')}
          enterKeyHint="send"
          onSubmitEditing={() => void submitEmail()}
        />
        <View style={styles.actions}>
          <Button
            label={t('auth.sendCode')}
            isPending={requestCode.isPending}
            onPress={() => void submitEmail()}
          />
          <Button label={t('auth.welcome.usePassword')} variant="plain" onPress={openPasswordSignIn} />
          {expiredSession?.hasCachedCard && (
            <Button
              label={t('auth.expired.showCard')}
              icon="qr-code-outline"
              variant="tinted"
              onPress={() => router.navigate('/cached-card')}
            />
          )}
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  form: { gap: spacing.md, paddingHorizontal: isLargeText ? spacing.lg : spacing.xl, paddingTop: spacing.xl },
  intro: { gap: spacing.xs, paddingBottom: spacing.sm },
  actions: { gap: spacing.xs },
}));
