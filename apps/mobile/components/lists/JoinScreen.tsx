import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Illustration } from '@/components/ui/Illustration';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import { useHasSpareHeight } from '@/hooks/useHasSpareHeight';
import { useJoinList } from '@/hooks/lists/useMembership';
import { t } from '@/i18n';
import { describeError } from '@/services/api/errorMessages';
import { useConnectionStore } from '@/stores/connectionStore';
import { showToast } from '@/stores/toastStore';
import { radii, spacing } from '@/theme/layout';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';
import { inviteSchema } from '@/utils/listSchemas';

/** A link only fills in `linkCode`: joining shows the shopper's name to others, so it takes a tap. */
export function JoinScreen({ linkCode }: { linkCode?: string }) {
  const styles = useStyles();
  const hasSpareHeight = useHasSpareHeight();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const { mutate: joinList, isPending } = useJoinList();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(inviteSchema),
    values: { code: linkCode ?? '' },
  });

  function submitCode() {
    if (isPending) return;
    void handleSubmit(({ code }) =>
      joinList(code, {
        onSuccess: ({ id, name }) => {
          playSuccessHaptic();
          showToast({ message: t('lists.join.joined', { name }) });
          router.replace(`/lists/${id}`);
        },
        onError: (error) => {
          playErrorHaptic();
          setError('code', { message: describeError(error) });
        },
      }),
    )();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('lists.joinList')} backFallback="/lists" />}
      footer={
        <Button
          label={t('lists.join.submit')}
          isPending={isPending}
          disabledReason={isOffline ? t('lists.join.offline') : undefined}
          onPress={submitCode}
        />
      }
    >
      {hasSpareHeight && (
        <View style={styles.hero}>
          <Illustration name="family" size={88} />
        </View>
      )}
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          {t('lists.join.heading')}
        </Text>
        <Text color="muted">{t(linkCode ? 'lists.join.linkMessage' : 'lists.join.message')}</Text>
      </View>
      <FormField
        control={control}
        name="code"
        label={t('lists.join.label')}
        hint={t('lists.join.hint')}
        icon="key-outline"
        autoFocus={!linkCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    alignItems: 'center',
    padding: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.primaryTint,
  },
  introduction: { gap: spacing.xs, paddingVertical: spacing.xs },
}));
