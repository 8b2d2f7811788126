import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOwner } from '@/hooks/lists/useIsOwner';
import { useListStream } from '@/hooks/lists/useListStream';
import { useRemoveMember } from '@/hooks/lists/useMembership';
import { showErrorToast } from '@/hooks/showErrorToast';
import { t } from '@/i18n';
import type { ListMember } from '@/services/api/types';
import { useConnectionStore } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import { getMemberName } from '@/utils/listItems';
import { LIST_LIMITS } from '@/utils/listLimits';

import type { ListScreenProps } from './ListGate';
import { ShareSheet } from './ShareSheet';

export function MembersScreen({ list, resource }: ListScreenProps) {
  const isOwner = useIsOwner(list);
  const isOffline = useConnectionStore((state) => state.isOffline);
  const removal = useRemoveMember(list.id);
  const [isSharing, setIsSharing] = useState(false);
  const [selectedMember, setSelectedMember] = useState<ListMember>();
  useListStream(list);
  const selectedName = getMemberName(selectedMember);
  const max = LIST_LIMITS.memberCount;
  const count = list.members.length;

  function removeMember() {
    if (!selectedMember) return;
    removal.mutate(selectedMember.userId, {
      onSuccess: () => {
        setSelectedMember(undefined);
        showToast({ message: t('lists.members.removed', { name: selectedName }) });
      },
      onError: showErrorToast,
    });
  }

  return (
    <Screen
      resource={resource}
      onRefresh={resource.refetch}
      header={<ScreenHeader title={t('lists.members.title')} backFallback={`/lists/${list.id}`} />}
      footer={
        isOwner && (
          <Button
            label={t('lists.members.invite')}
            disabledReason={count >= max ? t('lists.limits.members', { max }) : undefined}
            onPress={() => setIsSharing(true)}
          />
        )
      }
    >
      <SectionHeader isSubtle title={t('lists.members.count', { name: list.name, count, max })} />
      <RowGroup>
        {list.members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            onRemove={isOwner && member.role !== 'owner' ? () => setSelectedMember(member) : undefined}
          />
        ))}
      </RowGroup>
      <Text variant="footnote" color="muted">
        {t('lists.members.privacy')}
        {!isOwner && ` ${t('lists.members.ownerInvites')}`}
      </Text>
      <ShareSheet list={list} isOpen={isSharing} onClose={() => setIsSharing(false)} />
      <ConfirmSheet
        isOpen={selectedMember !== undefined}
        title={t('lists.members.removeTitle', { name: selectedName })}
        message={t('lists.members.removeMessage')}
        confirmLabel={t('lists.members.remove')}
        isDestructive
        isPending={removal.isPending}
        disabledReason={isOffline ? t('lists.members.removeOffline') : undefined}
        onConfirm={removeMember}
        onClose={() => setSelectedMember(undefined)}
      />
    </Screen>
  );
}

function MemberRow({ member, onRemove }: { member: ListMember; onRemove?: () => void }) {
  const isSelf = useSessionStore((state) => state.userId === member.userId);
  const { isLargeText } = useTheme();
  const name = getMemberName(member);
  const ownName = member.firstName ? t('lists.members.self', { name }) : t('lists.you');
  return (
    <Row
      title={isSelf ? ownName : name}
      subtitle={member.role === 'owner' ? t('lists.members.owner') : undefined}
      leading={!isLargeText && <Avatar firstName={member.firstName} />}
      trailing={
        onRemove && (
          <IconButton
            icon="person-remove-outline"
            label={t('lists.members.removeLabel', { name })}
            variant="plain"
            color="danger"
            onPress={onRemove}
          />
        )
      }
    />
  );
}
