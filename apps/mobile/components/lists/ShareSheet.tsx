import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Illustration, type IllustrationName } from '@/components/ui/Illustration';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useCreateInvite } from '@/hooks/lists/useMembership';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { describeError } from '@/services/api/errorMessages';
import type { ListView } from '@/services/sync/listOverlay';
import { useConnectionStore } from '@/stores/connectionStore';
import { spacing } from '@/theme/layout';
import { getMemberName } from '@/utils/listItems';
import { LIST_LIMITS } from '@/utils/listLimits';

import { InviteCode } from './InviteCode';

interface ShareSheetProps {
  list: ListView;
  isOpen: boolean;
  onClose: () => void;
}

export function ShareSheet({ list, ...sheetProps }: ShareSheetProps) {
  const max = LIST_LIMITS.memberCount;
  return (
    <Sheet {...sheetProps} title={t('lists.share.title', { name: list.name })}>
      {list.members.length >= max ? (
        <Notice illustration="family" text={t('lists.limits.members', { max })} />
      ) : (
        <Invite list={list} />
      )}
    </Sheet>
  );
}

/** Mounts with the sheet, so each opening creates one single-use code. */
function Invite({ list }: { list: ListView }) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const { mutate: createInvite, reset, data: invite, error, isIdle } = useCreateInvite(list.id);
  const [knownMembers, setKnownMembers] = useState(list.members);
  const newMember = list.members.find(({ userId }) => !knownMembers.some((known) => known.userId === userId));

  // The server must have the list before it can issue a code for it.
  const canCreateInvite = isIdle && !isOffline && !list.isUnsent;
  useEffect(() => {
    if (canCreateInvite) createInvite();
  }, [canCreateInvite, createInvite]);

  function restartInvite() {
    setKnownMembers(list.members);
    reset();
  }

  if (newMember) {
    return (
      <>
        <Notice illustration="family" text={t('lists.share.joined', { name: getMemberName(newMember) })} />
        <Button label={t('lists.share.inviteAgain')} variant="tinted" onPress={restartInvite} />
      </>
    );
  }
  if (!invite && isOffline) return <Notice illustration="cloud" text={t('lists.share.offline')} />;
  if (error) {
    return (
      <>
        <Notice illustration="warning" text={describeError(error)} />
        <Button label={t('common.retry')} variant="tinted" onPress={restartInvite} />
      </>
    );
  }
  return <InviteCode listName={list.name} invite={invite} />;
}

function Notice({ illustration, text }: { illustration: IllustrationName; text: string }) {
  const { isLargeText } = useTheme();
  useAnnouncement(text);
  return (
    <View style={styles.notice}>
      {!isLargeText && <Illustration name={illustration} size={72} />}
      <Text role="alert" color="muted" align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
