import * as Clipboard from 'expo-clipboard';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { ListInvite } from '@/services/api/types';
import { showToast } from '@/stores/toastStore';
import { radii, spacing } from '@/theme/layout';
import { formatDateTime } from '@/utils/dates';
import { resolveUrl } from '@/utils/urls';

const PANEL_HEIGHT = 100;

interface InviteCodeProps {
  listName: string;
  /** Undefined while the server creates it. */
  invite: ListInvite | undefined;
}

export function InviteCode({ listName, invite }: InviteCodeProps) {
  const styles = useStyles();
  const { adapters, apiUrl } = useServices();

  function sendInvite() {
    if (!invite) return;
    const url = resolveUrl(invite.url, apiUrl);
    adapters.sharing
      .shareText(t('lists.share.invitation', { name: listName, url, code: invite.code }))
      .catch(() => showToast({ message: t('lists.share.sendFailed') }));
  }

  function copyCode() {
    if (!invite) return;
    Clipboard.setStringAsync(invite.code).then(
      () => showToast({ message: t('lists.share.copied') }),
      () => showToast({ message: t('lists.share.copyFailed') }),
    );
  }

  return (
    <>
      <Text color="muted">{t('lists.share.message')}</Text>
      {invite ? (
        <View style={styles.panel}>
          <Text
            variant="largeTitle"
            color="primary"
            selectable
            accessibilityHint={Array.from(invite.code).join(' ')}
            style={styles.code}
          >
            {invite.code}
          </Text>
          <Text variant="footnote" color="primary" align="center">
            {t('lists.share.validity', { time: formatDateTime(invite.expiresAt) })}
          </Text>
        </View>
      ) : (
        <Skeleton height={PANEL_HEIGHT} />
      )}
      <Button label={t('lists.share.send')} icon="share-outline" isPending={!invite} onPress={sendInvite} />
      <Button
        label={t('lists.share.copy')}
        icon="copy-outline"
        variant="outlined"
        isPending={!invite}
        onPress={copyCode}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  panel: {
    minHeight: PANEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.primaryTint,
  },
  code: { letterSpacing: isLargeText ? 0 : 4 },
}));
