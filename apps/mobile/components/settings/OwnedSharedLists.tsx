import { useEffect } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLists } from '@/hooks/lists/useLists';
import { t } from '@/i18n';
import { useSessionStore } from '@/stores/sessionStore';

/** The lists that other people lose when this shopper's account is deleted. */
export function OwnedSharedLists() {
  const userId = useSessionStore((state) => state.userId);
  const { data: lists = [], refetch } = useLists();
  const sharedLists = lists.filter((list) => list.ownerId === userId && list.members.length > 1);

  // Somebody may have joined a list since it was cached.
  useEffect(() => void refetch(), [refetch]);

  if (sharedLists.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('settings.deletion.sharedListsTitle')} isSubtle />
      <RowGroup>
        {sharedLists.map((list) => (
          <Row
            key={list.id}
            leading={<IconTile icon="people-outline" tone="danger" />}
            title={list.name}
            subtitle={t('settings.deletion.otherMembers', { count: list.members.length - 1 })}
          />
        ))}
      </RowGroup>
    </>
  );
}
